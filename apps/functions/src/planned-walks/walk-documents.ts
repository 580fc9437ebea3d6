import { CallableError } from '@crosspaws/domain/core/errors';
import {
  getWalkStatus,
  plannedWalkCollection,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import type { Transaction } from 'firebase-admin/firestore';
import { writeWalkConversation } from '../chat/conversation-writes';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';

export function assertWalkPlanned(walk: PlannedWalk, now: number): void {
  if (getWalkStatus(walk, now) !== 'planned') throw new CallableError('walk-closed');
}

/** Writes `walk` together with its group chat, whose members are always the participants. */
export function writeWalk(
  context: ServerContext,
  transaction: Transaction,
  walk: PlannedWalk,
): void {
  transaction.set(getDocumentRef(context.db, plannedWalkCollection, walk.id), walk);
  writeWalkConversation(context, transaction, {
    walkId: walk.id,
    title: walk.placeName,
    memberIds: walk.participantIds,
  });
}
