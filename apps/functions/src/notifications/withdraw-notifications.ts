import type { NotificationType } from '@crosspaws/domain/notifications/content';
import {
  notificationCollection,
  type NotificationTarget,
} from '@crosspaws/domain/notifications/notification';
import type { Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { deleteMatches, getCollection, queryByField } from '../core/firestore';
import { hashCause, notificationJobCollection } from './notification-job';

/** Clients choose ids, so `target.id` alone could match a record of another collection. */
function filterByTarget<T extends { target: NotificationTarget }>(
  query: Query<T, T>,
  { type, id }: NotificationTarget,
) {
  return query.where('target.type', '==', type).where('target.id', '==', id);
}

/** Deletes every recipient's records about `target`, and the jobs that would create more. */
export async function withdrawTargetNotifications(
  { db }: ServerContext,
  target: NotificationTarget,
): Promise<void> {
  await deleteMatches(filterByTarget(getCollection(db, notificationJobCollection), target));
  await deleteMatches(filterByTarget(getCollection(db, notificationCollection), target));
}

/** For a cause that is removed before its fan-out has run. */
export function cancelQueuedNotification(
  { db }: ServerContext,
  type: NotificationType,
  causeId: string,
): Promise<void> {
  return deleteMatches(
    queryByField(db, notificationJobCollection, 'causeHash', hashCause(type, causeId)),
  );
}
