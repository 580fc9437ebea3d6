import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  MAX_WALK_PARTICIPANT_COUNT,
  plannedWalkCollection,
  type declineWalkInvitationContract,
  type setWalkInvitationContract,
  type setWalkParticipationContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { listFriendIds } from '../friends/friend-queries';
import { assertHost } from '../gatherings/gathering-rules';
import { assertCanContact } from '../moderation/contact-rules';
import { assertWalkPlanned, writeWalk } from './walk-documents';
import { queueWalkNotification } from './walk-notification';
import { applyVisibility } from './walk-viewers';

async function joinWalk(
  context: CallerContext,
  transaction: Transaction,
  walkId: string,
): Promise<void> {
  const { db, uid, now } = context;
  const walkRef = getDocumentRef(db, plannedWalkCollection, walkId);
  const walk = requireData(await transaction.get(walkRef));
  if (walk.participantIds.includes(uid)) return;

  const friendIds = await listFriendIds(db, transaction, walk.hostId);
  const isViewer = applyVisibility(walk, friendIds).viewerIds.includes(uid);
  if (walk.visibility !== 'public' && !isViewer) throw new CallableError('not-found');
  await assertCanContact(context, transaction, walk.hostId);
  assertWalkPlanned(walk, now);
  if (walk.participantIds.length >= MAX_WALK_PARTICIPANT_COUNT) {
    throw new CallableError('walk-full');
  }

  const participantIds = [...walk.participantIds, uid];
  const inviteeIds = without(walk.inviteeIds, uid);
  writeWalk(
    context,
    transaction,
    applyVisibility({ ...walk, participantIds, inviteeIds }, friendIds),
  );
  queueWalkNotification(context, transaction, {
    type: 'walk-joined',
    walk,
    causeId: `${walkId}/${uid}`,
    actorId: uid,
    audience: { uids: [walk.hostId] },
  });
}

async function leaveWalk(
  context: CallerContext,
  transaction: Transaction,
  walkId: string,
  expectedRole: 'participant' | 'invitee',
): Promise<void> {
  const { db, uid } = context;
  const walk = (await transaction.get(getDocumentRef(db, plannedWalkCollection, walkId))).data();
  if (!walk || ![...walk.participantIds, ...walk.inviteeIds].includes(uid)) return;
  if (walk.hostId === uid) throw new CallableError('host-cannot-leave');
  if (expectedRole === 'invitee' && walk.participantIds.includes(uid)) {
    throw new CallableError('already-accepted');
  }

  const friendIds = await listFriendIds(db, transaction, walk.hostId);
  const participantIds = without(walk.participantIds, uid);
  const inviteeIds = without(walk.inviteeIds, uid);
  writeWalk(
    context,
    transaction,
    applyVisibility({ ...walk, participantIds, inviteeIds }, friendIds),
  );
}

export async function setWalkParticipation(
  context: CallerContext,
  { walkId, isGoing }: InputOf<typeof setWalkParticipationContract>,
): Promise<void> {
  await context.db.runTransaction((transaction) =>
    isGoing
      ? joinWalk(context, transaction, walkId)
      : leaveWalk(context, transaction, walkId, 'participant'),
  );
}

export async function declineWalkInvitation(
  context: CallerContext,
  { walkId }: InputOf<typeof declineWalkInvitationContract>,
): Promise<void> {
  await context.db.runTransaction((transaction) =>
    leaveWalk(context, transaction, walkId, 'invitee'),
  );
}

/** A friend who has joined stays: withdrawing their invitation throws `already-accepted`. */
export async function setWalkInvitation(
  context: CallerContext,
  { walkId, friendId, isInvited }: InputOf<typeof setWalkInvitationContract>,
): Promise<void> {
  const { db, uid, now } = context;
  await db.runTransaction(async (transaction) => {
    const walkRef = getDocumentRef(db, plannedWalkCollection, walkId);
    const walk = requireData(await transaction.get(walkRef));
    assertHost(context, walk);
    if (walk.participantIds.includes(friendId)) {
      if (isInvited) return;
      throw new CallableError('already-accepted');
    }
    if (walk.inviteeIds.includes(friendId) === isInvited) return;

    assertWalkPlanned(walk, now);
    const friendIds = await listFriendIds(db, transaction, uid);
    if (isInvited && !friendIds.includes(friendId)) throw new CallableError('not-friends');

    const inviteeIds = isInvited
      ? [...walk.inviteeIds, friendId]
      : without(walk.inviteeIds, friendId);
    transaction.set(walkRef, applyVisibility({ ...walk, inviteeIds }, friendIds));
    if (!isInvited) return;
    queueWalkNotification(context, transaction, {
      type: 'walk-invited',
      walk,
      causeId: walkId,
      actorId: uid,
      audience: { uids: [friendId] },
    });
  });
}
