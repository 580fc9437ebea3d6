import { MINUTE_MS } from '@crosspaws/domain/core/time';
import {
  lostReportCollection,
  markReunitedContract,
} from '@crosspaws/domain/lost-dogs/lost-report';
import {
  dismissSightingContract,
  reportSightingContract,
  sightingCollection,
  sightingReporterCollection,
  updateSightingContract,
} from '@crosspaws/domain/lost-dogs/sighting';
import { readDocument } from '../../support/admin';
import { uploadTestPhoto } from '../../support/dev-server';
import {
  createLostReport,
  createSighting,
  type ReportInput,
} from '../../support/fixtures/lost-dogs';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { createBlock, createOwner, type TestOwner } from '../../support/owners';

let owner: TestOwner;
let reporter: TestOwner;
let report: ReportInput;

beforeEach(async () => {
  [owner, reporter] = await Promise.all([createOwner(), createOwner()]);
  report = await createLostReport(owner);
});

describe('reportSighting', () => {
  test('notifies the owner of each sighting', async () => {
    await createSighting(reporter, report);
    await createSighting(reporter, report);

    expect(await listNotifiedUids(report.id, 'lost-dog-sighting')).toEqual([owner.uid, owner.uid]);
  });

  test('publishes no field that identifies the reporter', async () => {
    const photoUrl = await uploadTestPhoto(reporter);

    const { id, point, seenAt, note } = await createSighting(reporter, report, { photoUrl });

    expect(await readDocument(sightingCollection, id)).toEqual({
      id,
      reportId: report.id,
      ...point,
      placeName: null,
      isArea: false,
      seenAt,
      note,
    });
  });

  test('counts a retried sighting once', async () => {
    const sighting = await createSighting(reporter, report);

    await reporter.call(reportSightingContract, sighting);

    expect(await readDocument(lostReportCollection, report.id)).toMatchObject({ sightingCount: 1 });
  });

  test('rejects a seenAt in the future', async () => {
    await expect(
      createSighting(reporter, report, { seenAt: Date.now() + 60 * MINUTE_MS }),
    ).rejects.toMatchObject({ code: 'date-in-future' });
  });

  test("caps seenAt when the phone's clock is slightly ahead", async () => {
    const { id } = await createSighting(reporter, report, { seenAt: Date.now() + MINUTE_MS });

    expect((await readDocument(sightingCollection, id))?.seenAt).toBeLessThanOrEqual(Date.now());
  });

  test('accepts a photo that follows in updateSighting', async () => {
    const sighting = await createSighting(reporter, report);
    const photoUrl = await uploadTestPhoto(reporter);

    await reporter.call(updateSightingContract, { id: sighting.id, changes: { photoUrl } });

    expect(await readDocument(sightingReporterCollection, sighting.id)).toMatchObject({ photoUrl });
  });

  test("rejects another user's photo", async () => {
    const photoUrl = await uploadTestPhoto(owner);

    await expect(createSighting(reporter, report, { photoUrl })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test("rejects the id of another user's sighting", async () => {
    const { id } = await createSighting(reporter, report);

    await expect(createSighting(owner, report, { id })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('rejects a blocked reporter', async () => {
    await createBlock(owner, reporter);

    await expect(createSighting(reporter, report)).rejects.toMatchObject({ code: 'blocked' });
  });

  test('rejects a sighting of a reunited dog', async () => {
    await owner.call(markReunitedContract, { reportId: report.id });

    await expect(createSighting(reporter, report)).rejects.toMatchObject({
      code: 'already-reunited',
    });
  });
});

describe('dismissSighting', () => {
  test('rejects an unrelated caller', async () => {
    const { id: sightingId } = await createSighting(reporter, report);
    const unrelatedOwner = await createOwner();

    await expect(
      unrelatedOwner.call(dismissSightingContract, { sightingId }),
    ).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('decrements sightingCount once when retried', async () => {
    const { id: sightingId } = await createSighting(reporter, report);

    await owner.call(dismissSightingContract, { sightingId });
    await owner.call(dismissSightingContract, { sightingId });

    expect(await readDocument(lostReportCollection, report.id)).toMatchObject({ sightingCount: 0 });
  });

  test('removes the photo', async () => {
    const photoUrl = await uploadTestPhoto(reporter);
    const { id: sightingId } = await createSighting(reporter, report, { photoUrl });

    await owner.call(dismissSightingContract, { sightingId });

    expect((await fetch(photoUrl)).status).toBe(404);
  });

  test('is not undone by a late retry of the sighting', async () => {
    const sighting = await createSighting(reporter, report);
    await owner.call(dismissSightingContract, { sightingId: sighting.id });

    await reporter.call(reportSightingContract, sighting);

    expect(await readDocument(sightingCollection, sighting.id)).toBeUndefined();
  });
});
