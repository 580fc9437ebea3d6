import type { InputOf } from '@crosspaws/domain/core/contract';
import {
  notificationCollection,
  type markNotificationsReadContract,
} from '@crosspaws/domain/notifications/notification';
import type { CallerContext } from '../core/context';
import { getDocumentRef, iteratePages, queryByField } from '../core/firestore';

/** Skips ids that are absent or another user's: a queued call can name a record that was pruned. */
async function markRecordsRead(
  { db, uid }: CallerContext,
  notificationIds: string[],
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

export async function markNotificationsRead(
  context: CallerContext,
  { notificationIds, maxCreatedAt }: InputOf<typeof markNotificationsReadContract>,
): Promise<void> {
  await markRecordsRead(context, notificationIds);
  if (maxCreatedAt === undefined) return;

  const unreadRecords = queryByField(context.db, notificationCollection, 'recipientId', context.uid)
    .where('isInInbox', '==', true)
    .where('isRead', '==', false);
  for await (const page of iteratePages(unreadRecords)) {
    const ids = page
      .filter((record) => record.data().createdAt <= maxCreatedAt)
      .map(({ id }) => id);
    if (ids.length > 0) await markRecordsRead(context, ids);
  }
}
