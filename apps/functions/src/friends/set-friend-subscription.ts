import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { setFriendSubscriptionContract } from '@crosspaws/domain/friends/friendship';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { syncPresenceRelation } from '../presence/relations';
import { getFriendshipRef } from './friend-queries';

/** The subscription is part of the friendship, so a removal or a block ends it. */
export async function setFriendSubscription(
  context: CallerContext,
  { ownerId, isSubscribed }: InputOf<typeof setFriendSubscriptionContract>,
): Promise<void> {
  const { db, uid } = context;
  if (ownerId === uid) throw new CallableError('invalid-input');
  const friendshipRef = getFriendshipRef(db, uid, ownerId);
  await db.runTransaction(async (transaction) => {
    const isFriend = (await transaction.get(friendshipRef)).data()?.status === 'accepted';
    if (!isFriend && isSubscribed) throw new CallableError('not-found');
    if (!isFriend) return;
    const subscriberIds = isSubscribed ? FieldValue.arrayUnion(uid) : FieldValue.arrayRemove(uid);
    transaction.update(friendshipRef, { subscriberIds });
  });
  await syncPresenceRelation(context, uid, ownerId);
}
