import { getDistanceM, type Point } from '../geo/point';
import type { ActiveDog } from '../presence/presence';
import { listUnorderedMatches, type PolylineMatch } from './polyline';
import { PROXIMITY_RADIUS_M } from './proximity';
import { getRoutePaceMPerS, WALKING_SPEED_M_PER_S, type Route } from './route';

export const CROSSING_RADIUS_M = 100;
export const NEARBY_RADIUS_M = 1000;
/** Absorbs rounding error where a route runs over the same segment twice. */
const TIE_TOLERANCE_M = 1e-6;

export interface ListedDog {
  dog: ActiveDog;
  /** Along the route for a dog ahead on it; otherwise in a straight line. */
  distanceM: number;
  timeToReachS: number;
  isPassed: boolean;
}

interface WalkerProgress {
  position: Point;
  progressM: number;
}

function createListedDog(
  dog: ActiveDog,
  distanceM: number,
  paceMPerS = WALKING_SPEED_M_PER_S,
): ListedDog {
  return { dog, distanceM, timeToReachS: distanceM / paceMPerS, isPassed: false };
}

function compareListedDogs(first: ListedDog, second: ListedDog): number {
  return Number(first.isPassed) - Number(second.isPassed) || first.distanceM - second.distanceM;
}

function isBetterMatch(match: PolylineMatch, other: PolylineMatch): boolean {
  const isTie = Math.abs(match.distanceM - other.distanceM) <= TIE_TOLERANCE_M;
  return isTie ? match.offsetM < other.offsetM : match.distanceM < other.distanceM;
}

/** The match nearest to `point` from `fromM` on. Of equally near matches, the earliest. */
export function findRouteMatch(
  polyline: Point[],
  point: Point,
  radiusM: number,
  fromM: number,
): PolylineMatch | undefined {
  let nearestMatch: PolylineMatch | undefined;
  for (const match of listUnorderedMatches(polyline, point, { radiusM, fromM })) {
    if (!nearestMatch || isBetterMatch(match, nearestMatch)) nearestMatch = match;
  }
  return nearestMatch;
}

function locateDog(
  route: Route,
  dog: ActiveDog,
  { position, progressM }: WalkerProgress,
): ListedDog | null {
  const { polyline } = route;
  const radiusM = CROSSING_RADIUS_M;
  const match = findRouteMatch(polyline, dog, radiusM, progressM);
  const isAhead = match && (match.offsetM > progressM || progressM === 0);
  if (isAhead) return createListedDog(dog, match.offsetM - progressM, getRoutePaceMPerS(route));

  const distanceM = getDistanceM(position, dog);
  if (distanceM > PROXIMITY_RADIUS_M) return null;
  const isPassed = listUnorderedMatches(polyline, dog, { radiusM, toM: progressM }).length > 0;
  return isPassed ? { ...createListedDog(dog, distanceM), isPassed } : null;
}

/**
 * The dogs within 100 m of the remaining route, by the time to its point nearest to each; then the
 * passed dogs that are still close. Omit `walker` before the walk starts.
 */
export function listCrossedDogs(
  route: Route,
  dogs: ActiveDog[],
  walker: WalkerProgress = { position: route.polyline[0], progressM: 0 },
): ListedDog[] {
  return dogs
    .map((dog) => locateDog(route, dog, walker))
    .filter((listedDog) => listedDog !== null)
    .sort(compareListedDogs);
}

/** For a walk with no route to follow: the dogs within 1 km, nearest first. */
export function listDogsByDistance(position: Point, dogs: ActiveDog[]): ListedDog[] {
  return dogs
    .map((dog) => createListedDog(dog, getDistanceM(position, dog)))
    .filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M)
    .sort(compareListedDogs);
}
