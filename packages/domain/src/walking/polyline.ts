import Flatbush from 'flatbush';
import {
  getBearingDeg,
  getDistanceM,
  METRES_PER_DEGREE,
  movePoint,
  toRadians,
  wrapDegrees,
  type Point,
} from '../geo/point';
import type { Area } from '../geo/tiles';

interface Segment {
  start: Point;
  end: Point;
  startM: number;
  endM: number;
}

interface PolylineIndex {
  segments: Segment[];
  /** In degrees, with longitudes relative to the first vertex so that none wraps. */
  boxes: Flatbush;
  lengthM: number;
}

/** The point of one segment that is nearest to a query point. */
export interface PolylineMatch {
  /** Distance along the polyline from its start. */
  offsetM: number;
  /** Distance from the query point. */
  distanceM: number;
}

interface MatchLimits {
  radiusM: number;
  fromM?: number;
  toM?: number;
}

const indexCache = new WeakMap<Point[], PolylineIndex>();

function createIndex(polyline: Point[]): PolylineIndex {
  const segments: Segment[] = [];
  const boxes = new Flatbush(polyline.length - 1);
  let lengthM = 0;
  for (const [index, end] of polyline.slice(1).entries()) {
    const start = polyline[index];
    const startM = lengthM;
    lengthM += getDistanceM(start, end);
    segments.push({ start, end, startM, endM: lengthM });
    const lngs = [start, end].map(({ lng }) => wrapDegrees(lng - polyline[0].lng));
    const lats = [start.lat, end.lat];
    boxes.add(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats));
  }
  boxes.finish();
  return { segments, boxes, lengthM };
}

/** `polyline` must have at least two points and must not be mutated afterwards. */
function getIndex(polyline: Point[]): PolylineIndex {
  const index = indexCache.get(polyline) ?? createIndex(polyline);
  indexCache.set(polyline, index);
  return index;
}

function getSegmentAtOffset(polyline: Point[], offsetM: number): Segment {
  const { segments } = getIndex(polyline);
  return segments.find(({ endM }) => endM > offsetM) ?? segments[segments.length - 1];
}

export function getPolylineLengthM(polyline: Point[]): number {
  return getIndex(polyline).lengthM;
}

export function getBearingAtOffset(polyline: Point[], offsetM: number): number {
  const { start, end } = getSegmentAtOffset(polyline, offsetM);
  return getBearingDeg(start, end);
}

export function getPointAtOffset(polyline: Point[], offsetM: number): Point {
  const { start, end, startM, endM } = getSegmentAtOffset(polyline, offsetM);
  return offsetM >= endM ? end : movePoint(start, offsetM - startM, getBearingDeg(start, end));
}

/** Both parts contain the point at `offsetM`, and each has at least two points. */
export function splitPolyline(polyline: Point[], offsetM: number) {
  const segmentIndex = getIndex(polyline).segments.indexOf(getSegmentAtOffset(polyline, offsetM));
  const splitPoint = getPointAtOffset(polyline, offsetM);
  return {
    walked: [...polyline.slice(0, segmentIndex + 1), splitPoint],
    remaining: [splitPoint, ...polyline.slice(segmentIndex + 1)],
  };
}

/** Metres east and north of `origin`, on a plane that is accurate near it. */
export function getDisplacement(origin: Point, point: Point) {
  const lngScale = Math.cos(toRadians(origin.lat));
  return {
    x: wrapDegrees(point.lng - origin.lng) * lngScale * METRES_PER_DEGREE,
    y: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

function matchSegment(segment: Segment, point: Point, fromM: number, toM: number): PolylineMatch {
  const { startM, endM } = segment;
  const start = getDisplacement(point, segment.start);
  if (startM === endM) return { offsetM: startM, distanceM: Math.hypot(start.x, start.y) };

  const end = getDisplacement(point, segment.end);
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const nearestFraction = -(start.x * deltaX + start.y * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const nearestOffsetM = startM + nearestFraction * (endM - startM);
  const offsetM = Math.min(endM, toM, Math.max(startM, fromM, nearestOffsetM));
  const fraction = (offsetM - startM) / (endM - startM);
  return {
    offsetM,
    distanceM: Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY),
  };
}

/** One match for each segment within `radiusM` of `point`, between two offsets, in offset order. */
export function listPolylineMatches(
  polyline: Point[],
  point: Point,
  { radiusM, fromM = 0, toM = Infinity }: MatchLimits,
): PolylineMatch[] {
  const { segments, boxes } = getIndex(polyline);
  const lng = wrapDegrees(point.lng - polyline[0].lng);
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lngRadius = latRadius / Math.cos(toRadians(point.lat));
  return boxes
    .search(lng - lngRadius, point.lat - latRadius, lng + lngRadius, point.lat + latRadius)
    .map((index) => segments[index])
    .filter(({ startM, endM }) => endM >= fromM && startM <= toM)
    .map((segment) => matchSegment(segment, point, fromM, toM))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.offsetM - second.offsetM);
}

/** Circles that together contain every point within `marginM` of `polyline`. */
export function getCorridorAreas(polyline: Point[], marginM: number): Area[] {
  const stepM = marginM / 2;
  const stepCount = Math.ceil(getPolylineLengthM(polyline) / stepM);
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    center: getPointAtOffset(polyline, index * stepM),
    // Every point of the polyline is at most half a step from a centre.
    radiusM: marginM + stepM / 2,
  }));
}
