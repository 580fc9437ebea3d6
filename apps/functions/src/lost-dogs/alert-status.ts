import { toPoint } from '@crosspaws/domain/geo/point';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { isEqual } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import type { NotificationJob } from '../notifications/notification-job';

/** Stores the outcome of `job` in its report, unless the report has moved since it was queued. */
export async function recordAlertStatus(
  { db }: ServerContext,
  { content, target, audience }: NotificationJob,
  alertStatus: 'sent' | 'withheld',
): Promise<void> {
  if (content.type !== 'lost-dog-nearby' || !('center' in audience)) return;
  const reportRef = getDocumentRef(db, lostReportCollection, target.id);
  await db.runTransaction(async (transaction) => {
    const report = (await transaction.get(reportRef)).data();
    // A duplicate invocation is not admitted after the first one has sent the alert.
    if (!report || report.alertStatus === 'sent') return;
    if (isEqual(toPoint(report), audience.center)) transaction.update(reportRef, { alertStatus });
  });
}
