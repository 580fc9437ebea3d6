import { getPairId } from '@crosspaws/domain/core/fields';
import {
  friendshipCollection,
  getOtherMemberId,
  MAX_FRIEND_COUNT,
} from '@crosspaws/domain/friends/friendship';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getCollection, getDocumentRef, listData } from '../core/firestore';

export function getFriendshipRef(db: Firestore, uid: string, otherUid: string) {
  return getDocumentRef(db, friendshipCollection, getPairId(uid, otherUid));
}

/** Includes pending requests in both directions. */
export function queryFriendships(db: Firestore, uid: string) {
  return getCollection(db, friendshipCollection).where('memberIds', 'array-contains', uid);
}

export function queryAcceptedFriendships(db: Firestore, uid: string) {
  return queryFriendships(db, uid).where('status', '==', 'accepted').limit(MAX_FRIEND_COUNT);
}

/** Reads in `transaction`, so that an audience built from the result cannot race a change. */
export async function listFriendIds(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<string[]> {
  const friendships = listData(await transaction.get(queryAcceptedFriendships(db, uid)));
  return friendships.map((friendship) => getOtherMemberId(friendship, uid));
}

export async function fetchFriendIds(db: Firestore, uid: string): Promise<string[]> {
  const friendships = listData(await queryAcceptedFriendships(db, uid).get());
  return friendships.map((friendship) => getOtherMemberId(friendship, uid));
}

export async function countFriends(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<number> {
  const snapshot = await transaction.get(queryAcceptedFriendships(db, uid).count());
  return snapshot.data().count;
}
