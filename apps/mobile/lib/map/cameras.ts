import {
  getDistanceM,
  METRES_PER_DEGREE,
  movePoint,
  toPoint,
  toRadians,
  wrapDegrees,
  type Point,
} from '@crosspaws/domain/geo/point';
import type { Area } from '@crosspaws/domain/geo/tiles';
import { round } from 'es-toolkit/math/round';
import { WORLD_WIDTH_PT } from '../../services/map/map-geometry';
import type { MapCamera, MapViewport } from '../../services/map/map-service';

/** Shows the alert radius and the next block or two. */
const WALKING_ZOOM = 15.4;
const INNER_RADIUS_RATIO = 0.65;
const OUTER_RADIUS_RATIO = 1.2;
const MIN_FIT_MARGIN_M = 160;
const FIT_MARGIN_RATIO = 0.2;
/** A GPS course varies by about this much along a straight street. */
const HEADING_NOISE_DEG = 20;

export function getMetresPerPt({ center, zoom }: MapViewport): number {
  const worldWidthM = 360 * METRES_PER_DEGREE * Math.cos(toRadians(center.lat));
  return worldWidthM / (WORLD_WIDTH_PT * 2 ** zoom);
}

/** Shows the inner part of `area`, where markers are less crowded, unless that hides all `dogs`. */
export function getAreaCamera(
  { center, radiusM }: Area,
  dogs: Point[],
  widthPt: number,
): MapCamera {
  const innerRadiusM = radiusM * INNER_RADIUS_RATIO;
  const hidesAllDogs =
    dogs.length > 0 && dogs.every((dog) => getDistanceM(center, dog) > innerRadiusM);
  const widthM = 2 * (hidesAllDogs ? radiusM * OUTER_RADIUS_RATIO : innerRadiusM);
  const scale = (widthPt * getMetresPerPt({ center, zoom: 0 })) / widthM;
  return { type: 'center', center: toPoint(center), zoom: round(Math.log2(scale), 2) };
}

/** Keeps `currentDeg` while the course is unknown or differs from it only by noise. */
export function getStableHeadingDeg(currentDeg: number, courseDeg: number | null): number {
  if (courseDeg === null) return currentDeg;
  return Math.abs(wrapDegrees(courseDeg - currentDeg)) > HEADING_NOISE_DEG ? courseDeg : currentDeg;
}

export function getStreetCamera(center: Point, headingDeg: number): MapCamera {
  return { type: 'center', center: toPoint(center), zoom: WALKING_ZOOM, headingDeg };
}

/** Fits `points` with a margin, so that the markers on them are not cut off. */
export function getOverviewCamera(points: Point[]): MapCamera {
  const extentM = Math.max(...points.map((point) => getDistanceM(points[0], point)));
  const marginM = Math.max(MIN_FIT_MARGIN_M, extentM * FIT_MARGIN_RATIO);
  return {
    type: 'fit',
    points: points.flatMap((point) => [
      movePoint(point, marginM, 45),
      movePoint(point, marginM, 225),
    ]),
  };
}
