import { buildScope } from '@crosspaws/domain/presence/scope';
import type { Destination } from '@crosspaws/domain/walking/destination';
import { listCrossedDogs } from '@crosspaws/domain/walking/crossed-dogs';
import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';
import { compact } from 'es-toolkit/array';
import { fetchRoute, type Detour } from '../../lib/walking/route-requests';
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
  const key = ['route', queryCenter, destination];
  const { result: shortestRoute, loadState } = useRequest({
    key,
    fetchResult: fix && destination ? () => fetchRoute(session, fix, destination) : null,
    maxAgeMs: 0,
  });
  const [detour, setDetour] = useKeyedState<Detour>(key);

  // The shortest route's dogs stay on the map during a detour, to show what it avoids.
  const routes = compact([shortestRoute, detour?.route]).map(({ polyline }) => polyline);
  const dogs = useActiveDogs(
    isVisible && fix && shortestRoute
      ? buildScope(fix, { radiusM: PROXIMITY_RADIUS_M, routes })
      : null,
  );
  const route = detour?.route ?? shortestRoute;

  return {
    route,
    loadState,
    detour,
    setDetour,
    activeDogs: dogs.items,
    listedDogs: route ? listCrossedDogs(route, dogs.items) : [],
    dogsStatus: dogs.status,
  };
}

export type RoutePreview = ReturnType<typeof useRoutePreview>;
