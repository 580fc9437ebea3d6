import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { ServerContext } from '../core/context';
import { revokeIdTokens } from '../core/session-revocation';
import { removeAllPushTokens } from '../notifications/push-tokens';
import { endSharing } from '../presence/end-sharing';

/** Revokes every session, stops pushes and deletes Presence. The Auth user may be absent. */
export async function endSessions(context: ServerContext, uid: string): Promise<void> {
  // The extra second also ends a session that began in the current one.
  await revokeIdTokens({ ...context, now: Date.now() + SECOND_MS }, uid);
  // `assertPresenceSession` relies on this step.
  await endSharing(context, uid);
  await removeAllPushTokens(context.db, uid);
}

export async function disableAccount(context: ServerContext, uid: string): Promise<void> {
  await context.auth.updateUser(uid, { disabled: true });
  await context.auth.revokeRefreshTokens(uid);
  await endSessions(context, uid);
}
