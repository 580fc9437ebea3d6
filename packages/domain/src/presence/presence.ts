import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { idSchema, timestampSchema } from '../core/fields';
import { dogSummarySchema, type DogSummary } from '../dogs/dog';
import type { Point } from '../geo/point';
import { locatedSchema } from '../geo/tiles';
import { trailPointSchema } from './trail';

/** An owner's published, offset position. `id` is the owner's uid. */
const presenceSchema = locatedSchema.extend({
  id: idSchema,
  dogs: z.array(dogSummarySchema),
  heading: z.number().nullable(),
  /** The latest shared points, oldest first, ending with the current one. */
  trail: z.array(trailPointSchema).default([]),
  visibility: z.enum(['public', 'friends']),
  /** Empty when public; otherwise the owner and their friends. */
  viewerIds: z.array(idSchema),
  updatedAt: timestampSchema,
  expiresAt: timestampSchema,
});

export type Presence = z.infer<typeof presenceSchema>;

export const presenceCollection = defineCollection('presence', presenceSchema);

/** One dog that is out now, at its owner's shared point. */
export interface ActiveDog extends DogSummary, Point {
  ownerId: string;
  updatedAt: number;
}
