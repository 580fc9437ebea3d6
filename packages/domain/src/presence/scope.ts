import { z } from 'zod';
import { getDistanceM, pointSchema, toPoint, type Point } from '../geo/point';
import { isInArea, type Area } from '../geo/tiles';
import { getCorridorAreas, listPolylineMatches } from '../walking/polyline';
import { polylineSchema } from '../walking/route';

export const MAX_RADIUS_M = 5000;
/** The running walk's route, and a previewed route with its detour. */
const MAX_ROUTE_COUNT = 3;
/** The 100 m crossing corridor, plus what a dog walks between two requests. */
export const MIN_ROUTE_MARGIN_M = 130;
/** Covers the parallel streets that a detour may take, and the dogs that may cross from them. */
export const DETOUR_MARGIN_M = 350;
const MAX_ROUTE_MARGIN_M = 600;
/** How far the viewer can move before a result no longer describes their surroundings. */
export const MAX_CENTER_DRIFT_M = 100;

/** Where a viewer looks for dogs. `center` is their true position: never store or log it. */
export const presenceScopeSchema = z.strictObject({
  center: pointSchema,
  radiusM: z.number().min(0).max(MAX_RADIUS_M),
  routes: z.array(polylineSchema).max(MAX_ROUTE_COUNT),
  routeMarginM: z.number().min(MIN_ROUTE_MARGIN_M).max(MAX_ROUTE_MARGIN_M),
  /** Adds the friends who are out at any distance. */
  includesFriends: z.boolean(),
});

export type PresenceScope = z.infer<typeof presenceScopeSchema>;

export function buildScope(
  center: Point,
  options: Partial<Omit<PresenceScope, 'center'>> = {},
): PresenceScope {
  return {
    center: toPoint(center),
    radiusM: 0,
    routes: [],
    routeMarginM: MIN_ROUTE_MARGIN_M,
    includesFriends: false,
    ...options,
  };
}

export function isNearRoutes(routes: Point[][], point: Point, radiusM: number): boolean {
  return routes.some((polyline) => listPolylineMatches(polyline, point, { radiusM }).length > 0);
}

export function isInScope(presence: Point & { isFriend: boolean }, scope: PresenceScope): boolean {
  return (
    (presence.isFriend && scope.includesFriends) ||
    isInArea(presence, scope) ||
    isNearRoutes(scope.routes, presence, scope.routeMarginM)
  );
}

/** Widens the circles of a narrow corridor, which are closer together and so overshoot less. */
function listRouteAreas(polyline: Point[], marginM: number): Area[] {
  const narrowMarginM = marginM / 4;
  return getCorridorAreas(polyline, narrowMarginM).map(({ center, radiusM }) => ({
    center,
    radiusM: radiusM + marginM - narrowMarginM,
  }));
}

/** Circles that together contain `scope`. */
export function listScopeAreas({ center, radiusM, routes, routeMarginM }: PresenceScope): Area[] {
  const corridorAreas = routes.flatMap((polyline) => listRouteAreas(polyline, routeMarginM));
  return [{ center, radiusM }, ...corridorAreas];
}

/** The smallest scope around the centre of `first` that serves both. */
export function mergeScopes(first: PresenceScope, second: PresenceScope): PresenceScope {
  return {
    center: first.center,
    radiusM: Math.max(first.radiusM, second.radiusM),
    routes: [...first.routes, ...second.routes],
    routeMarginM: Math.max(first.routeMarginM, second.routeMarginM),
    includesFriends: first.includesFriends || second.includesFriends,
  };
}

/** Whether a result for `outer` also answers `inner`. */
export function containsScope(outer: PresenceScope, inner: PresenceScope): boolean {
  // One metre absorbs the rounding error of a route that was split.
  const spareMarginM = outer.routeMarginM - inner.routeMarginM + 1;
  return (
    getDistanceM(outer.center, inner.center) <= MAX_CENTER_DRIFT_M &&
    outer.radiusM >= inner.radiusM &&
    (outer.includesFriends || !inner.includesFriends) &&
    inner.routes.flat().every((point) => isNearRoutes(outer.routes, point, spareMarginM))
  );
}
