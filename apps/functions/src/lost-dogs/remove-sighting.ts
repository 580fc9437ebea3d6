import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import type {
  dismissSightingContract,
  SightingReporter,
} from '@crosspaws/domain/lost-dogs/sighting';
import type { CallerContext, ServerContext } from '../core/context';
import { iteratePages } from '../core/firestore';
import { removeOwnedMedia } from '../media/media-ownership';
import type { Query } from 'firebase-admin/firestore';
import { getLostReportRef, getSightingRef, getSightingReporterRef } from './lost-dog-queries';

/** Keeps the reporter's record, so that a late retry of `reportSighting` cannot restore the pin. */
async function unpublishSighting(
  context: ServerContext,
  { id, reportId, reporterId, photoUrl }: SightingReporter,
): Promise<void> {
  const { db } = context;
  const reportRef = getLostReportRef(db, reportId);
  await removeOwnedMedia(context, reporterId, [photoUrl]);

  await db.runTransaction(async (transaction) => {
    const sighting = await transaction.get(getSightingRef(db, id));
    if (!sighting.exists) return;
    const report = (await transaction.get(reportRef)).data();
    transaction.delete(sighting.ref);
    transaction.update(getSightingReporterRef(db, id), { photoUrl: null });
    if (report) transaction.update(reportRef, { sightingCount: report.sightingCount - 1 });
  });
}

export async function dismissSighting(
  context: CallerContext,
  { sightingId }: InputOf<typeof dismissSightingContract>,
): Promise<void> {
  const reporter = (await getSightingReporterRef(context.db, sightingId).get()).data();
  if (!reporter) return;
  if (reporter.ownerId !== context.uid) throw new CallableError('forbidden');
  await unpublishSighting(context, reporter);
}

export async function removeSighting(context: ServerContext, sightingId: string): Promise<void> {
  const reporter = (await getSightingReporterRef(context.db, sightingId).get()).data();
  if (reporter) await unpublishSighting(context, reporter);
}

/** Deletes both documents and the photo of each sighting that `reporters` matches. */
export async function deleteSightings(
  context: ServerContext,
  reporters: Query<SightingReporter, SightingReporter>,
): Promise<void> {
  for await (const page of iteratePages(reporters)) {
    for (const reporter of page) {
      await unpublishSighting(context, reporter.data());
      await reporter.ref.delete();
    }
  }
}
