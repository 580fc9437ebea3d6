import {
  notificationCollection,
  type NotificationRecord,
} from '@crosspaws/domain/notifications/notification';
import { getCollection, listData } from '@crosspaws/functions/core/firestore';
import { getAdminDb } from './admin';
import type { TestOwner } from './owners';
import { waitUntil } from './wait-until';

export async function listInboxRecords(recipient: TestOwner, type: NotificationRecord['type']) {
  const notifications = getCollection(getAdminDb(), notificationCollection);
  const records = listData(await notifications.where('recipientId', '==', recipient.uid).get());
  return records.filter((record) => record.type === type);
}

/** Resolves to the recipient's notifications of `type`, once there is at least one. */
export async function waitForInboxRecords(recipient: TestOwner, type: NotificationRecord['type']) {
  await waitUntil(async () => (await listInboxRecords(recipient, type)).length > 0);
  return listInboxRecords(recipient, type);
}
