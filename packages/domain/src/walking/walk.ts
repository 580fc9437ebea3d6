import { z } from 'zod';
import { errorCodeSchema } from '../core/errors';
import { HOUR_MS, SECOND_MS } from '../core/time';
import { dogSummarySchema } from '../dogs/dog';
import { getBearingDeg, getDistanceM, pointSchema, toPoint, type Point } from '../geo/point';
import { EMPTY_RECORDING, getLastStepAt, recordingSchema } from '../walk-history/recording';
import { hasReachedDestination, matchLastStretch } from './arrival';
import { avoidanceSchema, getAvoidance } from './avoidance';
import { CROSSING_RADIUS_M } from './crossed-dogs';
import { legDestinationSchema, type LegDestination } from './destination';
import type { Fix } from './fix-filter';
import { getPointAtOffset, getPolylineLengthM } from './polyline';
import { matchProgress, ON_ROUTE_RADIUS_M } from './progress';
import { encounterSchema } from './proximity';
import type { Route } from './route';

const IDLE_TIMEOUT_MS = HOUR_MS;
/** Indoors, GPS drift alone would keep a forgotten walk from becoming idle. */
const DRIFT_TIMEOUT_MS = 2 * HOUR_MS;
/** Longer than GPS noise, so that a phone that lies still becomes idle. */
const MIN_MOVEMENT_M = 25;
/** Long enough to ignore a street crossing, or the first steps to a corner. */
const HEADING_LOOKAHEAD_M = 80;

/** Consecutive fixes off the route. Distances are from the point where the user left it. */
const deviationSchema = z.object({
  fixCount: z.number(),
  initialDistanceM: z.number(),
  distanceM: z.number(),
});

/** Everything about a walk, except its route, that must survive the end of the process. */
export const walkSchema = z.object({
  startedAt: z.number(),
  /** Where "Head back" leads. Null until a position is known. */
  startPoint: pointSchema.nullable().default(null),
  /** Of the current leg. Null for "Just walk", and once the user has left a reached destination. */
  destination: legDestinationSchema.nullable(),
  /** The latest destination other than the walk's start. */
  mainDestination: legDestinationSchema.nullable().default(null),
  /** The user's own dogs on this walk. */
  dogs: z.array(dogSummarySchema),
  avoidance: avoidanceSchema,
  /** Set by "Fewer dogs" or an accepted detour. The route then changes without asking. */
  isAvoidingDogs: z.boolean(),
  /** When detours replaced the route, on the server's clock. */
  routeChangeTimes: z.array(z.number()),
  progressM: z.number(),
  deviation: deviationSchema.nullable(),
  routeRequestedAt: z.number().nullable(),
  /** Why the latest route request failed. */
  routeErrorCode: errorCodeSchema.nullable(),
  hasArrived: z.boolean(),
  recording: recordingSchema,
  /** Where the user last moved to, at `movedAt`. */
  movedTo: pointSchema.nullable(),
  movedAt: z.number(),
  encounters: z.array(encounterSchema),
});

export type Walk = z.infer<typeof walkSchema>;

/** The last known position before a fix, and the time since then. */
interface PreviousPosition {
  point: Point | null;
  elapsedS: number;
}

export function createWalk(
  plan: Pick<Walk, 'destination' | 'routeErrorCode'> &
    Partial<Pick<Walk, 'startPoint' | 'dogs' | 'avoidance' | 'isAvoidingDogs'>>,
  now: number,
): Walk {
  const {
    dogs = [],
    avoidance = getAvoidance(dogs, []),
    isAvoidingDogs = avoidance.isAvoidingAllDogs,
  } = plan;
  return {
    ...plan,
    dogs,
    avoidance,
    isAvoidingDogs,
    routeChangeTimes: [],
    startPoint: plan.startPoint ?? null,
    mainDestination: plan.destination,
    startedAt: now,
    progressM: 0,
    deviation: null,
    routeRequestedAt: plan.routeErrorCode ? now : null,
    hasArrived: false,
    recording: EMPTY_RECORDING,
    movedTo: null,
    movedAt: now,
    encounters: [],
  };
}

function trackMovement(walk: Walk, fix: Fix): Walk {
  if (!walk.movedTo) return { ...walk, movedTo: toPoint(fix) };
  const distanceM = getDistanceM(walk.movedTo, fix);
  if (distanceM < Math.max(MIN_MOVEMENT_M, fix.accuracyM)) return walk;
  return { ...walk, movedTo: toPoint(fix), movedAt: fix.timestamp };
}

