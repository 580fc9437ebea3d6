import {
  notificationCollection,
  type NotificationRecord,
} from '@crosspaws/domain/notifications/notification';
import type { Filter, ListQuery } from '../firebase/live-query';

const PAGE_SIZE = 30;
/** One more than a badge shows, and as many as one `markNotificationsRead` call accepts. */
const MAX_UNREAD_COUNT = 100;

function getInboxFilters(uid: string): Filter<NotificationRecord>[] {
  return [
    ['recipientId', '==', uid],
    ['isInInbox', '==', true],
  ];
}

export function getInboxQuery(uid: string): ListQuery<NotificationRecord> {
  return {
    collection: notificationCollection,
    filters: getInboxFilters(uid),
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
    cacheKey: 'notifications/inbox',
  };
}

export function getUnreadNotificationsQuery(uid: string): ListQuery<NotificationRecord> {
  return {
    collection: notificationCollection,
    filters: [...getInboxFilters(uid), ['isRead', '==', false]],
    limit: MAX_UNREAD_COUNT,
    cacheKey: 'notifications/unread',
  };
}
