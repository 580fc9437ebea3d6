import { DAY_MS } from '@crosspaws/domain/core/time';
import { movePoint } from '@crosspaws/domain/geo/point';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { enforceRateLimit } from '@crosspaws/functions/core/rate-limit';
import { deleteLostReport } from '@crosspaws/functions/lost-dogs/remove-lost-report';
import { dismissSighting } from '@crosspaws/functions/lost-dogs/remove-sighting';
import { retryLostAlert, updateLostReport } from '@crosspaws/functions/lost-dogs/save-lost-report';
import { DAILY_BROADCAST_COUNT } from '@crosspaws/functions/notifications/broadcast-quota';
import { readDocument } from '../../support/admin';
import { fanOutQueuedNotifications } from '../../support/fixtures/full-account';
import { createLostReport, createSighting } from '../../support/fixtures/lost-dogs';
import { listNotifications } from '../../support/fixtures/notifications';
import { isolateDatabase } from '../../support/isolated-database';
import { createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';

isolateDatabase();

let owner: TestOwner;

beforeEach(async () => {
  owner = await createOwner();
});

async function readAlertStatus(reportId: string) {
  return (await readDocument(lostReportCollection, reportId))?.alertStatus;
}

async function createWithheldReport() {
  const quota = { maxCount: DAILY_BROADCAST_COUNT, windowMs: DAY_MS };
  const quotaKey = `broadcasts/lost-dog-nearby/${owner.uid}`;
  const context = createTestContext();
  await enforceRateLimit(context, quotaKey, quota, DAILY_BROADCAST_COUNT);
  const report = await createLostReport(owner);
  await fanOutQueuedNotifications(context);
  return report;
}

describe('alertStatus', () => {
  test('is sending until the fan-out has run', async () => {
    const { id } = await createLostReport(owner);

    expect(await readAlertStatus(id)).toBe('sending');
  });

  test('is sent after the fan-out', async () => {
    const { id } = await createLostReport(owner);

    await fanOutQueuedNotifications();

    expect(await readAlertStatus(id)).toBe('sent');
  });

  test('is sending again after the report moves', async () => {
    const { id } = await createLostReport(owner);
    await fanOutQueuedNotifications();
    const changes = { lastSeenPoint: movePoint(owner.home, 2000, 0) };

    await updateLostReport(createCallerContext(owner.uid), { id, changes });

    expect(await readAlertStatus(id)).toBe('sending');
  });

  test('is withheld past the daily broadcast quota', async () => {
    const { id } = await createWithheldReport();

    expect(await readAlertStatus(id)).toBe('withheld');
  });

  test('is sent after a withheld alert is retried on the next day', async () => {
    const { id } = await createWithheldReport();
    const context = createCallerContext(owner.uid, { now: Date.now() + DAY_MS });

    await retryLostAlert(context, { reportId: id });
    await fanOutQueuedNotifications(context);

    expect(await readAlertStatus(id)).toBe('sent');
  });
});

describe('a notification that is still queued', () => {
  test('is not sent after its report is deleted', async () => {
    await createOwner({ home: owner.home });
    const { id: reportId } = await createLostReport(owner);

    await deleteLostReport(createCallerContext(owner.uid), { reportId });
    await fanOutQueuedNotifications();

    expect(await listNotifications(reportId)).toEqual([]);
  });

  test('is not sent after its sighting is withdrawn', async () => {
    const reporter = await createOwner();
    const report = await createLostReport(owner);
    const { id: sightingId } = await createSighting(reporter, report);

    await dismissSighting(createCallerContext(reporter.uid), { sightingId });
    await fanOutQueuedNotifications();

    expect(await listNotifications(report.id)).toEqual([]);
  });
});
