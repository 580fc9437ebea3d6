import {
  getInboxQuery,
  getUnreadNotificationsQuery,
} from '../../lib/notifications/notification-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useUnblockedList } from '../moderation/use-unblocked-list';

export function useInboxNotifications() {
  return useUnblockedList(useLiveList(getInboxQuery(useSession().uid)), 'actorId');
}

export function useUnreadNotifications() {
  return useUnblockedList(useLiveList(getUnreadNotificationsQuery(useSession().uid)), 'actorId');
}
