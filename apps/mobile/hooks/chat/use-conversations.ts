import type { Conversation } from '@crosspaws/domain/chat/conversation';
import { getConversationsQuery } from '../../lib/chat/chat-queries';
import { isConversationHidden } from '../../lib/chat/hidden-messages';
import type { Synced } from '../../lib/offline/pending-changes';
import { useHiddenContentStore } from '../../stores/hidden-content-store';
import { useLiveList, type LiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

/** Most recent first, without the reported conversations. */
export function useConversations(): LiveList<Synced<Conversation>> {
  const { uid } = useSession();
  const hiddenContent = useHiddenContentStore();
  const list = useLiveList(getConversationsQuery(uid));
  const items = list.items.filter((item) => !isConversationHidden(hiddenContent, item));
  return { ...list, items };
}

export function useUnreadConversationCount(): number {
  const { uid } = useSession();
  const { items } = useConversations();
  return items.filter(({ readStates }) => readStates[uid].unreadCount > 0).length;
}
