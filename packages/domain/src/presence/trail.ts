import { z } from 'zod';
import { timestampSchema } from '../core/fields';
import { SECOND_MS } from '../core/time';
import { pointSchema } from '../geo/point';

/** Four update intervals, plus the variation in their delivery. */
const MAX_TRAIL_AGE_MS = 85 * SECOND_MS;
export const MAX_TRAIL_POINT_COUNT = 10;

/** A shared point. `recordedAt` is on the server's clock. */
export const trailPointSchema = pointSchema.extend({ recordedAt: timestampSchema });

export type TrailPoint = z.infer<typeof trailPointSchema>;

/** `trail` and the result are oldest first. */
export function appendTrailPoint(trail: TrailPoint[], point: TrailPoint): TrailPoint[] {
  return [...trail, point]
    .filter(({ recordedAt }) => point.recordedAt - recordedAt <= MAX_TRAIL_AGE_MS)
    .slice(-MAX_TRAIL_POINT_COUNT);
}
