import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  assertSeenAfterLoss,
  sightingCollection,
  sightingReporterCollection,
  type updateSightingContract,
} from '@crosspaws/domain/lost-dogs/sighting';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { commitMediaEdit } from '../media/document-media';
import { assertOwnMedia } from '../media/media-ownership';
import { requirePastTime } from './past-time';
import { fetchSightingLocation } from './sighting-location';

export async function updateSighting(
  context: CallerContext,
  { id, changes }: InputOf<typeof updateSightingContract>,
): Promise<void> {
  const { db, uid, now } = context;
  assertOwnMedia(context, [changes.photoUrl ?? null]);
  const location = changes.point && (await fetchSightingLocation(context, uid, changes.point));
  const sightingRef = getDocumentRef(db, sightingCollection, id);
  const reporterRef = getDocumentRef(db, sightingReporterCollection, id);

  await commitMediaEdit(context, async (transaction) => {
    const reporter = requireData(await transaction.get(reporterRef));
    if (reporter.reporterId !== uid) throw new CallableError('forbidden');
    const sighting = requireData(await transaction.get(sightingRef));
    const reportRef = getDocumentRef(db, lostReportCollection, sighting.reportId);
    const report = requireData(await transaction.get(reportRef));

    const { note = sighting.note, photoUrl = reporter.photoUrl } = changes;
    const seenAt = requirePastTime(changes.seenAt ?? sighting.seenAt, now);
    if (seenAt !== sighting.seenAt) assertSeenAfterLoss(seenAt, report);
    transaction.update(sightingRef, { ...location, seenAt, note });
    transaction.update(reporterRef, { seenAt, photoUrl });
    return photoUrl === reporter.photoUrl ? null : reporter.photoUrl;
  });
}
