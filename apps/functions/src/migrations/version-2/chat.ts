import { queryMessages } from '../../chat/chat-queries';
import type { Migration } from '../migration';

/** Adds `lastMessage.id`, by which the chat list hides a reported message. */
export const lastMessageIdMigration: Migration = {
  id: '2-last-message-id',
  collectionPath: 'conversations',
  async migrateDocument({ db }, { id, ref }) {
    await db.runTransaction(async (transaction) => {
      const conversation = await transaction.get(ref);
      const lastMessage = (await transaction.get(queryMessages(db, id).limit(1))).docs.at(0);
      if (lastMessage && conversation.get('lastMessage')) {
        transaction.update(ref, 'lastMessage.id', lastMessage.id);
      }
    });
  },
};
