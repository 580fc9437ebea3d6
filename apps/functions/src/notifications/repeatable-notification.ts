import { DAY_MS } from '@crosspaws/domain/core/time';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { hashCause } from './notification-job';
import { queueNotification, type NotificationRequest } from './queue-notification';

export const MAX_DAILY_REPEAT_COUNT = 3;

/**
 * For a cause that a user can withdraw and renew, such as an invitation. Each call notifies again,
 * up to `MAX_DAILY_REPEAT_COUNT` times a day per `type` and `causeId`, so call it only when state
 * changed. It reads outside `transaction`, and may therefore follow that transaction's writes.
 */
export async function queueRepeatableNotification(
  context: Pick<ServerContext, 'db' | 'now'>,
  transaction: Transaction,
  request: NotificationRequest,
): Promise<void> {
  const dayIndex = Math.floor(context.now / DAY_MS);
  const dailyCauseId = `${request.causeId}/${dayIndex}`;
  const counterRef = context.db.collection('rateLimits').doc(hashCause(request.type, dailyCauseId));
  const count = Number((await counterRef.get()).get('count') ?? 0);
  if (count >= MAX_DAILY_REPEAT_COUNT) return;

  const deleteAt = Timestamp.fromMillis((dayIndex + 1) * DAY_MS);
  transaction.set(counterRef, { count: count + 1, deleteAt });
  // Concurrent calls read the same count, so they share a cause and notify once.
  queueNotification(context, transaction, { ...request, causeId: `${dailyCauseId}/${count}` });
}
