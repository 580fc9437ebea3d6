import { windowed } from 'es-toolkit/array/windowed';
import { getDistanceM, toRadians, type Point } from '../geo/point';
import { MAX_OFFSET_M } from '../presence/sharing';
import type { AvoidedPoint } from './route';

/**
 * A dog is a Gaussian around its predicted point. `peakCost` is the cost, in metres, of walking one
 * metre at its centre. `spreadM` covers the offset of the shared point, and grows with time.
 */
const STATIONARY_MODEL = { peakCost: 7, spreadM: 60, growthMPerS: 0.02 };
const MOVING_MODEL = { peakCost: 10, spreadM: 50, growthMPerS: 0.3 };
/** The full cost keeps a stationary dog out of the list. This share only prevents a close pass. */
const NO_WARNING_COST_SHARE = 0.65;
/** Pauses make a position less certain along the course than across it. */
const ALONG_COURSE_GROWTH_M_PER_S = 0.4;
/** Halves a moving dog's cost. A later meeting can still be avoided then, from newer points. */
const DISCOUNT_TIME_S = 200;
/** The share of the cost that scales with relative speed: a brief head-on pass is still a pass. */
const RELATIVE_SPEED_SHARE = 0.5;
/**
 * For a dog that is predicted along streets. Its paths account for the offset and for turns, so
 * `spreadM` covers only the radius of a close pass. The whole cost scales with relative speed.
 */
const PATH_MODEL = { peakCost: 12, spreadM: 32, growthMPerS: 0.15, discountTimeS: 400 };
/** Walking beside a dog has a cost, although their relative speed is zero. */
const BASE_RELATIVE_SPEED_M_PER_S = 0.1;
export const DOG_PATH_SPACING_M = 16;
/** Dogs gather at destinations, and every route ends there, so only a warning counts this close. */
const DESTINATION_RADIUS_M = 200;
const MAX_SAMPLE_LENGTH_M = 40;
/** In squared standard deviations. */
const MAX_SQUARED_DEVIATION = 10;

/** Metres east and north of any origin. */
type Position = [x: number, y: number];

interface PlanarDog {
  x: number;
  y: number;
  /** The unit vector of the course. */
  courseX: number;
  courseY: number;
  speedMPerS: number;
  hasWarning: boolean;
  /** Equally likely, with a position every `DOG_PATH_SPACING_M`. If empty, it keeps its course. */
  paths: Position[][];
  /** How far the dog has already walked along `paths`. */
  pathOffsetM: number;
}

export interface ExposureOptions {
  avoidedPoints: AvoidedPoint[];
  paceMPerS: number;
  /** Null for a route that returns to its start. */
  routeEnd: Point | null;
}

export interface ExposureField {
  dogs: PlanarDog[];
  paceMPerS: number;
  routeEnd: Position | null;
  projectPoint: (point: Point) => Position;
}

/** The user's position and velocity `timeS` from now. */
interface WalkerSample {
  x: number;
  y: number;
  velocityX: number;
  velocityY: number;
  timeS: number;
}

export function createExposureField(
  { avoidedPoints, paceMPerS, routeEnd }: ExposureOptions,
  projectPoint: (point: Point) => Position,
  predictPaths?: (dog: AvoidedPoint) => Position[][],
): ExposureField {
  const dogs = avoidedPoints.map((dog): PlanarDog => {
    const { point, courseDeg, speedMPerS, hasWarning, trail } = dog;
    const [x, y] = projectPoint(point);
    return {
      x,
      y,
      courseX: Math.sin(toRadians(courseDeg)),
      courseY: Math.cos(toRadians(courseDeg)),
      speedMPerS,
      hasWarning,
      paths: predictPaths?.(dog) ?? [],
      pathOffsetM: getDistanceM(trail?.at(-1) ?? point, point),
    };
  });
  return { dogs, paceMPerS, routeEnd: routeEnd && projectPoint(routeEnd), projectPoint };
}

/** `Math.hypot` is several times slower, and this runs for every edge and dog of a search. */
function getLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

function getCourseCostPerMetre(dog: PlanarDog, walker: WalkerSample, paceMPerS: number): number {
  const { courseX, courseY, speedMPerS } = dog;
  const { timeS } = walker;
  const { peakCost, spreadM, growthMPerS } = speedMPerS > 0 ? MOVING_MODEL : STATIONARY_MODEL;
  const acrossSpreadM = spreadM + growthMPerS * timeS;
  const alongSpreadM =
    speedMPerS > 0 ? spreadM + ALONG_COURSE_GROWTH_M_PER_S * timeS : acrossSpreadM;

  const deltaX = walker.x - dog.x;
  const deltaY = walker.y - dog.y;
  const along = (deltaX * courseX + deltaY * courseY - speedMPerS * timeS) / alongSpreadM;
  const across = (deltaX * courseY - deltaY * courseX) / acrossSpreadM;
  const squaredDeviation = along * along + across * across;
  if (squaredDeviation > MAX_SQUARED_DEVIATION) return 0;

  const dilution = (spreadM * spreadM) / (alongSpreadM * acrossSpreadM);
  const cost = peakCost * dilution * Math.exp(-squaredDeviation / 2);
  if (speedMPerS === 0) return dog.hasWarning ? cost : NO_WARNING_COST_SHARE * cost;

  const relativeMPerS = getLength(
    walker.velocityX - speedMPerS * courseX,
    walker.velocityY - speedMPerS * courseY,
  );
  const speedFactor = 1 + RELATIVE_SPEED_SHARE * (relativeMPerS / paceMPerS - 1);
  return (cost * speedFactor) / (1 + (timeS / DISCOUNT_TIME_S) ** 2);
}

