import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { Point } from '@crosspaws/domain/geo/point';
import { z } from 'zod';

// The grid lies in the Pacific Ocean, outside every region. Its points are 70 km or more apart,
// and none is on the 0.01° grid of `homeArea`.
const GRID_ORIGIN: Point = { lat: -29.99713, lng: -169.99679 };
const GRID_STEP_DEG = 0.75;
const GRID_COLUMN_COUNT = 100;

/** Creating a directory is atomic, so parallel Jest workers never claim the same index. */
function claimGridIndex(): number {
  const directory = z.string().parse(process.env.POINT_CLAIMS_DIRECTORY);
  for (let index = readdirSync(directory).length; ; index += 1) {
    const createdPath = mkdirSync(path.join(directory, String(index)), { recursive: true });
    if (createdPath) return index;
  }
}

/** A point far from every other point that this function returns during the test run. */
export function getIsolatedPoint(): Point {
  const index = claimGridIndex();
  return {
    lat: GRID_ORIGIN.lat + GRID_STEP_DEG * Math.floor(index / GRID_COLUMN_COUNT),
    lng: GRID_ORIGIN.lng + GRID_STEP_DEG * (index % GRID_COLUMN_COUNT),
  };
}
