import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { compositeIdSchema, getPairId, idSchema, timestampSchema } from '../core/fields';

export const MAX_FRIEND_COUNT = 500;

/** `id` is `getPairId(requesterId, addresseeId)`, so a pair has at most one friendship. */
const friendshipSchema = z.object({
  id: compositeIdSchema,
  requesterId: idSchema,
  addresseeId: idSchema,
  memberIds: z.array(idSchema),
  status: z.enum(['pending', 'accepted']),
  /** The members who are notified when the other's dog is out nearby. */
  subscriberIds: z.array(idSchema).default([]),
  createdAt: timestampSchema,
});

export type Friendship = z.infer<typeof friendshipSchema>;

export const friendshipCollection = defineCollection('friendships', friendshipSchema);

/** A friendship from one member's side. */
export type FriendshipState = 'none' | 'incoming' | 'sent' | 'accepted';

export function getFriendshipState(
  friendship: Friendship | undefined,
  uid: string,
): FriendshipState {
  if (!friendship) return 'none';
  if (friendship.status === 'accepted') return 'accepted';
  return friendship.requesterId === uid ? 'sent' : 'incoming';
}

export function getOtherMemberId({ requesterId, addresseeId }: Friendship, uid: string): string {
  return requesterId === uid ? addresseeId : requesterId;
}

export function buildFriendRequest(
  requesterId: string,
  addresseeId: string,
  now: number,
): Friendship {
  return {
    id: getPairId(requesterId, addresseeId),
    requesterId,
    addresseeId,
    memberIds: [requesterId, addresseeId],
    status: 'pending',
    subscriberIds: [],
    createdAt: now,
  };
}

/**
 * Each action names the state that it expects, so a late one cannot undo a newer state: `accept`
 * and `decline` an incoming request, `cancel` a sent one, and `remove` a friendship.
 */
export const setFriendshipContract = {
  name: 'setFriendship',
  input: z.strictObject({
    ownerId: idSchema,
    action: z.enum(['request', 'accept', 'decline', 'cancel', 'remove']),
  }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

/** Whether the caller is notified when this friend's dog is out nearby. */
export const setFriendSubscriptionContract = {
  name: 'setFriendSubscription',
  input: z.strictObject({ ownerId: idSchema, isSubscribed: z.boolean() }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
