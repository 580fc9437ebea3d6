import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  lostReportCollection,
  type deleteLostReportContract,
} from '@crosspaws/domain/lost-dogs/lost-report';
import { sightingReporterCollection } from '@crosspaws/domain/lost-dogs/sighting';
import type { CallerContext, ServerContext } from '../core/context';
import { getDocumentRef, queryByField } from '../core/firestore';
import { withdrawNotifications } from '../notifications/sync-notifications';
import { getOpenReportLockRef } from './open-report-lock';
import { deleteSightings } from './remove-sighting';

/** Deletes the sightings before the report, so that a rerun completes an interrupted removal. */
export async function removeLostReport(context: ServerContext, reportId: string): Promise<void> {
  const { db } = context;
  const reportRef = getDocumentRef(db, lostReportCollection, reportId);
  const reporters = queryByField(db, sightingReporterCollection, 'reportId', reportId);

  await deleteSightings(context, reporters);
  await db.runTransaction(async (transaction) => {
    const report = (await transaction.get(reportRef)).data();
    if (report?.status === 'missing') transaction.delete(getOpenReportLockRef(db, report.dog.id));
    transaction.delete(reportRef);
  });
  // A sighting can arrive until the report's deletion commits.
  await deleteSightings(context, reporters);
  await withdrawNotifications(context, { target: { type: 'lost-report', id: reportId } });
}

export async function deleteLostReport(
  context: CallerContext,
  { reportId }: InputOf<typeof deleteLostReportContract>,
): Promise<void> {
  const report = (await getDocumentRef(context.db, lostReportCollection, reportId).get()).data();
  if (report && report.ownerId !== context.uid) throw new CallableError('forbidden');
  await removeLostReport(context, reportId);
}
