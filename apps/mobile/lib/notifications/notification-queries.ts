import {
  MAX_MARKED_COUNT,
  notificationCollection,
  type NotificationRecord,
} from '@crosspaws/domain/notifications/notification';
import type { Filter, ListQuery } from '../firebase/live-query';

const PAGE_SIZE = 30;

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

/** Its limit exceeds the largest count that a badge shows. */
export function getUnreadNotificationsQuery(uid: string): ListQuery<NotificationRecord> {
  return {
    collection: notificationCollection,
    filters: [...getInboxFilters(uid), ['isRead', '==', false]],
    limit: MAX_MARKED_COUNT,
    cacheKey: 'notifications/unread',
  };
}
