import { useTranslation } from 'react-i18next';
import { NotificationPermissionNotice } from '../../components/notifications/NotificationPermissionNotice';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListHeader } from '../../components/ui/ListHeader';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StateMessage } from '../../components/ui/StateMessage';
import { useNow } from '../../hooks/core/use-now';
import { useInboxViewModel } from '../../hooks/notifications/use-inbox-view-model';
import { formatListCount } from '../../lib/i18n/list-count';
import type { ScreenProps } from '../../navigation/route-params';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation('notifications');
  const now = useNow();
  const { notifications, unread, markAllRead } = useInboxViewModel();
  const rowCount = notifications.items.length;
  const openPreferences = () => navigation.navigate('NotificationPreferences');

  const readStateLabel =
    unread.items.length > 0 ? (
      <SectionLabel
        title={t('inbox.unreadCount', { unreadCount: formatListCount(unread) })}
        action={{ label: t('inbox.markAllRead'), onPress: markAllRead }}
      />
    ) : (
      <SectionLabel title={t('inbox.allRead')} />
    );

  return (
    <Screen
      title={t('inbox.title')}
      headerAction={
        <IconButton icon="tune-variant" label={t('preferences.open')} onPress={openPreferences} />
      }
    >
      <LiveFlatList
        isGrouped
        list={notifications}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={rowCount}>
            <NotificationRow notification={item} now={now} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <ListHeader isGrouped>
            <NotificationPermissionNotice />
            {rowCount > 0 && readStateLabel}
          </ListHeader>
        }
        emptyState={
          <StateMessage
            icon="bell"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            action={{ label: t('inbox.emptyAction'), onPress: openPreferences }}
          />
        }
      />
    </Screen>
  );
}
