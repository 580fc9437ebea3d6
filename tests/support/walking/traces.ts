import { movePoint, type Point } from '@crosspaws/domain/geo/point';
import { getPointAtOffset, getPolylineLengthM } from '@crosspaws/domain/walking/polyline';
import { WALKING_SPEED_M_PER_S } from '@crosspaws/domain/walking/route';
import { range } from 'es-toolkit/math';
import { createSeededRandom } from '../random';

/** One entry a second; null where the phone reports no fix. */
export type Trace = ((Point & { accuracyM?: number }) | null)[];

const NOISE_M = 10;

export function createWalkingTrace(path: Point[], speedMPerS = WALKING_SPEED_M_PER_S): Point[] {
  const durationS = Math.ceil(getPolylineLengthM(path) / speedMPerS);
  return range(1, durationS + 1).map((elapsedS) => getPointAtOffset(path, elapsedS * speedMPerS));
}

export function createStandingTrace(point: Point, durationS: number): Point[] {
  return range(durationS).map(() => point);
}

export function createSignalGap(durationS: number): Trace {
  return range(durationS).map(() => null);
}

/** Adds Gaussian noise with a standard deviation of 10 m on each axis. */
export function addNoise(trace: Point[], seed: number): Trace {
  const random = createSeededRandom(seed);
  return trace.map((point) => {
    const errorM = NOISE_M * Math.sqrt(-2 * Math.log(1 - random()));
    return { ...movePoint(point, errorM, 360 * random()), accuracyM: NOISE_M };
  });
}
