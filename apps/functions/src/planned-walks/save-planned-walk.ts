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
import {
  assertHost,
  assertPublishable,
  buildGathering,
  updateDerivedFields,
} from '../gatherings/gathering-rules';
import { assertWalkPlanned, writeWalk } from './walk-documents';
import { queueWalkNotification } from './walk-notification';
import { applyVisibility } from './walk-viewers';

function notifyNearbyOwners(
  context: CallerContext,
  transaction: Transaction,
  walk: PlannedWalk,
): void {
  if (walk.visibility === 'private') return;
  const nearbyOwners = { center: walk, radiusKm: 'recipient' } as const;
  queueWalkNotification(context, transaction, {
    type: 'walk-nearby',
    walk,
    causeId: walk.id,
    actorId: context.uid,
    audience:
      walk.visibility === 'public' ? nearbyOwners : { ...nearbyOwners, uids: walk.viewerIds },
  });
}

function notifyOfEdit(
  context: CallerContext,
  transaction: Transaction,
  savedWalk: PlannedWalk,
  walk: PlannedWalk,
): void {
  const cause = { causeId: `${walk.id}/${context.now}`, actorId: context.uid };
  queueWalkNotification(context, transaction, {
    ...cause,
    type: 'walk-edited',
    walk,
    audience: { uids: [...walk.participantIds, ...walk.inviteeIds] },
  });
  // Participants whom a narrower visibility removes must not learn the new place or time.
  queueWalkNotification(context, transaction, {
    ...cause,
    type: 'walk-cancelled',
    walk: savedWalk,
    audience: { uids: difference(savedWalk.participantIds, walk.participantIds) },
  });
}

export async function createPlannedWalk(
  context: CallerContext,
  input: InputOf<typeof createPlannedWalkContract>,
): Promise<void> {
  const { db, uid } = context;
  const target = { collection: plannedWalkCollection, id: input.id, ownerField: 'hostId' } as const;
  await createOnce(context, target, async (transaction) => {
    const walk = applyVisibility(
      {
        ...buildGathering(context, input),
        status: 'planned',
        participantIds: [uid],
        inviteeIds: [],
        dogIds: uniq(input.dogIds),
        visibility: input.visibility,
      },
      await listFriendIds(db, transaction, uid),
    );
    await assertPublishable(context, walk);
    await Promise.all(walk.dogIds.map((dogId) => requireOwnDog(context, transaction, dogId)));

    writeWalk(context, transaction, walk);
    notifyNearbyOwners(context, transaction, walk);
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
    const walk = applyVisibility(
      updateDerivedFields(context, applyChanges(savedWalk, details), place),
      await listFriendIds(db, transaction, uid),
    );
    if (isEqual(walk, savedWalk)) return;

    assertWalkPlanned(savedWalk, now);
    await assertPublishable(context, walk, savedWalk);
    if (walk.dogIds.length > MAX_DOGS_PER_OWNER) throw new CallableError('invalid-input');
    const addedDogIds = difference(walk.dogIds, savedWalk.dogIds);
    await Promise.all(addedDogIds.map((dogId) => requireOwnDog(context, transaction, dogId)));

    writeWalk(context, transaction, walk);
    notifyOfEdit(context, transaction, savedWalk, walk);
    if (walk.visibility !== savedWalk.visibility) notifyNearbyOwners(context, transaction, walk);
  });
}
