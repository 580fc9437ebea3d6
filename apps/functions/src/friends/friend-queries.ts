import { friendshipCollection, MAX_FRIEND_COUNT } from '@crosspaws/domain/friends/friendship';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getCollection, listData } from '../core/firestore';

/** Reads in `transaction`, so that `viewerIds` built from the result cannot race a removal. */
export async function listFriendIds(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<string[]> {
  const query = getCollection(db, friendshipCollection)
    .where('memberIds', 'array-contains', uid)
    .where('status', '==', 'accepted')
    .limit(MAX_FRIEND_COUNT);
  const friendships = listData(await transaction.get(query));
  return friendships.flatMap(({ memberIds }) => memberIds).filter((memberId) => memberId !== uid);
}
