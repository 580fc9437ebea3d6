import { useTranslation } from 'react-i18next';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { BadgedIconButton } from '../../components/ui/BadgedIconButton';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useConversations } from '../../hooks/chat/use-conversations';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useUnreadNotifications } from '../../hooks/notifications/use-notification-lists';
import { formatListCount } from '../../lib/i18n/list-count';

function InboxButton() {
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

export function ChatsScreen() {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const conversations = useConversations();

  return (
    <Screen title={t('title')} variant="tab" headerAction={<InboxButton />}>
      <LiveFlatList
        list={conversations}
        isGrouped
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={conversations.items.length}>
            <ConversationRow conversation={item} />
          </ListGroupItem>
        )}
        emptyState={
          <StateMessage
            icon="chat-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              label: t('list.emptyAction'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
            }}
          />
        }
      />
    </Screen>
  );
}
