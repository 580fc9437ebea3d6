import { messageCollection } from '@crosspaws/domain/chat/message';
import type { Firestore } from 'firebase-admin/firestore';
import { queryByField } from '../core/firestore';

/** Newest first. */
export function queryMessages(db: Firestore, conversationId: string) {
  return queryByField(db, messageCollection, 'conversationId', conversationId).orderBy(
    'sequence',
    'desc',
  );
}
