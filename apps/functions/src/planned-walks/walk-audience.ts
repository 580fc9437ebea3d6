import { hasEnded } from '@crosspaws/domain/gatherings/gathering';
import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getFriendshipRef } from '../friends/friend-queries';
import { getInvitationRef } from './walk-documents';

/** Whether the walk's visibility admits the caller, whatever its time and their blocks. */
export async function isInWalkAudience(
  { db, uid }: CallerContext,
  walk: PlannedWalk,
  transaction?: Transaction,
): Promise<boolean> {
  const readSnapshot = <T>(ref: DocumentReference<T>) => transaction?.get(ref) ?? ref.get();

  if (walk.visibility === 'public') return true;
  const friendship = (await readSnapshot(getFriendshipRef(db, uid, walk.hostId))).data();
  if (friendship?.status !== 'accepted') return false;
  if (walk.visibility === 'friends') return true;
  return (await readSnapshot(getInvitationRef(db, walk.id, uid))).exists;
}

/** Mirrors the read rules of a walk and of its summary, except for blocks. */
export async function canViewWalk(context: CallerContext, walk: PlannedWalk): Promise<boolean> {
  if (walk.participantIds.includes(context.uid)) return true;
  return !hasEnded(walk, context.now) && isInWalkAudience(context, walk);
}
