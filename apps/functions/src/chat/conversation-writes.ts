import {
  buildDirectConversation,
  conversationCollection,
  getWalkConversationId,
  type Conversation,
} from '@crosspaws/domain/chat/conversation';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';

interface WalkConversation extends Pick<Conversation, 'title' | 'memberIds'> {
  walkId: string;
}

interface ConversationFields extends Pick<Conversation, 'id' | 'title' | 'memberIds'> {
  updatedAt?: number;
}

/** Needs no read: an increment of 0 keeps a stored number and sets an absent one to 0. */
function upsertConversation(
  { db }: ServerContext,
  transaction: Transaction,
  { id, title, memberIds, updatedAt }: ConversationFields,
): void {
  const storedOrZero = FieldValue.increment(0);
  const readState = { sequence: storedOrZero, unreadCount: storedOrZero };
  const fields = {
    id,
    title,
    memberIds,
    updatedAt: updatedAt ?? storedOrZero,
    lastSequence: storedOrZero,
    readStates: Object.fromEntries(memberIds.map((uid) => [uid, readState])),
  };
  transaction.set(getDocumentRef(db, conversationCollection, id), fields, { merge: true });
}

/** Puts the pair's conversation at the top of both chat lists, creating it if it is absent. */
export function writeDirectConversation(
  context: ServerContext,
  transaction: Transaction,
  firstUid: string,
  secondUid: string,
): void {
  upsertConversation(
    context,
    transaction,
    buildDirectConversation(firstUid, secondUid, context.now),
  );
}

/** Creates the walk's group chat, or replaces its title and members. */
export function writeWalkConversation(
  context: ServerContext,
  transaction: Transaction,
  { walkId, title, memberIds }: WalkConversation,
): void {
  upsertConversation(context, transaction, { id: getWalkConversationId(walkId), title, memberIds });
}
