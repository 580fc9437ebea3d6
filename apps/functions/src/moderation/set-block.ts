import { profileCollection } from '@crosspaws/domain/account/profile';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { buildBlock, type setBlockContract } from '@crosspaws/domain/moderation/block';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { getFriendshipRef } from '../friends/friend-queries';
import { applyBlockToGatherings } from '../gatherings/apply-block';
import { syncPresenceRelation } from '../presence/relations';
import { BLOCK_CASCADE } from './block-cascade';
import { getBlockRef } from './block-queries';

async function blockOwner(context: CallerContext, ownerId: string): Promise<void> {
  const { db, uid, now } = context;
  const blockRef = getBlockRef(db, uid, ownerId);
  // The profile is not parsed, because its owner writes it and could make it invalid.
  const profile = await getDocumentRef(db, profileCollection, ownerId).get();
  if (!profile.exists) throw new CallableError('not-found');

  await db.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(blockRef);
    if (!exists) transaction.create(blockRef, buildBlock(uid, ownerId, now));
    transaction.delete(getFriendshipRef(db, uid, ownerId));
  });
  for (const step of BLOCK_CASCADE) await step.applyBlock(context, ownerId);
}

/** Restores neither the friendship, the sharing audience nor any participation. */
async function unblockOwner(context: CallerContext, ownerId: string): Promise<void> {
  await getBlockRef(context.db, context.uid, ownerId).delete();
  await syncPresenceRelation(context, context.uid, ownerId);
  await applyBlockToGatherings(context, ownerId, false);
}

export async function setBlock(
  context: CallerContext,
  { ownerId, isBlocked }: InputOf<typeof setBlockContract>,
): Promise<void> {
  if (ownerId === context.uid) throw new CallableError('invalid-input');
  await (isBlocked ? blockOwner(context, ownerId) : unblockOwner(context, ownerId));
}
