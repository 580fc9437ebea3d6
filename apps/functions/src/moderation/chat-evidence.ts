import {
  conversationCollection,
  parseConversationId,
  type Conversation,
} from '@crosspaws/domain/chat/conversation';
import type { Message } from '@crosspaws/domain/chat/message';
import { queryMessages } from '../chat/chat-queries';
import type { CallerContext } from '../core/context';
import { fetchByIds, listData } from '../core/firestore';
import type { Evidence } from './abuse-report';
import { buildEvidence } from './evidence-reader';

const MAX_MESSAGE_COUNT = 50;

/** The other member's part of the latest messages. A walk's chat has no single author to report. */
export async function readConversationEvidence(
  { id }: Conversation,
  { db, uid }: CallerContext,
): Promise<Evidence | null> {
  const subject = parseConversationId(id, uid);
  if (subject?.type !== 'direct') return null;

  const snapshot = await queryMessages(db, id).limit(MAX_MESSAGE_COUNT).get();
  const messages = listData(snapshot)
    .filter(({ senderId }) => senderId === subject.otherUid)
    .reverse();
  return buildEvidence(
    subject.otherUid,
    messages.map(({ text }) => text),
    messages.map(({ photoUrl }) => photoUrl),
  );
}

export async function readMessageEvidence(
  { conversationId, senderId, text, photoUrl }: Message,
  { db, uid }: CallerContext,
): Promise<Evidence | null> {
  const [conversation] = await fetchByIds(db, conversationCollection, [conversationId]);
  if (!conversation?.memberIds.includes(uid)) return null;
  return buildEvidence(senderId, [text], [photoUrl]);
}
