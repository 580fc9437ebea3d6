import { CallableError } from '@crosspaws/domain/core/errors';
import {
  getWalkStatus,
  plannedWalkCollection,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { writeWalkConversation } from '../chat/conversation-writes';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

export function getWalkRef(db: Firestore, walkId: string) {
  return getCollection(db, plannedWalkCollection).doc(walkId);
}

export function queryHostedWalks(db: Firestore, hostId: string) {
  return getCollection(db, plannedWalkCollection).where('hostId', '==', hostId);
}

export function assertWalkPlanned(walk: PlannedWalk, now: number): void {
  if (getWalkStatus(walk, now) !== 'planned') throw new CallableError('walk-closed');
}

/** Writes `walk` together with its group chat, whose members are always the participants. */
export function writeWalk(
  context: ServerContext,
  transaction: Transaction,
  walk: PlannedWalk,
): void {
  transaction.set(getWalkRef(context.db, walk.id), walk);
  writeWalkConversation(context, transaction, {
    walkId: walk.id,
    title: walk.placeName,
    memberIds: walk.participantIds,
  });
}

/** The `params` and `target` of every notification about `walk`. */
export function describeWalk({ id, placeName, startAt }: PlannedWalk) {
  return { params: { placeName, startAt }, target: { type: 'planned-walk', id } } as const;
}
