import { HOUR_MS } from '@crosspaws/domain/core/time';
import { notificationCollection } from '@crosspaws/domain/notifications/notification';
import { forEachMatch, getCollection, iteratePages } from '@crosspaws/functions/core/firestore';
import { fanOutNotification } from '@crosspaws/functions/notifications/fan-out';
import { notificationJobCollection } from '@crosspaws/functions/notifications/notification-job';
import type { SeedContext } from '../seed-context';

const MAX_UNREAD_AGE_MS = 3 * HOUR_MS;

/** Marks the older notifications of the other features' seeds as read, so it runs after them. */
export async function seedFeature(seed: SeedContext): Promise<void> {
  const { db, now } = seed;
  // The trigger may not have reached every job yet, and a job can safely run twice.
  await forEachMatch(getCollection(db, notificationJobCollection), ({ id }) =>
    fanOutNotification(seed.getCallerContext('ana'), id),
  );

  const records = getCollection(db, notificationCollection);
  for await (const page of iteratePages(records.where('createdAt', '<', now - MAX_UNREAD_AGE_MS))) {
    const batch = db.batch();
    for (const { ref } of page) batch.update(ref, { isRead: true });
    await batch.commit();
  }
}
