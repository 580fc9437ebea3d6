import type { NotificationContent } from '@crosspaws/domain/notifications/content';
import type { NotificationTarget } from '@crosspaws/domain/notifications/notification';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import {
  hashCause,
  hasPossibleRecipients,
  notificationJobCollection,
  type Audience,
  type NotificationJob,
} from './notification-job';

export type NotificationRequest = NotificationContent & {
  /** A recipient is notified once per `type` and `causeId`, however often it is queued. */
  causeId: string;
  /** Never notified. Null when no user is the cause, or when the actor's account is being deleted. */
  actorId: string | null;
  target: NotificationTarget;
  audience: Audience;
};

/** A `Transaction` or a `WriteBatch`. */
interface JobWriter {
  create(ref: DocumentReference<NotificationJob, NotificationJob>, job: NotificationJob): unknown;
}

/** Adds one write and no read to `writer`, so the notification commits atomically with its cause. */
export function queueNotification(
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
  writer: JobWriter,
  { causeId, actorId, target, audience, ...content }: NotificationRequest,
): void {
  if (!hasPossibleRecipients({ audience, actorId })) return;

  const jobRef = getCollection(db, notificationJobCollection).doc();
  // Parsing strips undeclared fields, so a whole document passed as `params` reaches no recipient.
  const job = notificationJobCollection.schema.parse({
    id: jobRef.id,
    causeHash: hashCause(content.type, causeId),
    actorId,
    content,
    target,
    audience,
    createdAt: now,
  });
  writer.create(jobRef, job);
}
