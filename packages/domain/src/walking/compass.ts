import { getBearingDeg, type Point } from '../geo/point';

const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;
const SECTOR_DEG = 360 / COMPASS_DIRECTIONS.length;

/** Rounds to the nearest of the eight compass directions, in [0, 360). */
export function roundBearingDeg(bearingDeg: number): number {
  return (Math.round(bearingDeg / SECTOR_DEG) * SECTOR_DEG) % 360;
}

export function getCompassDirection(from: Point, to: Point) {
  return COMPASS_DIRECTIONS[roundBearingDeg(getBearingDeg(from, to)) / SECTOR_DEG];
}
