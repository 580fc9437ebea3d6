import { getDistanceM, type Point } from '../geo/point';
import { MAX_WALKER_SPEED_M_PER_S } from './fix-filter';
import {
  getPointAtOffset,
  getPolylineLengthM,
  listPolylineMatches,
  type PolylineMatch,
} from './polyline';
import { getRoutePaceMPerS, WALKING_SPEED_M_PER_S, type Route, type Turn } from './route';

export const ON_ROUTE_RADIUS_M = 40;
const MIN_LOOKAHEAD_M = 50;
/** The longest way along the route, per metre of straight line, that still counts as following it. */
const MAX_CIRCUITY = 2;
/** The cost of a metre between a match and the expected progress, relative to a metre off the route. */
const OFFSET_COST = 0.2;

interface RouteGuidance {
  remainingM: number;
  remainingS: number;
  /** Null after the last turn. */
  nextTurn: (Turn & { distanceM: number }) | null;
}

/**
 * The offset of `position` along `route`, or null when it is off the route. Only the stretch just
 * after `progressM` is searched, so that progress cannot jump to a later part that runs nearby.
 * That stretch grows with `elapsedS`, the time since the previous fix.
 */
export function matchProgress(
  { polyline }: Route,
  progressM: number,
  position: Point,
  elapsedS: number,
): number | null {
  const displacementM = getDistanceM(getPointAtOffset(polyline, progressM), position);
  // Otherwise a long signal gap at the start of a loop would match the loop's end.
  const maxGapM = progressM < MIN_LOOKAHEAD_M ? getPolylineLengthM(polyline) / 2 : Infinity;
  const gapM = Math.min(MAX_WALKER_SPEED_M_PER_S * elapsedS, maxGapM);
  const lookaheadM = MIN_LOOKAHEAD_M + Math.max(MAX_CIRCUITY * displacementM, gapM);
  const matches = listPolylineMatches(polyline, position, {
    radiusM: ON_ROUTE_RADIUS_M,
    fromM: progressM,
    toM: progressM + lookaheadM,
  });
  if (matches.length === 0) return null;

  const expectedM = progressM + WALKING_SPEED_M_PER_S * elapsedS;
  function getCost({ offsetM, distanceM }: PolylineMatch): number {
    return distanceM + OFFSET_COST * Math.abs(offsetM - expectedM);
  }
  return matches.reduce((best, match) => (getCost(match) < getCost(best) ? match : best)).offsetM;
}

export function getRouteGuidance(route: Route, progressM: number): RouteGuidance {
  const remainingM = getPolylineLengthM(route.polyline) - progressM;
  const turn = route.turns.find(({ offsetM }) => offsetM > progressM);
  return {
    remainingM,
    remainingS: remainingM / getRoutePaceMPerS(route),
    nextTurn: turn ? { ...turn, distanceM: turn.offsetM - progressM } : null,
  };
}
