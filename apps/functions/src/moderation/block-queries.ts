import { joinIds } from '@crosspaws/domain/core/fields';
import { blockCollection, getBlockedUids } from '@crosspaws/domain/moderation/block';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, getDocumentRef, listData } from '../core/firestore';

export function getBlockRef(db: Firestore, blockerId: string, blockedId: string) {
  return getDocumentRef(db, blockCollection, joinIds(blockerId, blockedId));
}

/** The blocks that `uid` made or received. */
export function queryBlocks(db: Firestore, uid: string) {
  return getCollection(db, blockCollection).where('memberIds', 'array-contains', uid);
}

export async function fetchBlockedUids(db: Firestore, uid: string): Promise<Set<string>> {
  return getBlockedUids(listData(await queryBlocks(db, uid).get()), uid);
}
