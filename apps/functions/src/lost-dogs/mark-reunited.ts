import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  lostReportCollection,
  type markReunitedContract,
} from '@crosspaws/domain/lost-dogs/lost-report';
import { sightingReporterCollection } from '@crosspaws/domain/lost-dogs/sighting';
import { uniq } from 'es-toolkit';
import type { CallerContext } from '../core/context';
import { getDocumentRef, listData, queryByField, requireData } from '../core/firestore';
import { invalidateArea } from '../gatherings/agenda-revisions';
import { queueNotification } from '../notifications/queue-notification';
import { withdrawNotifications } from '../notifications/sync-notifications';
import { getOpenReportLockRef } from './open-report-lock';

export async function markReunited(
  context: CallerContext,
  { reportId }: InputOf<typeof markReunitedContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const reportRef = getDocumentRef(db, lostReportCollection, reportId);

  await db.runTransaction(async (transaction) => {
    const report = requireData(await transaction.get(reportRef));
    if (report.ownerId !== uid) throw new CallableError('forbidden');
    if (report.status === 'reunited') return;

    // Every sighting updates the report, so none can commit between this read and the transaction.
    const reporters = listData(
      await queryByField(db, sightingReporterCollection, 'reportId', reportId).get(),
    );
    transaction.update(reportRef, { status: 'reunited', resolvedAt: now });
    transaction.delete(getOpenReportLockRef(db, report.dog.id));
    invalidateArea(db, transaction, 'reunited', report);
    queueNotification(context, transaction, {
      type: 'lost-dog-reunited',
      params: { dogName: report.dog.name },
      causeId: reportId,
      actorId: uid,
      target: { type: 'lost-report', id: reportId },
      audience: { uids: uniq(reporters.map(({ reporterId }) => reporterId)) },
    });
  });
  await withdrawNotifications(context, {
    target: { type: 'lost-report', id: reportId },
    types: ['lost-dog-nearby'],
  });
}
