import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import type { Destination } from '@crosspaws/domain/walking/destination';
import { listAvoidedPoints, type DetourRequest } from '@crosspaws/domain/walking/detour';
import { getRouteContract, type AvoidedPoint, type Route } from '@crosspaws/domain/walking/route';
import { callFunction } from '../firebase/call-function';
import type { UserContext } from '../offline/user-context';

/** Throws `CallableError`. */
export function fetchRoute(
  { services }: UserContext,
  origin: Point,
  destination: Destination,
  options?: { avoidedPoints: AvoidedPoint[]; paceMPerS: number },
): Promise<Route> {
  return callFunction(services.firebase, getRouteContract, {
    origin: toPoint(origin),
    destination: toPoint(destination),
    parkId: destination.parkId,
    ...options,
  });
}

/** The best route around those of `dogs` that are to be avoided. Throws `CallableError`. */
export function fetchAvoidingRoute(
  context: UserContext,
  request: DetourRequest,
  destination: Destination,
  dogs: ActiveDog[],
): Promise<Route> {
  return fetchRoute(context, request.position, destination, {
    avoidedPoints: listAvoidedPoints(request, dogs),
    paceMPerS: request.paceMPerS,
  });
}
