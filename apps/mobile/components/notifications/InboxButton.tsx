import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useUnreadNotifications } from '../../hooks/notifications/use-notification-lists';
import { spacing } from '../../theme/tokens';
import { CountBadge } from '../ui/CountBadge';
import { IconButton } from '../ui/IconButton';

export function InboxButton() {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotifications().items.length;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? t('inbox.openUnread', { unreadCount }) : t('inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xs, end: -spacing.xs, pointerEvents: 'none' },
});
