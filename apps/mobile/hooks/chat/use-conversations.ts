import { parseConversationId, type Conversation } from '@crosspaws/domain/chat/conversation';
import { getConversationsQuery } from '../../lib/chat/chat-queries';
import type { Synced } from '../../lib/offline/pending-changes';
import { useLiveList, type LiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useBlockedUids } from '../moderation/use-blocked-uids';

/** Most recent first, without the direct conversations of blocked pairs. */
export function useConversations(): LiveList<Synced<Conversation>> {
  const { uid } = useSession();
  const blockedUids = useBlockedUids();
  const list = useLiveList(getConversationsQuery(uid));
  const items = list.items.filter(({ id }) => {
    const subject = parseConversationId(id, uid);
    return subject?.type !== 'direct' || !blockedUids.has(subject.otherUid);
  });
  return { ...list, items };
}

export function useUnreadConversationCount(): number {
  const { uid } = useSession();
  const { items } = useConversations();
  return items.filter(({ readStates }) => readStates[uid].unreadCount > 0).length;
}