/** The position that a walk is created with is unfiltered, so its first fix replaces it. */
function trackStart(walk: Walk, fix: Fix): Walk {
  return walk.movedTo && walk.startPoint ? walk : { ...walk, startPoint: toPoint(fix) };
}

function trackProgress(walk: Walk, route: Route, fix: Fix, previous: PreviousPosition): Walk {
  const progressM =
    matchProgress(route, walk.progressM, fix, previous.elapsedS) ??
    matchLastStretch(route, walk.progressM, fix);
  if (progressM !== null) return { ...walk, progressM, deviation: null, routeErrorCode: null };

  const progressPoint = getPointAtOffset(route.polyline, walk.progressM);
  const distanceM = getDistanceM(progressPoint, fix);
  // Starting from the previous position makes movement during a signal gap count as a departure.
  const { fixCount, initialDistanceM } = walk.deviation ?? {
    fixCount: 0,
    initialDistanceM: Math.max(
      ON_ROUTE_RADIUS_M,
      getDistanceM(progressPoint, previous.point ?? fix),
    ),
  };
  const deviation = {
    fixCount: fixCount + 1,
    initialDistanceM: Math.min(initialDistanceM, distanceM),
    distanceM,
  };
  return { ...walk, deviation };
}

function trackArrival(walk: Walk, route: Route | null, position: Point): Walk {
  const { destination, progressM, deviation } = walk;
  const isOnRoute = route !== null && deviation === null;
  if (
    !destination ||
    !hasReachedDestination(destination, route, { position, progressM, isOnRoute })
  ) {
    return walk;
  }
  return {
    ...walk,
    hasArrived: true,
    progressM: route ? getPolylineLengthM(route.polyline) : 0,
    deviation: null,
    routeErrorCode: null,
  };
}

/** Redirects `walk`, which keeps its start and its totals. */
export function startLeg(walk: Walk, destination: LegDestination | null): Walk {
  return {
    ...walk,
    destination,
    mainDestination: destination && !destination.isWalkStart ? destination : walk.mainDestination,
    hasArrived: false,
    routeRequestedAt: null,
  };
}

/** Null after arrival, and while the user is too far from `route` for it to describe their way. */
export function getRouteAhead({ hasArrived, deviation }: Walk, route: Route | null): Route | null {
  const isFarFromRoute = deviation !== null && deviation.distanceM > CROSSING_RADIUS_M;
  return hasArrived || isFarFromRoute ? null : route;
}

/** Applies a filtered fix. `previousFix` is null for the first one after a start or a resume. */
export function advanceWalk(
  walk: Walk,
  route: Route | null,
  fix: Fix,
  previousFix: Fix | null,
): Walk {
  const movedWalk = trackMovement(trackStart(walk, fix), fix);
  if (walk.hasArrived) return movedWalk;
  const elapsedS =
    Math.max(0, fix.timestamp - (previousFix?.timestamp ?? walk.movedAt)) / SECOND_MS;
  const point = previousFix ?? walk.movedTo ?? walk.startPoint;
  const matchedWalk = route ? trackProgress(movedWalk, route, fix, { point, elapsedS }) : movedWalk;
  return trackArrival(matchedWalk, route, fix);
}

/** A phone reports no course while it stands still; on a route, the route's direction serves. */
export function getTravelHeadingDeg(walk: Walk, route: Route | null, fix: Fix): number | null {
  if (fix.headingDeg !== null) return fix.headingDeg;
  if (!route || walk.deviation || walk.hasArrived) return null;
  return getBearingDeg(
    getPointAtOffset(route.polyline, walk.progressM),
    getPointAtOffset(route.polyline, walk.progressM + HEADING_LOOKAHEAD_M),
  );
}

/** When the user stopped walking. Null unless that is long enough ago to end the walk. */
export function getIdleSince({ movedAt, recording }: Walk, now: number): number | null {
  const steppedAt = getLastStepAt(recording) ?? movedAt;
  if (movedAt - steppedAt >= DRIFT_TIMEOUT_MS) return steppedAt;
  return now - movedAt >= IDLE_TIMEOUT_MS ? movedAt : null;
}

export function isWalkIdle(walk: Walk, now: number): boolean {
  return getIdleSince(walk, now) !== null;
}
