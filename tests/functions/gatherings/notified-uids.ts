import {
  notificationCollection,
  type NotificationRecord,
} from '@crosspaws/domain/notifications/notification';
import { getCollection, listData } from '@crosspaws/functions/core/firestore';
import { notificationJobCollection } from '@crosspaws/functions/notifications/notification-job';
import { getAdminDb } from '../../support/admin';
import { waitUntil } from '../../support/wait-until';

/** Waits for every fan-out about `targetId`, then lists one uid per notification of `type`. */
export async function listNotifiedUids(
  targetId: string,
  type: NotificationRecord['type'],
): Promise<string[]> {
  const jobs = getCollection(getAdminDb(), notificationJobCollection).where(
    'target.id',
    '==',
    targetId,
  );
  await waitUntil(async () => (await jobs.get()).empty);

  const notifications = getCollection(getAdminDb(), notificationCollection);
  const records = listData(await notifications.where('target.id', '==', targetId).get());
  return records.filter((record) => record.type === type).map(({ recipientId }) => recipientId);
}
