import { useTranslation } from 'react-i18next';
import { useThread } from '../../hooks/chat/use-thread';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { MessageComposer } from './MessageComposer';
import { ThreadContent } from './ThreadContent';

interface WalkThreadProps {
  conversationId: string;
  walkId: string;
}

export function WalkThread({ conversationId, walkId }: WalkThreadProps) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const thread = useThread(conversationId);
  const { conversation, loadState } = thread;
  const title = conversation?.title ?? t('unnamedWalkTitle');
  // A cached absence proves nothing: the user's join may still be in the outbox.
  const isNonMember = !conversation && loadState.status === 'ready' && !loadState.isStale;

  function openWalk() {
    navigation.navigate('PlannedWalk', { walkId }, { pop: true });
  }

  if (isNonMember) {
    return (
      <Screen title={title}>
        <StateMessage
          icon="lock-outline"
          tone="neutral"
          title={t('thread.nonMemberTitle')}
          message={t('thread.nonMemberMessage')}
          action={{ label: t('thread.viewWalk'), onPress: openWalk }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      onTitlePress={openWalk}
      headerAction={<IconButton icon="walk" label={t('thread.viewWalk')} onPress={openWalk} />}
      footer={<MessageComposer conversationId={conversationId} />}
    >
      <ThreadContent thread={thread} isGroupChat emptyMessage={t('thread.walkEmptyMessage')} />
    </Screen>
  );
}
