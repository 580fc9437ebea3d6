import { HOUR_MS } from '@crosspaws/domain/core/time';
import { movePoint } from '@crosspaws/domain/geo/point';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import {
  deleteLostReportContract,
  lostReportCollection,
  updateLostReportContract,
} from '@crosspaws/domain/lost-dogs/lost-report';
import {
  dismissSightingContract,
  sightingCollection,
  updateSightingContract,
} from '@crosspaws/domain/lost-dogs/sighting';
import { readDocument } from '../../support/admin';
import { uploadTestPhoto } from '../../support/dev-server';
import {
  createLostReport,
  createSighting,
  type ReportInput,
} from '../../support/fixtures/lost-dogs';
import {
  listNotifications,
  listNotifiedUids,
  waitForFanOuts,
} from '../../support/fixtures/notifications';
import { isFileStored } from '../../support/media';
import { createOwner, type TestOwner } from '../../support/owners';

let owner: TestOwner;
let reporter: TestOwner;
let report: ReportInput;

beforeEach(async () => {
  owner = await createOwner();
  reporter = await createOwner({ home: movePoint(owner.home, 3000, 0) });
  report = await createLostReport(owner, { lastSeenAt: Date.now() - 2 * HOUR_MS });
});

describe('deleteLostReport', () => {
  test('lets the dog be reported again', async () => {
    await owner.call(deleteLostReportContract, { reportId: report.id });

    const { id } = await createLostReport(owner, { dogId: report.dogId });

    expect(await readDocument(lostReportCollection, id)).toBeDefined();
  });

  test("removes the report's notifications", async () => {
    expect(await listNotifications(report.id)).toHaveLength(1);

    await owner.call(deleteLostReportContract, { reportId: report.id });

    expect(await listNotifications(report.id)).toEqual([]);
  });

  test("rejects a caller who is not the dog's owner", async () => {
    await expect(
      reporter.call(deleteLostReportContract, { reportId: report.id }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('reportSighting', () => {
  test('rejects a seenAt before the loss', async () => {
    await expect(
      createSighting(reporter, report, { seenAt: report.lastSeenAt - HOUR_MS }),
    ).rejects.toMatchObject({ code: 'seen-before-loss' });
  });

  test('accepts a seenAt between the loss and a later last-seen point', async () => {
    const changes = { lastSeenPoint: movePoint(owner.home, 900, 0), lastSeenAt: Date.now() };
    await owner.call(updateLostReportContract, { id: report.id, changes });

    const { id } = await createSighting(reporter, report, { seenAt: Date.now() - HOUR_MS });

    expect(await readDocument(sightingCollection, id)).toBeDefined();
  });
});

describe('updateSighting', () => {
  test('changes only the given fields', async () => {
    const { id, point, seenAt } = await createSighting(reporter, report);

    await reporter.call(updateSightingContract, { id, changes: { note: 'By the lake' } });

    expect(await readDocument(sightingCollection, id)).toMatchObject({
      ...point,
      seenAt,
      note: 'By the lake',
    });
  });

  test("publishes a point at the reporter's home as an area", async () => {
    const { id } = await createSighting(reporter, report);

    await reporter.call(updateSightingContract, { id, changes: { point: reporter.home } });

    expect(await readDocument(sightingCollection, id)).toMatchObject(
      snapLastSeenPoint(reporter.home),
    );
  });

  test('removes a replaced photo', async () => {
    const photoUrl = await uploadTestPhoto(reporter);
    const { id } = await createSighting(reporter, report, { photoUrl });

    await reporter.call(updateSightingContract, { id, changes: { photoUrl: null } });

    expect(await isFileStored(photoUrl)).toBe(false);
  });

  test('rejects a seenAt before the loss', async () => {
    const { id } = await createSighting(reporter, report);
    const changes = { seenAt: report.lastSeenAt - HOUR_MS };

    await expect(reporter.call(updateSightingContract, { id, changes })).rejects.toMatchObject({
      code: 'seen-before-loss',
    });
  });

  test('rejects a caller who is not the reporter', async () => {
    const { id } = await createSighting(reporter, report);

    await expect(
      owner.call(updateSightingContract, { id, changes: { note: 'Forged' } }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('a sighting that its reporter withdraws', () => {
  test('is deleted', async () => {
    const { id: sightingId } = await createSighting(reporter, report);

    await reporter.call(dismissSightingContract, { sightingId });

    expect(await readDocument(sightingCollection, sightingId)).toBeUndefined();
  });

  test("leaves the owner's inbox", async () => {
    const { id: sightingId } = await createSighting(reporter, report);
    await waitForFanOuts(report.id);

    await reporter.call(dismissSightingContract, { sightingId });

    expect(await listNotifiedUids(report.id, 'lost-dog-sighting')).toEqual([]);
  });
});
