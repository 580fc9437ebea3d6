import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { clamp } from 'es-toolkit/math/clamp';
import { meanBy } from 'es-toolkit/math/meanBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { SECOND_MS } from '../core/time';
import {
  getBearingDeg,
  getDistanceM,
  movePoint,
  pointSchema,
  wrapDegrees,
  type Point,
} from '../geo/point';
import { getDisplacement } from '../walking/polyline';
import { WALKING_SPEED_M_PER_S } from '../walking/route';

export const SAMPLE_INTERVAL_S = 10;
/** Two points of a 30 m drift can be this far apart, whatever accuracy the phone reports. */
const DRIFT_DIAMETER_M = 60;
/** Noise rarely displaces a sample by more than this many accuracy radii. */
const NOISE_FACTOR = 2;
/** Averaging shortens each leg of a corner by about an eighth of the distance of one sample. */
const CORNER_ROUNDING_M = 2;

/** A fix, or the average of those in `SAMPLE_INTERVAL_S`. */
export const sampleSchema = pointSchema.extend({ timestamp: z.number(), accuracyM: z.number() });

export type Sample = z.infer<typeof sampleSchema>;

export function getElapsedS(from: Sample, to: Sample): number {
  return (to.timestamp - from.timestamp) / SECOND_MS;
}

/** False when both could be positions of a phone that lies still. */
export function isBeyondDrift(from: Sample, to: Sample): boolean {
  const noiseM = NOISE_FACTOR * Math.max(from.accuracyM, to.accuracyM);
  return getDistanceM(from, to) >= DRIFT_DIAMETER_M + noiseM;
}

/** The mean of `samples`, which must not be empty, without those far from their medoid. */
export function averageSamples(samples: Sample[]): Sample {
  const medoid =
    minBy(samples, (sample) => sumBy(samples, (other) => getDistanceM(sample, other))) ??
    samples[0];
  const inliers = samples.filter((sample) => !isBeyondDrift(medoid, sample));
  return {
    lat: meanBy(inliers, ({ lat }) => lat),
    lng: wrapDegrees(medoid.lng + meanBy(inliers, ({ lng }) => wrapDegrees(lng - medoid.lng))),
    timestamp: meanBy(inliers, ({ timestamp }) => timestamp),
    accuracyM: meanBy(inliers, ({ accuracyM }) => accuracyM),
  };
}

/** Replaces `staySamples`, and those of `earlierSamples` that drift around them, by their average. */
export function collapseStay(earlierSamples: Sample[], staySamples: Sample[]): Sample[] {
  const center = averageSamples(staySamples);
  const radiusM = DRIFT_DIAMETER_M / 2 + NOISE_FACTOR * center.accuracyM;
  return [...earlierSamples.filter((sample) => getDistanceM(center, sample) > radiusM), center];
}

/** Moves `sample` to within walking distance of `anchor`, which can be earlier or later. */
export function limitToWalkingSpeed(anchor: Sample, sample: Sample): Sample {
  const reachM = WALKING_SPEED_M_PER_S * Math.abs(getElapsedS(anchor, sample));
  if (getDistanceM(anchor, sample) <= reachM) return sample;
  return { ...sample, ...movePoint(anchor, reachM, getBearingDeg(anchor, sample)) };
}

function getDistanceToEdgeM(point: Point, start: Point, end: Point): number {
  const edge = getDisplacement(start, end);
  const { x, y } = getDisplacement(start, point);
  const squaredLength = edge.x ** 2 + edge.y ** 2;
  const fraction = squaredLength === 0 ? 0 : clamp((x * edge.x + y * edge.y) / squaredLength, 0, 1);
  return Math.hypot(x - fraction * edge.x, y - fraction * edge.y);
}

/**
 * The sample that adds most length to the path from `start` to `end`, unless that is within noise.
 */
export function findCorner(start: Point, samples: Sample[], end: Point): Sample | undefined {
  const candidates = samples.filter(
    (sample) =>
      getDistanceM(start, sample) >= DRIFT_DIAMETER_M &&
      getDistanceToEdgeM(sample, start, end) > NOISE_FACTOR * sample.accuracyM,
  );
  return maxBy(candidates, (sample) => getDistanceM(start, sample) + getDistanceM(sample, end));
}

/** Extends both legs of `corner` by the length that averaging removed. */
export function sharpenCorner(start: Point, corner: Point, end: Point): Point {
  const extendedCorner = movePoint(corner, CORNER_ROUNDING_M, getBearingDeg(start, corner));
  return movePoint(extendedCorner, CORNER_ROUNDING_M, getBearingDeg(end, corner));
}
