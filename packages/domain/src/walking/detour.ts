import { sortBy } from 'es-toolkit/array';
import { MINUTE_MS, SECOND_MS } from '../core/time';
import { getDistanceM, type Point } from '../geo/point';
import type { ActiveDog } from '../presence/presence';
import { MIN_OFFSET_M } from '../presence/sharing';
import { isWarningDog, shouldAvoidDog, type Avoidance } from './avoidance';
import { listCrossedDogs } from './crossed-dogs';
import { forecastRouteDogs, type DogForecast, type RouteSituation } from './dog-forecast';
import { createExposureField, getLineExposureM } from './exposure';
import { toMovingPoint } from './motion';
import { getDisplacement, getPointAtOffset, listPolylineMatches, splitPolyline } from './polyline';
import { getRouteGuidance } from './progress';
import { MAX_AVOIDED_POINT_COUNT, type AvoidedPoint, type CurrentRoute, type Route } from './route';
import { getRequiredGainM, isClearGain } from './route-gain';

/** The user and the dogs each move about 25 m in this time, and each dog shares a new point. */
export const DETOUR_CHECK_INTERVAL_MS = 20 * SECOND_MS;

const RECENT_CHANGE_WINDOW_MS = 20 * MINUTE_MS;
/** The dog that caused a detour often turns off, which makes a shorter route clear again. */
const REVIEW_WINDOW_MS = 3 * MINUTE_MS;
/** What the user walks until the next check, plus time to read the announcement. */
const MAX_FORK_DISTANCE_M = 50;
const SAME_STREET_RADIUS_M = 8;
/** A dog that causes less exposure is not named as the reason for a detour. */
const MIN_NAMED_EXPOSURE_M = 40;
const LIKELY_PASS_EXPOSURE_M = 300;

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
  /** The dogs whose exposure the detour at least halves, by the size of that reduction. */
  avoidedDogs: ActiveDog[];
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

/** The exposure along `polyline` to those of `dogs` that are to be avoided. */
function getExposureM(request: DetourRequest, polyline: Point[], dogs: ActiveDog[]): number {
  const { route, position, paceMPerS } = request;
  function projectPoint(point: Point): [number, number] {
    const { x, y } = getDisplacement(position, point);
    return [x, y];
  }
  const avoidedPoints = listAvoidedPoints(request, dogs);
  if (avoidedPoints.length === 0) return 0;
  const routeEnd = request.isLoop ? null : route.polyline[route.polyline.length - 1];
  const field = createExposureField({ avoidedPoints, paceMPerS, routeEnd }, projectPoint);
  return getLineExposureM(field, polyline.map(projectPoint));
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
  const exposureM = getExposureM(request, currentRoute.polyline, dogs);
  const hasJustChanged = request.changeTimes.some((time) => request.now - time < REVIEW_WINDOW_MS);
  return hasJustChanged || exposureM > getRequiredGainM(currentRoute, exposureM);
}

function listAvoidedDogs(request: DetourRequest, dogs: ActiveDog[], route: Route): ActiveDog[] {
  const remainingPolyline = getRemainingPolyline(request);
  const reductions = dogs.flatMap((dog) => {
    const exposureM = getExposureM(request, remainingPolyline, [dog]);
    if (exposureM < MIN_NAMED_EXPOSURE_M) return [];
    const reductionM = exposureM - getExposureM(request, route.polyline, [dog]);
    return reductionM >= exposureM / 2 ? { dog, reductionM } : [];
  });
  return sortBy(reductions, [({ reductionM }) => -reductionM]).map(({ dog }) => dog);
}

/**
 * Compares `route`, the router's reply for `listAvoidedPoints`, with the remaining route. Null
 * unless it is a clear gain. The router decides that for a route to a destination, because it
 * predicts the dogs along streets.
 */
export function evaluateDetour(
  request: DetourRequest,
  dogs: ActiveDog[],
  route: Route,
): Detour | null {
  const isAccepted =
    route.isClearGain ??
    isClearGain(getCurrentRoute(request), route.polyline, (polyline) =>
      getExposureM(request, polyline, dogs),
    );
  if (!isAccepted) return null;
  const { remainingS } = getRouteGuidance(request.route, request.progressM);
  return {
    route,
    extraDurationS: Math.max(0, route.durationS - remainingS),
    avoidedDogs: listAvoidedDogs(request, dogs, route),
  };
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

/**
 * The dogs in the way that are likely to be passed closely: on `nextRoute` if given, or else on the
 * remaining route. A dog that is only near the start of a route does not count.
 */
export function listUnavoidedDogs(
  request: DetourRequest,
  dogs: ActiveDog[],
  nextRoute?: Route,
): ActiveDog[] {
  const situation = nextRoute ? { ...request, route: nextRoute, progressM: 0 } : request;
  const polyline = getRemainingPolyline(situation);
  return listDogsInTheWay(forecastRouteDogs(situation, dogs), request.avoidance).filter(
    (dog) => getExposureM(situation, polyline, [dog]) >= LIKELY_PASS_EXPOSURE_M,
  );
}
