import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { addLastStretch } from '@crosspaws/domain/walking/arrival';
import type { LegDestination } from '@crosspaws/domain/walking/destination';
import {
  getCurrentRoute,
  listAvoidedPoints,
  type DetourRequest,
} from '@crosspaws/domain/walking/detour';
import {
  getRouteContract,
  type AvoidedPoint,
  type CurrentRoute,
  type Route,
} from '@crosspaws/domain/walking/route';
import { listViaPoints } from '@crosspaws/domain/walking/via-points';
import type { z } from 'zod';
import { getOwnPaceMPerS } from '../../stores/walk-history-store';
import { callFunction } from '../firebase/call-function';
import type { UserContext } from '../offline/user-context';

/** The server times a route at 5 km/h; the result is timed at the owner's pace. */
async function requestRoute(
  { services }: UserContext,
  input: z.input<typeof getRouteContract.input>,
): Promise<Route> {
  const route = await callFunction(services.firebase, getRouteContract, input);
  return { ...route, durationS: route.distanceM / getOwnPaceMPerS() };
}

/** A route to `destination`, or a new loop from `origin`. Throws `CallableError`. */
export async function fetchRoute(
  context: UserContext,
  origin: Point,
  destination: LegDestination,
  options?: { avoidedPoints: AvoidedPoint[]; paceMPerS: number; currentRoute?: CurrentRoute },
): Promise<Route> {
  const { loop, parkId } = destination;
  const route = await requestRoute(context, {
    origin: toPoint(origin),
    ...(loop ? { loop } : { destination: toPoint(destination), parkId }),
    ...options,
  });
  return loop ? route : addLastStretch(route, destination);
}

/**
 * A replacement for the rest of `request.route`, around those of `dogs` that are to be avoided. A
 * loop is rejoined and completed. Throws `CallableError`.
 */
export function fetchAvoidingRoute(
  context: UserContext,
  request: DetourRequest,
  destination: LegDestination,
  dogs: ActiveDog[],
): Promise<Route> {
  const { route, progressM, position, paceMPerS } = request;
  const options = { avoidedPoints: listAvoidedPoints(request, dogs), paceMPerS };
  if (!destination.loop) {
    const currentRoute = getCurrentRoute(request);
    return fetchRoute(context, position, destination, { ...options, currentRoute });
  }
  return requestRoute(context, {
    origin: toPoint(position),
    destination: route.polyline[route.polyline.length - 1],
    viaPoints: listViaPoints(route, progressM, position),
    ...options,
  });
}
