import type { NotificationRecord } from '@crosspaws/domain/notifications/notification';
import type { ListQuery } from '../../lib/firebase/live-query';
import {
  getInboxQuery,
  getUnreadNotificationsQuery,
} from '../../lib/notifications/notification-queries';
import { useHiddenContentStore } from '../../stores/hidden-content-store';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

/** Omits the notifications that would open content that the user reported. */
function useNotifications(query: ListQuery<NotificationRecord>) {
  const reports = useHiddenContentStore((state) => state.reports);
  const reportedAtById = new Map(
    [...reports.values()].map(({ documentId, createdAt }) => [documentId, createdAt]),
  );
  const list = useLiveList(query);
  // A later one stays, such as the cancellation of a walk that the reporter has joined.
  const items = list.items.filter(
    ({ target, createdAt }) => createdAt >= (reportedAtById.get(target.id) ?? 0),
  );
  return { ...list, items };
}

export function useInboxNotifications() {
  return useNotifications(getInboxQuery(useSession().uid));
}

export function useUnreadNotifications() {
  return useNotifications(getUnreadNotificationsQuery(useSession().uid));
}
