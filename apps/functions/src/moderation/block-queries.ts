import { CallableError } from '@crosspaws/domain/core/errors';
import { joinIds } from '@crosspaws/domain/core/fields';
import { blockCollection, getBlockedUids } from '@crosspaws/domain/moderation/block';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';

/** Throws `blocked` when the caller blocked `otherUid` or was blocked by them. */
export async function assertNotBlocked(
  { db, uid }: CallerContext,
  otherUid: string,
): Promise<void> {
  const blocks = getCollection(db, blockCollection);
  const snapshots = await db.getAll(
    blocks.doc(joinIds(uid, otherUid)),
    blocks.doc(joinIds(otherUid, uid)),
  );
  if (snapshots.some((snapshot) => snapshot.exists)) throw new CallableError('blocked');
}

export async function fetchBlockedUids(db: Firestore, uid: string): Promise<Set<string>> {
  const query = getCollection(db, blockCollection).where('memberIds', 'array-contains', uid);
  return getBlockedUids(listData(await query.get()), uid);
}
