import { getDistanceM, toPoint, type Point } from '../geo/point';
import { getPolylineLengthM } from './polyline';
import { WALKING_SPEED_M_PER_S, type Route } from './route';

/** Two points of a track that are this close are taken to be on the same street. */
const JUNCTION_RADIUS_M = 20;

/**
 * The route from the last point of `track` back to its first, without the parts where the track
 * returned to an earlier point. Null when `track` has fewer than two points.
 */
export function retraceTrack(track: Point[]): Route | null {
  if (track.length < 2) return null;
  let index = track.length - 1;
  const polyline = [toPoint(track[index])];
  while (index > 0) {
    const point = track[index];
    const junctionIndex = track.findIndex(
      (earlierPoint) => getDistanceM(earlierPoint, point) <= JUNCTION_RADIUS_M,
    );
    index = Math.min(junctionIndex, index - 1);
    polyline.push(toPoint(track[index]));
  }
  const distanceM = getPolylineLengthM(polyline);
  const durationS = distanceM / WALKING_SPEED_M_PER_S;
  return { polyline, distanceM, durationS, turns: [], isRetrace: true };
}
