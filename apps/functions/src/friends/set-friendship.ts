import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  buildFriendRequest,
  getFriendshipState,
  MAX_FRIEND_COUNT,
  type setFriendshipContract,
} from '@crosspaws/domain/friends/friendship';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { requireProfile } from '../account/account-queries';
import type { CallerContext } from '../core/context';
import { invalidateAgendas } from '../gatherings/agenda-revisions';
import { assertCanContact } from '../moderation/contact-rules';
import { queueRepeatableNotification } from '../notifications/repeatable-notification';
import { withdrawNotifications } from '../notifications/sync-notifications';
import { removeFormerFriend } from '../planned-walks/remove-guest';
import { syncPresenceRelation } from '../presence/relations';
import { countFriends, getFriendshipRef } from './friend-queries';

type FriendshipChange = InputOf<typeof setFriendshipContract>;

const EXPECTED_STATE_BY_ACTION = { decline: 'incoming', cancel: 'sent' };

async function assertBelowFriendLimit(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<void> {
  const friendCount = await countFriends(db, transaction, uid);
  if (friendCount >= MAX_FRIEND_COUNT) throw new CallableError('friend-limit');
}

async function createRequest(
  context: CallerContext,
  transaction: Transaction,
  addresseeId: string,
): Promise<void> {
  const { db, uid, now } = context;
  await requireProfile(db, addresseeId);
  await assertCanContact(context, transaction, addresseeId);
  await assertBelowFriendLimit(db, transaction, uid);

  transaction.create(
    getFriendshipRef(db, uid, addresseeId),
    buildFriendRequest(uid, addresseeId, now),
  );
  await queueRepeatableNotification(context, transaction, {
    type: 'friend-request',
    params: {},
    causeId: `${uid}/${addresseeId}`,
    actorId: uid,
    target: { type: 'friends', id: uid },
    audience: { uids: [addresseeId] },
  });
}

/** Needs no block check: a block deletes the request in the same commit. */
async function acceptRequest(
  context: CallerContext,
  transaction: Transaction,
  requesterId: string,
): Promise<void> {
  const { db, uid } = context;
  await assertBelowFriendLimit(db, transaction, uid);
  await assertBelowFriendLimit(db, transaction, requesterId);

  transaction.update(getFriendshipRef(db, uid, requesterId), { status: 'accepted' });
  invalidateAgendas(db, transaction, [uid, requesterId]);
  await queueRepeatableNotification(context, transaction, {
    type: 'friend-accepted',
    params: {},
    causeId: `${uid}/${requesterId}`,
    actorId: uid,
    target: { type: 'owner', id: uid },
    audience: { uids: [requesterId] },
  });
}

async function applyChange(
  context: CallerContext,
  transaction: Transaction,
  { ownerId, action }: FriendshipChange,
): Promise<void> {
  const friendshipRef = getFriendshipRef(context.db, context.uid, ownerId);
  const friendship = (await transaction.get(friendshipRef)).data();
  const state = getFriendshipState(friendship, context.uid);

  switch (action) {
    case 'request':
      if (state === 'none') await createRequest(context, transaction, ownerId);
      if (state === 'incoming') await acceptRequest(context, transaction, ownerId);
      return;
    case 'accept':
      if (state === 'accepted') return;
      if (state !== 'incoming') throw new CallableError('not-found');
      return acceptRequest(context, transaction, ownerId);
    case 'decline':
    case 'cancel':
      if (state === EXPECTED_STATE_BY_ACTION[action]) transaction.delete(friendshipRef);
      else if (state === 'accepted') throw new CallableError('already-accepted');
      return;
    case 'remove':
      if (state !== 'accepted') return;
      transaction.delete(friendshipRef);
      invalidateAgendas(context.db, transaction, [context.uid, ownerId]);
  }
}

async function withdrawFriendshipNotifications(
  context: CallerContext,
  otherUid: string,
): Promise<void> {
  const { db, uid } = context;
  if ((await getFriendshipRef(db, uid, otherUid).get()).exists) return;
  for (const [id, recipientId] of [
    [uid, otherUid],
    [otherUid, uid],
  ]) {
    await withdrawNotifications(context, { target: { type: 'friends', id }, recipientId });
    await withdrawNotifications(context, {
      target: { type: 'owner', id },
      types: ['friend-accepted'],
      recipientId,
    });
  }
}

export async function setFriendship(
  context: CallerContext,
  change: FriendshipChange,
): Promise<void> {
  const { db, uid } = context;
  const { ownerId, action } = change;
  if (ownerId === uid) throw new CallableError('invalid-input');
  await db.runTransaction((transaction) => applyChange(context, transaction, change));

  // These run even when nothing changed, so that a retry completes an interrupted call.
  await syncPresenceRelation(context, uid, ownerId);
  await withdrawFriendshipNotifications(context, ownerId);
  if (action !== 'remove') return;
  await removeFormerFriend(context, uid, ownerId);
  await removeFormerFriend(context, ownerId, uid);
}
