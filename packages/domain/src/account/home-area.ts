import { z } from 'zod';
import type { Contract } from '../core/contract';
import { HOUR_MS } from '../core/time';
import { getDistanceM, pointSchema } from '../geo/point';

export const HOME_AREA_STEP_DEG = 0.01;
export const PRIVACY_ZONE_RADIUS_M = 300;

/** The farthest that a home can be from its rounded `homeArea`: 786 m, at the equator. */
export const HOME_AREA_ERROR_M = getDistanceM(
  { lat: 0, lng: 0 },
  { lat: HOME_AREA_STEP_DEG / 2, lng: HOME_AREA_STEP_DEG / 2 },
);

export const setHomeAreaContract = {
  name: 'setHomeArea',
  input: z.strictObject({ selectedPoint: pointSchema }),
  output: z.void(),
  rateLimit: { maxCount: 20, windowMs: HOUR_MS },
} satisfies Contract;
