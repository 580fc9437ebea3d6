import {
  buildDirectConversation,
  getWalkConversationId,
  type Conversation,
} from '@crosspaws/domain/chat/conversation';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { iteratePages } from '../core/firestore';
import { removeOwnedMedia } from '../media/media-ownership';
import { getConversationRef, queryMessages } from './chat-queries';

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
  transaction.set(getConversationRef(db, id), fields, { merge: true });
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

/**
 * Deletes the conversation with its messages and photos. The members go first, so that no message
 * arrives meanwhile, and the document last, so that a rerun completes an interrupted removal.
 */
export async function removeConversation(
  context: ServerContext,
  conversationId: string,
): Promise<void> {
  const { db } = context;
  const conversationRef = getConversationRef(db, conversationId);
  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(conversationRef);
    if (snapshot.exists) transaction.update(conversationRef, { memberIds: [] });
  });

  for await (const page of iteratePages(queryMessages(db, conversationId))) {
    const messages = page.map((snapshot) => snapshot.data());
    await Promise.all(
      messages.map(({ senderId, photoUrl }) => removeOwnedMedia(context, senderId, [photoUrl])),
    );
    const batch = db.batch();
    for (const snapshot of page) batch.delete(snapshot.ref);
    await batch.commit();
  }
  await conversationRef.delete();
}
