import {
  buildDirectConversation,
  conversationCollection,
  markConversationReadContract,
  parseConversationId,
  type Conversation,
} from '@crosspaws/domain/chat/conversation';
import {
  messageCollection,
  sendMessageContract,
  summarizeMessage,
  deleteMessageContract,
  type Message,
} from '@crosspaws/domain/chat/message';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeUpdate,
  listPhotoUploads,
  describeDeletion,
  type Change,
  type Write,
} from '../offline/write';
import { OPTIMISTIC_UPDATED_AT } from './conversation-time';
import { OPTIMISTIC_SEQUENCE } from './thread';

function listConversationUpdates(message: Message): Change[] {
  const { conversationId, senderId } = message;
  const fields = { lastMessage: summarizeMessage(message), updatedAt: OPTIMISTIC_UPDATED_AT };
  const update = describeUpdate(conversationCollection, conversationId, fields);
  const subject = parseConversationId(conversationId, senderId);
  if (subject?.type !== 'direct') return [update];

  // An optimistic creation has no effect where the conversation already exists.
  const conversation = buildDirectConversation(senderId, subject.otherUid, message.sentAt);
  return [describeCreation(conversationCollection, { ...conversation, ...fields }), update];
}

export function buildMessageCreation(fields: Omit<Message, 'sequence' | 'readBy'>): Write {
  const { id, conversationId, text, photoUrl } = fields;
  const message = { ...fields, sequence: OPTIMISTIC_SEQUENCE, readBy: [] };
  return buildCallWrite(
    sendMessageContract,
    { id, conversationId, text, photoUrl },
    {
      title: i18n.t(photoUrl ? 'writes.photo' : 'writes.message', { ns: 'chat' }),
      text,
      uploads: listPhotoUploads([photoUrl], 'private-photo'),
      optimisticUpdates: [
        describeCreation(messageCollection, message),
        ...listConversationUpdates(message),
      ],
    },
  );
}

export function buildMessageDeletion(messageId: string): Write {
  return buildCallWrite(
    deleteMessageContract,
    { messageId },
    {
      title: i18n.t('writes.delete', { ns: 'chat' }),
      optimisticUpdates: [describeDeletion(messageCollection, messageId)],
    },
  );
}

export function buildReadStateUpdate(
  { id, lastSequence, readStates }: Conversation,
  uid: string,
  sequence: number,
): Write {
  const laterMessageCount = Math.max(0, lastSequence - sequence);
  const unreadCount = Math.min(readStates[uid].unreadCount, laterMessageCount);
  const optimisticUpdate = describeUpdate(conversationCollection, id, {
    readStates: { ...readStates, [uid]: { sequence, unreadCount } },
  });
  return buildCallWrite(
    markConversationReadContract,
    { conversationId: id, sequence },
    {
      title: i18n.t('writes.markRead', { ns: 'chat' }),
      isSilent: true,
      optimisticUpdates: [optimisticUpdate],
    },
  );
}
