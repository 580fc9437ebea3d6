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
  /** Relative to the polyline's first vertex, so that none wraps. */
  startLng: number;
  endLng: number;
}

interface PolylineIndex {
  segments: Segment[];
  /** In degrees, with the segments' relative longitudes. */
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

/** About the number of segments that one query matches. */
const INDEX_NODE_SIZE = 8;

const indexCache = new WeakMap<Point[], PolylineIndex>();

function createIndex(polyline: Point[]): PolylineIndex {
  const segments: Segment[] = [];
  const boxes = new Flatbush(polyline.length - 1, INDEX_NODE_SIZE);
  let lengthM = 0;
  let endLng = 0;
  for (let index = 1; index < polyline.length; index++) {
    const start = polyline[index - 1];
    const end = polyline[index];
    const startM = lengthM;
    const startLng = endLng;
    lengthM += getDistanceM(start, end);
    endLng = wrapDegrees(end.lng - polyline[0].lng);
    segments.push({ start, end, startM, endM: lengthM, startLng, endLng });
    boxes.add(
      Math.min(startLng, endLng),
      Math.min(start.lat, end.lat),
      Math.max(startLng, endLng),
      Math.max(start.lat, end.lat),
    );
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

/** A point with a relative longitude, and the scale of a plane that is accurate near it. */
interface Query extends Point {
  metresPerLng: number;
  metresPerLat: number;
}

function matchSegment(segment: Segment, query: Query, fromM: number, toM: number): PolylineMatch {
  const { start, end, startM, endM, startLng, endLng } = segment;
  const startX = (startLng - query.lng) * query.metresPerLng;
  const startY = (start.lat - query.lat) * query.metresPerLat;
  const deltaX = (endLng - startLng) * query.metresPerLng;
  const deltaY = (end.lat - start.lat) * query.metresPerLat;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (startM === endM || squaredLength === 0)
    return { offsetM: startM, distanceM: Math.hypot(startX, startY) };

  const nearestFraction = -(startX * deltaX + startY * deltaY) / squaredLength;
  const nearestOffsetM = startM + nearestFraction * (endM - startM);
  const offsetM = Math.min(endM, toM, Math.max(startM, fromM, nearestOffsetM));
  const fraction = (offsetM - startM) / (endM - startM);
  const x = startX + fraction * deltaX;
  const y = startY + fraction * deltaY;
  return { offsetM, distanceM: Math.sqrt(x * x + y * y) };
}

/** One match for each segment within `radiusM` of `point`, between two offsets, in any order. */
export function listUnorderedMatches(
  polyline: Point[],
  point: Point,
  { radiusM, fromM = 0, toM = Infinity }: MatchLimits,
): PolylineMatch[] {
  const { segments, boxes } = getIndex(polyline);
  const lng = wrapDegrees(point.lng - polyline[0].lng);
  const metresPerLat = METRES_PER_DEGREE;
  const metresPerLng = metresPerLat * Math.cos(toRadians(point.lat));
  const query = { lat: point.lat, lng, metresPerLat, metresPerLng };
  const latRadius = radiusM / metresPerLat;
  const lngRadius = radiusM / metresPerLng;
  const indexes = boxes.search(
    lng - lngRadius,
    point.lat - latRadius,
    lng + lngRadius,
    point.lat + latRadius,
  );

  const matches: PolylineMatch[] = [];
  for (const index of indexes) {
    const segment = segments[index];
    if (segment.endM < fromM || segment.startM > toM) continue;
    const match = matchSegment(segment, query, fromM, toM);
    if (match.distanceM <= radiusM) matches.push(match);
  }
  return matches;
}

/** Like `listUnorderedMatches`, in offset order. */
export function listPolylineMatches(
  polyline: Point[],
  point: Point,
  limits: MatchLimits,
): PolylineMatch[] {
  return listUnorderedMatches(polyline, point, limits).sort(
    (first, second) => first.offsetM - second.offsetM,
  );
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
