import { conversationCollection, parseConversationId } from '@crosspaws/domain/chat/conversation';
import { messageCollection } from '@crosspaws/domain/chat/message';
import { omit, without } from 'es-toolkit';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import {
  forEachMatch,
  getCollection,
  getDocumentRef,
  listData,
  queryByField,
} from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import type { UserDataHandler } from '../core/user-data';
import { exportConversations } from './export-conversations';
import { keepOtherMessages } from './keep-other-messages';
import { removeConversation } from './remove-conversation';
import { removeMessage } from './remove-message';

/** Unlike `memberIds`, `readStates` also covers the chats of walks that `uid` has left. */
function queryConversations(db: Firestore, uid: string) {
  const readSequencePath = new FieldPath('readStates', uid, 'sequence');
  return getCollection(db, conversationCollection).where(readSequencePath, '>=', 0);
}

export const chatUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const [conversations, messages] = await Promise.all([
      getCollection(db, conversationCollection).where('memberIds', 'array-contains', uid).get(),
      queryByField(db, messageCollection, 'senderId', uid).get(),
    ]);
    return {
      conversations: await exportConversations(db, listData(conversations)),
      messages: listData(messages),
    };
  },

  async deleteData(context, uid) {
    const { db } = context;
    const messages = getCollection(db, messageCollection);

    await forEachMatch(queryConversations(db, uid), async ({ id }) => {
      const subject = parseConversationId(id, uid);
      if (subject?.type !== 'direct') return;
      await keepOtherMessages(db, id, subject.otherUid);
      await removeConversation(context, id);
    });
    await updateMatches(queryConversations(db, uid), (transaction, conversation) => {
      transaction.set(getDocumentRef(db, conversationCollection, conversation.id), {
        ...conversation,
        memberIds: without(conversation.memberIds, uid),
        readStates: omit(conversation.readStates, [uid]),
      });
    });
    await forEachMatch(messages.where('senderId', '==', uid), ({ id }) =>
      removeMessage(context, id),
    );
    await updateMatches(messages.where('readBy', 'array-contains', uid), (transaction, message) => {
      transaction.update(messages.doc(message.id), { readBy: without(message.readBy, uid) });
    });
  },
};
