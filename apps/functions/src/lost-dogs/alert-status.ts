import { toPoint } from '@crosspaws/domain/geo/point';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { isEqual } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { notificationJobCollection, type NotificationJob } from '../notifications/notification-job';
import { withdrawTargetNotifications } from '../notifications/withdraw-notifications';

/** Stores the outcome of `job` in its report, unless the report has moved since it was queued. */
export async function recordAlertStatus(
  context: ServerContext,
  { id, content, target, audience }: NotificationJob,
  alertStatus: 'sent' | 'withheld',
): Promise<void> {
  if (content.type !== 'lost-dog-nearby' || !('center' in audience)) return;
  const reportRef = getDocumentRef(context.db, lostReportCollection, target.id);
  const isDeleted = await context.db.runTransaction(async (transaction) => {
    const report = (await transaction.get(reportRef)).data();
    if (!report) return true;
    // A duplicate invocation is not admitted after the first one has sent the alert.
    const isPending = report.alertStatus !== 'sent' && isEqual(toPoint(report), audience.center);
    if (isPending) transaction.update(reportRef, { alertStatus });
    return false;
  });
  // A deletion during the fan-out removed the job, but not the records that were written after it.
  if (
    isDeleted &&
    !(await getDocumentRef(context.db, notificationJobCollection, id).get()).exists
  ) {
    await withdrawTargetNotifications(context, target);
  }
}
