import { parseConversationId } from '@crosspaws/domain/chat/conversation';
import { useTranslation } from 'react-i18next';
import { DirectThread } from '../../components/chat/DirectThread';
import { WalkThread } from '../../components/chat/WalkThread';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useChatPushSuppression } from '../../hooks/chat/use-chat-push-suppression';
import { useSession } from '../../hooks/core/use-session';
import type { ScreenProps } from '../../navigation/route-params';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation(['chat', 'offline']);
  const { conversationId } = route.params;
  const subject = parseConversationId(conversationId, useSession().uid);
  useChatPushSuppression(conversationId);

  if (!subject) {
    return (
      <Screen title={t('title')}>
        <StateMessage icon="eye-off-outline" tone="neutral" title={t('offline:load.goneTitle')} />
      </Screen>
    );
  }
  // The key resets paging and read state when `navigate` replaces this screen's params.
  return subject.type === 'direct' ? (
    <DirectThread
      key={conversationId}
      conversationId={conversationId}
      otherUid={subject.otherUid}
    />
  ) : (
    <WalkThread key={conversationId} conversationId={conversationId} walkId={subject.walkId} />
  );
}
