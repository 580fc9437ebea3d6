import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { idSchema, timestampSchema } from '../core/fields';
import { dogSummarySchema, type DogSummary } from '../dogs/dog';
import type { Point } from '../geo/point';
import { locatedSchema } from '../geo/tiles';
import type { Motion } from '../walking/motion';
import { trailPointSchema } from './trail';

/** Finer than the tiles of other documents, because a walk repeats a small query every few seconds. */
export const FINEST_PRESENCE_ZOOM = 19;

export const visibilitySchema = z.enum(['public', 'friends']);

/** An owner's published, offset position. `id` is random, and knowing it grants the read. */
const presenceSchema = locatedSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  dogs: z.array(dogSummarySchema),
  heading: z.number().nullable(),
  /** The latest shared points, oldest first, ending with the current one. */
  trail: z.array(trailPointSchema),
  isPublic: z.boolean(),
  /** When the phone took the position. All three times are on the server's clock. */
  fixAt: timestampSchema,
  updatedAt: timestampSchema,
  expiresAt: timestampSchema,
});

/** Presence that the server has shown to one viewer. */
export const visiblePresenceSchema = presenceSchema.extend({ isFriend: z.boolean() });

export const nearbyPresenceSchema = z.object({
  /** Nearest first. */
  presences: z.array(visiblePresenceSchema),
  /** True when the limit dropped distant owners. */
  isTruncated: z.boolean(),
});

export type Visibility = z.infer<typeof visibilitySchema>;
export type Presence = z.infer<typeof presenceSchema>;
export type VisiblePresence = z.infer<typeof visiblePresenceSchema>;
export type NearbyPresence = z.infer<typeof nearbyPresenceSchema>;

export const presenceCollection = defineCollection('presence', presenceSchema);

/** One dog that is out now, at its owner's shared point. */
export interface ActiveDog extends DogSummary, Point {
  ownerId: string;
  /** Whether the dog's owner is the viewer's friend. */
  isFriend: boolean;
  /** Null while unknown. */
  motion: Motion | null;
  updatedAt: number;
}
