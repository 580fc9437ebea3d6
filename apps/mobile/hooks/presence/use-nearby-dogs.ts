import type { Area } from '@crosspaws/domain/geo/tiles';
import { getBrowsingPresenceQuery } from '../../lib/presence/presence-queries';
import { getCloseQuery } from '../../lib/walking/feed-queries';
import { useActiveDogs } from './use-active-dogs';

/** The dogs that are out in `area`; none when it is null. A dog can occur twice. */
export function useNearbyDogs(area: Area | null) {
  const list = useActiveDogs(area && getBrowsingPresenceQuery(area));
  // The limit omits dogs at any distance, so the closest then need their own query.
  const closeList = useActiveDogs(
    area && list.hasMore ? getCloseQuery({ center: area.center, route: null }) : null,
  );
  return { ...list, items: [...closeList.items, ...list.items] };
}
