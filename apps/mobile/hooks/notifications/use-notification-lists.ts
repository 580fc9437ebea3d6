import {
  getInboxQuery,
  getUnreadNotificationsQuery,
} from '../../lib/notifications/notification-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

export function useInboxNotifications() {
  return useLiveList(getInboxQuery(useSession().uid));
}

export function useUnreadNotifications() {
  return useLiveList(getUnreadNotificationsQuery(useSession().uid));
}
