import type { Credentials } from '@crosspaws/domain/auth/credentials';
import type { MailboxProof } from '@crosspaws/domain/auth/mailbox-proof';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { getAuth } from 'firebase-admin/auth';

/** Creates an Auth user as a password sign-up leaves it once the mailed code has been entered. */
export async function createVerifiedUser(user: Credentials & { uid: string }): Promise<void> {
  const proof: MailboxProof = { provedEmail: user.email, provedAt: 0 };
  await getAuth().createUser({ ...user, emailVerified: true });
  await getAuth().setCustomUserClaims(user.uid, proof);
}

/** The claims of a verified session that begins now, for a callable that runs in-process. */
export function buildVerifiedToken() {
  const email = 'caller@example.com';
  return { email, provedEmail: email, provedAt: 0, auth_time: Math.floor(Date.now() / SECOND_MS) };
}
