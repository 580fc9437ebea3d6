import { conversationCollection, type Conversation } from '@crosspaws/domain/chat/conversation';
import { messageCollection, type Message } from '@crosspaws/domain/chat/message';
import type { ListQuery } from '../firebase/live-query';

// These queries set `includesHidden`, because `hidden-messages.ts` decides what a chat hides.

const PAGE_SIZE = 30;
const MAX_MESSAGE_LIMIT = 50_000;

export function getConversationsQuery(uid: string): ListQuery<Conversation> {
  return {
    collection: conversationCollection,
    filters: [
      ['memberIds', 'array-contains', uid],
      ['updatedAt', '>=', 1],
    ],
    orderBy: ['updatedAt', 'desc'],
    limit: PAGE_SIZE,
    cacheKey: 'conversations',
    includesHidden: true,
  };
}

/**
 * A list query, because a denied listener ends: this one stays open, and empty, until a queued
 * join or a first message makes `uid` a member.
 */
export function getConversationQuery(conversationId: string, uid: string): ListQuery<Conversation> {
  return {
    collection: conversationCollection,
    filters: [
      ['memberIds', 'array-contains', uid],
      ['id', '==', conversationId],
    ],
    limit: 1,
    cacheKey: `conversations/${conversationId}`,
    includesHidden: true,
  };
}

/** Newest first. The rules deny it until the conversation exists. */
export function getMessagesQuery(conversationId: string): ListQuery<Message> {
  return {
    collection: messageCollection,
    filters: [['conversationId', '==', conversationId]],
    orderBy: ['sequence', 'desc'],
    limit: PAGE_SIZE,
    maxLimit: MAX_MESSAGE_LIMIT,
    cacheKey: `messages/${conversationId}`,
    includesHidden: true,
  };
}
