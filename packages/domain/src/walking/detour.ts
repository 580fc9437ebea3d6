import { getDistanceM, type Point } from '../geo/point';
import type { ActiveDog } from '../presence/presence';
import { shouldAvoidDog, type Avoidance } from './avoidance';
import { listCrossedDogs } from './crossed-dogs';
import type { Destination } from './destination';
import { getRouteGuidance } from './progress';
import { MAX_AVOIDED_POINT_COUNT, type Route } from './route';

export interface DetourRequest {
  origin: Point;
  destination: Destination;
  /** The route that the detour would replace. */
  route: Route;
  /** 0 before the walk starts. */
  progressM: number;
  avoidance: Avoidance;
}

export interface Detour {
  route: Route;
  avoidance: Avoidance;
  extraDurationS: number;
  /** Dogs on the replaced route that the detour keeps clear of. Empty when it gains nothing. */
  avoidedDogs: ActiveDog[];
  /** Dogs to avoid that the detour still passes within `AVOIDANCE_RADIUS_M`. */
  unavoidedDogs: ActiveDog[];
}

function listDogsAhead(
  { origin, route, progressM }: DetourRequest,
  dogs: ActiveDog[],
): ActiveDog[] {
  return listCrossedDogs(route, dogs, { position: origin, progressM })
    .filter(({ isPassed }) => !isPassed)
    .map(({ dog }) => dog);
}

/**
 * The dogs to send to the router. Dogs off the route count too, or the detour could lead to them.
 * When there are too many, those on the route take precedence, then the nearest.
 */
export function selectDogsToAvoid(request: DetourRequest, dogs: ActiveDog[]): ActiveDog[] {
  const { origin, avoidance } = request;
  const candidates = dogs
    .filter((dog) => shouldAvoidDog(dog, avoidance))
    .sort((first, second) => getDistanceM(origin, first) - getDistanceM(origin, second));
  const orderedDogs = new Set([...listDogsAhead(request, candidates), ...candidates]);
  return [...orderedDogs].slice(0, MAX_AVOIDED_POINT_COUNT);
}

/** `route` is the router's reply for the points of `selectedDogs`, in that order. */
export function createDetour(
  request: DetourRequest,
  selectedDogs: ActiveDog[],
  route: Route,
): Detour {
  const unavoidedDogs = route.unavoidedIndexes.map((index) => selectedDogs[index]);
  const { remainingS } = getRouteGuidance(request.route, request.progressM);
  return {
    route,
    avoidance: request.avoidance,
    extraDurationS: Math.max(0, route.durationS - remainingS),
    avoidedDogs: listDogsAhead(request, selectedDogs).filter((dog) => !unavoidedDogs.includes(dog)),
    unavoidedDogs,
  };
}
