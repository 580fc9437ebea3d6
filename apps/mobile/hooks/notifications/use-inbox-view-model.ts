import { buildInboxReadUpdate } from '../../lib/notifications/notification-writes';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';
import { useInboxNotifications, useUnreadNotifications } from './use-notification-lists';

export function useInboxViewModel() {
  const { outbox } = useSession();
  const { runAction } = useAction();
  const notifications = useInboxNotifications();
  const unread = useUnreadNotifications();
  const unreadIds = unread.items.map(({ id }) => id);

  return {
    notifications,
    unread,
    markAllRead: () => runAction(() => outbox.submitWrite(buildInboxReadUpdate(unreadIds))),
  };
}
