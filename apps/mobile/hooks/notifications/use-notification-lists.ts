import type { NotificationRecord } from '@crosspaws/domain/notifications/notification';
import type { ListQuery } from '../../lib/firebase/live-query';
import {
  getInboxQuery,
  getUnreadNotificationsQuery,
} from '../../lib/notifications/notification-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useBlockedUids } from '../moderation/use-blocked-uids';

/** Omits what an owner caused before a block. */
function useVisibleNotifications(query: ListQuery<NotificationRecord>) {
  const list = useLiveList(query);
  const blockedUids = useBlockedUids();
  const items = list.items.filter(({ actorId }) => actorId === null || !blockedUids.has(actorId));
  return { ...list, items };
}

export function useInboxNotifications() {
  return useVisibleNotifications(getInboxQuery(useSession().uid));
}

export function useUnreadNotifications() {
  return useVisibleNotifications(getUnreadNotificationsQuery(useSession().uid));
}
