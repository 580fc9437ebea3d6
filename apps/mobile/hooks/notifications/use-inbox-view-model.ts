import { buildInboxReadUpdate } from '../../lib/notifications/notification-writes';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';
import { useInboxNotifications, useUnreadNotifications } from './use-notification-lists';

export function useInboxViewModel() {
  const { outbox } = useSession();
  const { runAction } = useAction();
  const notifications = useInboxNotifications();
  const unread = useUnreadNotifications();

  /** `unread` is capped. `maxCreatedAt` covers the rest, but not what arrives after the tap. */
  function markAllRead() {
    const loadedRecords = [...notifications.items, ...unread.items];
    const write = buildInboxReadUpdate({
      notificationIds: unread.items.map(({ id }) => id),
      maxCreatedAt: Math.max(...loadedRecords.map(({ createdAt }) => createdAt)),
    });
    return runAction(() => outbox.submitWrite(write));
  }

  return { notifications, unread, markAllRead };
}
