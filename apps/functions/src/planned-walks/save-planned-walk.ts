import { applyChanges } from '@crosspaws/domain/core/changes';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { MAX_DOGS_PER_OWNER } from '@crosspaws/domain/dogs/dog';
import {
  plannedWalkCollection,
  type createPlannedWalkContract,
  type PlannedWalk,
  type updatePlannedWalkContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { difference, isEqual, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { createOnce } from '../core/write-receipts';
import { requireOwnDog } from '../dogs/dog-queries';
import { listFriendIds } from '../friends/friend-queries';
import { invalidateAgendas, invalidateArea } from '../gatherings/agenda-revisions';
import {
  assertHost,
  assertPublishable,
  buildGathering,
  updateDerivedFields,
} from '../gatherings/gathering-rules';
import { omitGuests } from './remove-guest';
import { syncWalkNotifications } from './sync-walk-notifications';
import { assertWalkPlanned, listInviteeIds, writeWalk } from './walk-documents';
import { notifyRemovedGuests, queueWalkNotification } from './walk-notification';
import { getRemindAt } from './walk-reminders';

/**
 * Puts the walk in the lists of its audience. The cause is the walk itself, so a move or a wider
 * visibility notifies only the nearby owners who have not heard of it.
 */
function announceWalk(
  context: CallerContext,
  transaction: Transaction,
  walk: PlannedWalk,
  friendIds: string[],
): void {
  if (walk.visibility === 'private') return;
  invalidateAgendas(context.db, transaction, friendIds);
  if (walk.visibility === 'public') invalidateArea(context.db, transaction, 'walk', walk);

  const nearbyOwners = { center: walk, radiusKm: 'recipient' } as const;
  queueWalkNotification(context, transaction, {
    type: 'walk-nearby',
    walk,
    causeId: walk.id,
    actorId: context.uid,
    audience: walk.visibility === 'public' ? nearbyOwners : { ...nearbyOwners, uids: friendIds },
  });
}

export async function createPlannedWalk(
  context: CallerContext,
  input: InputOf<typeof createPlannedWalkContract>,
): Promise<void> {
  const { db, uid } = context;
  const target = { collection: plannedWalkCollection, id: input.id, ownerField: 'hostId' } as const;
  await createOnce(context, target, async (transaction) => {
    const friendIds = await listFriendIds(db, transaction, uid);
    const walk: PlannedWalk = {
      ...buildGathering(context, input),
      status: 'planned',
      participantIds: [uid],
      dogIds: uniq(input.dogIds),
      dogIdsByGuestId: {},
      visibility: input.visibility,
      remindAt: getRemindAt(input.startAt, context.now),
    };
    await assertPublishable(context, walk);
    await Promise.all(walk.dogIds.map((dogId) => requireOwnDog(context, transaction, dogId)));

    writeWalk(context, transaction, walk);
    announceWalk(context, transaction, walk, friendIds);
  });
}

export async function updatePlannedWalk(
  context: CallerContext,
  { id, changes }: InputOf<typeof updatePlannedWalkContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const { place, ...details } = changes;
  await db.runTransaction(async (transaction) => {
    const walkRef = getDocumentRef(db, plannedWalkCollection, id);
    const savedWalk = requireData(await transaction.get(walkRef));
    assertHost(context, savedWalk);
    const editedWalk = updateDerivedFields(context, applyChanges(savedWalk, details), place);
    if (isEqual(editedWalk, savedWalk)) return;

    assertWalkPlanned(savedWalk, now);
    await assertPublishable(context, editedWalk, savedWalk);
    if (editedWalk.dogIds.length > MAX_DOGS_PER_OWNER) throw new CallableError('invalid-input');
    const addedDogIds = difference(editedWalk.dogIds, savedWalk.dogIds);
    await Promise.all(addedDogIds.map((dogId) => requireOwnDog(context, transaction, dogId)));

    const friendIds = await listFriendIds(db, transaction, uid);
    const inviteeIds = await listInviteeIds(db, transaction, id);
    const nonFriendIds = difference(savedWalk.participantIds, [uid, ...friendIds]);
    const removedIds = editedWalk.visibility === 'public' ? [] : nonFriendIds;
    const walk = omitGuests(editedWalk, removedIds);
    if (walk.startAt !== savedWalk.startAt) walk.remindAt = getRemindAt(walk.startAt, now);

    writeWalk(context, transaction, walk);
    queueWalkNotification(context, transaction, {
      type: 'walk-edited',
      walk,
      causeId: `${id}/${now}`,
      actorId: uid,
      audience: { uids: [...walk.participantIds, ...inviteeIds] },
    });
    // Guests whom a narrower visibility removes must not learn the new place or time.
    notifyRemovedGuests(context, transaction, savedWalk, removedIds);
    if (place || walk.visibility !== savedWalk.visibility) {
      announceWalk(context, transaction, walk, friendIds);
    }
  });
  if (place || details.startAt || details.visibility) await syncWalkNotifications(context, id);
}
