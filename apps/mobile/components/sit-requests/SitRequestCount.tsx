import type { ReactNode } from 'react';
import { useJoinedCircleIds } from '../../hooks/circles/use-circles';
import { useCommunityAreas } from '../../hooks/circles/use-community-location';
import { mergeLiveLists } from '../../hooks/core/use-live-list';
import { useNow } from '../../hooks/core/use-now';
import { useSession } from '../../hooks/core/use-session';
import type { CountedList } from '../../lib/i18n/list-count';
import {
  getNearbySitRequestsQuery,
  getOpenSitRequestsQuery,
} from '../../lib/sit-requests/sit-queries';
import { isAnswerable } from '../../lib/sit-requests/sit-state';
import { LiveLists } from '../offline/LiveLists';

interface SitRequestCountProps {
  children: (requests: CountedList) => ReactNode;
}

/** Counts the requests that the user can answer, nearby and in their circles. */
export function SitRequestCount({ children }: SitRequestCountProps) {
  const { uid } = useSession();
  const now = useNow();
  const nearbyQuery = getNearbySitRequestsQuery(useCommunityAreas());
  const circleQueries = useJoinedCircleIds().map(getOpenSitRequestsQuery);

  return (
    <LiveLists queries={[nearbyQuery, ...circleQueries]}>
      {(lists) => {
        const { items, hasMore } = mergeLiveLists(lists);
        const requests = items.filter((request) => isAnswerable(request, uid, now));
        return children({ items: requests, hasMore });
      }}
    </LiveLists>
  );
}
