import { isSitterOffer } from '@crosspaws/domain/sit-requests/sit-offer';
import { getSitStatus, type SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { Synced } from '../../lib/offline/pending-changes';
import {
  getNearbySitRequestsQuery,
  getOpenSitRequestsQuery,
  getOwnSitOfferQuery,
  getOwnSitOffersQuery,
  getOwnSitRequestsQuery,
  getReceivedSitOffersQuery,
  getSitRequestQuery,
} from '../../lib/sit-requests/sit-queries';
import { isAnswerable } from '../../lib/sit-requests/sit-state';
import { useIsInAudience } from '../circles/use-circles';
import { useCommunityAreas } from '../circles/use-community-location';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';

function applyCurrentStatus(request: Synced<SitRequest>, now: number): Synced<SitRequest> {
  return { ...request, status: getSitStatus(request, now) };
}

export function useNearbySitRequests() {
  const { uid } = useSession();
  const now = useNow();
  const requests = useLiveList(getNearbySitRequestsQuery(useCommunityAreas()));
  const items = requests.items.filter((request) => isAnswerable(request, uid, now));
  return { ...requests, items };
}

/** A circle's open requests, the user's own included. A null `circleId` lists none. */
export function useCircleSitRequests(circleId: string | null) {
  const now = useNow();
  const requests = useLiveList(circleId ? getOpenSitRequestsQuery(circleId) : null);
  const items = requests.items.filter((request) => getSitStatus(request, now) === 'open');
  return { ...requests, items };
}

export function useOwnSitRequests() {
  const now = useNow();
  const requests = useLiveList(getOwnSitRequestsQuery(useSession().uid));
  return { ...requests, items: requests.items.map((request) => applyCurrentStatus(request, now)) };
}

/** Own requests come from their persisted list, so that they open offline too. */
export function useSitRequest(requestId: string): LiveDocument<SitRequest> {
  const { uid } = useSession();
  const now = useNow();
  const ownRequests = useOwnSitRequests();
  const ownRequest = ownRequests.items.find(({ id }) => id === requestId);
  const { document: otherRequest, ...loadState } = useLiveDocument(
    ownRequest ? null : getSitRequestQuery(requestId),
  );
  const isInAudience = useIsInAudience(otherRequest?.circleId);
  // A sitter keeps the sitting after leaving its circle.
  const ownOffer = useLiveDocument(
    isInAudience ? null : getOwnSitOfferQuery(requestId, uid),
  ).document;
  const isVisible = isInAudience || (ownOffer !== null && isSitterOffer(ownOffer));

  if (ownRequest) return { ...ownRequests, document: ownRequest };
  return {
    ...loadState,
    document: otherRequest && isVisible ? applyCurrentStatus(otherRequest, now) : null,
  };
}

/** The offers on the user's own request, with the accepted one first. */
export function useReceivedSitOffers(request: SitRequest) {
  const offers = useLiveList(getReceivedSitOffersQuery(request));
  return { ...offers, items: sortBy(offers.items, [(offer) => !isSitterOffer(offer)]) };
}

export function useOwnSitOffers() {
  return useLiveList(getOwnSitOffersQuery(useSession().uid));
}
