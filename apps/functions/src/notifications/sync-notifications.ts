import type {
  NotificationContent,
  NotificationType,
} from '@crosspaws/domain/notifications/content';
import {
  notificationCollection,
  type NotificationRecord,
  type NotificationTarget,
} from '@crosspaws/domain/notifications/notification';
import { forEachAsync, isEqual, pickBy, uniq } from 'es-toolkit';
import { GrpcStatus, type DocumentReference, type Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import {
  getCollection,
  hasGrpcStatus,
  iteratePages,
  listData,
  queryByField,
} from '../core/firestore';
import { consumeDailyQuota } from '../core/rate-limit';
import { updateMatches } from '../core/update-matches';
import {
  getRecordId,
  hashCause,
  notificationJobCollection,
  type NotificationJob,
} from './notification-job';

const WRITE_CONCURRENCY = 50;
/** Each can rewrite thousands of records. Past it, they keep their previous text. */
export const DAILY_REVISION_COUNT = 20;

/** Selects the notifications about `target` that match every other given field. */
interface CauseFilter {
  target: NotificationTarget;
  types?: NotificationType[];
  /** As given to `queueNotification`. Select a repeatable notification by its actor or recipient. */
  causeId?: string;
  actorId?: string;
}

interface RecipientFilter {
  recipientId?: string;
  /** The recipients who keep their notifications. */
  exceptRecipientIds?: string[];
}

type NotificationFilter = CauseFilter & RecipientFilter;
type ParamChanges = Partial<NotificationContent['params']>;

/** Clients choose ids, so `target.id` alone could match a record of another collection. */
function filterByCause<T extends NotificationJob | NotificationRecord>(
  query: Query<T, T>,
  { target, actorId }: CauseFilter,
) {
  const targetQuery = query
    .where('target.type', '==', target.type)
    .where('target.id', '==', target.id);
  return actorId ? targetQuery.where('actorId', '==', actorId) : targetQuery;
}

function matchesRecipient(
  { recipientId, exceptRecipientIds }: RecipientFilter,
  uid: string,
): boolean {
  return (recipientId ?? uid) === uid && !exceptRecipientIds?.includes(uid);
}

/** Must precede the change of the records: `reconcileFanOut` applies it to those written later. */
function updateJobs(
  { db }: ServerContext,
  filter: CauseFilter,
  getUpdate: (job: NotificationJob) => [fieldPath: string, value: unknown] | null,
): Promise<void> {
  const jobs = getCollection(db, notificationJobCollection);
  return updateMatches(filterByCause(jobs, filter), (transaction, job) => {
    const { type } = job.content;
    if (filter.types && !filter.types.includes(type)) return;
    if (filter.causeId && job.causeHash !== hashCause(type, filter.causeId)) return;
    const update = getUpdate(job);
    if (update) transaction.update(jobs.doc(job.id), ...update);
  });
}

async function forEachRecord(
  { db }: ServerContext,
  filter: NotificationFilter,
  handleRecord: (record: NotificationRecord, ref: DocumentReference) => Promise<unknown>,
): Promise<void> {
  const { types, recipientId, causeId } = filter;
  let query = filterByCause(getCollection(db, notificationCollection), filter);
  if (types) query = query.where('type', 'in', types);
  if (recipientId) query = query.where('recipientId', '==', recipientId);

  function isMatch({ id, type, recipientId: uid }: NotificationRecord): boolean {
    const matchesCause = !causeId || id === getRecordId(hashCause(type, causeId), uid);
    return matchesCause && matchesRecipient(filter, uid);
  }

  for await (const page of iteratePages(query)) {
    const matches = page.filter((snapshot) => isMatch(snapshot.data()));
    await forEachAsync(
      matches,
      async (snapshot) => {
        await handleRecord(snapshot.data(), snapshot.ref);
      },
      { concurrency: WRITE_CONCURRENCY },
    );
  }
}

/** Skips a record that was withdrawn since it was read. */
async function updateRecord(ref: DocumentReference, field: string, value: unknown): Promise<void> {
  try {
    await ref.update(field, value);
  } catch (error) {
    if (!hasGrpcStatus(error, GrpcStatus.NOT_FOUND)) throw error;
  }
}

function applyParamChanges({ params }: NotificationContent, changes: ParamChanges) {
  return { ...params, ...pickBy(changes, (_value, key) => key in params) };
}

async function reviseRecord(
  record: NotificationRecord,
  ref: DocumentReference,
  changes: ParamChanges,
): Promise<void> {
  const params = applyParamChanges(record, changes);
  if (!isEqual(params, record.params)) await updateRecord(ref, 'params', params);
}

/**
 * Deletes the matching inbox records, and stops their queued fan-outs and push retries. Call it
 * after the cause's removal commits, also when nothing changed, so that a retry completes it.
 */
export async function withdrawNotifications(
  context: ServerContext,
  filter: NotificationFilter,
): Promise<void> {
  const { recipientId, exceptRecipientIds } = filter;
  await updateJobs(context, filter, ({ audience }) => {
    if (!recipientId && !exceptRecipientIds) return ['isWithdrawn', true];
    const uids = audience.uids ?? exceptRecipientIds;
    return uids ? ['audience.uids', uids.filter((uid) => !matchesRecipient(filter, uid))] : null;
  });
  await forEachRecord(context, filter, (_record, ref) => ref.delete());
}

/** Replaces what the matching notifications quote, without a new push. It adds no param. */
export async function reviseNotifications(
  context: ServerContext,
  filter: CauseFilter,
  changes: ParamChanges,
): Promise<void> {
  await updateJobs(context, filter, ({ content }) => [
    'content.params',
    applyParamChanges(content, changes),
  ]);
  await forEachRecord(context, filter, (record, ref) => reviseRecord(record, ref, changes));
}

function consumeRevisionQuota(context: ServerContext, actorId: string): Promise<boolean> {
  return consumeDailyQuota(context, `notificationRevisions/${actorId}`, DAILY_REVISION_COUNT);
}

/** Like `reviseNotifications`, within the daily quota of `editorId`, for a target sent to an area. */
export async function reviseBroadcast(
  context: ServerContext,
  editorId: string,
  filter: CauseFilter,
  changes: ParamChanges,
): Promise<void> {
  if (!(await consumeRevisionQuota(context, editorId))) return;
  await reviseNotifications(context, filter, changes);
}

/** For a recipient who has lost access to several targets, such as the posts of a circle. */
export async function withdrawUnreadableNotifications(
  context: ServerContext,
  recipientId: string,
  type: NotificationTarget['type'],
  canRead: (targetId: string) => Promise<boolean>,
): Promise<void> {
  const ownRecords = queryByField(context.db, notificationCollection, 'recipientId', recipientId);
  const records = listData(await ownRecords.where('target.type', '==', type).get());
  for (const id of uniq(records.map(({ target }) => target.id))) {
    if (await canRead(id)) continue;
    await withdrawNotifications(context, { target: { type, id }, recipientId });
  }
}

export async function reviseActorName(
  context: ServerContext,
  actorId: string,
  actorName: string,
): Promise<void> {
  if (!(await consumeRevisionQuota(context, actorId))) return;
  for await (const page of iteratePages(
    queryByField(context.db, notificationCollection, 'actorId', actorId),
  )) {
    const staleRecords = page.filter((snapshot) => snapshot.data().actorName !== actorName);
    await forEachAsync(staleRecords, ({ ref }) => updateRecord(ref, 'actorName', actorName), {
      concurrency: WRITE_CONCURRENCY,
    });
  }
}

/** Applies to the records of `job` what was withdrawn or revised while its fan-out wrote them. */
export async function reconcileFanOut(context: ServerContext, job: NotificationJob): Promise<void> {
  const currentJob = (
    await getCollection(context.db, notificationJobCollection).doc(job.id).get()
  ).data();
  if (!currentJob || isEqual({ ...currentJob, isAdmitted: job.isAdmitted }, job)) return;

  const { target, content, audience, isWithdrawn } = currentJob;
  await forEachRecord(context, { target, types: [content.type] }, async (record, ref) => {
    if (record.id !== getRecordId(job.causeHash, record.recipientId)) return;
    const isInAudience = audience.uids?.includes(record.recipientId) ?? true;
    if (isWithdrawn || !isInAudience) await ref.delete();
    else await reviseRecord(record, ref, content.params);
  });
}
