import { wrapDegrees } from '@crosspaws/domain/geo/point';
import { range } from 'es-toolkit';
import type { Position } from './projection';

export interface Segment {
  start: Position;
  end: Position;
}

export function getPlanarDistanceM(from: Position, to: Position): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

/** Clockwise from north, in [-180, 180]. */
function getPlanarBearingDeg({ start, end }: Segment): number {
  const [east, north] = getVector(start, end);
  return (Math.atan2(east, north) * 180) / Math.PI;
}

/** Positive to the right. */
export function getTurnAngleDeg(incoming: Segment, outgoing: Segment): number {
  return wrapDegrees(getPlanarBearingDeg(outgoing) - getPlanarBearingDeg(incoming));
}

function getVector(from: Position, to: Position): Position {
  return [to[0] - from[0], to[1] - from[1]];
}

function getDotProduct(first: Position, second: Position): number {
  return first[0] * second[0] + first[1] * second[1];
}

function getCrossProduct([firstX, firstY]: Position, [secondX, secondY]: Position): number {
  return firstX * secondY - firstY * secondX;
}

export function interpolateSegment({ start, end }: Segment, fraction: number): Position {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** The fraction of `segment` that is nearest to `position`, and the distance between them. */
export function locateOnSegment(segment: Segment, position: Position) {
  const direction = getVector(segment.start, segment.end);
  const squaredLength = getDotProduct(direction, direction);
  const dotProduct = getDotProduct(direction, getVector(segment.start, position));
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / squaredLength);
  const distanceM = getPlanarDistanceM(position, interpolateSegment(segment, fraction));
  return { fraction, distanceM };
}

/** The fraction of `segment` at which `other` intersects it; null when disjoint or parallel. */
export function findIntersectionFraction(segment: Segment, other: Segment): number | null {
  const direction = getVector(segment.start, segment.end);
  const otherDirection = getVector(other.start, other.end);
  const determinant = getCrossProduct(direction, otherDirection);
  if (determinant === 0) return null;

  const startOffset = getVector(segment.start, other.start);
  const fraction = getCrossProduct(startOffset, otherDirection) / determinant;
  const otherFraction = getCrossProduct(startOffset, direction) / determinant;
  const isOnBoth = fraction >= 0 && fraction <= 1 && otherFraction >= 0 && otherFraction <= 1;
  return isOnBoth ? fraction : null;
}

export function listLineSegments(line: Position[]): Segment[] {
  return line.slice(1).map((end, index) => ({ start: line[index], end }));
}

export function isNearSegments(segments: Segment[], position: Position, radiusM: number): boolean {
  return segments.some((segment) => locateOnSegment(segment, position).distanceM <= radiusM);
}

/** Equal pieces of at most `maxLengthM`. */
export function splitSegment(segment: Segment, maxLengthM: number): Segment[] {
  const pieceCount = Math.ceil(getPlanarDistanceM(segment.start, segment.end) / maxLengthM);
  return listLineSegments(
    range(pieceCount + 1).map((index) => interpolateSegment(segment, index / pieceCount)),
  );
}
