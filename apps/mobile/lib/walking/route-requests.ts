import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { listVisibleDogs } from '@crosspaws/domain/presence/visible-dogs';
import type { Destination } from '@crosspaws/domain/walking/destination';
import {
  createDetour,
  selectDogsToAvoid,
  type Detour,
  type DetourRequest,
} from '@crosspaws/domain/walking/detour';
import { getCorridorAreas, splitPolyline } from '@crosspaws/domain/walking/polyline';
import { getRouteContract, type Route } from '@crosspaws/domain/walking/route';
import { callFunction } from '../firebase/call-function';
import { fetchDocuments } from '../firebase/read-documents';
import { getPublicPresenceQuery } from '../presence/presence-queries';
import type { UserContext } from '../offline/user-context';
import { fetchViewerFeed } from './dog-feed';

/** How far from the current route a dog can be and still affect a detour. */
const DETOUR_MARGIN_M = 600;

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
  const areas = getCorridorAreas([origin, ...remaining], DETOUR_MARGIN_M);
  const [presences, { friends, blockedUids }] = await Promise.all([
    fetchDocuments(context.services, getPublicPresenceQuery(areas)),
    fetchViewerFeed(context),
  ]);
  const dogs = listVisibleDogs(
    [...presences, ...friends],
    { uid: context.uid, blockedUids },
    Date.now(),
  );
  const selectedDogs = selectDogsToAvoid(request, dogs);
  return createDetour(
    request,
    selectedDogs,
    await fetchRoute(context, origin, destination, selectedDogs),
  );
}
