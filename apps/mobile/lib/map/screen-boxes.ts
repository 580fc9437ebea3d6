import {
  getBearingDeg,
  getDistanceM,
  movePoint,
  toRadians,
  type Point,
} from '@crosspaws/domain/geo/point';
import { listPolylineMatches } from '@crosspaws/domain/walking/polyline';
import { range } from 'es-toolkit/math';
import type { MapViewport } from '../../services/map/map-service';
import { getMetresPerPt } from './cameras';

export interface Size {
  width: number;
  height: number;
}

/** In points. `x` and `y` locate its centre, rightwards and downwards from the viewport's centre. */
export interface Box extends Size {
  x: number;
  y: number;
}

export type Side = 'bottom' | 'right' | 'left' | 'top';

export function createBox(viewport: MapViewport, point: Point, size: Size): Box {
  const { center, headingDeg = 0 } = viewport;
  const distancePt = getDistanceM(center, point) / getMetresPerPt(viewport);
  const angle = toRadians(getBearingDeg(center, point) - headingDeg);
  return { ...size, x: distancePt * Math.sin(angle), y: -distancePt * Math.cos(angle) };
}

export function createAdjacentBox(box: Box, side: Side, size: Size): Box {
  const offsetX = (box.width + size.width) / 2;
  const offsetY = (box.height + size.height) / 2;
  const centers = {
    bottom: { x: box.x, y: box.y + offsetY },
    right: { x: box.x + offsetX, y: box.y },
    left: { x: box.x - offsetX, y: box.y },
    top: { x: box.x, y: box.y - offsetY },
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

/** Approximates `box` with a row of circles. */
export function overlapsPolyline(box: Box, polyline: Point[], viewport: MapViewport): boolean {
  const { center, headingDeg = 0 } = viewport;
  const metresPerPt = getMetresPerPt(viewport);
  const radiusM = (box.height / 2) * metresPerPt;
  const rowOrigin = movePoint(center, -box.y * metresPerPt, headingDeg);
  const circleCount = Math.ceil(box.width / box.height);

  return range(circleCount).some((index) => {
    const x = box.x + box.width * ((index + 0.5) / circleCount - 0.5);
    const circleCenter = movePoint(rowOrigin, x * metresPerPt, headingDeg + 90);
    return listPolylineMatches(polyline, circleCenter, { radiusM }).length > 0;
  });
}
