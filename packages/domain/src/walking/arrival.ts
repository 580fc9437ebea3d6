import { minBy } from 'es-toolkit/array/minBy';
import { getDistanceM, toPoint, type Point } from '../geo/point';
import type { LegDestination } from './destination';
import { isInsideRing } from './park-dogs';
import { getPointAtOffset, getPolylineLengthM, listPolylineMatches } from './polyline';
import { getRoutePaceMPerS, type Route } from './route';

const ARRIVAL_RADIUS_M = 25;
/** Far enough beyond `ARRIVAL_RADIUS_M` that GPS noise cannot undo an arrival. */
const DEPARTURE_RADIUS_M = 150;

interface LegPosition {
  position: Point;
  progressM: number;
  isOnRoute: boolean;
}

function getRouteEnd({ polyline }: Route): Point {
  return polyline[polyline.length - 1];
}

function isInsidePark(route: Route | null, position: Point): boolean {
  return route?.parkOutline?.some((ring) => isInsideRing(position, ring)) ?? false;
}

/** The point of the destination, or of its park, that is nearest to `origin`. */
function findNearestPoint(destination: Point, route: Route | null, origin: Point): Point {
  if (isInsidePark(route, origin)) return origin;
  const radiusM = getDistanceM(origin, destination);
  const outlinePoints = (route?.parkOutline ?? [])
    .map((ring) => [...ring, ring[0]])
    .flatMap((ring) =>
      listPolylineMatches(ring, origin, { radiusM }).map(({ offsetM }) =>
        getPointAtOffset(ring, offsetM),
      ),
    );
  return minBy(outlinePoints, (point) => getDistanceM(origin, point)) ?? toPoint(destination);
}

/** Extends `route` in a straight line to a destination that lies off the streets. */
export function addLastStretch(route: Route, destination: Point): Route {
  const streetEnd = getRouteEnd(route);
  const end = findNearestPoint(destination, route, streetEnd);
  const lastStretchM = getDistanceM(streetEnd, end);
  if (lastStretchM <= ARRIVAL_RADIUS_M) return route;
  return {
    ...route,
    polyline: [...route.polyline, end],
    distanceM: route.distanceM + lastStretchM,
    durationS: route.durationS + lastStretchM / getRoutePaceMPerS(route),
    lastStretchM,
  };
}

/**
 * The progress of a walker who has reached the end of the streets, by their distance from the
 * route's end, since any path may lead there. Null before that, and when they walk away.
 */
export function matchLastStretch(route: Route, progressM: number, position: Point): number | null {
  if (!route.lastStretchM) return null;
  const lengthM = getPolylineLengthM(route.polyline);
  const distanceM = getDistanceM(position, getRouteEnd(route));
  if (Math.max(lengthM - progressM, distanceM) > route.lastStretchM + ARRIVAL_RADIUS_M) return null;
  return Math.max(progressM, lengthM - distanceM);
}

export function hasReachedDestination(
  destination: LegDestination,
  route: Route | null,
  { position, progressM, isOnRoute }: LegPosition,
): boolean {
  const remainingM = route ? getPolylineLengthM(route.polyline) - progressM : Infinity;
  // A route can pass its destination, on the other side of a fence or a railway, long before it ends.
  if (isOnRoute) return remainingM <= ARRIVAL_RADIUS_M;
  if (destination.loop && remainingM > destination.loop.lengthM / 2) return false;
  return isInsidePark(route, position) || getDistanceM(position, destination) <= ARRIVAL_RADIUS_M;
}

/** Whether a leg that starts at `position` would have nothing to walk. */
export function isAlreadyAtDestination(
  destination: LegDestination,
  route: Route | null,
  position: Point,
): boolean {
  if (destination.loop) return false;
  const distanceM = route?.distanceM ?? getDistanceM(position, destination);
  return distanceM <= ARRIVAL_RADIUS_M || isInsidePark(route, position);
}

export function hasLeftDestination(
  destination: Point,
  route: Route | null,
  position: Point,
): boolean {
  const nearestPoint = findNearestPoint(destination, route, position);
  const arrivalPoints = route ? [nearestPoint, getRouteEnd(route)] : [nearestPoint];
  return arrivalPoints.every((point) => getDistanceM(position, point) > DEPARTURE_RADIUS_M);
}
