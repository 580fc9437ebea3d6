import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { getCountOptions } from '../../lib/i18n/list-count';
import { useUnreadConversationCount } from '../chat/use-conversations';
import { useUnreadNotifications } from './use-notification-lists';

/** The Chats tab holds the inbox, so its badge counts both. */
export function useChatsTabBadge() {
  const { t } = useTranslation('navigation');
  const chatCount = useUnreadConversationCount();
  const notifications = useUnreadNotifications();
  const labelParts = [
    t('tabs.Chats'),
    chatCount > 0 && t('unread.chats', { count: chatCount }),
    notifications.items.length > 0 && t('unread.notifications', getCountOptions(notifications)),
  ];

  return { count: chatCount + notifications.items.length, label: compact(labelParts).join(', ') };
}
