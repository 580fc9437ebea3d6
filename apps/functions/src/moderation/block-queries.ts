import { CallableError } from '@crosspaws/domain/core/errors';
import { joinIds } from '@crosspaws/domain/core/fields';
import { blockCollection, getBlockedUids } from '@crosspaws/domain/moderation/block';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';

export function getBlockRef(db: Firestore, blockerId: string, blockedId: string) {
  return getCollection(db, blockCollection).doc(joinIds(blockerId, blockedId));
}

/** The blocks that `uid` made or received. */
export function queryBlocks(db: Firestore, uid: string) {
  return getCollection(db, blockCollection).where('memberIds', 'array-contains', uid);
}

/**
 * Throws `blocked` when the caller blocked `otherUid` or was blocked by them. With `transaction`,
 * no block can commit between the check and that transaction's writes.
 */
export async function assertNotBlocked(
  { db, uid }: CallerContext,
  otherUid: string,
  transaction?: Transaction,
): Promise<void> {
  const blockRefs = [getBlockRef(db, uid, otherUid), getBlockRef(db, otherUid, uid)];
  const snapshots = await (transaction ?? db).getAll(...blockRefs);
  if (snapshots.some((snapshot) => snapshot.exists)) throw new CallableError('blocked');
}

export async function fetchBlockedUids(db: Firestore, uid: string): Promise<Set<string>> {
  return getBlockedUids(listData(await queryBlocks(db, uid).get()), uid);
}
