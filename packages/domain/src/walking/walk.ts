import { z } from 'zod';
import { errorCodeSchema } from '../core/errors';
import { HOUR_MS, SECOND_MS } from '../core/time';
import { dogSummarySchema, type DogSummary } from '../dogs/dog';
import { getBearingDeg, getDistanceM, pointSchema, toPoint, type Point } from '../geo/point';
import { avoidanceSchema, getAvoidance } from './avoidance';
import { destinationSchema } from './destination';
import type { Fix } from './fix-filter';
import { getPointAtOffset, getPolylineLengthM } from './polyline';
import { matchProgress } from './progress';
import { encounterSchema } from './proximity';
import type { Route } from './route';

const IDLE_TIMEOUT_MS = HOUR_MS;
/** Distance is counted in steps longer than GPS noise, so that standing still adds none. */
const MIN_MOVEMENT_M = 25;
const ARRIVAL_RADIUS_M = 25;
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
  /** Null for "Just walk". */
  destination: destinationSchema.nullable(),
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
  walkedM: z.number(),
  /** The position up to which `walkedM` is counted, reached at `movedAt`. */
  movedTo: pointSchema.nullable(),
  movedAt: z.number(),
  encounters: z.array(encounterSchema),
});

export type Walk = z.infer<typeof walkSchema>;
export type WalkEndReason = 'user' | 'idle';

export interface WalkSummary {
  durationMs: number;
  distanceM: number;
  /** The dogs that came within the alert radius. */
  crossedDogs: DogSummary[];
  endReason: WalkEndReason;
}

export function createWalk(
  plan: Pick<Walk, 'destination' | 'routeErrorCode'> &
    Partial<Pick<Walk, 'dogs' | 'avoidance' | 'isAvoidingDogs'>>,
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
    startedAt: now,
    progressM: 0,
    deviation: null,
    routeRequestedAt: plan.routeErrorCode ? now : null,
    hasArrived: false,
    walkedM: 0,
    movedTo: null,
    movedAt: now,
    encounters: [],
  };
}

function trackMovement(walk: Walk, fix: Fix): Walk {
  if (!walk.movedTo) return { ...walk, movedTo: toPoint(fix) };
  const distanceM = getDistanceM(walk.movedTo, fix);
  if (distanceM < Math.max(MIN_MOVEMENT_M, fix.accuracyM)) return walk;
  return {
    ...walk,
    walkedM: walk.walkedM + distanceM,
    movedTo: toPoint(fix),
    movedAt: fix.timestamp,
  };
}

function trackProgress(walk: Walk, route: Route, fix: Fix, elapsedS: number): Walk {
  const progressM = matchProgress(route, walk.progressM, fix, elapsedS);
  if (progressM !== null) return { ...walk, progressM, deviation: null, routeErrorCode: null };

  const distanceM = getDistanceM(getPointAtOffset(route.polyline, walk.progressM), fix);
  const { fixCount, initialDistanceM } = walk.deviation ?? {
    fixCount: 0,
    initialDistanceM: distanceM,
  };
  return { ...walk, deviation: { fixCount: fixCount + 1, initialDistanceM, distanceM } };
}

function trackArrival(walk: Walk, route: Route | null, fix: Fix): Walk {
  if (!walk.destination) return walk;
  const routeLengthM = route ? getPolylineLengthM(route.polyline) : 0;
  const isAtRouteEnd = route !== null && routeLengthM - walk.progressM <= ARRIVAL_RADIUS_M;
  // A route can pass its destination, on the other side of a fence or a railway, long before it ends.
  const isOnRoute = route !== null && walk.deviation === null;
  const isAtDestination = !isOnRoute && getDistanceM(fix, walk.destination) <= ARRIVAL_RADIUS_M;
  if (!isAtRouteEnd && !isAtDestination) return walk;
  return {
    ...walk,
    hasArrived: true,
    progressM: routeLengthM,
    deviation: null,
    routeErrorCode: null,
  };
}

/** Applies a filtered fix. `previousFix` is null for the first one after a start or a resume. */
export function advanceWalk(
  walk: Walk,
  route: Route | null,
  fix: Fix,
  previousFix: Fix | null,
): Walk {
  const movedWalk = trackMovement(walk, fix);
  if (walk.hasArrived) return movedWalk;
  const elapsedS =
    Math.max(0, fix.timestamp - (previousFix?.timestamp ?? walk.movedAt)) / SECOND_MS;
  const matchedWalk = route ? trackProgress(movedWalk, route, fix, elapsedS) : movedWalk;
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

export function isWalkIdle(walk: Walk, now: number): boolean {
  return now - walk.movedAt >= IDLE_TIMEOUT_MS;
}

export function summarizeWalk(
  walk: Walk,
  position: Point | null,
  endReason: WalkEndReason,
  now: number,
): WalkSummary {
  const endedAt = endReason === 'idle' ? walk.movedAt : now;
  const uncountedM = walk.movedTo && position ? getDistanceM(walk.movedTo, position) : 0;
  return {
    durationMs: Math.max(0, endedAt - walk.startedAt),
    distanceM: walk.walkedM + uncountedM,
    crossedDogs: walk.encounters.map(({ dog }) => dog),
    endReason,
  };
}
