import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  assertSeenAfterLoss,
  buildSighting,
  sightingCollection,
  sightingReporterCollection,
  type reportSightingContract,
} from '@crosspaws/domain/lost-dogs/sighting';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { assertOwnMedia } from '../media/media-ownership';
import { assertCanContact } from '../moderation/contact-rules';
import { queueNotification } from '../notifications/queue-notification';
import { requirePastTime } from './past-time';
import { fetchSightingLocation } from './sighting-location';

export async function reportSighting(
  context: CallerContext,
  input: InputOf<typeof reportSightingContract>,
): Promise<void> {
  const { db, uid, now } = context;
  assertOwnMedia(context, [input.photoUrl]);
  const seenAt = requirePastTime(input.seenAt, now);
  const location = await fetchSightingLocation(context, uid, input.point);
  const reportRef = getDocumentRef(db, lostReportCollection, input.reportId);
  const sightingRef = getDocumentRef(db, sightingCollection, input.id);
  const reporterRef = getDocumentRef(db, sightingReporterCollection, input.id);

  await db.runTransaction(async (transaction) => {
    const savedReporter = (await transaction.get(reporterRef)).data();
    if (savedReporter?.reporterId === uid) return;
    if (savedReporter) throw new CallableError('forbidden');
    const report = requireData(await transaction.get(reportRef));
    if (report.status === 'reunited') throw new CallableError('already-reunited');
    assertSeenAfterLoss(seenAt, report);
    await assertCanContact(context, transaction, report.ownerId);

    const { sighting, reporter } = buildSighting({ ...input, seenAt }, report, uid);
    transaction.create(sightingRef, { ...sighting, ...location });
    transaction.create(reporterRef, reporter);
    transaction.update(reportRef, { sightingCount: report.sightingCount + 1 });
    queueNotification(context, transaction, {
      type: 'lost-dog-sighting',
      params: { dogName: report.dog.name },
      causeId: input.id,
      actorId: uid,
      target: { type: 'lost-report', id: report.id },
      audience: { uids: [report.ownerId] },
    });
  });
}
