import { getSitStatus, type SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { sortBy } from 'es-toolkit/array';
import type { ListQuery } from '../../lib/firebase/live-query';
import type { Synced } from '../../lib/offline/pending-changes';
import {
  getNearbySitRequestsQuery,
  getOpenSitRequestsQuery,
  getOwnSitOffersQuery,
  getOwnSitRequestsQuery,
  getReceivedSitOffersQuery,
  getSitRequestQuery,
} from '../../lib/sit-requests/sit-queries';
import { useIsInAudience } from '../circles/use-circles';
import { useCommunityAreas } from '../circles/use-community-location';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';

function applyCurrentStatus(request: Synced<SitRequest>, now: number): Synced<SitRequest> {
  return { ...request, status: getSitStatus(request, now) };
}

/** Other owners' requests that the user can still answer. */
function useAnswerableRequests(query: ListQuery<SitRequest>) {
  const { uid } = useSession();
  const now = useNow();
  const requests = useLiveList(query);
  const items = requests.items.filter(
    (request) => request.ownerId !== uid && getSitStatus(request, now) === 'open',
  );
  return { ...requests, items };
}

export function useNearbySitRequests() {
  return useAnswerableRequests(getNearbySitRequestsQuery(useCommunityAreas()));
}

export function useCircleSitRequests(circleId: string) {
  return useAnswerableRequests(getOpenSitRequestsQuery(circleId));
}

export function useOwnSitRequests() {
  const now = useNow();
  const requests = useLiveList(getOwnSitRequestsQuery(useSession().uid));
  return { ...requests, items: requests.items.map((request) => applyCurrentStatus(request, now)) };
}

/** Own requests come from their persisted list, so that they open offline too. */
export function useSitRequest(requestId: string): LiveDocument<SitRequest> {
  const now = useNow();
  const ownRequests = useOwnSitRequests();
  const ownRequest = ownRequests.items.find(({ id }) => id === requestId);
  const { document: otherRequest, ...loadState } = useLiveDocument(
    ownRequest ? null : getSitRequestQuery(requestId),
  );
  const isVisible = useIsInAudience(otherRequest?.circleId);

  if (ownRequest) return { ...ownRequests, document: ownRequest };
  return {
    ...loadState,
    document: otherRequest && isVisible ? applyCurrentStatus(otherRequest, now) : null,
  };
}

/** The offers on the user's own request, with the accepted one first. */
export function useReceivedSitOffers(request: SitRequest) {
  const offers = useLiveList(getReceivedSitOffersQuery(request));
  return { ...offers, items: sortBy(offers.items, [({ status }) => status !== 'accepted']) };
}

export function useOwnSitOffers() {
  return useLiveList(getOwnSitOffersQuery(useSession().uid));
}
