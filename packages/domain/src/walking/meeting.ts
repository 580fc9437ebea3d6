import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import { toRadians, wrapDegrees, type Point } from '../geo/point';
import { CROSSING_RADIUS_M } from './crossed-dogs';
import type { MovingPoint } from './motion';
import {
  getBearingAtOffset,
  getDisplacement,
  getPointAtOffset,
  getPolylineLengthM,
  listPolylineMatches,
} from './polyline';

const HORIZON_S = 480;
const TIME_STEP_S = 10;
/** Streets bend and owners turn, so a dog may take any of these courses, relative to its own. */
const COURSE_HYPOTHESES = [
  { turnDeg: 0, weight: 3 },
  { turnDeg: -25, weight: 2 },
  { turnDeg: 25, weight: 2 },
  { turnDeg: -50, weight: 1 },
  { turnDeg: 50, weight: 1 },
];
/** A dog that moves along the route is as likely to follow its corners as not. */
const ROUTE_HYPOTHESIS_WEIGHT = 9;
const MAX_ROUTE_ANGLE_DEG = 45;
/** Widens the meeting radius for later, less certain approaches. */
const RADIUS_GROWTH_M_PER_S = 0.15;
/** The scale over which the offset of a shared point blurs that radius. */
const RADIUS_SOFTNESS_M = 30;
/** How long a dog typically keeps to one path. A later approach has less weight in the time. */
const PATH_PERSISTENCE_S = 250;

/** The line that the user is expected to walk. */
export interface WalkerPath {
  polyline: Point[];
  progressM: number;
  paceMPerS: number;
}

export interface Meeting {
  /** From 0 to 1: the weighted share of the dog's possible paths that come within 100 m. */
  likelihood: number;
  /** Until the closest approach, averaged over those paths. */
  timeS: number;
}

interface Vector {
  x: number;
  y: number;
}

interface Hypothesis {
  weight: number;
  getPosition: (timeS: number) => Vector;
}

function getPositionAtOffset(polyline: Point[], offsetM: number): Vector {
  return getDisplacement(polyline[0], getPointAtOffset(polyline, Math.max(0, offsetM)));
}

function listCourseHypotheses({ polyline }: WalkerPath, dog: MovingPoint): Hypothesis[] {
  const { x, y } = getDisplacement(polyline[0], dog.point);
  return COURSE_HYPOTHESES.map(({ turnDeg, weight }) => {
    const course = toRadians(dog.courseDeg + turnDeg);
    const velocityX = dog.speedMPerS * Math.sin(course);
    const velocityY = dog.speedMPerS * Math.cos(course);
    return {
      weight,
      getPosition: (timeS) => ({ x: x + velocityX * timeS, y: y + velocityY * timeS }),
    };
  });
}

/** One for each direction in which the dog may be following the user's own streets. */
function listRouteHypotheses({ polyline, progressM }: WalkerPath, dog: MovingPoint): Hypothesis[] {
  const limits = { radiusM: CROSSING_RADIUS_M, fromM: progressM };
  const matches = listPolylineMatches(polyline, dog.point, limits);
  return [1, -1].flatMap((direction) => {
    const routeBearingDeg = direction > 0 ? dog.courseDeg : dog.courseDeg + 180;
    const alignedMatches = matches.filter(({ offsetM }) => {
      const angleDeg = wrapDegrees(getBearingAtOffset(polyline, offsetM) - routeBearingDeg);
      return Math.abs(angleDeg) < MAX_ROUTE_ANGLE_DEG;
    });
    const match = minBy(alignedMatches, ({ distanceM }) => distanceM);
    if (!match) return [];
    return {
      weight: ROUTE_HYPOTHESIS_WEIGHT,
      getPosition: (timeS: number) =>
        getPositionAtOffset(polyline, match.offsetM + direction * dog.speedMPerS * timeS),
    };
  });
}

function evaluateHypothesis(samples: (Vector & { timeS: number })[], hypothesis: Hypothesis) {
  let minSquaredDistance = Infinity;
  let timeS = 0;
  for (const sample of samples) {
    const { x, y } = hypothesis.getPosition(sample.timeS);
    const squaredDistance = (x - sample.x) ** 2 + (y - sample.y) ** 2;
    if (squaredDistance >= minSquaredDistance) continue;
    minSquaredDistance = squaredDistance;
    timeS = sample.timeS;
  }
  const excessM = Math.sqrt(minSquaredDistance) - CROSSING_RADIUS_M - RADIUS_GROWTH_M_PER_S * timeS;
  const score = hypothesis.weight / (1 + Math.exp(excessM / RADIUS_SOFTNESS_M));
  return { timeS, score, timeWeight: score * Math.exp(-timeS / PATH_PERSISTENCE_S) };
}

/** Returns a function that predicts the user's meeting with a moving dog, up to 8 minutes ahead. */
export function createMeetingPredictor(path: WalkerPath): (dog: MovingPoint) => Meeting {
  const { polyline, progressM, paceMPerS } = path;
  const remainingM = getPolylineLengthM(polyline) - progressM;
  // A user with nothing left to walk stays where they are.
  const durationS = remainingM > 0 ? Math.min(HORIZON_S, remainingM / paceMPerS) : HORIZON_S;
  const samples = range(0, durationS + TIME_STEP_S, TIME_STEP_S).map((timeS) => ({
    ...getPositionAtOffset(polyline, progressM + paceMPerS * timeS),
    timeS,
  }));

  return (dog) => {
    const hypotheses = [...listCourseHypotheses(path, dog), ...listRouteHypotheses(path, dog)];
    const results = hypotheses.map((hypothesis) => evaluateHypothesis(samples, hypothesis));
    const totalTimeWeight = sumBy(results, ({ timeWeight }) => timeWeight);
    if (totalTimeWeight === 0) return { likelihood: 0, timeS: HORIZON_S };
    return {
      likelihood: sumBy(results, ({ score }) => score) / sumBy(hypotheses, ({ weight }) => weight),
      timeS: sumBy(results, ({ timeWeight, timeS }) => timeWeight * timeS) / totalTimeWeight,
    };
  };
}
