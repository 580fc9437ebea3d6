import { SECOND_MS } from '../core/time';
import type { Route } from './route';
import type { Walk } from './walk';

const MIN_OFF_ROUTE_FIX_COUNT = 3;
/** A user who stands beside the route, or walks towards it, needs no new one. */
const MIN_DEPARTURE_M = 30;
const REQUEST_COOLDOWN_MS = 30 * SECOND_MS;

export function isOffRoute({ deviation }: Walk): boolean {
  return deviation !== null && deviation.fixCount >= MIN_OFF_ROUTE_FIX_COUNT;
}

function getDepartureM({ deviation }: Walk): number {
  return deviation ? deviation.distanceM - deviation.initialDistanceM : 0;
}

export function isRouteRequestDue(walk: Walk, route: Route | null, now: number): boolean {
  if (!walk.destination || walk.hasArrived) return false;
  if (walk.routeRequestedAt !== null && now - walk.routeRequestedAt < REQUEST_COOLDOWN_MS) {
    return false;
  }
  if (walk.routeErrorCode === 'unavailable') return true;
  if (!route) return walk.routeErrorCode === null;
  return isOffRoute(walk) && getDepartureM(walk) >= MIN_DEPARTURE_M;
}

/** Starts the cooldown and requires new movement, whether the request succeeds or fails. */
export function recordRouteRequest(walk: Walk, now: number): Walk {
  const deviation = walk.deviation && {
    ...walk.deviation,
    initialDistanceM: walk.deviation.distanceM,
  };
  return { ...walk, deviation, routeRequestedAt: now };
}

export function resetProgress(walk: Walk): Walk {
  return { ...walk, progressM: 0, deviation: null, routeErrorCode: null };
}
