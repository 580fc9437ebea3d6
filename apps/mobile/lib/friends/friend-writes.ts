import type { InputOf } from '@crosspaws/domain/core/contract';
import { getPairId } from '@crosspaws/domain/core/fields';
import {
  buildFriendRequest,
  friendshipCollection,
  setFriendshipContract,
  setFriendSubscriptionContract,
} from '@crosspaws/domain/friends/friendship';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Change,
  type Write,
} from '../offline/write';

export type FriendshipChange = InputOf<typeof setFriendshipContract>;

function listOptimisticUpdates(
  uid: string,
  { ownerId, action }: FriendshipChange,
  now: number,
): Change[] {
  const id = getPairId(uid, ownerId);
  switch (action) {
    case 'request':
      return [describeCreation(friendshipCollection, buildFriendRequest(uid, ownerId, now))];
    case 'accept':
      // The update removes it from the pending query; the creation adds it to the accepted one.
      return [
        describeUpdate(friendshipCollection, id, { status: 'accepted' }),
        describeCreation(friendshipCollection, {
          ...buildFriendRequest(ownerId, uid, now),
          status: 'accepted',
        }),
      ];
    case 'decline':
    case 'cancel':
    case 'remove':
      return [describeDeletion(friendshipCollection, id)];
  }
}

export function buildFriendshipChange(
  uid: string,
  change: FriendshipChange,
  name: string,
  now: number,
): Write {
  return buildCallWrite(setFriendshipContract, change, {
    title: i18n.t(`writes.${change.action}`, { ns: 'friends', name }),
    optimisticUpdates: listOptimisticUpdates(uid, change, now),
  });
}

export function buildSubscriptionChange(
  uid: string,
  change: InputOf<typeof setFriendSubscriptionContract>,
  name: string,
): Write {
  const id = getPairId(uid, change.ownerId);
  const subscriberIds = change.isSubscribed
    ? { added: [uid], removed: [] }
    : { added: [], removed: [uid] };
  return buildCallWrite(setFriendSubscriptionContract, change, {
    title: i18n.t('subscription.write', { ns: 'friends', name }),
    optimisticUpdates: [describeUpdate(friendshipCollection, id, { subscriberIds })],
  });
}
