import type { Point } from '@crosspaws/domain/geo/point';
import type { PresenceScope } from '@crosspaws/domain/presence/scope';
import { splitPolyline } from '@crosspaws/domain/walking/polyline';
import { MAX_ROUTE_DISTANCE_M, type Route } from '@crosspaws/domain/walking/route';
import { getRouteAhead } from '@crosspaws/domain/walking/walk';
import { AppState } from 'react-native';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { usePresenceStore, type DogsStatus } from '../../stores/presence-store';
import { useSessionStore } from '../../stores/session-store';
import { getServerNow } from '../clock/server-clock';
import { setPresenceScope } from '../presence/presence-feed';
import { getDogsStatus } from '../presence/presence-reader';
import { buildWalkScope } from './walk-scope';

/** A retraced track that includes a ride can be longer than `findPresence` accepts. */
function getSearchedPolyline({ polyline, distanceM }: Route, progressM: number): Point[] {
  const { remaining } = splitPolyline(polyline, progressM);
  const isTooLong = distanceM - progressM > MAX_ROUTE_DISTANCE_M;
  return isTooLong ? splitPolyline(remaining, MAX_ROUTE_DISTANCE_M).walked : remaining;
}

/** Null outside a walk, and until any position is known. */
function getWalkScope(): PresenceScope | null {
  const { walk, route } = useActiveWalkStore.getState();
  const position = useSessionStore.getState().fix ?? walk?.movedTo ?? route?.polyline[0];
  if (!walk || !position) return null;
  const routeAhead = getRouteAhead(walk, route);
  const remainingRoute = routeAhead && getSearchedPolyline(routeAhead, walk.progressM);
  const isLocked = AppState.currentState === 'background';
  return buildWalkScope({
    position,
    remainingRoute,
    isLocked,
    isAvoiding: walk.isAvoidingDogs,
  });
}

/** Registers the walk's current scope with the Presence reader. */
export function syncWalkScope(): void {
  setPresenceScope('walk', getWalkScope());
}

export function getWalkDogsStatus(): DogsStatus {
  if (!useSessionStore.getState().isOnline) return 'stale';
  const scope = getWalkScope();
  return scope ? getDogsStatus(usePresenceStore.getState(), scope, getServerNow()) : 'loading';
}
