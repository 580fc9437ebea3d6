import { CallableError } from '@crosspaws/domain/core/errors';
import { joinIds } from '@crosspaws/domain/core/fields';
import { invitationCollection } from '@crosspaws/domain/planned-walks/invitation';
import {
  getWalkStatus,
  plannedWalkCollection,
  toWalkSummary,
  walkSummaryCollection,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { writeWalkConversation } from '../chat/conversation-writes';
import type { ServerContext } from '../core/context';
import { getCollection, getDocumentRef, listData, queryByField } from '../core/firestore';

/** The walks that `uid` hosts or has joined. */
export function queryJoinedWalks(db: Firestore, uid: string) {
  return getCollection(db, plannedWalkCollection).where('participantIds', 'array-contains', uid);
}

export function getInvitationRef(db: Firestore, walkId: string, inviteeId: string) {
  return getDocumentRef(db, invitationCollection, joinIds(walkId, inviteeId));
}

export function queryInvitations(db: Firestore, walkId: string) {
  return queryByField(db, invitationCollection, 'walkId', walkId);
}

export async function listInviteeIds(
  db: Firestore,
  transaction: Transaction,
  walkId: string,
): Promise<string[]> {
  const invitations = listData(await transaction.get(queryInvitations(db, walkId)));
  return invitations.map(({ inviteeId }) => inviteeId);
}

export function assertWalkPlanned(walk: PlannedWalk, now: number): void {
  if (getWalkStatus(walk, now) !== 'planned') throw new CallableError('walk-closed');
}

/** For a change that keeps the participants and the place. */
export function writeWalkAndSummary(
  { db }: ServerContext,
  transaction: Transaction,
  walk: PlannedWalk,
): void {
  const summaryRef = getDocumentRef(db, walkSummaryCollection, walk.id);
  transaction.set(getDocumentRef(db, plannedWalkCollection, walk.id), walk);
  transaction.set(summaryRef, toWalkSummary(walk));
}

/** Writes `walk` with its summary and its group chat, whose members are always the participants. */
export function writeWalk(
  context: ServerContext,
  transaction: Transaction,
  walk: PlannedWalk,
): void {
  writeWalkAndSummary(context, transaction, walk);
  writeWalkConversation(context, transaction, {
    walkId: walk.id,
    title: walk.placeName,
    memberIds: walk.participantIds,
  });
}
