import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { median } from 'es-toolkit/math/median';
import { z } from 'zod';
import { getDistanceM, pointSchema, toPoint, type Point } from '../geo/point';
import { MAX_ACCURACY_M } from '../walking/fix-filter';
import { MAX_PACE_M_PER_S } from '../walking/pace';
import {
  averageSamples,
  collapseStay,
  findCorner,
  getElapsedS,
  isBeyondDrift,
  limitToWalkingSpeed,
  SAMPLE_INTERVAL_S,
  sampleSchema,
  sharpenCorner,
  type Sample,
} from './samples';
import { getTrackLengthM, trackSchema, type Track } from './track';

/** A run. Anything faster is a ride. */
const MAX_SPEED_M_PER_S = 5;
/** Beyond this time without a fix, only walking speed is assumed. */
const MAX_UNOBSERVED_RUN_S = 20;
/** Even a slow walker completes a step in this time. After it, the user is staying. */
const MAX_STEP_S = 120;
/** A shorter segment between two rides is treated as the vehicle's deceleration. */
const MIN_TRANSFER_S = 120;
/** A shorter segment next to a jump is treated as the vehicle's acceleration or braking. */
const MAX_RIDE_END_M = 150;
/** This many samples next to a jump can hold fixes of the ride and still be within reach. */
const RIDE_END_SAMPLE_COUNT = 2;
/** Drift varies slowly, so the centre of a stay needs samples from many minutes. */
const STAY_SAMPLE_INTERVAL_S = 60;
const MAX_STAY_SAMPLE_COUNT = 12;
/** After `MAX_STEP_S`. The samples of a shorter pause are partly those of the departure. */
const MIN_STAY_S = 180;
const MIN_PACE_STEP_COUNT = 3;

/** A step is a displacement that drift cannot explain. A segment without one is not recorded. */
const openSegmentSchema = z.object({
  start: sampleSchema,
  isAfterJump: z.boolean(),
  corners: z.array(pointSchema),
  /** Null before the first step. */
  lastStepEnd: sampleSchema.nullable(),
  /** Since the last corner, without the middle of a stay. */
  samples: z.array(sampleSchema),
  /** The latest sample if it was out of reach, and so is not among `samples`. */
  outlier: sampleSchema.nullable(),
});

export const recordingSchema = z.object({
  closedSegments: trackSchema,
  openSegment: openSegmentSchema.nullable(),
  /** Since the latest sample. */
  fixes: z.array(sampleSchema),
  stepSpeedsMPerS: z.array(z.number()),
  /** Walked before the track began, with a version of the app that kept none. */
  untrackedM: z.number(),
});

type OpenSegment = z.infer<typeof openSegmentSchema>;
export type Recording = z.infer<typeof recordingSchema>;

export const EMPTY_RECORDING: Recording = {
  closedSegments: [],
  openSegment: null,
  fixes: [],
  stepSpeedsMPerS: [],
  untrackedM: 0,
};

function isReachable({ start, samples, outlier }: OpenSegment, to: Sample): boolean {
  const from = samples.at(-1) ?? start;
  const elapsedS = getElapsedS(from, to);
  const runS = outlier ? 0 : Math.min(elapsedS, MAX_UNOBSERVED_RUN_S);
  const reachM = runS * MAX_SPEED_M_PER_S + (elapsedS - runS) * MAX_PACE_M_PER_S;
  // The time is negative after the clock was set back.
  return elapsedS > 0 && getDistanceM(from, to) <= reachM + to.accuracyM;
}

/** The samples that are more than `MAX_STEP_S` after the last step, and the others. */
function partitionStay({ start, lastStepEnd, samples }: OpenSegment): [Sample[], Sample[]] {
  return partition(samples, (sample) => getElapsedS(lastStepEnd ?? start, sample) > MAX_STEP_S);
}

/** The samples of `segment`, ending with the centre of its stay. Null unless the user is staying. */
function listSamplesToStay(segment: OpenSegment): Sample[] | null {
  const [staySamples, movingSamples] = partitionStay(segment);
  const isStaying = staySamples.some((sample) => getElapsedS(staySamples[0], sample) >= MIN_STAY_S);
  return isStaying ? collapseStay(movingSamples, staySamples) : null;
}

/** Replaces the last of `samples`, which precede a jump, by the part that could have been walked. */
function trimRideStart(samples: Sample[]): Sample[] {
  const walkedSamples = samples.slice(0, -RIDE_END_SAMPLE_COUNT);
  const end = limitToWalkingSpeed(walkedSamples.at(-1) ?? samples[0], samples[samples.length - 1]);
  return [...walkedSamples, end];
}

function listSegments(
  { closedSegments, openSegment }: Recording,
  { isBeforeJump = false } = {},
): Track {
  if (!openSegment?.lastStepEnd) return closedSegments;
  const { start, isAfterJump, corners } = openSegment;
  const samples =
    listSamplesToStay(openSegment) ??
    (isBeforeJump ? trimRideStart(openSegment.samples) : openSegment.samples);
  const edgeStart = corners.at(-1) ?? start;
  const end = samples[samples.length - 1];
  const corner = findCorner(edgeStart, samples, end);
  const lastCorners = corner ? [sharpenCorner(edgeStart, corner, end)] : [];
  const segment = [start, ...corners, ...lastCorners, end].map(toPoint);
  const isPartOfRide = (isAfterJump || isBeforeJump) && getTrackLengthM([segment]) < MAX_RIDE_END_M;
  return isPartOfRide ? closedSegments : [...closedSegments, segment];
}

