import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  sightingCollection,
  sightingReporterCollection,
  type dismissSightingContract,
  type SightingReporter,
} from '@crosspaws/domain/lost-dogs/sighting';
import type { Query } from 'firebase-admin/firestore';
import type { CallerContext, ServerContext } from '../core/context';
import { forEachMatch, getDocumentRef, queryByField } from '../core/firestore';
import { removeOwnedMedia } from '../media/media-ownership';
import { withdrawNotifications } from '../notifications/sync-notifications';

/** Keeps the reporter's record, so that a late retry of `reportSighting` cannot restore the pin. */
async function deletePin(
  context: ServerContext,
  { id, reportId, reporterId, photoUrl }: SightingReporter,
): Promise<void> {
  const { db } = context;
  const reportRef = getDocumentRef(db, lostReportCollection, reportId);
  await removeOwnedMedia(context, reporterId, [photoUrl]);

  await db.runTransaction(async (transaction) => {
    const sighting = await transaction.get(getDocumentRef(db, sightingCollection, id));
    if (!sighting.exists) return;
    const report = (await transaction.get(reportRef)).data();
    transaction.delete(sighting.ref);
    transaction.update(getDocumentRef(db, sightingReporterCollection, id), { photoUrl: null });
    if (report) transaction.update(reportRef, { sightingCount: report.sightingCount - 1 });
  });
}

async function unpublishSighting(
  context: ServerContext,
  reporter: SightingReporter,
): Promise<void> {
  await withdrawNotifications(context, {
    target: { type: 'lost-report', id: reporter.reportId },
    actorId: reporter.reporterId,
    causeId: reporter.id,
  });
  await deletePin(context, reporter);
}

export async function dismissSighting(
  context: CallerContext,
  { sightingId }: InputOf<typeof dismissSightingContract>,
): Promise<void> {
  const reporterRef = getDocumentRef(context.db, sightingReporterCollection, sightingId);
  const reporter = (await reporterRef.get()).data();
  if (!reporter) return;
  const isAllowed = reporter.ownerId === context.uid || reporter.reporterId === context.uid;
  if (!isAllowed) throw new CallableError('forbidden');
  await unpublishSighting(context, reporter);
}

export async function removeSighting(context: ServerContext, sightingId: string): Promise<void> {
  const reporterRef = getDocumentRef(context.db, sightingReporterCollection, sightingId);
  const reporter = (await reporterRef.get()).data();
  if (reporter) await unpublishSighting(context, reporter);
}

/** Dismisses what each of the two owners has reported about the other's dogs. */
export async function dismissSightingsBetween(
  context: ServerContext,
  firstUid: string,
  secondUid: string,
): Promise<void> {
  function dismissSightings(ownerId: string, reporterId: string) {
    const reporters = queryByField(context.db, sightingReporterCollection, 'ownerId', ownerId);
    return forEachMatch(reporters.where('reporterId', '==', reporterId), (reporter) =>
      unpublishSighting(context, reporter),
    );
  }

  await dismissSightings(firstUid, secondUid);
  await dismissSightings(secondUid, firstUid);
}

/**
 * Deletes both documents and the photo of each sighting that `reporters` matches. The caller removes
 * their notifications in one query.
 */
export async function deleteSightings(
  context: ServerContext,
  reporters: Query<SightingReporter, SightingReporter>,
): Promise<void> {
  await forEachMatch(reporters, async (reporter) => {
    await deletePin(context, reporter);
    await getDocumentRef(context.db, sightingReporterCollection, reporter.id).delete();
  });
}
