import type { Conversation, ConversationSubject } from '@crosspaws/domain/chat/conversation';
import type { NotificationContent } from '@crosspaws/domain/notifications/content';

/** A message with no `text` is a photo. */
export function getNotificationContent(
  subject: ConversationSubject,
  { title: placeName }: Conversation,
  text: string,
): NotificationContent {
  if (subject.type === 'direct') {
    if (text === '') return { type: 'direct-photo', params: {} };
    return { type: 'direct-message', params: { text } };
  }
  if (text === '') return { type: 'group-photo', params: { placeName } };
  return { type: 'group-message', params: { placeName, text } };
}
