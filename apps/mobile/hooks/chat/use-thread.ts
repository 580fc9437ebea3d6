import { messageCollection } from '@crosspaws/domain/chat/message';
import { useStore } from 'zustand';
import { getConversationQuery, getMessagesQuery } from '../../lib/chat/chat-queries';
import { isMessageHidden } from '../../lib/chat/hidden-messages';
import { appendOptimisticMessages, OPTIMISTIC_SEQUENCE } from '../../lib/chat/thread';
import { applyPendingChanges } from '../../lib/offline/pending-changes';
import { useHiddenContentStore } from '../../stores/hidden-content-store';
import type { LoadState } from '../core/use-listener';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

/** A conversation with its loaded and unsent messages, oldest first. It may not exist yet. */
export function useThread(conversationId: string) {
  const { uid, outbox } = useSession();
  const hiddenContent = useHiddenContentStore();
  const conversationList = useLiveList(getConversationQuery(conversationId, uid));
  const conversation = conversationList.items.at(0);
  const hasStoredMessages = conversation !== undefined && conversation.lastSequence > 0;
  const messageList = useLiveList(hasStoredMessages ? getMessagesQuery(conversationId) : null);

  const storedMessages = messageList.items
    .filter(({ sequence }) => sequence !== OPTIMISTIC_SEQUENCE)
    .reverse();
  const optimisticMessages = applyPendingChanges(
    messageCollection,
    [],
    useStore(outbox.store),
  ).filter((message) => message.conversationId === conversationId);
  const loadState: LoadState = hasStoredMessages ? messageList : conversationList;

  return {
    conversation,
    loadState,
    messages: appendOptimisticMessages(storedMessages, optimisticMessages).filter(
      (message) => !isMessageHidden(hiddenContent, conversationId, message),
    ),
    lastLoadedSequence: storedMessages.at(-1)?.sequence ?? 0,
    hasEarlier: messageList.hasMore,
    isLoadingEarlier: messageList.isLoadingMore,
    loadEarlier: messageList.loadMore,
  };
}

export type Thread = ReturnType<typeof useThread>;
