import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { buildBlock, type setBlockContract } from '@crosspaws/domain/moderation/block';
import { requireProfile } from '../account/account-queries';
import type { CallerContext } from '../core/context';
import { getFriendshipRef } from '../friends/friend-queries';
import { applyBlockToGatherings } from '../gatherings/apply-block';
import { restrictSharingToFriends } from '../presence/refresh-presence';
import { syncPresenceRelation } from '../presence/relations';
import { removeHelperOffers } from '../sit-requests/remove-sit-records';
import { getBlockRef } from './block-queries';

async function blockOwner(context: CallerContext, ownerId: string): Promise<void> {
  const { db, uid, now } = context;
  const blockRef = getBlockRef(db, uid, ownerId);
  await requireProfile(db, ownerId);

  await db.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(blockRef);
    if (!exists) transaction.create(blockRef, buildBlock(uid, ownerId, now));
    transaction.delete(getFriendshipRef(db, uid, ownerId));
  });
  await syncPresenceRelation(context, uid, ownerId);
  await restrictSharingToFriends(context, uid);
  await removeHelperOffers(context, uid, ownerId);
  await removeHelperOffers(context, ownerId, uid);
}

/** Unblocking restores neither the friendship, the sharing audience nor any participation. */
export async function setBlock(
  context: CallerContext,
  { ownerId, isBlocked }: InputOf<typeof setBlockContract>,
): Promise<void> {
  if (ownerId === context.uid) throw new CallableError('invalid-input');
  if (isBlocked) {
    await blockOwner(context, ownerId);
  } else {
    await getBlockRef(context.db, context.uid, ownerId).delete();
    await syncPresenceRelation(context, context.uid, ownerId);
  }
  await applyBlockToGatherings(context, ownerId, isBlocked);
}
