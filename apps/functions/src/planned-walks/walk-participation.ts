import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { buildInvitation } from '@crosspaws/domain/planned-walks/invitation';
import {
  MAX_WALK_PARTICIPANT_COUNT,
  plannedWalkCollection,
  type declineWalkInvitationContract,
  type PlannedWalk,
  type setWalkInvitationContract,
  type setWalkParticipationContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { compact, isEqual, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { readDog } from '../dogs/dog-queries';
import { getFriendshipRef } from '../friends/friend-queries';
import { invalidateAgendas } from '../gatherings/agenda-revisions';
import { fetchBlockerIds } from '../gatherings/blocked-guests';
import { assertHost } from '../gatherings/gathering-rules';
import { assertCanContact } from '../moderation/contact-rules';
import { queueRepeatableNotification } from '../notifications/repeatable-notification';
import { omitGuests } from './remove-guest';
import { withdrawGuestNotifications } from './sync-walk-notifications';
import { isInWalkAudience } from './walk-audience';
import { assertWalkPlanned, getInvitationRef, writeWalk } from './walk-documents';
import { buildWalkNotification, warnOfBlockedGuest } from './walk-notification';

type ParticipationChange = InputOf<typeof setWalkParticipationContract>;

/** Drops the ids of dogs that are not the caller's, so that a deleted dog cannot fail a join. */
async function applyGuestDogs(
  { db, uid }: CallerContext,
  transaction: Transaction,
  walk: PlannedWalk,
  dogIds: string[],
): Promise<PlannedWalk> {
  const dogs = await Promise.all(
    uniq(dogIds).map((dogId) => readDog(db, { ownerId: uid, dogId }, transaction)),
  );
  const ownDogIds = compact(dogs).map(({ id }) => id);
  return { ...walk, dogIdsByGuestId: { ...walk.dogIdsByGuestId, [uid]: ownDogIds } };
}

async function admitGuest(
  context: CallerContext,
  transaction: Transaction,
  walk: PlannedWalk,
): Promise<void> {
  const { db, uid, now } = context;
  if (!(await isInWalkAudience(context, walk, transaction))) throw new CallableError('not-found');
  await assertCanContact(context, transaction, walk.hostId);
  assertWalkPlanned(walk, now);
  if (walk.participantIds.length >= MAX_WALK_PARTICIPANT_COUNT) {
    throw new CallableError('walk-full');
  }

  const participantIds = [...walk.participantIds, uid];
  const blockerIds = await fetchBlockerIds(context, participantIds);
  writeWalk(context, transaction, { ...walk, participantIds });
  transaction.delete(getInvitationRef(db, walk.id, uid));
  warnOfBlockedGuest(context, transaction, walk, { guestId: uid, blockerIds });
  const notification = buildWalkNotification({
    type: 'walk-joined',
    walk,
    causeId: `${walk.id}/${uid}`,
    actorId: uid,
    audience: { uids: [walk.hostId] },
  });
  await queueRepeatableNotification(context, transaction, notification);
}

async function joinWalk(
  context: CallerContext,
  transaction: Transaction,
  { walkId, dogIds }: ParticipationChange,
): Promise<void> {
  const { db, uid, now } = context;
  const walkRef = getDocumentRef(db, plannedWalkCollection, walkId);
  const savedWalk = requireData(await transaction.get(walkRef));
  if (savedWalk.hostId === uid) return;

  const walk = dogIds ? await applyGuestDogs(context, transaction, savedWalk, dogIds) : savedWalk;
  if (!walk.participantIds.includes(uid)) return admitGuest(context, transaction, walk);
  if (isEqual(walk, savedWalk)) return;
  assertWalkPlanned(walk, now);
  transaction.set(walkRef, walk);
}

async function leaveWalk(
  context: CallerContext,
  transaction: Transaction,
  { walkId }: ParticipationChange,
): Promise<void> {
  const { db, uid } = context;
  const walk = (await transaction.get(getDocumentRef(db, plannedWalkCollection, walkId))).data();
  if (walk?.hostId === uid) throw new CallableError('host-cannot-leave');

  transaction.delete(getInvitationRef(db, walkId, uid));
  if (walk?.participantIds.includes(uid)) writeWalk(context, transaction, omitGuests(walk, [uid]));
}

export async function setWalkParticipation(
  context: CallerContext,
  change: ParticipationChange,
): Promise<void> {
  const applyChange = change.isGoing ? joinWalk : leaveWalk;
  await context.db.runTransaction((transaction) => applyChange(context, transaction, change));
  if (!change.isGoing) await withdrawGuestNotifications(context, change.walkId, context.uid);
}

export async function declineWalkInvitation(
  context: CallerContext,
  { walkId }: InputOf<typeof declineWalkInvitationContract>,
): Promise<void> {
  const { db, uid } = context;
  await db.runTransaction(async (transaction) => {
    const walk = (await transaction.get(getDocumentRef(db, plannedWalkCollection, walkId))).data();
    if (walk?.participantIds.includes(uid)) throw new CallableError('already-accepted');
    transaction.delete(getInvitationRef(db, walkId, uid));
  });
  await withdrawGuestNotifications(context, walkId, uid);
}

/** A friend who has joined stays: withdrawing their invitation throws `already-accepted`. */
export async function setWalkInvitation(
  context: CallerContext,
  { walkId, friendId, isInvited }: InputOf<typeof setWalkInvitationContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const invitationRef = getInvitationRef(db, walkId, friendId);
  await db.runTransaction(async (transaction) => {
    const walk = requireData(
      await transaction.get(getDocumentRef(db, plannedWalkCollection, walkId)),
    );
    assertHost(context, walk);
    if (walk.participantIds.includes(friendId)) {
      if (isInvited) return;
      throw new CallableError('already-accepted');
    }
    if ((await transaction.get(invitationRef)).exists === isInvited) return;

    assertWalkPlanned(walk, now);
    const friendship = (await transaction.get(getFriendshipRef(db, uid, friendId))).data();
    if (isInvited && friendship?.status !== 'accepted') throw new CallableError('not-friends');

    invalidateAgendas(db, transaction, [friendId]);
    if (!isInvited) {
      transaction.delete(invitationRef);
      return;
    }
    transaction.create(invitationRef, buildInvitation(walk, friendId));
    const notification = buildWalkNotification({
      type: 'walk-invited',
      walk,
      causeId: invitationRef.id,
      actorId: uid,
      audience: { uids: [friendId] },
    });
    await queueRepeatableNotification(context, transaction, notification);
  });
  if (!isInvited) await withdrawGuestNotifications(context, walkId, friendId);
}
