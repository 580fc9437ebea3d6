import { z } from 'zod';
import { pointSchema } from '../geo/point';
import { loopSchema } from './route';

export const destinationSchema = pointSchema.extend({
  name: z.string(),
  /** Null unless the destination is a park from the bundled regions. */
  parkId: z.string().nullable(),
});

/** Where one leg of a walk ends. */
export const legDestinationSchema = destinationSchema.extend({
  /** Set for a loop, whose point is also its start. */
  loop: loopSchema.optional(),
  /** Set for "Head back". */
  isWalkStart: z.boolean().optional(),
});

export type Destination = z.infer<typeof destinationSchema>;
export type LegDestination = z.infer<typeof legDestinationSchema>;

/** Whether the leg ends where the walker set out: a loop, or "Head back". */
export function isReturnLeg({ loop, isWalkStart = false }: LegDestination): boolean {
  return loop !== undefined || isWalkStart;
}
