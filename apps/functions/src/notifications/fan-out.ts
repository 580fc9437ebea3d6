import { profileCollection } from '@crosspaws/domain/account/profile';
import type { Settings } from '@crosspaws/domain/account/settings';
import { DAY_MS, HOUR_MS } from '@crosspaws/domain/core/time';
import { CATEGORY_BY_TYPE } from '@crosspaws/domain/notifications/content';
import {
  notificationCollection,
  type NotificationRecord,
} from '@crosspaws/domain/notifications/notification';
import { flatMapAsync } from 'es-toolkit';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getDocumentRef, hasGrpcStatus } from '../core/firestore';
import { recordAlertStatus } from '../lost-dogs/alert-status';
import { admitJob } from './broadcast-quota';
import { getRecordId, notificationJobCollection, type NotificationJob } from './notification-job';
import {
  createDeliveryClaim,
  postponeDeliveries,
  pushDeliveryCollection,
  sendDeliveries,
  type DeliveryClaim,
} from './push-delivery';
import { createPushMessage } from './push-message';
import { listActivePushTokens, type StoredPushToken } from './push-tokens';
import { iterateRecipientPages } from './recipients';
import { reconcileFanOut } from './sync-notifications';

const INBOX_RETENTION_MS = 30 * DAY_MS;
/** Ends while the rules still let anyone read the reunited report. */
const REUNION_RETENTION_MS = 7 * DAY_MS;
/** Outlasts the 24 hours for which a failed trigger is retried. */
const CHAT_RETENTION_MS = 2 * DAY_MS;
/** The inbox must not become a log of a friend's walks. */
const OUTING_RETENTION_MS = HOUR_MS;
const WRITE_CONCURRENCY = 50;

interface ResolvedJob extends NotificationJob {
  actorName: string | null;
}

/** `deleteAt` is the field of the collection's TTL policy, which needs no index. */
type StoredRecord = NotificationRecord & { deleteAt: Timestamp };

/** An announcement expires at its walk's start, so that no inbox records where a host has been. */
function getInboxDeleteAt({ content, createdAt }: NotificationJob): number {
  if (content.type === 'friend-out') return createdAt + OUTING_RETENTION_MS;
  if (content.type === 'lost-dog-reunited') return createdAt + REUNION_RETENTION_MS;
  const retainedUntil = createdAt + INBOX_RETENTION_MS;
  const isAnnouncement = content.type === 'walk-nearby' || content.type === 'walk-invited';
  return isAnnouncement ? Math.min(content.params.startAt, retainedUntil) : retainedUntil;
}

function createRecord(job: ResolvedJob, recipientId: string): StoredRecord {
  const { causeHash, actorId, actorName, content, target, createdAt } = job;
  const isInInbox = CATEGORY_BY_TYPE[content.type] !== 'chat';
  return {
    id: getRecordId(causeHash, recipientId),
    recipientId,
    actorId,
    actorName,
    ...content,
    target,
    isInInbox,
    isRead: false,
    createdAt,
    deleteAt: Timestamp.fromMillis(
      isInInbox ? getInboxDeleteAt(job) : createdAt + CHAT_RETENTION_MS,
    ),
  };
}

/**
 * Creates the record with its deliveries in one commit. The record's id is deterministic, so of all
 * the runs for one cause exactly one succeeds and receives the claims.
 */
async function storeRecord(
  { db, now }: ServerContext,
  job: ResolvedJob,
  recipient: Settings,
  tokens: StoredPushToken[],
): Promise<DeliveryClaim[]> {
  const record = createRecord(job, recipient.id);
  const message = createPushMessage(record, recipient);
  const claims = tokens
    .filter((token) => token.ownerId === recipient.id)
    .map((token) => createDeliveryClaim(record, message, token, now));

  const batch = db.batch();
  batch.create(getDocumentRef(db, notificationCollection, record.id), record);
  for (const { delivery } of claims) {
    batch.create(getDocumentRef(db, pushDeliveryCollection, delivery.id), delivery);
  }
  try {
    await batch.commit();
    return claims;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return [];
    throw error;
  }
}

/** Sends each page before it reads the next, so memory and the first push's delay are bounded. */
async function notifyRecipients(context: ServerContext, job: ResolvedJob): Promise<void> {
  let isOutage = false;
  for await (const recipients of iterateRecipientPages(context, job)) {
    const recipientIds = recipients.map((recipient) => recipient.id);
    const tokens = await listActivePushTokens(context, recipientIds);
    const claims = await flatMapAsync(
      recipients,
      (recipient) => storeRecord(context, job, recipient, tokens),
      { concurrency: WRITE_CONCURRENCY },
    );
    // Waiting for the timeout of every push would delay the inboxes of the later pages.
    if (isOutage) await postponeDeliveries(context, claims);
    else ({ isOutage } = await sendDeliveries(context, claims));
  }
}

/** Null when the actor has deleted their account since the job was queued. */
async function resolveJob(
  { db }: ServerContext,
  job: NotificationJob,
): Promise<ResolvedJob | null> {
  if (job.actorId === null) return { ...job, actorName: null };
  const actor = (await getDocumentRef(db, profileCollection, job.actorId).get()).data();
  return actor ? { ...job, actorName: actor.displayName } : null;
}

export async function fanOutNotification(context: ServerContext, jobId: string): Promise<void> {
  const jobRef = getDocumentRef(context.db, notificationJobCollection, jobId);
  const job = (await jobRef.get()).data();
  if (!job) return;

  const resolvedJob = job.isWithdrawn ? null : await resolveJob(context, job);
  const isAdmitted = resolvedJob !== null && (await admitJob(context, job));
  if (isAdmitted) await notifyRecipients(context, resolvedJob);
  await recordAlertStatus(context, job, isAdmitted ? 'sent' : 'withheld');
  await reconcileFanOut(context, job);
  await jobRef.delete();
}
