import { toRadians, type Point } from '../geo/point';
import type { AvoidedPoint } from './route';

/**
 * A dog is a Gaussian around its predicted point. `peakCost` is the cost, in metres, of walking one
 * metre at its centre. `spreadM` covers the offset of the shared point, and grows with time.
 */
const STATIONARY_MODEL = { peakCost: 7, spreadM: 60, growthMPerS: 0.02 };
const MOVING_MODEL = { peakCost: 10, spreadM: 50, growthMPerS: 0.3 };
/** Pauses make a position less certain along the course than across it. */
const ALONG_COURSE_GROWTH_M_PER_S = 0.4;
/** Halves a moving dog's cost. A later meeting can still be avoided then, from newer points. */
const DISCOUNT_TIME_S = 200;
/** The share of the cost that scales with relative speed: a brief head-on pass is still a pass. */
const RELATIVE_SPEED_SHARE = 0.5;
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
}

export interface ExposureOptions {
  avoidedPoints: AvoidedPoint[];
  paceMPerS: number;
  /** Null for a route that returns to its start. */
  routeEnd: Point | null;
}

interface ExposureField {
  dogs: PlanarDog[];
  paceMPerS: number;
  routeEnd: Position | null;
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
): ExposureField {
  const dogs = avoidedPoints.map(({ point, courseDeg, speedMPerS, hasWarning }) => {
    const [x, y] = projectPoint(point);
    const course = toRadians(courseDeg);
    return { x, y, courseX: Math.sin(course), courseY: Math.cos(course), speedMPerS, hasWarning };
  });
  return { dogs, paceMPerS, routeEnd: routeEnd && projectPoint(routeEnd) };
}

/** `Math.hypot` is several times slower, and this runs for every edge and dog of a search. */
function getLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

function getCostPerMetre(dog: PlanarDog, walker: WalkerSample, paceMPerS: number): number {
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
  if (speedMPerS === 0) return cost;

  const relativeMPerS = getLength(
    walker.velocityX - speedMPerS * courseX,
    walker.velocityY - speedMPerS * courseY,
  );
  const speedFactor = 1 + RELATIVE_SPEED_SHARE * (relativeMPerS / paceMPerS - 1);
  return (cost * speedFactor) / (1 + (timeS / DISCOUNT_TIME_S) ** 2);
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
