import { range } from 'es-toolkit/math/range';
import { getBearingDeg, getDistanceM, toPoint, wrapDegrees, type Point } from '../geo/point';
import {
  getPointAtOffset,
  getPolylineLengthM,
  listPolylineMatches,
  splitPolyline,
} from './polyline';
import type { Route, Turn } from './route';

const SAMPLE_SPACING_M = 5;
/** Two points of a track that are this close are taken to be on the same street. */
const JUNCTION_RADIUS_M = 15;
const MIN_CIRCUIT_LENGTH_M = 80;
/** A turn's angle is measured over this distance before and after it. */
const TURN_WINDOW_M = 25;
const MIN_TURN_ANGLE_DEG = 45;

/** Omits each part of `polyline` that returns to where it began. */
function removeCircuits(polyline: Point[]): Point[] {
  for (const offsetM of range(0, getPolylineLengthM(polyline), SAMPLE_SPACING_M)) {
    const limits = { radiusM: JUNCTION_RADIUS_M, fromM: offsetM + MIN_CIRCUIT_LENGTH_M };
    const junction = listPolylineMatches(polyline, getPointAtOffset(polyline, offsetM), limits).at(
      -1,
    );
    if (!junction) continue;
    const { remaining } = splitPolyline(polyline, junction.offsetM);
    return [...splitPolyline(polyline, offsetM).walked, ...removeCircuits(remaining)];
  }
  return polyline;
}

function listTurns(polyline: Point[]): Turn[] {
  const turns: Turn[] = [];
  let offsetM = 0;
  for (const [index, corner] of polyline.slice(1, -1).entries()) {
    offsetM += getDistanceM(polyline[index], corner);
    const clearanceM = Math.min(
      offsetM - (turns.at(-1)?.offsetM ?? 0),
      getPolylineLengthM(polyline) - offsetM,
    );
    if (clearanceM < TURN_WINDOW_M) continue;
    const inboundDeg = getBearingDeg(getPointAtOffset(polyline, offsetM - TURN_WINDOW_M), corner);
    const outboundDeg = getBearingDeg(corner, getPointAtOffset(polyline, offsetM + TURN_WINDOW_M));
    const angleDeg = wrapDegrees(outboundDeg - inboundDeg);
    if (Math.abs(angleDeg) < MIN_TURN_ANGLE_DEG) continue;
    turns.push({ direction: angleDeg > 0 ? 'right' : 'left', streetName: null, offsetM });
  }
  return turns;
}

/** The route from the last point of `track` back to its first. `track` needs two points or more. */
export function retraceTrack(track: Point[], paceMPerS: number): Route {
  const polyline = removeCircuits(track.map(toPoint).reverse());
  const distanceM = getPolylineLengthM(polyline);
  return {
    polyline,
    distanceM,
    durationS: distanceM / paceMPerS,
    turns: listTurns(polyline),
    isRetrace: true,
  };
}
