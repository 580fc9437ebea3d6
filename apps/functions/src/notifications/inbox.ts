import type { InputOf } from '@crosspaws/domain/core/contract';
import {
  notificationCollection,
  type markNotificationsReadContract,
} from '@crosspaws/domain/notifications/notification';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';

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
