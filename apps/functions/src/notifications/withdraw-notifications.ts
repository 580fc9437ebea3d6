import type { NotificationType } from '@crosspaws/domain/notifications/content';
import {
  notificationCollection,
  type NotificationTarget,
} from '@crosspaws/domain/notifications/notification';
import type { Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { deleteMatches, forEachMatch, getCollection, queryByField } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import {
  getRecordId,
  hashCause,
  notificationJobCollection,
  type NotificationJob,
} from './notification-job';

/** Clients choose ids, so `target.id` alone could match a record of another collection. */
function filterByTarget<T extends { target: NotificationTarget }>(
  query: Query<T, T>,
  { type, id }: NotificationTarget,
) {
  return query.where('target.type', '==', type).where('target.id', '==', id);
}

/** Must precede the deletion of the jobs' records, so that a running fan-out deletes the rest. */
function withdrawJobs(jobs: Query<NotificationJob, NotificationJob>): Promise<void> {
  return updateMatches(jobs, (transaction, { id }) => {
    const jobRef = getCollection(jobs.firestore, notificationJobCollection).doc(id);
    transaction.update(jobRef, { isWithdrawn: true });
  });
}

/** Deletes the records of `job` if it was withdrawn while its fan-out was writing them. */
export async function undoWithdrawnFanOut(
  { db }: ServerContext,
  job: NotificationJob,
): Promise<void> {
  const currentJob = (await getCollection(db, notificationJobCollection).doc(job.id).get()).data();
  if (!currentJob?.isWithdrawn) return;
  const records = getCollection(db, notificationCollection);
  await forEachMatch(filterByTarget(records, job.target), async ({ id, recipientId }) => {
    if (id === getRecordId(job.causeHash, recipientId)) await records.doc(id).delete();
  });
}

/** Deletes every recipient's records about `target`, and stops the jobs that would create more. */
export async function withdrawTargetNotifications(
  { db }: ServerContext,
  target: NotificationTarget,
): Promise<void> {
  await withdrawJobs(filterByTarget(getCollection(db, notificationJobCollection), target));
  await deleteMatches(filterByTarget(getCollection(db, notificationCollection), target));
}

/** For a cause that is removed before its fan-out has finished. */
export function cancelQueuedNotification(
  { db }: ServerContext,
  type: NotificationType,
  causeId: string,
): Promise<void> {
  return withdrawJobs(
    queryByField(db, notificationJobCollection, 'causeHash', hashCause(type, causeId)),
  );
}
