import { minBy } from 'es-toolkit/array/minBy';
import type { Point } from '../geo/point';
import {
  getPointAtOffset,
  getPolylineLengthM,
  listPolylineMatches,
  splitPolyline,
} from './polyline';
import { ON_ROUTE_RADIUS_M } from './progress';
import { isOffRoute } from './reroute';
import { getRoutePaceMPerS, type Route, type Turn } from './route';
import type { Walk } from './walk';

/** GPS noise at the start advances the progress, so the fork can lie this far behind it. */
const FORK_RADIUS_M = 2 * ON_ROUTE_RADIUS_M;
/** Tighter than `ON_ROUTE_RADIUS_M`, so that a side street at the fork does not match. */
const MATCH_RADIUS_M = 25;
const MIN_REVERSED_DISTANCE_M = 40;

const MIRRORED_DIRECTIONS: Record<Turn['direction'], Turn['direction']> = {
  straight: 'straight',
  'slight-left': 'slight-right',
  left: 'right',
  'slight-right': 'slight-left',
  right: 'left',
  'u-turn': 'u-turn',
};

/** The part of `route` from offset `startM` back to the smaller offset `endM`. */
function reverseSection(route: Route, startM: number, endM: number): Route {
  const { walked } = splitPolyline(route.polyline, startM);
  const distanceM = startM - endM;
  const turns = route.turns
    .map(({ direction, offsetM }, index) => ({
      direction: MIRRORED_DIRECTIONS[direction],
      streetName: index > 0 ? route.turns[index - 1].streetName : null,
      offsetM: startM - offsetM,
    }))
    .filter(({ offsetM }) => offsetM > 0 && offsetM < distanceM)
    .filter(({ direction, streetName }) => direction !== 'straight' || streetName !== null);
  return {
    polyline: splitPolyline(walked, endM).remaining.reverse(),
    distanceM,
    durationS: distanceM / getRoutePaceMPerS(route),
    turns: turns.reverse(),
  };
}

/**
 * The rest of the loop in the opposite direction, from `position`. Null unless the user left
 * `route` where its way back passes, and has followed that outwards.
 */
export function findReversedLoop(walk: Walk, route: Route, position: Point): Route | null {
  if (!walk.destination?.loop || !isOffRoute(walk)) return null;
  const { polyline } = route;
  const lengthM = getPolylineLengthM(polyline);
  const middleM = (walk.progressM + lengthM) / 2;

  function findOffsetM(point: Point, radiusM: number, fromM: number, toM: number) {
    const matches = listPolylineMatches(polyline, point, { radiusM, fromM, toM });
    return minBy(matches, ({ distanceM }) => distanceM)?.offsetM ?? null;
  }

  const progressPoint = getPointAtOffset(polyline, walk.progressM);
  const forkM = findOffsetM(progressPoint, FORK_RADIUS_M, middleM, lengthM);
  const startM = findOffsetM(position, MATCH_RADIUS_M, middleM, lengthM);
  if (forkM === null || startM === null || forkM - startM < MIN_REVERSED_DISTANCE_M) return null;
  // After a reroute, `route` begins elsewhere and may not pass the loop's start at all.
  const endM = findOffsetM(polyline[polyline.length - 1], ON_ROUTE_RADIUS_M, 0, lengthM / 2);
  return endM === null || endM >= startM ? null : reverseSection(route, startM, endM);
}
