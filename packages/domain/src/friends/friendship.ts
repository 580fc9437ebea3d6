import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { compositeIdSchema, idSchema, timestampSchema } from '../core/fields';

export const MAX_FRIEND_COUNT = 500;

/** `id` is `getPairId(requesterId, addresseeId)`, so a pair has at most one friendship. */
const friendshipSchema = z.object({
  id: compositeIdSchema,
  requesterId: idSchema,
  addresseeId: idSchema,
  memberIds: z.array(idSchema),
  status: z.enum(['pending', 'accepted']),
  createdAt: timestampSchema,
});

export type Friendship = z.infer<typeof friendshipSchema>;

export const friendshipCollection = defineCollection('friendships', friendshipSchema);
