import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { CallableError } from '@crosspaws/domain/core/errors';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { ServerContext } from '../core/context';
import { revokeSessions } from '../core/session-revocation';
import { removeAllPushTokens } from '../notifications/push-tokens';

/** Whoever registered an unverified address may not be its owner, so they lose their access. */
async function revokeUnverifiedAccess(context: ServerContext, uid: string): Promise<void> {
  // Unlinking the password provider would remove the address too. Nobody learns this password.
  await context.auth.updateUser(uid, { password: randomBytes(32).toString('base64') });
  // Sign-in times are whole seconds: the old sessions and the new one must not share a second.
  await setTimeout(SECOND_MS);
  await revokeSessions({ ...context, now: Date.now() }, uid);
  // A push needs no session, and it quotes chat messages.
  await removeAllPushTokens(context.db, uid);
  await context.auth.updateUser(uid, { emailVerified: true });
}

/** Returns the uid for an address that the caller has proved to own, creating it when needed. */
export async function claimAccount(context: ServerContext, email: string): Promise<string> {
  const { users } = await context.auth.getUsers([{ email }]);
  const user = users.at(0) ?? (await context.auth.createUser({ email, emailVerified: true }));
  if (user.disabled) throw new CallableError('account-disabled');
  if (!user.emailVerified) await revokeUnverifiedAccess(context, user.uid);
  return user.uid;
}
