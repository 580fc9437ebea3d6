import { z } from 'zod';
import { pointSchema } from '../geo/point';

export const destinationSchema = pointSchema.extend({
  name: z.string(),
  /** Null unless the destination is a park from the bundled regions. */
  parkId: z.string().nullable(),
});

export type Destination = z.infer<typeof destinationSchema>;
