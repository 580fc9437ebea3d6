import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { toPoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import {
  LOST_DOG_RADIUS_KM,
  lostReportCollection,
  NEW_REPORT_STATE,
  toLostDog,
  type LostReport,
  type saveLostReportContract,
} from '@crosspaws/domain/lost-dogs/lost-report';
import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { requireOwnDog } from '../dogs/dog-queries';
import { assertHasProfile } from '../moderation/contact-rules';
import { queueNotification } from '../notifications/queue-notification';
import { getOpenReportLockRef } from './open-report-lock';
import { requirePastTime } from './past-time';

type ReportInput = InputOf<typeof saveLostReportContract>;

/** The only reader of the exact `lastSeenPoint`: everything else derives from the snapped one. */
function getPublishedDetails({ regions, now }: CallerContext, input: ReportInput) {
  const point = snapLastSeenPoint(input.lastSeenPoint);
  return {
    ...toLocated(point),
    districtName: regions.getDistrict(point).name,
    lastSeenAt: requirePastTime(input.lastSeenAt, now),
    description: input.description,
    isChatEnabled: input.isChatEnabled,
  };
}

/** `causeId` is the report's id, so a second call reaches only owners who were not yet notified. */
function queueNearbyNotification(
  context: CallerContext,
  transaction: Transaction,
  report: LostReport,
): void {
  queueNotification(context, transaction, {
    type: 'lost-dog-nearby',
    params: { dogName: report.dog.name, areaName: report.districtName },
    causeId: report.id,
    actorId: report.ownerId,
    target: { type: 'lost-report', id: report.id },
    audience: { center: report, radiusKm: LOST_DOG_RADIUS_KM },
  });
}

async function createReport(
  context: CallerContext,
  transaction: Transaction,
  input: ReportInput,
): Promise<void> {
  const { db, uid, now } = context;
  await assertHasProfile(context, transaction);
  const dog = await requireOwnDog(context, transaction, input.dogId);
  const lock = await transaction.get(getOpenReportLockRef(db, dog.id));
  if (lock.exists) throw new CallableError('already-reported-lost');

  const report: LostReport = {
    ...NEW_REPORT_STATE,
    ...getPublishedDetails(context, input),
    id: input.id,
    ownerId: uid,
    dog: toLostDog(dog),
    createdAt: now,
  };
  transaction.create(lock.ref, { id: dog.id });
  transaction.create(getDocumentRef(db, lostReportCollection, report.id), report);
  queueNearbyNotification(context, transaction, report);
}

function editReport(
  context: CallerContext,
  transaction: Transaction,
  savedReport: LostReport,
  input: ReportInput,
): void {
  if (savedReport.ownerId !== context.uid) throw new CallableError('forbidden');
  if (savedReport.dog.id !== input.dogId) throw new CallableError('invalid-input');
  const report = { ...savedReport, ...getPublishedDetails(context, input) };
  if (isEqual(report, savedReport)) return;
  if (savedReport.status === 'reunited') throw new CallableError('already-reunited');
  transaction.set(getDocumentRef(context.db, lostReportCollection, report.id), report);

  const hasMoved = !isEqual(toPoint(report), toPoint(savedReport));
  if (hasMoved) queueNearbyNotification(context, transaction, report);
}

export async function saveLostReport(context: CallerContext, input: ReportInput): Promise<void> {
  await context.db.runTransaction(async (transaction) => {
    const reportRef = getDocumentRef(context.db, lostReportCollection, input.id);
    const savedReport = (await transaction.get(reportRef)).data();
    if (savedReport) editReport(context, transaction, savedReport, input);
    else await createReport(context, transaction, input);
  });
}
