import { sortBy } from 'es-toolkit/array/sortBy';
import { sum } from 'es-toolkit/math/sum';
import { MINUTE_MS, SECOND_MS } from '../core/time';
import { getDistanceM, type Point } from '../geo/point';
import type { ActiveDog } from '../presence/presence';
import { MIN_OFFSET_M } from '../presence/sharing';
import { isWarningDog, shouldAvoidDog, type Avoidance } from './avoidance';
import { listCrossedDogs } from './crossed-dogs';
import type { DogForecast, RouteSituation } from './dog-forecast';
import { createExposureField, listDogExposuresM, type ExposureField } from './exposure';
import { toMovingPoint } from './motion';
import { getDisplacement, getPointAtOffset, listPolylineMatches, splitPolyline } from './polyline';
import { getRouteGuidance } from './progress';
import { MAX_AVOIDED_POINT_COUNT, type AvoidedPoint, type CurrentRoute, type Route } from './route';
import { compareRoutes } from './route-comparison';
import { getRequiredGainM } from './route-gain';

/** The user and the dogs each move about 25 m in this time, and each dog shares a new point. */
export const DETOUR_CHECK_INTERVAL_MS = 20 * SECOND_MS;

const RECENT_CHANGE_WINDOW_MS = 20 * MINUTE_MS;
/** The dog that caused a detour often turns off, which makes a shorter route clear again. */
const REVIEW_WINDOW_MS = 3 * MINUTE_MS;
/** What the user walks until the next check, plus time to read the announcement. */
const MAX_FORK_DISTANCE_M = 50;
const SAME_STREET_RADIUS_M = 8;

export interface DetourRequest extends RouteSituation {
  avoidance: Avoidance;
  /** When detours replaced the route of this walk, on the same clock as `now`. */
  changeTimes: number[];
  /** Dogs near the end of a loop count in full, unlike those at a destination. */
  isLoop?: boolean;
}

export interface Detour {
  route: Route;
  extraDurationS: number;
  /** The dogs whose exposure the detour at least halves. */
  avoidedDogs: ActiveDog[];
}

/** A `RouteComparison` with dogs in place of its indexes. */
interface RouteReview {
  isClearGain: boolean;
  avoidedDogs: ActiveDog[];
  unavoidedDogs: ActiveDog[];
}

/**
 * Dogs off the route count too, or a detour could lead to them. When there are too many, those on
 * the route take precedence, then the nearest.
 */
function selectDogsToAvoid(request: DetourRequest, dogs: ActiveDog[]): ActiveDog[] {
  const { route, position, avoidance } = request;
  const candidates = dogs.filter((dog) => shouldAvoidDog(dog, avoidance));
  if (candidates.length <= MAX_AVOIDED_POINT_COUNT) return candidates;
  const crossedDogs = listCrossedDogs(route, candidates, request).map(({ dog }) => dog);
  const nearestDogs = sortBy(candidates, [(dog) => getDistanceM(position, dog)]);
  return [...new Set([...crossedDogs, ...nearestDogs])].slice(0, MAX_AVOIDED_POINT_COUNT);
}

/** The `avoidedPoints` of `getRoute`. */
export function listAvoidedPoints(request: DetourRequest, dogs: ActiveDog[]): AvoidedPoint[] {
  return selectDogsToAvoid(request, dogs).map((dog) => ({
    ...toMovingPoint(dog, request.now),
    hasWarning: isWarningDog(dog, request.avoidance),
  }));
}

/** An exposure field in which every dog to avoid keeps its course. */
function createCourseField(request: DetourRequest, dogs: ActiveDog[]): ExposureField {
  const { route, position, paceMPerS } = request;
  const avoidedPoints = listAvoidedPoints(request, dogs);
  const routeEnd = request.isLoop ? null : route.polyline[route.polyline.length - 1];
  return createExposureField({ avoidedPoints, paceMPerS, routeEnd }, (point) => {
    const { x, y } = getDisplacement(position, point);
    return [x, y];
  });
}

