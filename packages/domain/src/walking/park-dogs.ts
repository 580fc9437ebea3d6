import { polygonContains } from 'd3-polygon';
import { getDistanceM, type Point } from '../geo/point';
import { isInArea, type Area } from '../geo/tiles';
import { MAX_OFFSET_M } from '../presence/sharing';
import { listPolylineMatches } from './polyline';
import type { Park } from './route';

/** A circle that contains the shared point of every dog in `park`. */
export function getParkArea(park: Park): Area {
  const vertexDistancesM = park.outline.flat().map((vertex) => getDistanceM(park, vertex));
  return { center: park, radiusM: Math.max(0, ...vertexDistancesM) + MAX_OFFSET_M };
}

export function isInsideRing(point: Point, ring: Point[]): boolean {
  const vertices = ring.map(({ lng, lat }): [number, number] => [lng, lat]);
  return polygonContains(vertices, [point.lng, point.lat]);
}

function isInOrNearRing(point: Point, ring: Point[]): boolean {
  return (
    isInsideRing(point, ring) ||
    listPolylineMatches(ring, point, { radiusM: MAX_OFFSET_M }).length > 0
  );
}

/** Counts dogs just outside the outline too, because the offset can move a shared point there. */
export function countDogsInPark(park: Park, dogs: Point[]): number {
  const area = getParkArea(park);
  const nearbyDogs = dogs.filter((dog) => isInArea(dog, area));
  if (park.outline.length === 0) return nearbyDogs.length;
  const rings = park.outline.map((ring) => [...ring, ring[0]]);
  return nearbyDogs.filter((dog) => rings.some((ring) => isInOrNearRing(dog, ring))).length;
}
