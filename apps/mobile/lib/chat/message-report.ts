import { messageCollection, type Message } from '@crosspaws/domain/chat/message';
import type { ReportTarget } from '@crosspaws/domain/moderation/abuse-report';

export function getMessageReportTarget({ id, senderId }: Message): ReportTarget {
  return { ownerId: senderId, collectionPath: messageCollection.path, documentId: id };
}
