import {
  METRES_PER_DEGREE,
  roundPoint,
  toRadians,
  wrapDegrees,
  type Point,
} from '@crosspaws/domain/geo/point';

/** The precision of OpenStreetMap coordinates. */
const COORDINATE_STEP_DEG = 1e-7;

/** Metres east and north of a projection's origin. */
export type Position = [x: number, y: number];

/** An equirectangular projection. */
export interface Projection {
  origin: Point;
  metresPerLngDegree: number;
}

/**
 * Takes its scale from the latitude nearest a pole, so that a planar distance between `points`
 * never exceeds the true one. That keeps the A* heuristic admissible.
 */
export function createProjection(points: Iterable<Point>): Projection {
  let origin: Point | undefined;
  let maxLatitude = 0;
  for (const point of points) {
    origin ??= point;
    maxLatitude = Math.max(maxLatitude, Math.abs(point.lat));
  }
  return {
    origin: roundPoint(origin ?? { lat: 0, lng: 0 }, COORDINATE_STEP_DEG),
    metresPerLngDegree: METRES_PER_DEGREE * Math.cos(toRadians(maxLatitude)),
  };
}

export function projectPoint({ origin, metresPerLngDegree }: Projection, point: Point): Position {
  return [
    wrapDegrees(point.lng - origin.lng) * metresPerLngDegree,
    (point.lat - origin.lat) * METRES_PER_DEGREE,
  ];
}

export function unprojectPosition(projection: Projection, [x, y]: Position): Point {
  const lat = projection.origin.lat + y / METRES_PER_DEGREE;
  const lng = wrapDegrees(projection.origin.lng + x / projection.metresPerLngDegree);
  return roundPoint({ lat, lng }, COORDINATE_STEP_DEG);
}