function startSegment(recording: Recording, start: Sample): Recording {
  const previous = recording.openSegment;
  const isTransfer = previous?.isAfterJump && getElapsedS(previous.start, start) < MIN_TRANSFER_S;
  return {
    ...recording,
    closedSegments: isTransfer
      ? recording.closedSegments
      : listSegments(recording, { isBeforeJump: true }),
    openSegment: {
      start,
      isAfterJump: previous !== null,
      corners: [],
      lastStepEnd: null,
      samples: [],
      outlier: null,
    },
  };
}

/** A corner is final once the user has left it by more than drift. */
function extendSegment(segment: OpenSegment, end: Sample): OpenSegment {
  const { isAfterJump, corners } = segment;
  const isRideEnd =
    isAfterJump && corners.length === 0 && segment.samples.length < RIDE_END_SAMPLE_COUNT;
  const start = isRideEnd ? limitToWalkingSpeed(end, segment.start) : segment.start;
  const samples = [...segment.samples, end];
  const edgeStart = corners.at(-1) ?? start;
  const corner = findCorner(edgeStart, samples, end);
  if (!corner || !isBeyondDrift(corner, end)) return { ...segment, start, samples, outlier: null };
  return {
    ...segment,
    corners: [...corners, sharpenCorner(edgeStart, corner, end)],
    samples: samples.slice(samples.indexOf(corner) + 1),
    outlier: null,
  };
}

function extendStay(segment: OpenSegment, end: Sample): OpenSegment {
  const [staySamples, movingSamples] = partitionStay(segment);
  const spacedSamples = uniqBy(staySamples, (sample) =>
    Math.floor(getElapsedS(staySamples[0], sample) / STAY_SAMPLE_INTERVAL_S),
  );
  const samples = [...movingSamples, ...spacedSamples.slice(-MAX_STAY_SAMPLE_COUNT), end];
  return { ...segment, samples, outlier: null };
}

function addSample(recording: Recording, sample: Sample): Recording {
  const segment = recording.openSegment;
  if (!segment) return startSegment(recording, sample);
  if (!isReachable(segment, sample)) {
    if (segment.outlier) return addSample(startSegment(recording, segment.outlier), sample);
    return { ...recording, openSegment: { ...segment, outlier: sample } };
  }

  const samplesToStay = listSamplesToStay(segment);
  const stayCenter = samplesToStay?.at(-1);
  if (stayCenter && !isBeyondDrift(stayCenter, sample)) {
    return { ...recording, openSegment: extendStay(segment, sample) };
  }

  const openSegment = extendSegment(
    { ...segment, samples: samplesToStay ?? segment.samples },
    sample,
  );
  const stepStart = segment.lastStepEnd ?? segment.start;
  if (!stayCenter && !isBeyondDrift(stepStart, sample)) return { ...recording, openSegment };
  const speedMPerS = getDistanceM(stepStart, sample) / getElapsedS(stepStart, sample);
  return {
    ...recording,
    openSegment: { ...openSegment, lastStepEnd: sample },
    stepSpeedsMPerS: [...recording.stepSpeedsMPerS, speedMPerS],
  };
}

function flushFixes(recording: Recording): Recording {
  if (recording.fixes.length === 0) return recording;
  return addSample({ ...recording, fixes: [] }, averageSamples(recording.fixes));
}

/** Takes an unfiltered `fix`: smoothing would shorten every corner. */
export function addFix(recording: Recording, fix: Sample): Recording {
  const { lat, lng, timestamp, accuracyM } = fix;
  if (accuracyM > MAX_ACCURACY_M) return recording;
  const isSampleDue = Math.abs(getElapsedS(recording.fixes[0] ?? fix, fix)) >= SAMPLE_INTERVAL_S;
  const current = isSampleDue ? flushFixes(recording) : recording;
  return { ...current, fixes: [...current.fixes, { lat, lng, timestamp, accuracyM }] };
}

/** Empty until the first step. */
export function getTrack(recording: Recording): Track {
  return listSegments(flushFixes(recording));
}

/** The whole track as one line, oldest point first. Empty until the first step. */
export function listTrackPoints(recording: Recording): Point[] {
  return getTrack(recording).flat();
}

export function getRecordedDistanceM(recording: Recording): number {
  return recording.untrackedM + getTrackLengthM(getTrack(recording));
}

/** The usual speed between stays. Null when the walk is too short to tell. */
export function getRecordedPaceMPerS({ stepSpeedsMPerS }: Recording): number | null {
  return stepSpeedsMPerS.length < MIN_PACE_STEP_COUNT ? null : median(stepSpeedsMPerS);
}

/** Null before the first sample. */
export function getLastStepAt({ openSegment }: Recording): number | null {
  return openSegment && (openSegment.lastStepEnd ?? openSegment.start).timestamp;
}
