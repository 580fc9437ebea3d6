import { profileCollection } from '@crosspaws/domain/account/profile';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { getBlockRef } from './block-queries';

/** Throws `onboarding-required`. Nobody could block a caller who has no profile. */
export async function assertHasProfile(
  { db, uid }: CallerContext,
  transaction: Transaction,
): Promise<void> {
  const { exists } = await transaction.get(getDocumentRef(db, profileCollection, uid));
  if (!exists) throw new CallableError('onboarding-required');
}

/**
 * Throws `onboarding-required`, or `blocked` when either user has blocked the other. No block can
 * commit between the check and the transaction's writes.
 */
export async function assertCanContact(
  context: CallerContext,
  transaction: Transaction,
  otherUid: string,
): Promise<void> {
  const { db, uid } = context;
  const [blocks] = await Promise.all([
    transaction.getAll(getBlockRef(db, uid, otherUid), getBlockRef(db, otherUid, uid)),
    assertHasProfile(context, transaction),
  ]);
  if (blocks.some(({ exists }) => exists)) throw new CallableError('blocked');
}
