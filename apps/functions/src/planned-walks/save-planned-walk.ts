import type { InputOf } from '@crosspaws/domain/core/contract';
import type {
  PlannedWalk,
  savePlannedWalkContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { difference, isEqual, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { requireOwnDog } from '../dogs/dog-queries';
import { listFriendIds } from '../friends/friend-queries';
import { assertHost, assertPublishable, buildGathering } from '../gatherings/gathering-rules';
import { queueNotification } from '../notifications/queue-notification';
import { assertWalkPlanned, describeWalk, getWalkRef, writeWalk } from './walk-documents';
import { applyVisibility } from './walk-viewers';

function notifyNearbyOwners(
  context: CallerContext,
  transaction: Transaction,
  walk: PlannedWalk,
): void {
  if (walk.visibility === 'private') return;
  const nearbyOwners = { center: walk, radiusKm: 'recipient' } as const;
  queueNotification(context, transaction, {
    ...describeWalk(walk),
    type: 'walk-nearby',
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
  queueNotification(context, transaction, {
    ...describeWalk(walk),
    ...cause,
    type: 'walk-edited',
    audience: { uids: [...walk.participantIds, ...walk.inviteeIds] },
  });
  // Participants whom a narrower visibility removes must not learn the new place or time.
  queueNotification(context, transaction, {
    ...describeWalk(savedWalk),
    ...cause,
    type: 'walk-cancelled',
    audience: { uids: difference(savedWalk.participantIds, walk.participantIds) },
  });
}

export async function savePlannedWalk(
  context: CallerContext,
  input: InputOf<typeof savePlannedWalkContract>,
): Promise<void> {
  const { db, uid, now } = context;
  await db.runTransaction(async (transaction) => {
    const savedWalk = (await transaction.get(getWalkRef(db, input.id))).data();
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
