import { CallableError } from '@crosspaws/domain/core/errors';
import { DAY_MS, SECOND_MS } from '@crosspaws/domain/core/time';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { CallerContext, ServerContext } from './context';
import { hashText } from './hash';

function getRevocationRef(db: Firestore, uid: string) {
  return db.collection('sessionRevocations').doc(hashText(uid));
}

/**
 * Refuses the ID tokens of every session of `uid` that began before the current second. An ID token
 * outlives its refresh token by up to an hour, so callables and rules check the record written here.
 */
export async function revokeIdTokens({ db, now }: ServerContext, uid: string): Promise<void> {
  await getRevocationRef(db, uid).set({
    validFrom: Math.floor(now / SECOND_MS) * SECOND_MS,
    deleteAt: Timestamp.fromMillis(now + DAY_MS),
  });
}

/** Throws `unauthenticated` for a revoked session. */
export async function assertSessionActive(
  { db, uid, signedInAt }: CallerContext,
  transaction?: Transaction,
): Promise<void> {
  const revocationRef = getRevocationRef(db, uid);
  const revocation = await (transaction ? transaction.get(revocationRef) : revocationRef.get());
  if (revocation.exists && signedInAt < revocation.get('validFrom')) {
    throw new CallableError('unauthenticated');
  }
}
