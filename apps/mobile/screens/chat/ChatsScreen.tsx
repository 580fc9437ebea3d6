import { useTranslation } from 'react-i18next';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { InboxButton } from '../../components/notifications/InboxButton';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useConversations } from '../../hooks/chat/use-conversations';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';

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
