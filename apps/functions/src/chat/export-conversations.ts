import type { Conversation } from '@crosspaws/domain/chat/conversation';
import { messageCollection } from '@crosspaws/domain/chat/message';
import { mapAsync, pick, sortBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { fetchDisplayNames } from '../account/display-names';
import { listData, queryByField } from '../core/firestore';

const QUERY_CONCURRENCY = 10;

/** Each conversation with every member's messages, oldest first, for the data download. */
export async function exportConversations(
  db: Firestore,
  conversations: Conversation[],
): Promise<unknown[]> {
  const threads = await mapAsync(
    conversations,
    async ({ id }) =>
      listData(await queryByField(db, messageCollection, 'conversationId', id).get()),
    { concurrency: QUERY_CONCURRENCY },
  );
  const namesByUid = await fetchDisplayNames(db, [
    ...conversations.flatMap(({ memberIds }) => memberIds),
    ...threads.flat().map(({ senderId }) => senderId),
  ]);
  return conversations.map((conversation, index) => ({
    ...pick(conversation, ['id', 'title', 'memberIds']),
    memberNames: conversation.memberIds.map((uid) => namesByUid.get(uid) ?? null),
    messages: sortBy(threads[index], ['sequence']).map((message) => ({
      senderName: namesByUid.get(message.senderId) ?? null,
      ...pick(message, ['senderId', 'sentAt', 'text', 'photoUrl']),
    })),
  }));
}
