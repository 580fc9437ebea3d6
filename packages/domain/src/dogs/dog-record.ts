import { z } from 'zod';
import { idSchema, timestampSchema } from '../core/fields';

/** The common fields of the documents that belong to one dog and are deleted with it. */
export const dogRecordSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  dogId: idSchema,
  createdAt: timestampSchema,
});

export type DogRecord = z.infer<typeof dogRecordSchema>;
