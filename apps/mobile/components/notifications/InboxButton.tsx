import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useUnreadNotifications } from '../../hooks/notifications/use-notification-lists';
import { formatListCount } from '../../lib/i18n/list-count';
import { BadgedIconButton } from '../ui/BadgedIconButton';

export function InboxButton() {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const unread = useUnreadNotifications();
  const count = unread.items.length;

  return (
    <BadgedIconButton
      icon="bell-outline"
      label={
        count > 0
          ? t('inbox.openUnread', { unreadCount: formatListCount(unread) })
          : t('inbox.title')
      }
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
