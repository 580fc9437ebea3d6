import { timingSafeEqual } from 'node:crypto';
import type { verifySignInCodeContract } from '@crosspaws/domain/auth/sign-in-code';
import type { InputOf, OutputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { ServerContext } from '../core/context';
import { getCodeRecordRef, hashCode } from './code-record';
import { planSignIn } from './plan-sign-in';

const MAX_ATTEMPT_COUNT = 5;

/** Commits the attempt before any comparison, so that parallel guesses share the same five. */
function reserveAttempt(context: ServerContext, email: string): Promise<string> {
  const recordRef = getCodeRecordRef(context, email);
  return context.db.runTransaction(async (transaction) => {
    const record = (await transaction.get(recordRef)).data();
    if (!record || record.deleteAt.toMillis() <= context.now) {
      throw new CallableError('expired-code');
    }
    if (record.attemptCount >= MAX_ATTEMPT_COUNT) throw new CallableError('too-many-code-attempts');
    transaction.update(recordRef, { attemptCount: record.attemptCount + 1 });
    return record.codeHash;
  });
}

function consumeCode(context: ServerContext, email: string, codeHash: string): Promise<void> {
  const recordRef = getCodeRecordRef(context, email);
  return context.db.runTransaction(async (transaction) => {
    const record = (await transaction.get(recordRef)).data();
    if (record?.codeHash !== codeHash) throw new CallableError('expired-code');
    transaction.delete(recordRef);
  });
}

export async function verifySignInCode(
  context: ServerContext,
  { email, code, newPassword }: InputOf<typeof verifySignInCodeContract>,
  idToken?: DecodedIdToken,
): Promise<OutputOf<typeof verifySignInCodeContract>> {
  const expectedHash = await reserveAttempt(context, email);
  const actualHash = hashCode(context, email, code);
  if (!timingSafeEqual(Buffer.from(actualHash), Buffer.from(expectedHash))) {
    throw new CallableError('wrong-code');
  }
  const request = { email, newPassword: newPassword ?? undefined, idToken };
  const { uid, changeAccount } = await planSignIn(context, request);
  // Signing calls the IAM API. If that fails, the code and the account must be unchanged.
  const customToken = await context.auth.createCustomToken(uid);
  await consumeCode(context, email, expectedHash);
  await changeAccount?.();
  return { customToken };
}
