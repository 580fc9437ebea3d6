import { sortBy } from 'es-toolkit/array/sortBy';
import { getBearingDeg, movePoint, wrapDegrees, type Point } from '../geo/point';
import type { ActiveDog } from '../presence/presence';
import {
  findRouteMatch,
  listCrossedDogs,
  listDogsByDistance,
  NEARBY_RADIUS_M,
  type ListedDog,
} from './crossed-dogs';
import { createMeetingPredictor, type Meeting, type WalkerPath } from './meeting';
import { toMovingPoint } from './motion';
import { getPointAtOffset, getPolylineLengthM } from './polyline';
import type { Route } from './route';

const MIN_LIKELIHOOD_FOR_TIME = 0.2;
const MIN_LIKELIHOOD_FOR_LISTING = 0.47;
/** An earlier closest approach means that the distance is already growing. */
const MIN_MEETING_S = 5;
/** The crossing corridor plus the smallest offset: the dog itself may well be inside the corridor. */
const BESIDE_ROUTE_RADIUS_M = 130;
/** Two bearings that differ by less count as the same direction. */
const MAX_ALIGNED_ANGLE_DEG = 60;
/** A path's direction is taken over this distance on each side, which ignores street crossings. */
const DIRECTION_WINDOW_M = 40;

export type Relation = 'approaching' | 'same-way' | 'leaving' | 'staying';
export type Side = 'ahead' | 'right' | 'behind' | 'left';

const SIDES: Side[] = ['ahead', 'right', 'behind', 'left'];

export interface ForecastDog extends ListedDog {
  /** Null while the dog's motion is unknown. */
  relation: Relation | null;
  /** Until the dog is closest. Null unless it is moving and a meeting is likely. */
  meetingS: number | null;
}

export interface MayCrossDog {
  dog: ActiveDog;
  /** Where it comes from; null for a dog that is not moving, just outside the corridor. */
  side: Side | null;
  meetingS: number;
}

export interface DogForecast {
  listedDogs: ForecastDog[];
  /** Dogs outside the route's corridor that the user is likely to meet, soonest first. */
  mayCrossDogs: MayCrossDog[];
}

interface WalkerState {
  position: Point;
  paceMPerS: number;
  /** On the server's clock. */
  now: number;
}

export interface RouteSituation extends WalkerState {
  route: Route;
  /** 0 before the walk starts. */
  progressM: number;
}

interface Forecaster extends WalkerPath {
  position: Point;
  predictMeeting: (dog: ActiveDog) => Meeting;
}

function createForecaster(walker: WalkerState, polyline: Point[], progressM: number): Forecaster {
  const { position, paceMPerS, now } = walker;
  const path = { polyline, progressM, paceMPerS };
  const predictMeeting = createMeetingPredictor(path);
  return { ...path, position, predictMeeting: (dog) => predictMeeting(toMovingPoint(dog, now)) };
}

/** Null for a user who stands still. */
function getPathBearingDeg({ polyline }: WalkerPath, offsetM: number): number | null {
  if (getPolylineLengthM(polyline) === 0) return null;
  return getBearingDeg(
    getPointAtOffset(polyline, Math.max(0, offsetM - DIRECTION_WINDOW_M)),
    getPointAtOffset(polyline, offsetM + DIRECTION_WINDOW_M),
  );
}

