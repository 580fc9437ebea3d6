import { clamp } from 'es-toolkit/math/clamp';
import { SECOND_MS } from '../core/time';
import { getDistanceM, type Point } from '../geo/point';

export const MIN_PACE_M_PER_S = 0.7;
export const MAX_PACE_M_PER_S = 2;
/** Over a shorter interval, GPS noise would count as movement. */
const MIN_SAMPLE_INTERVAL_S = 20;
/** A longer interval is a signal gap, in which the user may have gone anywhere. */
const MAX_SAMPLE_INTERVAL_S = 90;
const TIME_CONSTANT_S = 240;

type TimedPoint = Point & { timestamp: number };

/** The user's speed over the last few minutes, pauses included. */
export interface Pace {
  speedMPerS: number;
  lastSample: TimedPoint | null;
}

export const INITIAL_PACE: Pace = { speedMPerS: 1.12, lastSample: null };

/** An exponential moving average. */
export function trackPace(pace: Pace, fix: TimedPoint): Pace {
  const { speedMPerS, lastSample } = pace;
  const elapsedS = lastSample ? (fix.timestamp - lastSample.timestamp) / SECOND_MS : 0;
  if (!lastSample || elapsedS > MAX_SAMPLE_INTERVAL_S) return { speedMPerS, lastSample: fix };
  if (elapsedS < MIN_SAMPLE_INTERVAL_S) return pace;

  const sampleMPerS = Math.min(MAX_PACE_M_PER_S, getDistanceM(lastSample, fix) / elapsedS);
  const weight = 1 - Math.exp(-elapsedS / TIME_CONSTANT_S);
  const averageMPerS = speedMPerS + weight * (sampleMPerS - speedMPerS);
  return { speedMPerS: clamp(averageMPerS, MIN_PACE_M_PER_S, MAX_PACE_M_PER_S), lastSample: fix };
}
