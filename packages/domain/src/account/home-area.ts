import { z } from 'zod';
import type { Contract } from '../core/contract';
import { HOUR_MS } from '../core/time';
import { pointSchema } from '../geo/point';

export const HOME_AREA_STEP_DEG = 0.01;
export const PRIVACY_ZONE_RADIUS_M = 300;

export const setHomeAreaContract = {
  name: 'setHomeArea',
  input: z.strictObject({ selectedPoint: pointSchema }),
  output: z.void(),
  rateLimit: { maxCount: 20, windowMs: HOUR_MS },
} satisfies Contract;
