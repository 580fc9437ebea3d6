import { circleCollection } from '@crosspaws/domain/circles/circle';
import { membershipCollection } from '@crosspaws/domain/circles/membership';
import { CallableError } from '@crosspaws/domain/core/errors';
import { joinIds } from '@crosspaws/domain/core/fields';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';

type UserContext = Pick<CallerContext, 'db' | 'uid'>;

export function getMembershipRef(db: Firestore, circleId: string, userId: string) {
  return getDocumentRef(db, membershipCollection, joinIds(circleId, userId));
}

/** Mirrors the rules' `isInAudience`: a null `circleId` admits everyone. */
export async function isInAudience(
  { db, uid }: UserContext,
  circleId: string | null,
  transaction?: Transaction,
): Promise<boolean> {
  if (circleId === null) return true;
  const membershipRef = getMembershipRef(db, circleId, uid);
  const snapshot = await (transaction ? transaction.get(membershipRef) : membershipRef.get());
  return snapshot.data()?.status === 'member';
}

/** Throws `not-a-member`. No removal can commit between the check and the transaction's writes. */
export async function assertInAudience(
  context: UserContext,
  transaction: Transaction,
  circleId: string | null,
): Promise<void> {
  if (!(await isInAudience(context, circleId, transaction))) {
    throw new CallableError('not-a-member');
  }
}

export async function isCircleAdmin(
  { db, uid }: UserContext,
  circleId: string | null,
): Promise<boolean> {
  if (circleId === null) return false;
  return (await getDocumentRef(db, circleCollection, circleId).get()).data()?.adminId === uid;
}
