import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { assertSessionActive } from '../core/session-revocation';
import type { SharingRecord } from './sharing-record';

/**
 * Like `assertSessionActive`, without its read during a period. Every revocation ends the period,
 * so a running one proves that the session which started it, and any later one, is active.
 */
export async function assertPresenceSession(
  context: CallerContext,
  { period }: SharingRecord,
  transaction?: Transaction,
): Promise<void> {
  const isProvedActive = context.signedInAt >= (period?.signedInAt ?? Infinity);
  if (!isProvedActive) await assertSessionActive(context, transaction);
}
