import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import { messageCollection } from '@crosspaws/domain/chat/message';
import type { Firestore } from 'firebase-admin/firestore';
import { getDocumentRef, queryByField } from '../core/firestore';

export function getConversationRef(db: Firestore, conversationId: string) {
  return getDocumentRef(db, conversationCollection, conversationId);
}

export function getMessageRef(db: Firestore, messageId: string) {
  return getDocumentRef(db, messageCollection, messageId);
}

/** Newest first. */
export function queryMessages(db: Firestore, conversationId: string) {
  return queryByField(db, messageCollection, 'conversationId', conversationId).orderBy(
    'sequence',
    'desc',
  );
}
