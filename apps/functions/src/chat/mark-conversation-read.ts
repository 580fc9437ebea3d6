import {
  conversationCollection,
  type markConversationReadContract,
} from '@crosspaws/domain/chat/conversation';
import { messageCollection } from '@crosspaws/domain/chat/message';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { partition } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef, listData } from '../core/firestore';
import { queryMessages } from './chat-queries';

/** Bounds the transaction. Older messages count as read, but their `readBy` is not updated. */
const MAX_UPDATED_MESSAGE_COUNT = 200;

export async function markConversationRead(
  { db, uid }: CallerContext,
  input: InputOf<typeof markConversationReadContract>,
): Promise<void> {
  const conversationRef = getDocumentRef(db, conversationCollection, input.conversationId);

  await db.runTransaction(async (transaction) => {
    const conversation = (await transaction.get(conversationRef)).data();
    if (!conversation?.memberIds.includes(uid)) return;
    const sequence = Math.min(input.sequence, conversation.lastSequence);
    const previousSequence = conversation.readStates[uid].sequence;
    if (sequence <= previousSequence) return;

    const newMessages = await transaction.get(
      queryMessages(db, conversation.id)
        .where('sequence', '>', previousSequence)
        .limit(MAX_UPDATED_MESSAGE_COUNT),
    );
    const [readMessages, unreadMessages] = partition(
      listData(newMessages).filter((message) => message.senderId !== uid),
      (message) => message.sequence <= sequence,
    );
    for (const { id } of readMessages) {
      transaction.update(getDocumentRef(db, messageCollection, id), {
        readBy: FieldValue.arrayUnion(uid),
      });
    }
    const readState = { sequence, unreadCount: unreadMessages.length };
    transaction.set(conversationRef, { readStates: { [uid]: readState } }, { merge: true });
  });
}
