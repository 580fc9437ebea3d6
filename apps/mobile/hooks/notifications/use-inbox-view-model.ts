import { buildInboxReadUpdate } from '../../lib/notifications/notification-writes';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';
import { useInboxNotifications, useUnreadNotifications } from './use-notification-lists';

export function useInboxViewModel() {
  const { outbox } = useSession();
  const { runAction } = useAction();
  const notifications = useInboxNotifications();
  const unreadIds = useUnreadNotifications().items.map(({ id }) => id);

  return {
    notifications,
    unreadCount: unreadIds.length,
    markAllRead: () => runAction(() => outbox.submitWrite(buildInboxReadUpdate(unreadIds))),
  };
}
