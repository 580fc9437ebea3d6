import { parseConversationId, type Conversation } from '@crosspaws/domain/chat/conversation';
import { useTranslation } from 'react-i18next';
import { isMessageHidden } from '../../lib/chat/hidden-messages';
import { useHiddenContentStore } from '../../stores/hidden-content-store';
import { useProfile } from '../account/use-profile';
import { useSession } from '../core/use-session';

/** The preview line of a conversation in the chat list. */
export function useLastMessageText({ id, lastMessage }: Conversation): string {
  const { t } = useTranslation('chat');
  const { uid } = useSession();
  const hiddenContent = useHiddenContentStore();
  const isGroupChat = parseConversationId(id, uid)?.type === 'walk';
  const sender = useProfile(isGroupChat && lastMessage ? lastMessage.senderId : null).document;

  if (!lastMessage) return t('thread.emptyTitle');
  if (isMessageHidden(hiddenContent, id, lastMessage)) return t('list.hiddenPreview');
  const text = lastMessage.text === '' ? t('message.photo') : lastMessage.text;
  if (lastMessage.senderId === uid) return t('list.ownPreview', { text });
  return sender ? t('list.groupPreview', { name: sender.displayName, text }) : text;
}
