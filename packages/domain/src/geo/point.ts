import { z } from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type Point = z.infer<typeof pointSchema>;

const EARTH_RADIUS_M = 6_371_008.8;

export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Wraps a longitude or an angle difference into [-180, 180). */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Copies only the coordinates of a located record. */
export function toPoint({ lat, lng }: Point): Point {
  return { lat, lng };
}

/** Haversine distance. */
export function getDistanceM(from: Point, to: Point): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const latitudeScale = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const haversine = Math.min(1, latitudeTerm + latitudeScale * longitudeTerm);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Initial great-circle bearing, clockwise from north, in [0, 360). */
export function getBearingDeg(from: Point, to: Point): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLng = toRadians(to.lng - from.lng);
  const east = Math.sin(deltaLng) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLng);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** The point `distanceM` from `origin` along the great circle that starts at `bearingDeg`. */
export function movePoint(origin: Point, distanceM: number, bearingDeg: number): Point {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = toRadians(bearingDeg);
  const originLat = toRadians(origin.lat);
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const deltaLng = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * Math.sin(lat),
  );
  return { lat: toDegrees(lat), lng: wrapDegrees(origin.lng + toDegrees(deltaLng)) };
}

/** Rounds both coordinates to a multiple of `stepDeg`, which must divide one degree. */
export function roundPoint(point: Point, stepDeg: number): Point {
  const stepsPerDegree = Math.round(1 / stepDeg);
  return {
    lat: Math.round(point.lat * stepsPerDegree) / stepsPerDegree,
    lng: Math.round(point.lng * stepsPerDegree) / stepsPerDegree,
  };
}
