import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { toPoint } from '@crosspaws/domain/geo/point';
import {
  getLostAt,
  LOST_DOG_RADIUS_KM,
  lostReportCollection,
  NEW_REPORT_STATE,
  toLostDog,
  type createLostReportContract,
  type LostReport,
  type retryLostAlertContract,
  type updateLostReportContract,
} from '@crosspaws/domain/lost-dogs/lost-report';
import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { createOnce } from '../core/write-receipts';
import { requireOwnDog } from '../dogs/dog-queries';
import { invalidateArea } from '../gatherings/agenda-revisions';
import { assertHasProfile } from '../moderation/contact-rules';
import { queueNotification } from '../notifications/queue-notification';
import { reviseBroadcast } from '../notifications/sync-notifications';
import { getOpenReportLockRef } from './open-report-lock';
import { requirePastTime } from './past-time';
import { getPublishedArea } from './published-area';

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

export async function createLostReport(
  context: CallerContext,
  { id, dogId, lastSeenPoint, ...details }: InputOf<typeof createLostReportContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const target = { collection: lostReportCollection, id, ownerField: 'ownerId' } as const;
  await createOnce(context, target, async (transaction) => {
    await assertHasProfile(context, transaction);
    const dog = await requireOwnDog(context, transaction, dogId);
    const lock = await transaction.get(getOpenReportLockRef(db, dogId));
    if (lock.exists) throw new CallableError('already-reported-lost');

    const report: LostReport = {
      ...NEW_REPORT_STATE,
      ...details,
      ...getPublishedArea(context, lastSeenPoint),
      lastSeenAt: requirePastTime(details.lastSeenAt, now),
      id,
      ownerId: uid,
      dog: toLostDog(dog),
      createdAt: now,
    };
    transaction.create(lock.ref, { id: dogId });
    transaction.create(getDocumentRef(db, lostReportCollection, id), report);
    invalidateArea(db, transaction, 'missing', report);
    queueNearbyNotification(context, transaction, report);
  });
}

export async function updateLostReport(
  context: CallerContext,
  { id, changes }: InputOf<typeof updateLostReportContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const { lastSeenPoint, lastSeenAt, ...details } = changes;
  const reportRef = getDocumentRef(db, lostReportCollection, id);
  await db.runTransaction(async (transaction) => {
    const savedReport = requireData(await transaction.get(reportRef));
    if (savedReport.ownerId !== uid) throw new CallableError('forbidden');
    const report = {
      ...savedReport,
      ...details,
      ...(lastSeenPoint && getPublishedArea(context, lastSeenPoint)),
      ...(lastSeenAt !== undefined && { lastSeenAt: requirePastTime(lastSeenAt, now) }),
    };
    if (isEqual(report, savedReport)) return;
    if (savedReport.status === 'reunited') throw new CallableError('already-reunited');

    if (isEqual(toPoint(report), toPoint(savedReport))) {
      transaction.set(reportRef, report);
      return;
    }
    transaction.set(reportRef, {
      ...report,
      alertStatus: 'sending',
      lostAt: getLostAt(savedReport),
    });
    invalidateArea(db, transaction, 'missing', report);
    queueNearbyNotification(context, transaction, report);
  });
  if (!lastSeenPoint) return;
  await reviseBroadcast(
    context,
    uid,
    { target: { type: 'lost-report', id }, types: ['lost-dog-nearby'] },
    { areaName: getPublishedArea(context, lastSeenPoint).districtName },
  );
}

export async function retryLostAlert(
  context: CallerContext,
  { reportId }: InputOf<typeof retryLostAlertContract>,
): Promise<void> {
  const reportRef = getDocumentRef(context.db, lostReportCollection, reportId);
  await context.db.runTransaction(async (transaction) => {
    const report = requireData(await transaction.get(reportRef));
    if (report.ownerId !== context.uid) throw new CallableError('forbidden');
    if (report.status === 'reunited' || report.alertStatus !== 'withheld') return;
    transaction.update(reportRef, { alertStatus: 'sending' });
    queueNearbyNotification(context, transaction, report);
  });
}
