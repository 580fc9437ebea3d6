import { conversationCollection, type Conversation } from '@crosspaws/domain/chat/conversation';
import {
  messageCollection,
  summarizeMessage,
  type deleteMessageContract,
  type Message,
} from '@crosspaws/domain/chat/message';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { mapValues, omit } from 'es-toolkit';
import type { CallerContext, ServerContext } from '../core/context';
import { fetchByIds, getDocumentRef, listData } from '../core/firestore';
import { removeOwnedMedia } from '../media/media-ownership';
import { keepWithdrawnText } from '../moderation/withdrawn-texts';
import { withdrawNotifications } from '../notifications/sync-notifications';
import { queryMessages } from './chat-queries';

function subtractUnreadMessage({ readStates }: Conversation, message: Message) {
  return mapValues(readStates, (readState, uid) => {
    const isUnread = uid !== message.senderId && readState.sequence < message.sequence;
    if (!isUnread) return readState;
    return { ...readState, unreadCount: Math.max(0, readState.unreadCount - 1) };
  });
}

/** Deletes the message and its photo, and corrects its conversation's preview and unread counts. */
export async function removeMessage(context: ServerContext, messageId: string): Promise<void> {
  const { db } = context;
  const messageRef = getDocumentRef(db, messageCollection, messageId);
  const message = (await messageRef.get()).data();
  if (!message) return;
  await removeOwnedMedia(context, message.senderId, [message.photoUrl]);
  const target = { type: 'conversation', id: message.conversationId } as const;
  await withdrawNotifications(context, { target, actorId: message.senderId, causeId: messageId });

  const conversationRef = getDocumentRef(db, conversationCollection, message.conversationId);
  await db.runTransaction(async (transaction) => {
    const [messageSnapshot, conversationSnapshot, newestMessages] = await Promise.all([
      transaction.get(messageRef),
      transaction.get(conversationRef),
      transaction.get(queryMessages(db, message.conversationId).limit(2)),
    ]);
    if (!messageSnapshot.exists) return;
    transaction.delete(messageRef);

    const conversation = conversationSnapshot.data();
    if (!conversation) return;
    const lastMessage = listData(newestMessages).find(({ id }) => id !== messageId);
    transaction.set(conversationRef, {
      ...omit(conversation, ['lastMessage']),
      ...(lastMessage && {
        lastMessage: summarizeMessage(lastMessage),
        updatedAt: lastMessage.sentAt,
      }),
      readStates: subtractUnreadMessage(conversation, message),
    });
  });
}

export async function deleteMessage(
  context: CallerContext,
  { messageId }: InputOf<typeof deleteMessageContract>,
): Promise<void> {
  const message = (await getDocumentRef(context.db, messageCollection, messageId).get()).data();
  if (!message) return;
  if (message.senderId !== context.uid) throw new CallableError('forbidden');
  const conversations = await fetchByIds(context.db, conversationCollection, [
    message.conversationId,
  ]);
  await keepWithdrawnText(context, message, conversations.at(0)?.memberIds ?? []);
  await removeMessage(context, messageId);
}
