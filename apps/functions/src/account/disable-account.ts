import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { ServerContext } from '../core/context';
import { revokeSessions } from '../core/session-revocation';
import { removeAllPushTokens } from '../notifications/push-tokens';
import { endSharing } from '../presence/end-sharing';

/** Prevents sign-in, ends every session, stops pushes and takes the user off the map. */
export async function disableAccount(context: ServerContext, uid: string): Promise<void> {
  await context.auth.updateUser(uid, { disabled: true });
  // The extra second also ends a session that began in the current one.
  await revokeSessions({ ...context, now: Date.now() + SECOND_MS }, uid);
  await removeAllPushTokens(context.db, uid);
  await endSharing(context, uid);
}
