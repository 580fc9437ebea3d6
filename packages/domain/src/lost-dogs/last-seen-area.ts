import { METRES_PER_DEGREE, toRadians, wrapDegrees, type Point } from '../geo/point';

export const AREA_SIDE_M = 200;
const ROW_COUNT = Math.round((180 * METRES_PER_DEGREE) / AREA_SIDE_M);

/** A circle of this radius around a snapped point contains its whole grid cell. */
export const LAST_SEEN_RADIUS_M = 150;

/** The centre of the cell that contains `degrees`, among `cellCount` cells that span ±`limitDeg`. */
function getCellCenter(degrees: number, limitDeg: number, cellCount: number): number {
  const stepDeg = (2 * limitDeg) / cellCount;
  const index = Math.min(Math.floor((degrees + limitDeg) / stepDeg), cellCount - 1);
  return (index + 0.5) * stepDeg - limitDeg;
}

/**
 * A last-seen point is often the owner's home. The grid is fixed, so repeated reports cannot be
 * averaged, and its rows have fewer columns towards the poles, so that no cell becomes narrow.
 */
export function snapLastSeenPoint(point: Point): Point {
  const lat = getCellCenter(point.lat, 90, ROW_COUNT);
  const columnCount = Math.ceil(2 * ROW_COUNT * Math.cos(toRadians(lat)));
  return { lat, lng: getCellCenter(wrapDegrees(point.lng), 180, columnCount) };
}
