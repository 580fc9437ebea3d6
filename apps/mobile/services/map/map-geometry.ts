import { movePoint, type Point } from '@crosspaws/domain/geo/point';
import type { MapPadding } from './map-service';

const CIRCLE_VERTEX_COUNT = 64;

/** Keeps the camera from zooming to its maximum on coincident points. About 200 m of latitude. */
const MIN_BOUNDS_SPAN_DEG = 0.002;

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** GeoJSON's order. */
type Position = [lng: number, lat: number];

export function toPosition({ lat, lng }: Point): Position {
  return [lng, lat];
}

export function createLineString(points: Point[]): GeoJSON.LineString {
  return { type: 'LineString', coordinates: points.map(toPosition) };
}

/** A circle layer's radius is in pixels, so a radius in metres needs a polygon. */
export function createCirclePolygon(center: Point, radiusM: number): GeoJSON.Polygon {
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const counterclockwiseBearingDeg = (-360 * index) / CIRCLE_VERTEX_COUNT;
    return toPosition(movePoint(center, radiusM, counterclockwiseBearingDeg));
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}

function getRangeDeg(valuesDeg: number[]): { min: number; max: number } {
  const min = Math.min(...valuesDeg);
  const max = Math.max(...valuesDeg);
  const marginDeg = Math.max(0, MIN_BOUNDS_SPAN_DEG - (max - min)) / 2;
  return { min: min - marginDeg, max: max + marginDeg };
}

/** `points` must not be empty. */
export function getBounds(points: Point[]): { sw: Position; ne: Position } {
  const lng = getRangeDeg(points.map((point) => point.lng));
  const lat = getRangeDeg(points.map((point) => point.lat));
  return { sw: [lng.min, lat.min], ne: [lng.max, lat.max] };
}
