import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { buildScope, MAX_ROUTE_MARGIN_M } from '@crosspaws/domain/presence/scope';
import { listVisibleDogs } from '@crosspaws/domain/presence/visible-dogs';
import type { Destination } from '@crosspaws/domain/walking/destination';
import type { Avoidance } from '@crosspaws/domain/walking/avoidance';
import {
  evaluateDetour,
  listAvoidedPoints,
  listUnavoidedDogs,
} from '@crosspaws/domain/walking/detour';
import { INITIAL_PACE } from '@crosspaws/domain/walking/pace';
import { splitPolyline } from '@crosspaws/domain/walking/polyline';
import { getRouteContract, type AvoidedPoint, type Route } from '@crosspaws/domain/walking/route';
import { getServerNow } from '../clock/server-clock';
import { callFunction } from '../firebase/call-function';
import type { UserContext } from '../offline/user-context';
import { fetchPresence } from '../presence/fetch-presence';

/** Throws `CallableError`. */
export function fetchRoute(
  { services }: UserContext,
  origin: Point,
  destination: Destination,
  avoidedPoints: AvoidedPoint[] = [],
): Promise<Route> {
  return callFunction(services.firebase, getRouteContract, {
    origin: toPoint(origin),
    destination: toPoint(destination),
    parkId: destination.parkId,
    avoidedPoints,
  });
}

/** Reads the dogs around the route, then routes around those to avoid. Throws `CallableError`. */
export async function fetchDetour(context: UserContext, request: DetourRequest) {
  const { origin, destination, route, progressM } = request;
  const { remaining } = splitPolyline(route.polyline, progressM);
  const scope = buildScope(origin, {
    radiusM: MAX_ROUTE_MARGIN_M,
    routes: [remaining],
    routeMarginM: MAX_ROUTE_MARGIN_M,
  });
  const { nearby } = await fetchPresence(context, { scope });
  const dogs = listVisibleDogs(nearby.presences, getServerNow());
  const situation = {
    ...request,
    position: origin,
    paceMPerS: INITIAL_PACE.speedMPerS,
    now: getServerNow(),
    changeTimes: [],
  };
  const nextRoute = await fetchRoute(
    context,
    origin,
    destination,
    listAvoidedPoints(situation, dogs),
  );
  const detour = evaluateDetour(situation, dogs, nextRoute);
  return {
    route: nextRoute,
    avoidance: request.avoidance,
    extraDurationS: detour?.extraDurationS ?? 0,
    avoidedDogs: detour?.avoidedDogs ?? [],
    unavoidedDogs: detour ? [] : listUnavoidedDogs(situation, dogs),
  };
}

export type Detour = Awaited<ReturnType<typeof fetchDetour>>;

export interface DetourRequest {
  origin: Point;
  destination: Destination;
  route: Route;
  progressM: number;
  avoidance: Avoidance;
}
