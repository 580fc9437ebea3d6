import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import { messageCollection } from '@crosspaws/domain/chat/message';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../core/firestore';

export function getConversationRef(db: Firestore, conversationId: string) {
  return getCollection(db, conversationCollection).doc(conversationId);
}

export function getMessageRef(db: Firestore, messageId: string) {
  return getCollection(db, messageCollection).doc(messageId);
}

/** Newest first. */
export function queryMessages(db: Firestore, conversationId: string) {
  return getCollection(db, messageCollection)
    .where('conversationId', '==', conversationId)
    .orderBy('sequence', 'desc');
}
