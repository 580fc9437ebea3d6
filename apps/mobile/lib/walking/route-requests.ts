import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { buildScope, MAX_ROUTE_MARGIN_M } from '@crosspaws/domain/presence/scope';
import { listVisibleDogs } from '@crosspaws/domain/presence/visible-dogs';
import type { Destination } from '@crosspaws/domain/walking/destination';
import {
  createDetour,
  selectDogsToAvoid,
  type Detour,
  type DetourRequest,
} from '@crosspaws/domain/walking/detour';
import { splitPolyline } from '@crosspaws/domain/walking/polyline';
import { getRouteContract, type Route } from '@crosspaws/domain/walking/route';
import { getServerNow } from '../clock/server-clock';
import { callFunction } from '../firebase/call-function';
import type { UserContext } from '../offline/user-context';
import { fetchPresence } from '../presence/fetch-presence';

/** Throws `CallableError`. */
export function fetchRoute(
  { services }: UserContext,
  origin: Point,
  destination: Destination,
  avoidedPoints: Point[] = [],
): Promise<Route> {
  return callFunction(services.firebase, getRouteContract, {
    origin: toPoint(origin),
    destination: toPoint(destination),
    parkId: destination.parkId,
    avoidedPoints: avoidedPoints.map(toPoint),
  });
}

/** Reads the dogs around the route, then routes around those to avoid. Throws `CallableError`. */
export async function fetchDetour(context: UserContext, request: DetourRequest): Promise<Detour> {
  const { origin, destination, route, progressM } = request;
  const { remaining } = splitPolyline(route.polyline, progressM);
  const scope = buildScope(origin, {
    radiusM: MAX_ROUTE_MARGIN_M,
    routes: [remaining],
    routeMarginM: MAX_ROUTE_MARGIN_M,
  });
  const { nearby } = await fetchPresence(context, { scope });
  const dogs = listVisibleDogs(nearby.presences, getServerNow());
  const selectedDogs = selectDogsToAvoid(request, dogs);
  return createDetour(
    request,
    selectedDogs,
    await fetchRoute(context, origin, destination, selectedDogs),
  );
}
