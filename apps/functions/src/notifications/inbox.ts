import type { InputOf } from '@crosspaws/domain/core/contract';
import type { NotificationType } from '@crosspaws/domain/notifications/content';
import {
  notificationCollection,
  type markNotificationsReadContract,
} from '@crosspaws/domain/notifications/notification';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext, ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { getRecordId, hashCause } from './notification-job';

interface RecordKey {
  type: NotificationType;
  causeId: string;
  recipientId: string;
}

/** Skips ids that are absent or another user's: a queued call can name a record that was pruned. */
export async function markNotificationsRead(
  { db, uid }: CallerContext,
  { notificationIds }: InputOf<typeof markNotificationsReadContract>,
): Promise<void> {
  const recordRefs = notificationIds.map((id) => getDocumentRef(db, notificationCollection, id));

  await db.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...recordRefs)) {
      const record = snapshot.data();
      if (record?.recipientId !== uid || record.isRead) continue;
      transaction.update(snapshot.ref, { isRead: true });
    }
  });
}

/** Deletes the record of a cause that was removed, because the record quotes its text. */
export function withdrawNotification(
  { db }: ServerContext,
  transaction: Transaction,
  { type, causeId, recipientId }: RecordKey,
): void {
  const recordId = getRecordId(hashCause(type, causeId), recipientId);
  transaction.delete(getDocumentRef(db, notificationCollection, recordId));
}
