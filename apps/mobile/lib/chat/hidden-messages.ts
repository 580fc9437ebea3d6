import {
  conversationCollection,
  parseConversationId,
  type Conversation,
  type MessageSummary,
} from '@crosspaws/domain/chat/conversation';
import { messageCollection } from '@crosspaws/domain/chat/message';
import { findReport, type HiddenContent } from '../moderation/hidden-content';

/** A reported conversation is listed again once it has a later message. */
export function isConversationHidden(
  hiddenContent: HiddenContent,
  { id, updatedAt }: Pick<Conversation, 'id' | 'updatedAt'>,
): boolean {
  const report = findReport(hiddenContent, conversationCollection.path, id);
  return report !== undefined && updatedAt <= report.createdAt;
}

/** A block hides messages only in a walk's chat: direct ones must remain available to report. */
export function isMessageHidden(
  hiddenContent: HiddenContent,
  conversationId: string,
  { id, senderId, sentAt }: MessageSummary,
): boolean {
  if (id !== null && findReport(hiddenContent, messageCollection.path, id)) return true;
  const report = findReport(hiddenContent, conversationCollection.path, conversationId);
  if (report?.ownerId === senderId && sentAt <= report.createdAt) return true;
  return (
    hiddenContent.blockedUids.has(senderId) &&
    parseConversationId(conversationId, senderId)?.type === 'walk'
  );
}
