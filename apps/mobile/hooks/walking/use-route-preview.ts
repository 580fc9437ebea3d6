import type { Destination } from '@crosspaws/domain/walking/destination';
import { listCrossedDogs } from '@crosspaws/domain/walking/crossed-dogs';
import type { Detour } from '@crosspaws/domain/walking/detour';
import { getRoutePresenceQuery } from '../../lib/presence/presence-queries';
import { fetchRoute } from '../../lib/walking/route-requests';
import type { DogsStatus } from '../../stores/active-walk-store';
import { useSessionStore } from '../../stores/session-store';
import { useSession } from '../core/use-session';
import { useKeyedState } from '../map/use-keyed-state';
import { useActiveDogs } from '../presence/use-active-dogs';
import { useRequest } from './use-request';

/** The route to `destination`, or the detour that the user accepted, with the dogs along it. */
export function useRoutePreview(destination: Destination | null, isVisible: boolean) {
  const session = useSession();
  const fix = useSessionStore((state) => state.fix);
  const queryCenter = useSessionStore((state) => state.queryCenter);
  const isOnline = useSessionStore((state) => state.isOnline);
  const key = ['route', queryCenter, destination];
  const { result: shortestRoute, loadState } = useRequest({
    key,
    fetchResult: fix && destination ? () => fetchRoute(session, fix, destination) : null,
    maxAgeMs: 0,
  });
  const [detour, setDetour] = useKeyedState<Detour>(key);

  // The shortest route's dogs stay on the map during a detour, to show what it avoids.
  const shortestRouteDogs = useActiveDogs(
    isVisible && shortestRoute ? getRoutePresenceQuery(shortestRoute) : null,
  );
  const detourDogs = useActiveDogs(
    isVisible && detour ? getRoutePresenceQuery(detour.route) : null,
  );
  const route = detour?.route ?? shortestRoute;
  const routeDogs = detour ? detourDogs : shortestRouteDogs;

  function getDogsStatus(): DogsStatus {
    if (!isOnline || routeDogs.errorCode) return 'stale';
    return routeDogs.isStale ? 'loading' : 'current';
  }

  return {
    route,
    loadState,
    detour,
    setDetour,
    activeDogs: [...shortestRouteDogs.items, ...detourDogs.items],
    listedDogs: route ? listCrossedDogs(route, routeDogs.items) : [],
    dogsStatus: getDogsStatus(),
  };
}

export type RoutePreview = ReturnType<typeof useRoutePreview>;