function getPathsCostPerMetre(dog: PlanarDog, walker: WalkerSample, paceMPerS: number): number {
  const { peakCost, spreadM, growthMPerS, discountTimeS } = PATH_MODEL;
  const { timeS } = walker;
  const variance = (spreadM + growthMPerS * timeS) ** 2;
  const walkedM = dog.pathOffsetM + dog.speedMPerS * timeS;
  const reachM = MAX_OFFSET_M + walkedM + Math.sqrt(MAX_SQUARED_DEVIATION * variance);
  if (getLength(walker.x - dog.x, walker.y - dog.y) > reachM) return 0;

  const index = Math.floor(walkedM / DOG_PATH_SPACING_M);
  const fraction = walkedM / DOG_PATH_SPACING_M - index;
  const stepsPerS = dog.speedMPerS / DOG_PATH_SPACING_M;
  let totalMPerS = 0;
  for (const path of dog.paths) {
    if (index + 1 >= path.length) continue;
    const stepX = path[index + 1][0] - path[index][0];
    const stepY = path[index + 1][1] - path[index][1];
    const deltaX = walker.x - path[index][0] - fraction * stepX;
    const deltaY = walker.y - path[index][1] - fraction * stepY;
    const squaredDeviation = (deltaX * deltaX + deltaY * deltaY) / variance;
    if (squaredDeviation > MAX_SQUARED_DEVIATION) continue;
    const relativeMPerS = getLength(
      walker.velocityX - stepsPerS * stepX,
      walker.velocityY - stepsPerS * stepY,
    );
    totalMPerS += (BASE_RELATIVE_SPEED_M_PER_S + relativeMPerS) * Math.exp(-squaredDeviation / 2);
  }
  const speedFactor = totalMPerS / dog.paths.length / paceMPerS;
  const dilution = (spreadM * spreadM) / variance;
  return (peakCost * dilution * speedFactor) / (1 + (timeS / discountTimeS) ** 2);
}

/** A dog with a warning is avoided under both predictions, in case it is not on a mapped way. */
function getCostPerMetre(dog: PlanarDog, walker: WalkerSample, paceMPerS: number): number {
  if (dog.paths.length === 0) return getCourseCostPerMetre(dog, walker, paceMPerS);
  const cost = getPathsCostPerMetre(dog, walker, paceMPerS);
  return dog.hasWarning ? Math.max(cost, getCourseCostPerMetre(dog, walker, paceMPerS)) : cost;
}

/**
 * How many metres of extra walking it is worth to avoid the segment from `start` to `end`, which
 * the user reaches after `offsetM`.
 */
export function getExposureCostM(
  { dogs, paceMPerS, routeEnd }: ExposureField,
  start: Position,
  end: Position,
  offsetM: number,
): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const lengthM = getLength(deltaX, deltaY);
  const sampleCount = Math.ceil(lengthM / MAX_SAMPLE_LENGTH_M);
  let costM = 0;
  for (let index = 0; index < sampleCount; index++) {
    const fraction = (index + 0.5) / sampleCount;
    const walker = {
      x: start[0] + fraction * deltaX,
      y: start[1] + fraction * deltaY,
      velocityX: (paceMPerS * deltaX) / lengthM,
      velocityY: (paceMPerS * deltaY) / lengthM,
      timeS: (offsetM + fraction * lengthM) / paceMPerS,
    };
    const isNearEnd =
      routeEnd !== null &&
      getLength(walker.x - routeEnd[0], walker.y - routeEnd[1]) < DESTINATION_RADIUS_M;
    for (const dog of dogs) {
      if (isNearEnd && !dog.hasWarning) continue;
      costM += (getCostPerMetre(dog, walker, paceMPerS) * lengthM) / sampleCount;
    }
  }
  return costM;
}

function getLineExposureM(field: ExposureField, line: Position[]): number {
  let offsetM = 0;
  let exposureM = 0;
  for (const [start, end] of windowed(line, 2)) {
    exposureM += getExposureCostM(field, start, end, offsetM);
    offsetM += getLength(end[0] - start[0], end[1] - start[1]);
  }
  return exposureM;
}

/** The exposure to each dog of `field` along `polyline`, which the user starts to walk now. */
export function listDogExposuresM(field: ExposureField, polyline: Point[]): number[] {
  const line = polyline.map(field.projectPoint);
  return field.dogs.map((dog) => getLineExposureM({ ...field, dogs: [dog] }, line));
}
