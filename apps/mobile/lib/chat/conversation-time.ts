import type { Conversation } from '@crosspaws/domain/chat/conversation';

/** Sorts a conversation with an unsent message first, whatever the phone's clock says. */
export const OPTIMISTIC_UPDATED_AT = Date.UTC(2200, 0);

/** The time that the chat list shows. */
export function getActiveAt({ updatedAt, lastMessage }: Conversation): number {
  return updatedAt === OPTIMISTIC_UPDATED_AT && lastMessage ? lastMessage.sentAt : updatedAt;
}
