import {
  getDistanceM,
  METRES_PER_DEGREE,
  movePoint,
  toPoint,
  toRadians,
  type Point,
} from '@crosspaws/domain/geo/point';
import type { Area } from '@crosspaws/domain/geo/tiles';
import { round } from 'es-toolkit/math';
import type { MapCamera } from '../../services/map/map-service';

/** The width of the world at zoom 0. */
const WORLD_WIDTH_PT = 512;
/** Shows the alert radius and the next block or two. */
const WALKING_ZOOM = 15.4;
const MIN_FIT_MARGIN_M = 160;
const FIT_MARGIN_RATIO = 0.2;

/** The camera at which `area` is `widthPt` wide. */
export function getAreaCamera({ center, radiusM }: Area, widthPt: number): MapCamera {
  const worldWidthM = 360 * METRES_PER_DEGREE * Math.cos(toRadians(center.lat));
  const scale = (widthPt / WORLD_WIDTH_PT) * (worldWidthM / (2 * radiusM));
  return { type: 'center', center: toPoint(center), zoom: round(Math.log2(scale), 2) };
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
