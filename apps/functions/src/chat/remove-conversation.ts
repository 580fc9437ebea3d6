import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import type { ServerContext } from '../core/context';
import { getDocumentRef, iteratePages } from '../core/firestore';
import { removeOwnedMedia } from '../media/media-ownership';
import { queryMessages } from './chat-queries';

/**
 * Deletes the conversation with its messages and photos. The members go first, so that no message
 * arrives meanwhile, and the document last, so that a rerun completes an interrupted removal.
 */
export async function removeConversation(
  context: ServerContext,
  conversationId: string,
): Promise<void> {
  const { db } = context;
  const conversationRef = getDocumentRef(db, conversationCollection, conversationId);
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
