import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { calendarDateSchema, compositeIdSchema, idSchema, timestampSchema } from '../core/fields';
import { dogSummarySchema } from '../dogs/dog';

const sittingSchema = z.object({
  requestId: idSchema,
  fromDate: calendarDateSchema,
  toDate: calendarDateSchema,
  endAt: timestampSchema,
});

/**
 * Lets a sitter read one dog's care card and medications until `endAt`. Only the server writes it.
 * `id` is `joinIds(ownerId, dog.id, sitterId)`, by which the rules look it up.
 */
const careGrantSchema = z.object({
  id: compositeIdSchema,
  ownerId: idSchema,
  sitterId: idSchema,
  dog: dogSummarySchema,
  /** Every sitting of this dog that the sitter agreed to, the last to end first. */
  sittings: z.array(sittingSchema).min(1),
  endAt: timestampSchema,
  createdAt: timestampSchema,
});

export type Sitting = z.infer<typeof sittingSchema>;
export type CareGrant = z.infer<typeof careGrantSchema>;

export const careGrantCollection = defineCollection('careGrants', careGrantSchema);
