import { setTimeout } from 'node:timers/promises';
import type { MailboxProof } from '@crosspaws/domain/auth/mailbox-proof';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { Auth, UserRecord } from 'firebase-admin/auth';
import { disableAccount } from '../account/disable-account';
import type { ServerContext } from '../core/context';

/** Admits the sessions of `uid` that begin in the current second or later. */
export function recordMailboxProof(auth: Auth, uid: string, email: string): Promise<void> {
  const provedAt = Math.floor(Date.now() / SECOND_MS) * SECOND_MS;
  return auth.setCustomUserClaims(uid, { provedEmail: email, provedAt } satisfies MailboxProof);
}

/** True after `replaceCredentials` was interrupted, which can leave `user` disabled. */
export function isReplacementPending(user: UserRecord): boolean {
  return user.customClaims?.isReplacementPending === true;
}

/**
 * Ends every session, device and linked provider of `user`, and records the proof of `email`. An
 * undefined `password` keeps the current one. The account is disabled meanwhile: otherwise a live
 * session could set its own password through the Auth API between these steps.
 */
export async function replaceCredentials(
  context: ServerContext,
  { uid, customClaims }: UserRecord,
  { email, password }: { email: string; password?: string },
): Promise<void> {
  const { auth } = context;
  await auth.setCustomUserClaims(uid, { ...customClaims, isReplacementPending: true });
  await disableAccount(context, uid);
  // Sign-in times are whole seconds: the old sessions and the new one must not share a second.
  await setTimeout(SECOND_MS);
  await auth.revokeRefreshTokens(uid);

  const { providerData } = await auth.getUser(uid);
  await auth.updateUser(uid, {
    email,
    emailVerified: true,
    password,
    providersToUnlink: providerData
      .map(({ providerId }) => providerId)
      .filter((providerId) => providerId !== 'password'),
    disabled: false,
  });
  await recordMailboxProof(auth, uid, email);
}
