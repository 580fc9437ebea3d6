import { polygonArea, polygonCentroid, polygonContains } from 'd3-polygon';
import { isNotNil, sumBy, windowed } from 'es-toolkit';
import { getBoundingBox } from './box';
import type { Position } from './projection';
import {
  findIntersectionFraction,
  interpolateSegment,
  isNearSegments,
  listLineSegments,
  type Segment,
} from './segment';

/** A line this near to a ring runs along it, as a path that shares its nodes does. */
const BORDER_WIDTH_M = 0.5;

const sidesByPolygon = new WeakMap<Polygon, Segment[]>();

/** A multipolygon. Each ring repeats its first position at its end. */
export interface Polygon {
  outerRings: Position[][];
  innerRings: Position[][];
}

function getRingAreaM2(ring: Position[]): number {
  return Math.abs(polygonArea(ring));
}

function countContainingRings(rings: Position[][], position: Position): number {
  return rings.filter((ring) => polygonContains(ring, position)).length;
}

export function getPolygonAreaM2({ outerRings, innerRings }: Polygon): number {
  return sumBy(outerRings, getRingAreaM2) - sumBy(innerRings, getRingAreaM2);
}

export function isInPolygon({ outerRings, innerRings }: Polygon, position: Position): boolean {
  return countContainingRings(outerRings, position) > countContainingRings(innerRings, position);
}

export function listPolygonSides(polygon: Polygon): Segment[] {
  const sides =
    sidesByPolygon.get(polygon) ??
    [...polygon.outerRings, ...polygon.innerRings].flatMap(listLineSegments);
  sidesByPolygon.set(polygon, sides);
  return sides;
}

/** The ascending fractions of `segment` at which it intersects one of `sides`. */
function listIntersectionFractions(segment: Segment, sides: Segment[]): number[] {
  return sides
    .map((side) => findIntersectionFraction(segment, side))
    .filter(isNotNil)
    .sort((first, second) => first - second);
}

/** The share of `segment` that is inside `polygon`, not counting what runs along its border. */
export function getInteriorShare(polygon: Polygon, segment: Segment): number {
  const sides = listPolygonSides(polygon);
  const fractions = [0, ...listIntersectionFractions(segment, sides), 1];
  return sumBy(windowed(fractions, 2), ([fromFraction, toFraction]) => {
    const midpoint = interpolateSegment(segment, (fromFraction + toFraction) / 2);
    const isInterior =
      isInPolygon(polygon, midpoint) && !isNearSegments(sides, midpoint, BORDER_WIDTH_M);
    return isInterior ? toFraction - fromFraction : 0;
  });
}

/** The largest ring's centroid or, when that is outside the polygon, a position level with it. */
export function getInteriorPosition(polygon: Polygon): Position {
  const largestRing = polygon.outerRings.reduce((largest, ring) =>
    getRingAreaM2(ring) > getRingAreaM2(largest) ? ring : largest,
  );
  const centroid = polygonCentroid(largestRing);
  const { minX, maxX } = getBoundingBox(largestRing, 1);
  const scanLine: Segment = { start: [minX, centroid[1]], end: [maxX, centroid[1]] };
  const fractions = listIntersectionFractions(scanLine, listPolygonSides(polygon));
  const midpoints = fractions
    .slice(1)
    .map((fraction, index) => interpolateSegment(scanLine, (fractions[index] + fraction) / 2));
  const candidates = [centroid, ...midpoints];
  // A ring with no area has no interior.
  return candidates.find((position) => isInPolygon(polygon, position)) ?? largestRing[0];
}
