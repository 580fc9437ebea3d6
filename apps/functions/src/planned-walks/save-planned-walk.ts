import type { InputOf } from '@crosspaws/domain/core/contract';
import {
  plannedWalkCollection,
  type PlannedWalk,
  type savePlannedWalkContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { difference, isEqual, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { requireOwnDog } from '../dogs/dog-queries';
import { listFriendIds } from '../friends/friend-queries';
import { assertHost, assertPublishable, buildGathering } from '../gatherings/gathering-rules';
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

export async function savePlannedWalk(
  context: CallerContext,
  input: InputOf<typeof savePlannedWalkContract>,
): Promise<void> {
  const { db, uid, now } = context;
  await db.runTransaction(async (transaction) => {
    const walkRef = getDocumentRef(db, plannedWalkCollection, input.id);
    const savedWalk = (await transaction.get(walkRef)).data();
    if (savedWalk) assertHost(context, savedWalk);
    const friendIds = await listFriendIds(db, transaction, uid);
    const walk = applyVisibility(
      {
        status: 'planned',
        participantIds: [uid],
        inviteeIds: [],
        ...savedWalk,
        ...buildGathering(context, input, savedWalk),
        dogIds: uniq(input.dogIds),
        visibility: input.visibility,
      },
      friendIds,
    );
    if (isEqual(walk, savedWalk)) return;

    if (savedWalk) assertWalkPlanned(savedWalk, now);
    await assertPublishable(context, walk, savedWalk);
    await Promise.all(walk.dogIds.map((dogId) => requireOwnDog(context, transaction, dogId)));

    writeWalk(context, transaction, walk);
    if (savedWalk) notifyOfEdit(context, transaction, savedWalk, walk);
    if (walk.visibility !== savedWalk?.visibility) notifyNearbyOwners(context, transaction, walk);
  });
}
