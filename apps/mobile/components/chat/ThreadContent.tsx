import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadReceipt } from '../../hooks/chat/use-read-receipt';
import type { Thread } from '../../hooks/chat/use-thread';
import { LoadStateView } from '../offline/LoadStateView';
import { ScrollContent } from '../ui/ScrollContent';
import { StateMessage } from '../ui/StateMessage';
import { MessageList } from './MessageList';

interface ThreadContentProps {
  thread: Thread;
  isGroupChat: boolean;
  emptyMessage?: string;
}

export function ThreadContent({ thread, isGroupChat, emptyMessage }: ThreadContentProps) {
  const { t } = useTranslation('chat');
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  useReadReceipt(thread, isScrolledUp);

  if (thread.messages.length > 0 || thread.hasEarlier || thread.isLoadingEarlier) {
    return (
      <MessageList
        thread={thread}
        isGroupChat={isGroupChat}
        isScrolledUp={isScrolledUp}
        onScrolledUpChange={setIsScrolledUp}
      />
    );
  }
  return (
    <ScrollContent>
      {thread.loadState.status === 'ready' ? (
        <StateMessage icon="chat-outline" title={t('thread.emptyTitle')} message={emptyMessage} />
      ) : (
        <LoadStateView state={thread.loadState} />
      )}
    </ScrollContent>
  );
}
