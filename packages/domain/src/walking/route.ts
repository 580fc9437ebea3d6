import { z } from 'zod';
import { FREQUENT_RATE_LIMIT, type Contract } from '../core/contract';
import { withErrorCode } from '../core/fields';
import { pointSchema, type Point } from '../geo/point';
import { motionSchema } from './motion';
import { MAX_PACE_M_PER_S, MIN_PACE_M_PER_S } from './pace';
import { getPolylineLengthM } from './polyline';

export const WALKING_SPEED_M_PER_S = 5000 / 3600;
export const MAX_ROUTE_DISTANCE_M = 25_000;
export const MAX_AVOIDED_POINT_COUNT = 200;
export const MAX_VIA_POINT_COUNT = 150;
const MIN_LOOP_LENGTH_M = 300;
const MAX_LOOP_LENGTH_M = 10_000;
const MAX_ROUTE_POINT_COUNT = 5000;
/** A detour can be longer than the longest direct route. */
const MAX_ROUTE_LENGTH_M = 1.5 * MAX_ROUTE_DISTANCE_M;

/** A route's polyline, as a client sends it. */
export const polylineSchema = z
  .array(pointSchema)
  .min(2)
  .max(MAX_ROUTE_POINT_COUNT)
  .pipe(z.custom<Point[]>().refine((points) => getPolylineLengthM(points) <= MAX_ROUTE_LENGTH_M));

const turnSchema = z.object({
  direction: z.enum(['straight', 'slight-left', 'left', 'slight-right', 'right', 'u-turn']),
  /** The street after the turn; null for an unnamed way. */
  streetName: z.string().nullable(),
  /** Distance along the route from its start. */
  offsetM: z.number(),
});

/** Holds only decisions: an exposure would be a measure of a dog's true position. */
const routeComparisonSchema = z.object({
  /** Whether the route should replace `currentRoute`. */
  isClearGain: z.boolean(),
  /** Indexes into `avoidedPoints`, ascending: the dogs whose exposure the route at least halves. */
  avoidedIndexes: z.array(z.int()),
  /** Likewise, the dogs that both routes are likely to pass closely. */
  unavoidedIndexes: z.array(z.int()),
});

const routeSchema = z.object({
  /** At least two points, from the snapped origin to the snapped destination. */
  polyline: z.array(pointSchema),
  distanceM: z.number(),
  durationS: z.number(),
  turns: z.array(turnSchema),
  /** Set for a requested `loop`: true when the streets allow none, so the route turns back. */
  isOutAndBack: z.boolean().optional(),
  /** The outer rings of the requested park. A walker inside them has arrived. */
  parkOutline: z.array(z.array(pointSchema)).optional(),
  /** Set for a request with `currentRoute`. */
  comparison: routeComparisonSchema.optional(),
  /** Set by `addLastStretch`: the length of the final segment, which follows no street. */
  lastStretchM: z.number().optional(),
  /** Set by `retraceTrack`: the polyline is the walker's own track, reversed. */
  isRetrace: z.boolean().optional(),
});

const parkSchema = pointSchema.extend({
  id: z.string(),
  name: z.string().nullable(),
  /** Alternative, former and translated names, for search. */
  otherNames: z.array(z.string()).default([]),
  isDogPark: z.boolean(),
  isFenced: z.boolean().default(false),
  /** Null where the map does not say. */
  leadRule: z.enum(['on-lead', 'off-lead']).nullable().default(null),
  /** Zero for a park that is mapped as a node. */
  areaM2: z.number().default(0),
  /** Simplified outer rings; empty for a park that is mapped as a node. */
  outline: z.array(z.array(pointSchema)),
});

export type Turn = z.infer<typeof turnSchema>;
export type Route = z.infer<typeof routeSchema>;
export type RouteComparison = z.infer<typeof routeComparisonSchema>;
export type Park = z.infer<typeof parkSchema>;

const coordinatesSchema = z.custom<Point>(
  (value) => pointSchema.safeParse(value).success,
  withErrorCode('invalid-coordinates'),
);

/** A dog's estimated point at the time of the request, and its motion from there. */
const avoidedPointSchema = motionSchema.extend({
  point: coordinatesSchema,
  /** Such a dog is avoided near the destination too. */
  hasWarning: z.boolean(),
});

export type AvoidedPoint = z.infer<typeof avoidedPointSchema>;

const currentRouteSchema = z.strictObject({
  /** The part that remains to be walked. */
  polyline: polylineSchema,
  hasStarted: z.boolean(),
  /** How many detours have recently replaced the route of this walk. */
  changeCount: z.int().min(0),
});

export type CurrentRoute = z.infer<typeof currentRouteSchema>;

export const loopSchema = z.strictObject({
  lengthM: z.number().min(MIN_LOOP_LENGTH_M).max(MAX_LOOP_LENGTH_M),
  /** 0 is the best loop. Each next value gives another, until they start over. */
  variant: z.int().min(0).default(0),
});

export type LoopRequest = z.infer<typeof loopSchema>;

export const getRouteContract = {
  name: 'getRoute',
  group: 'routing',
  input: z
    .strictObject({
      origin: coordinatesSchema,
      destination: coordinatesSchema.nullish(),
      /** In place of `destination`: a route that returns to `origin`. */
      loop: loopSchema.nullish(),
      /** The rest of a loop, from `listViaPoints`, which the route rejoins on its way. */
      viaPoints: z.array(coordinatesSchema).max(MAX_VIA_POINT_COUNT).nullish(),
      /** When set, the route ends where the network first meets this park. */
      parkId: z.string().max(100).nullable().default(null),
      avoidedPoints: z
        .array(avoidedPointSchema)
        .refine(
          (points) => points.length <= MAX_AVOIDED_POINT_COUNT,
          withErrorCode('too-many-avoided-points'),
        )
        .default([]),
      /** The route to `destination` that the result would replace. Ignored for a loop. */
      currentRoute: currentRouteSchema.nullish(),
      /** The user's speed, which decides where `avoidedPoints` are when the user gets there. */
      paceMPerS: z.number().min(MIN_PACE_M_PER_S).max(MAX_PACE_M_PER_S).optional(),
    })
    .refine(({ destination, loop, viaPoints, parkId }) =>
      loop ? !destination && !viaPoints && parkId === null : destination !== undefined,
    ),
  output: routeSchema,
  rateLimit: FREQUENT_RATE_LIMIT,
} satisfies Contract;

export const getNearbyParksContract = {
  name: 'getNearbyParks',
  group: 'routing',
  input: z.strictObject({
    center: coordinatesSchema,
    /** Matches a park's names and what it is, such as "dog park" or "fenced". */
    searchText: z.string().max(100).default(''),
  }),
  output: z.object({ isInRegion: z.boolean(), parks: z.array(parkSchema) }),
  rateLimit: FREQUENT_RATE_LIMIT,
} satisfies Contract;

/** The speed that `durationS` assumes. */
export function getRoutePaceMPerS({ distanceM, durationS }: Route): number {
  return durationS > 0 ? distanceM / durationS : WALKING_SPEED_M_PER_S;
}
