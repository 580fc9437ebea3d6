import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { createNameSchema, idSchema, timestampSchema } from '../core/fields';

export const displayNameSchema = createNameSchema(40);

/** The public part of a user. `id` is the uid; only the server writes `districtName`. */
const profileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  districtName: z.string().nullable(),
  createdAt: timestampSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export const profileCollection = defineCollection('profiles', profileSchema);
