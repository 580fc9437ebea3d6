import {
  getBearingDeg,
  getDistanceM,
  movePoint,
  toRadians,
  type Point,
} from '@crosspaws/domain/geo/point';
import { listPolylineMatches } from '@crosspaws/domain/walking/polyline';
import { range } from 'es-toolkit/math/range';
import type { MapViewport } from '../../services/map/map-service';
import { getMetresPerPt } from './cameras';

export interface Size {
  width: number;
  height: number;
}

/** In points, rightwards and downwards. */
export interface Offset {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of its centre from the viewport's centre. */
export interface Box extends Size, Offset {}

/** `bottomRight` is below a box and extends rightwards from its left edge, and so on. */
export type Side = 'right' | 'left' | `${'bottom' | 'top'}${'' | 'Right' | 'Left'}`;

export function createBox(viewport: MapViewport, point: Point, size: Size): Box {
  const { center, headingDeg = 0 } = viewport;
  const distancePt = getDistanceM(center, point) / getMetresPerPt(viewport);
  const angle = toRadians(getBearingDeg(center, point) - headingDeg);
  return { ...size, x: distancePt * Math.sin(angle), y: -distancePt * Math.cos(angle) };
}

/** The point that `viewport` shows at `offset` from `point`. */
export function translatePoint(viewport: MapViewport, point: Point, { x, y }: Offset): Point {
  if (x === 0 && y === 0) return point;
  const { zoom, headingDeg = 0 } = viewport;
  const metresPerPt = getMetresPerPt({ center: point, zoom });
  const rowOrigin = movePoint(point, -y * metresPerPt, headingDeg);
  return movePoint(rowOrigin, x * metresPerPt, headingDeg + 90);
}

export function createAdjacentBox({ x, y, width, height }: Box, side: Side, size: Size): Box {
  const offsetX = (width + size.width) / 2;
  const offsetY = (height + size.height) / 2;
  const overhang = (size.width - width) / 2;
  const centers = {
    right: { x: x + offsetX, y },
    left: { x: x - offsetX, y },
    bottom: { x, y: y + offsetY },
    bottomRight: { x: x + overhang, y: y + offsetY },
    bottomLeft: { x: x - overhang, y: y + offsetY },
    top: { x, y: y - offsetY },
    topRight: { x: x + overhang, y: y - offsetY },
    topLeft: { x: x - overhang, y: y - offsetY },
  };
  return { ...size, ...centers[side] };
}

export function overlapsAnyBox(box: Box, otherBoxes: Box[]): boolean {
  return otherBoxes.some(
    ({ x, y, width, height }) =>
      Math.abs(x - box.x) < (width + box.width) / 2 &&
      Math.abs(y - box.y) < (height + box.height) / 2,
  );
}

export function isInViewport({ x, y, width, height }: Box, viewportSize: Size): boolean {
  return (
    Math.abs(x) + width / 2 <= viewportSize.width / 2 &&
    Math.abs(y) + height / 2 <= viewportSize.height / 2
  );
}

/** Approximates `box` with a row of circles. */
export function overlapsPolyline(box: Box, polyline: Point[], viewport: MapViewport): boolean {
  const radiusM = (box.height / 2) * getMetresPerPt(viewport);
  const circleCount = Math.ceil(box.width / box.height);

  return range(circleCount).some((index) => {
    const x = box.x + box.width * ((index + 0.5) / circleCount - 0.5);
    const circleCenter = translatePoint(viewport, viewport.center, { x, y: box.y });
    return listPolylineMatches(polyline, circleCenter, { radiusM }).length > 0;
  });
}
