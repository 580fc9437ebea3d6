import { clamp } from 'es-toolkit/math/clamp';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../core/time';
import {
  getBearingDeg,
  getDistanceM,
  movePoint,
  pointSchema,
  toPoint,
  type Point,
} from '../geo/point';
import { MAX_TRAIL_POINT_COUNT, type TrailPoint } from '../presence/trail';

/** A shared point that moves faster is in a vehicle, or has jumped. */
const MAX_SPEED_M_PER_S = 4;
const MIN_SPEED_M_PER_S = 0.35;
/** The mean of a walk, pauses included. A trail is too short for a better estimate. */
const TYPICAL_SPEED_M_PER_S = 1.05;
/** GPS noise alone can cause a smaller displacement. */
const MIN_DISPLACEMENT_M = 15;
/** A shorter standstill may be a pause. */
const MIN_STAY_S = 35;
/** The course is that of the latest stretch of this length. */
const COURSE_LENGTH_M = 40;
/** Three missed updates. */
const MAX_AGE_MS = MINUTE_MS;

export const motionSchema = z.object({
  courseDeg: z.number().min(0).max(360),
  /** 0 for a dog that stays put. */
  speedMPerS: z.number().min(0).max(MAX_SPEED_M_PER_S),
  /** The shared points of a moving dog, oldest first. */
  trail: z.array(pointSchema).min(2).max(MAX_TRAIL_POINT_COUNT).optional(),
});

export type Motion = z.infer<typeof motionSchema>;

/** Where a dog is estimated to be now, and how it moves from there. */
export interface MovingPoint extends Motion {
  point: Point;
}

export const STATIONARY: Motion = { courseDeg: 0, speedMPerS: 0 };

/** Null when `trail` is too short, too old or too fast to tell. `now` is on the server's clock. */
export function estimateMotion(trail: TrailPoint[], now: number): Motion | null {
  const first = trail[0];
  const last = trail.at(-1);
  if (!last || now - last.recordedAt > MAX_AGE_MS) return null;

  const anchor = trail.findLast((point) => getDistanceM(point, last) >= COURSE_LENGTH_M) ?? first;
  const distanceM = getDistanceM(first, anchor) + getDistanceM(anchor, last);
  const durationS = (last.recordedAt - first.recordedAt) / SECOND_MS;
  if (distanceM < Math.max(MIN_DISPLACEMENT_M, MIN_SPEED_M_PER_S * durationS)) {
    return durationS >= MIN_STAY_S ? STATIONARY : null;
  }
  if (distanceM > MAX_SPEED_M_PER_S * durationS) return null;
  return {
    courseDeg: getBearingDeg(anchor, last),
    speedMPerS: (distanceM / durationS + TYPICAL_SPEED_M_PER_S) / 2,
    trail: trail.map(toPoint),
  };
}

/** Advances a shared point to `now`. An unknown motion counts as stationary. */
export function toMovingPoint(
  dog: Point & { motion: Motion | null; updatedAt: number },
  now: number,
): MovingPoint {
  if (!dog.motion?.speedMPerS) return { ...STATIONARY, point: toPoint(dog) };
  const { courseDeg, speedMPerS } = dog.motion;
  const ageS = clamp(now - dog.updatedAt, 0, MAX_AGE_MS) / SECOND_MS;
  return { point: movePoint(dog, speedMPerS * ageS, courseDeg), ...dog.motion };
}