function getRemainingPolyline({ route, progressM }: DetourRequest): Point[] {
  return splitPolyline(route.polyline, progressM).remaining;
}

/** The `currentRoute` of `getRoute`. Like the router's routes, it has no off-street last stretch. */
export function getCurrentRoute(request: DetourRequest): CurrentRoute {
  const { route, progressM, changeTimes, now } = request;
  const polyline = getRemainingPolyline(request);
  return {
    polyline: route.lastStretchM && polyline.length > 2 ? polyline.slice(0, -1) : polyline,
    hasStarted: progressM > 0,
    changeCount: changeTimes.filter((time) => now - time < RECENT_CHANGE_WINDOW_MS).length,
  };
}

/** False when the remaining route is so clear that no other could be a clear gain. */
export function isDetourWorthRequesting(request: DetourRequest, dogs: ActiveDog[]): boolean {
  const currentRoute = getCurrentRoute(request);
  const exposureM = sum(listDogExposuresM(createCourseField(request, dogs), currentRoute.polyline));
  const hasJustChanged = request.changeTimes.some((time) => request.now - time < REVIEW_WINDOW_MS);
  return hasJustChanged || exposureM > getRequiredGainM(currentRoute, exposureM);
}

/**
 * Compares `route`, the router's reply for `listAvoidedPoints(request, dogs)`, with the remaining
 * route, under the prediction that produced it: the router's own along streets for a route to a
 * destination, and straight courses for a loop.
 */
export function reviewRoute(request: DetourRequest, dogs: ActiveDog[], route: Route): RouteReview {
  const { isClearGain, avoidedIndexes, unavoidedIndexes } =
    route.comparison ??
    compareRoutes(createCourseField(request, dogs), getCurrentRoute(request), route.polyline);
  const requestedDogs = selectDogsToAvoid(request, dogs);
  return {
    isClearGain,
    avoidedDogs: requestedDogs.filter((_dog, index) => avoidedIndexes.includes(index)),
    unavoidedDogs: requestedDogs.filter((_dog, index) => unavoidedIndexes.includes(index)),
  };
}

/** Takes the parameters of `reviewRoute`. Null unless `route` is a clear gain. */
export function evaluateDetour(
  request: DetourRequest,
  dogs: ActiveDog[],
  route: Route,
): Detour | null {
  const { isClearGain, avoidedDogs } = reviewRoute(request, dogs, route);
  if (!isClearGain) return null;
  const { remainingS } = getRouteGuidance(request.route, request.progressM);
  return { route, extraDurationS: Math.max(0, route.durationS - remainingS), avoidedDogs };
}

/**
 * Whether `detour` leaves the remaining route within the next steps. Until then both routes are the
 * same, so a change that the user did not ask for waits for newer points, and is often not needed.
 */
export function isForkImminent({ route, progressM }: DetourRequest, detour: Detour): boolean {
  const point = getPointAtOffset(detour.route.polyline, MAX_FORK_DISTANCE_M);
  const limits = {
    radiusM: SAME_STREET_RADIUS_M,
    fromM: progressM,
    toM: progressM + 2 * MAX_FORK_DISTANCE_M,
  };
  return listPolylineMatches(route.polyline, point, limits).length === 0;
}

/** The dogs to avoid that the user is still going to reach, or that are coming. */
export function listDogsInTheWay(
  { listedDogs, mayCrossDogs }: DogForecast,
  avoidance: Avoidance,
): ActiveDog[] {
  const upcomingDogs = listedDogs.filter(({ relation, isPassed, distanceM }) => {
    if (relation === 'approaching') return true;
    return relation !== 'leaving' && !isPassed && distanceM >= MIN_OFFSET_M;
  });
  return [...upcomingDogs, ...mayCrossDogs]
    .map(({ dog }) => dog)
    .filter((dog) => shouldAvoidDog(dog, avoidance));
}
