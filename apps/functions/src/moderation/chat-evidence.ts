import {
  conversationCollection,
  parseConversationId,
  type Conversation,
} from '@crosspaws/domain/chat/conversation';
import type { Message } from '@crosspaws/domain/chat/message';
import { takeWhile } from 'es-toolkit';
import { queryMessages } from '../chat/chat-queries';
import type { CallerContext } from '../core/context';
import { fetchByIds, listData } from '../core/firestore';
import type { Evidence } from './abuse-report';
import { buildEvidence } from './evidence-reader';

const MAX_MESSAGE_COUNT = 200;
/** Keeps a report under Firestore's limit of 1 MiB, however long its messages are. */
const MAX_TEXT_BYTES = 500_000;

function takeWithinSizeLimit(messages: Message[]): Message[] {
  let byteCount = 0;
  return takeWhile(messages, ({ text }) => {
    byteCount += Buffer.byteLength(text);
    return byteCount <= MAX_TEXT_BYTES;
  });
}

/** The other member's part of the latest messages. A walk's chat has no single author to report. */
export async function readConversationEvidence(
  { id }: Conversation,
  { db, uid }: CallerContext,
): Promise<Evidence | null> {
  const subject = parseConversationId(id, uid);
  if (subject?.type !== 'direct') return null;

  const snapshot = await queryMessages(db, id).limit(MAX_MESSAGE_COUNT).get();
  const receivedMessages = listData(snapshot).filter(
    ({ senderId }) => senderId === subject.otherUid,
  );
  const messages = takeWithinSizeLimit(receivedMessages).reverse();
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
