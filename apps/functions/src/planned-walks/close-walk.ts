import { getWalkConversationId } from '@crosspaws/domain/chat/conversation';
import type { InputOf } from '@crosspaws/domain/core/contract';
import {
  getWalkStatus,
  plannedWalkCollection,
  walkSummaryCollection,
  type cancelPlannedWalkContract,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { removeConversation } from '../chat/remove-conversation';
import type { CallerContext, ServerContext } from '../core/context';
import {
  deleteMatches,
  forEachMatch,
  getCollection,
  getDocumentRef,
  requireData,
} from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { assertHost } from '../gatherings/gathering-rules';
import {
  assertWalkPlanned,
  listInviteeIds,
  queryInvitations,
  writeWalkAndSummary,
} from './walk-documents';
import { queueWalkNotification } from './walk-notification';

/** The notification has no actor, so that it is delivered even if the host deletes their account. */
async function writeCancellation(
  context: ServerContext,
  transaction: Transaction,
  walk: PlannedWalk,
): Promise<void> {
  const inviteeIds = await listInviteeIds(context.db, transaction, walk.id);
  writeWalkAndSummary(context, transaction, { ...walk, status: 'cancelled' });
  const guestIds = [...walk.participantIds, ...inviteeIds].filter((uid) => uid !== walk.hostId);
  queueWalkNotification(context, transaction, {
    type: 'walk-cancelled',
    walk,
    causeId: walk.id,
    actorId: null,
    audience: { uids: guestIds },
  });
}

export async function cancelPlannedWalk(
  context: CallerContext,
  { walkId }: InputOf<typeof cancelPlannedWalkContract>,
): Promise<void> {
  await context.db.runTransaction(async (transaction) => {
    const walkRef = getDocumentRef(context.db, plannedWalkCollection, walkId);
    const walk = requireData(await transaction.get(walkRef));
    assertHost(context, walk);
    if (walk.status === 'cancelled') return;
    assertWalkPlanned(walk, context.now);
    await writeCancellation(context, transaction, walk);
  });
}

/** Deletes the summary last, because the sweep finds the walk by it. */
async function unpublishWalk(db: Firestore, walkId: string): Promise<void> {
  await deleteMatches(queryInvitations(db, walkId));
  await getDocumentRef(db, walkSummaryCollection, walkId).delete();
}

/** Deletes the walk last, so that running this again completes an interrupted removal. */
export async function removePlannedWalk(context: ServerContext, walkId: string): Promise<void> {
  const walkRef = getDocumentRef(context.db, plannedWalkCollection, walkId);
  await context.db.runTransaction(async (transaction) => {
    const walk = (await transaction.get(walkRef)).data();
    if (walk && getWalkStatus(walk, context.now) === 'planned') {
      await writeCancellation(context, transaction, walk);
    }
  });
  await removeConversation(context, getWalkConversationId(walkId));
  await unpublishWalk(context.db, walkId);
  await walkRef.delete();
}

export async function closeEndedWalks({ db, now }: ServerContext): Promise<void> {
  const endedSummaries = getCollection(db, walkSummaryCollection).where('endAt', '<=', now);
  await forEachMatch(endedSummaries, ({ id }) => unpublishWalk(db, id));

  const endedWalks = getCollection(db, plannedWalkCollection)
    .where('status', '==', 'planned')
    .where('endAt', '<=', now);
  await updateMatches(endedWalks, (transaction, walk) => {
    transaction.update(getDocumentRef(db, plannedWalkCollection, walk.id), {
      status: getWalkStatus(walk, now),
    });
  });
}
