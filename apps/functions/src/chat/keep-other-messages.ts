import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import { messageCollection, summarizeMessage } from '@crosspaws/domain/chat/message';
import { getPairId } from '@crosspaws/domain/core/fields';
import type { Firestore } from 'firebase-admin/firestore';
import { getDocumentRef, iteratePages, listData, queryByField } from '../core/firestore';
import { hashText } from '../core/hash';
import { queryMessages } from './chat-queries';

/**
 * Moves what `senderId` wrote in a direct conversation to one that only they are in, because
 * `conversationId` contains the deleted member's uid. Idempotent.
 */
export async function keepOtherMessages(
  db: Firestore,
  conversationId: string,
  senderId: string,
): Promise<void> {
  // No profile has the hash as its id, so the app shows a deleted account and no message is accepted.
  const keptId = getPairId(senderId, hashText(conversationId));
  const messages = queryByField(db, messageCollection, 'conversationId', conversationId);
  for await (const page of iteratePages(messages.where('senderId', '==', senderId))) {
    const batch = db.batch();
    for (const { ref } of page) batch.update(ref, { conversationId: keptId, readBy: [] });
    await batch.commit();
  }

  const lastMessage = listData(await queryMessages(db, keptId).limit(1).get()).at(0);
  if (!lastMessage) return;
  await getDocumentRef(db, conversationCollection, keptId).set({
    id: keptId,
    memberIds: [senderId],
    title: null,
    updatedAt: lastMessage.sentAt,
    lastSequence: lastMessage.sequence,
    lastMessage: summarizeMessage(lastMessage),
    readStates: { [senderId]: { sequence: lastMessage.sequence, unreadCount: 0 } },
  });
}
