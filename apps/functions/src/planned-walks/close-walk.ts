import { getWalkConversationId } from '@crosspaws/domain/chat/conversation';
import type { InputOf } from '@crosspaws/domain/core/contract';
import {
  getWalkStatus,
  plannedWalkCollection,
  walkSummaryCollection,
  type cancelPlannedWalkContract,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import type { Transaction } from 'firebase-admin/firestore';
import { removeConversation } from '../chat/remove-conversation';
import type { CallerContext, ServerContext } from '../core/context';
import {
  deleteMatches,
  forEachMatch,
  getCollection,
  getDocumentRef,
  requireData,
  getValidData,
} from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { assertHost } from '../gatherings/gathering-rules';
import { queueNotification } from '../notifications/queue-notification';
import { withdrawNotifications } from '../notifications/sync-notifications';
import {
  assertWalkPlanned,
  listInviteeIds,
  queryInvitations,
  writeWalkAndSummary,
} from './walk-documents';
import { buildWalkNotification } from './walk-notification';

/** The notification has no actor, so that it is delivered even if the host deletes their account. */
async function writeCancellation(
  context: ServerContext,
  transaction: Transaction,
  walk: PlannedWalk,
  targetType: 'planned-walk' | 'event-list',
): Promise<void> {
  const inviteeIds = await listInviteeIds(context.db, transaction, walk.id);
  writeWalkAndSummary(context, transaction, { ...walk, status: 'cancelled' });
  const guestIds = [...walk.participantIds, ...inviteeIds].filter((uid) => uid !== walk.hostId);
  const request = buildWalkNotification({
    type: 'walk-cancelled',
    walk,
    causeId: walk.id,
    actorId: null,
    audience: { uids: guestIds },
  });
  queueNotification(context, transaction, {
    ...request,
    target: { type: targetType, id: walk.id },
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
    await writeCancellation(context, transaction, walk, 'planned-walk');
  });
  await withdrawNotifications(context, {
    target: { type: 'planned-walk', id: walkId },
    types: ['walk-nearby', 'walk-unannounced', 'walk-invited', 'walk-reminder'],
  });
}

/** Deletes the summary last, because the sweep finds the walk by it. */
async function unpublishWalk(
  context: ServerContext,
  walkId: string,
  readerIds: string[],
): Promise<void> {
  const { db } = context;
  const target = { type: 'planned-walk', id: walkId } as const;
  await withdrawNotifications(context, { target, exceptRecipientIds: readerIds });
  await deleteMatches(queryInvitations(db, walkId));
  await getDocumentRef(db, walkSummaryCollection, walkId).delete();
}

/** Deletes the walk last, so that running this again completes an interrupted removal. */
export async function removePlannedWalk(context: ServerContext, walkId: string): Promise<void> {
  const walkRef = getDocumentRef(context.db, plannedWalkCollection, walkId);
  await context.db.runTransaction(async (transaction) => {
    const walk = (await transaction.get(walkRef)).data();
    if (walk && getWalkStatus(walk, context.now) === 'planned') {
      await writeCancellation(context, transaction, walk, 'event-list');
    }
  });
  await removeConversation(context, getWalkConversationId(walkId));
  await unpublishWalk(context, walkId, []);
  await walkRef.delete();
}

export async function closeEndedWalks(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const endedSummaries = getCollection(db, walkSummaryCollection).where('endAt', '<=', now);
  await forEachMatch(endedSummaries, async ({ id }) => {
    const walk = getValidData(await getDocumentRef(db, plannedWalkCollection, id).get());
    await unpublishWalk(context, id, walk?.participantIds ?? []);
  });

  const endedWalks = getCollection(db, plannedWalkCollection)
    .where('status', '==', 'planned')
    .where('endAt', '<=', now);
  await updateMatches(endedWalks, (transaction, walk) => {
    transaction.update(getDocumentRef(db, plannedWalkCollection, walk.id), {
      status: getWalkStatus(walk, now),
    });
  });
}