/** `offsetM` is where on the user's path the two directions are compared. */
function forecastDog(forecaster: Forecaster, listedDog: ListedDog, offsetM: number): ForecastDog {
  const { dog } = listedDog;
  if (!dog.motion?.speedMPerS) {
    return { ...listedDog, relation: dog.motion && 'staying', meetingS: null };
  }
  const { polyline, position, progressM, paceMPerS } = forecaster;
  const { courseDeg } = dog.motion;
  const isHeading = (bearingDeg: number) =>
    Math.abs(wrapDegrees(courseDeg - bearingDeg)) < MAX_ALIGNED_ANGLE_DEG;

  const { likelihood, timeS } = forecaster.predictMeeting(dog);
  const pathBearingDeg = getPathBearingDeg(forecaster, offsetM);
  const meetingS = likelihood >= MIN_LIKELIHOOD_FOR_TIME && timeS >= MIN_MEETING_S ? timeS : null;
  if (pathBearingDeg !== null && isHeading(pathBearingDeg)) {
    return { ...listedDog, relation: 'same-way', meetingS };
  }

  const meetingPoint = getPointAtOffset(polyline, progressM + paceMPerS * timeS);
  const isOncoming =
    pathBearingDeg !== null && offsetM > progressM && isHeading(pathBearingDeg + 180);
  const isApproaching =
    isOncoming ||
    isHeading(getBearingDeg(dog, position)) ||
    (meetingS !== null && isHeading(getBearingDeg(dog, meetingPoint)));
  return isApproaching
    ? { ...listedDog, relation: 'approaching', meetingS }
    : { ...listedDog, relation: 'leaving', meetingS: null };
}

/** Relative to the user's present direction, like the map: a dog heading left is from the right. */
function getSide(forecaster: Forecaster, courseDeg: number): Side {
  const sourceDeg = courseDeg + 180 - (getPathBearingDeg(forecaster, forecaster.progressM) ?? 0);
  return SIDES[Math.round((sourceDeg + 360) / 90) % SIDES.length];
}

function findCrossing(forecaster: Forecaster, dog: ActiveDog): MayCrossDog | null {
  const { polyline, progressM, paceMPerS } = forecaster;
  if (!dog.motion?.speedMPerS) {
    const match = findRouteMatch(polyline, dog, BESIDE_ROUTE_RADIUS_M, progressM);
    if (!match || match.offsetM <= progressM) return null;
    return { dog, side: null, meetingS: (match.offsetM - progressM) / paceMPerS };
  }
  const { likelihood, timeS } = forecaster.predictMeeting(dog);
  if (likelihood < MIN_LIKELIHOOD_FOR_LISTING || timeS < MIN_MEETING_S) return null;
  return { dog, side: getSide(forecaster, dog.motion.courseDeg), meetingS: timeS };
}

/** Every dog within 100 m of the remaining route, by time to reach; then those that may cross it. */
export function forecastRouteDogs(situation: RouteSituation, dogs: ActiveDog[]): DogForecast {
  const { route, progressM } = situation;
  const forecaster = createForecaster(situation, route.polyline, progressM);
  const listedDogs = listCrossedDogs(route, dogs, situation).map((listedDog) =>
    forecastDog(forecaster, listedDog, progressM + (listedDog.isPassed ? 0 : listedDog.distanceM)),
  );
  const listedIds = new Set(listedDogs.map(({ dog }) => dog.id));
  const mayCrossDogs = dogs
    .filter(({ id }) => !listedIds.has(id))
    .flatMap((dog) => findCrossing(forecaster, dog) ?? []);
  return { listedDogs, mayCrossDogs: sortBy(mayCrossDogs, ['meetingS']) };
}

/** For a walk with no route. The user is assumed to keep `headingDeg`, or to stand if it is null. */
export function forecastNearbyDogs(
  walker: WalkerState & { headingDeg: number | null },
  dogs: ActiveDog[],
): DogForecast {
  const { position, headingDeg } = walker;
  const end = headingDeg === null ? position : movePoint(position, NEARBY_RADIUS_M, headingDeg);
  const forecaster = createForecaster(walker, [position, end], 0);
  const listedDogs = listDogsByDistance(position, dogs).map((listedDog) =>
    forecastDog(forecaster, listedDog, 0),
  );
  return { listedDogs, mayCrossDogs: [] };
}

export function listForecastDogs({ listedDogs, mayCrossDogs }: DogForecast): ActiveDog[] {
  return [...listedDogs, ...mayCrossDogs].map(({ dog }) => dog);
}
