import { getOtherMemberId } from '@crosspaws/domain/friends/friendship';
import { getBlockedUids } from '@crosspaws/domain/moderation/block';
import { isEqual, union, without } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { listData } from '../core/firestore';
import { getFriendshipRef, queryAcceptedFriendships } from '../friends/friend-queries';
import { getBlockRef, queryBlocks } from '../moderation/block-queries';
import { revokePresenceId } from './sharing-period';
import {
  readSharing,
  writeRecord,
  type Relations,
  type SharingTransaction,
} from './sharing-record';

interface Relation {
  isFriend: boolean;
  subscriberIds: string[];
  isBlocked: boolean;
}

export async function readRelations(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Relations> {
  const [friendshipSnapshot, blocks] = await Promise.all([
    transaction.get(queryAcceptedFriendships(db, uid)),
    transaction.get(queryBlocks(db, uid)),
  ]);
  const friendships = listData(friendshipSnapshot);
  return {
    friendIds: friendships.map((friendship) => getOtherMemberId(friendship, uid)),
    subscriberIds: friendships.flatMap(({ subscriberIds }) => without(subscriberIds, uid)),
    blockedUids: [...getBlockedUids(listData(blocks), uid)],
  };
}

async function readRelation(
  { db, transaction, record }: SharingTransaction,
  otherUid: string,
): Promise<Relation> {
  const [friendship, blocks] = await Promise.all([
    transaction.get(getFriendshipRef(db, record.id, otherUid)),
    transaction.getAll(getBlockRef(db, record.id, otherUid), getBlockRef(db, otherUid, record.id)),
  ]);
  return {
    isFriend: friendship.data()?.status === 'accepted',
    subscriberIds: friendship.data()?.subscriberIds ?? [],
    isBlocked: blocks.some(({ exists }) => exists),
  };
}

function setMembership(uids: string[], uid: string, isMember: boolean): string[] {
  return isMember ? union(uids, [uid]) : without(uids, uid);
}

function writeRelation(sharing: SharingTransaction, otherUid: string, relation: Relation): void {
  const previous = sharing.record.relations;
  const isSubscriber = relation.subscriberIds.includes(otherUid);
  const relations = {
    friendIds: setMembership(previous.friendIds, otherUid, relation.isFriend),
    subscriberIds: setMembership(previous.subscriberIds, otherUid, isSubscriber),
    blockedUids: setMembership(previous.blockedUids, otherUid, relation.isBlocked),
  };
  if (sharing.isStored && !isEqual(relations, previous)) writeRecord(sharing, { relations });
}

/**
 * Applies the current friendship and blocks of two owners to their Presence. Call it after either
 * has changed. Idempotent, and its cost does not depend on their other friends.
 */
export function syncPresenceRelation(
  { db }: Pick<ServerContext, 'db'>,
  uid: string,
  otherUid: string,
): Promise<void> {
  // One lock order for a pair prevents a deadlock.
  const [firstUid, secondUid] = [uid, otherUid].sort();
  return db.runTransaction(async (transaction) => {
    const first = await readSharing(db, transaction, firstUid);
    const second = await readSharing(db, transaction, secondUid);
    const relation = await readRelation(first, secondUid);
    const wasFriend =
      first.record.relations.friendIds.includes(secondUid) ||
      second.record.relations.friendIds.includes(firstUid);

    writeRelation(first, secondUid, relation);
    writeRelation(second, firstUid, relation);
    if (!wasFriend || relation.isFriend) return;
    revokePresenceId(first);
    revokePresenceId(second);
  });
}
