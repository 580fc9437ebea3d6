import { movePoint, toRadians, type Point } from '@crosspaws/domain/geo/point';
import type { MapPadding, MapViewport } from './map-service';

const CIRCLE_VERTEX_COUNT = 64;

/** Keeps the camera from zooming to its maximum on coincident points. About 200 m of latitude. */
const MIN_BOUNDS_SPAN_DEG = 0.002;

/** The width of the world at zoom 0. */
export const WORLD_WIDTH_PT = 512;
/** Limits how far the camera zooms out when the padding covers most of the map. */
const MIN_FIT_SIZE_PT = 100;

export interface Size {
  width: number;
  height: number;
}

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** GeoJSON's order. */
type Position = [lng: number, lat: number];

export function toPosition({ lat, lng }: Point): Position {
  return [lng, lat];
}

export function fromPosition([lng, lat]: GeoJSON.Position): Point {
  return { lat, lng };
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

/** Web Mercator, on a world that is 2π wide. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(toRadians(lat)));
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh(y)) * 180) / Math.PI;
}

/** The closest north-up viewport that shows `points` inside `padding`. They must not be empty. */
export function fitViewport(points: Point[], size: Size, padding: MapPadding): MapViewport {
  const { sw, ne } = getBounds(points);
  const [west, south] = sw;
  const [east, north] = ne;
  const [southY, northY] = [south, north].map(projectLatitude);
  const widthPt = Math.max(MIN_FIT_SIZE_PT, size.width - padding.left - padding.right);
  const heightPt = Math.max(MIN_FIT_SIZE_PT, size.height - padding.top - padding.bottom);
  const ptPerRadian = Math.min(widthPt / toRadians(east - west), heightPt / (northY - southY));
  return {
    center: { lat: unprojectLatitude((southY + northY) / 2), lng: (west + east) / 2 },
    zoom: Math.log2((2 * Math.PI * ptPerRadian) / WORLD_WIDTH_PT),
  };
}
