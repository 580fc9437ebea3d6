import { HOUR_MS } from '@crosspaws/domain/core/time';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { movePoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import {
  createLostReportContract,
  lostReportCollection,
  markReunitedContract,
  updateLostReportContract,
} from '@crosspaws/domain/lost-dogs/lost-report';
import { syncLostDogsDog } from '@crosspaws/functions/lost-dogs/dog-references';
import { removeLostReport } from '@crosspaws/functions/lost-dogs/remove-lost-report';
import * as handlers from '@crosspaws/functions/lost-dogs/save-lost-report';
import { Transaction } from 'firebase-admin/firestore';
import { getAdminDb, readDocument } from '../../support/admin';
import { dumpCollections } from '../../support/collection-dump';
import {
  createLostReport,
  createSighting,
  prepareReportInput,
} from '../../support/fixtures/lost-dogs';
import { listNotifiedUids, waitForFanOuts } from '../../support/fixtures/notifications';
import { createDog, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';

let owner: TestOwner;
let otherOwner: TestOwner;

function readReport({ id }: { id: string }) {
  return readDocument(lostReportCollection, id);
}

beforeAll(async () => {
  [owner, otherOwner] = await Promise.all([createOwner(), createOwner()]);
});

afterEach(() => jest.restoreAllMocks());

describe('the audience of a report that is sent twice', () => {
  let nearOwner: TestOwner;
  let farOwner: TestOwner;
  let notifiedUids: string[];

  beforeAll(async () => {
    const poster = await createOwner();
    nearOwner = await createOwner({ home: movePoint(poster.home, 4900, 40) });
    farOwner = await createOwner({ home: movePoint(poster.home, 7000, 40) });
    const input = await prepareReportInput(poster);
    await poster.call(createLostReportContract, input);
    await poster.call(createLostReportContract, input);
    notifiedUids = await listNotifiedUids(input.id, 'lost-dog-nearby');
  });

  test('includes an owner who lives 4.9 km away once', () => {
    expect(notifiedUids.filter((uid) => uid === nearOwner.uid)).toHaveLength(1);
  });

  test('excludes an owner who lives 7 km away', () => {
    expect(notifiedUids).not.toContain(farOwner.uid);
  });
});

test('notifies only the owners who are newly in range when an edit moves a report', async () => {
  const poster = await createOwner();
  const [nearOwner, farOwner] = await Promise.all([
    createOwner({ home: movePoint(poster.home, 2000, 40) }),
    createOwner({ home: movePoint(poster.home, 7000, 40) }),
  ]);
  const report = await createLostReport(poster);

  await poster.call(updateLostReportContract, {
    id: report.id,
    changes: { lastSeenPoint: movePoint(poster.home, 4000, 40) },
  });

  const notifiedUids = await listNotifiedUids(report.id, 'lost-dog-nearby');
  expect(notifiedUids.sort()).toEqual([nearOwner.uid, farOwner.uid].sort());
});

describe('the last-seen point', () => {
  test('is stored snapped', async () => {
    const report = await readReport(await createLostReport(owner));

    expect(report).toMatchObject(toLocated(snapLastSeenPoint(owner.home)));
  });

  test('is exact in neither the report nor the notification job', async () => {
    const createDocument = jest.spyOn(Transaction.prototype, 'create');

    await createLostReport(owner);

    const documents = createDocument.mock.calls.map(([, document]) => document);
    expect(documents).toContainEqual(
      expect.objectContaining({ audience: { center: snapLastSeenPoint(owner.home), radiusKm: 5 } }),
    );
    expect(JSON.stringify(documents)).not.toContain(`"lat":${owner.home.lat},`);
  });

  test('is snapped before it names the district', async () => {
    const context = createCallerContext(owner.uid);
    const getDistrict = jest.spyOn(context.regions, 'getDistrict');

    await handlers.createLostReport(context, await prepareReportInput(owner));

    expect(getDistrict.mock.calls).toEqual([[snapLastSeenPoint(owner.home)]]);
  });
});

describe('createLostReport', () => {
  test('keeps one of two simultaneous reports for a dog', async () => {
    const { id: dogId } = await createDog(owner);

    const results = await Promise.allSettled([
      createLostReport(owner, { dogId }),
      createLostReport(owner, { dogId }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'already-reported-lost' } },
    ]);
  });

  test('accepts a new report for a dog that was reunited', async () => {
    const { id, dogId } = await createLostReport(owner);
    await owner.call(markReunitedContract, { reportId: id });

    const secondReport = await createLostReport(owner, { dogId });

    expect(await readReport(secondReport)).toMatchObject({ status: 'missing' });
  });

  test('accepts a new report for a dog whose report was removed', async () => {
    const { id, dogId } = await createLostReport(owner);
    await removeLostReport(createTestContext(), id);

    const secondReport = await createLostReport(owner, { dogId });

    expect(await readReport(secondReport)).toMatchObject({ status: 'missing' });
  });

  test('keeps sightingCount through an edit', async () => {
    const report = await createLostReport(owner);
    await createSighting(otherOwner, report);

    await owner.call(updateLostReportContract, {
      id: report.id,
      changes: { description: 'No collar' },
    });

    expect(await readReport(report)).toMatchObject({ description: 'No collar', sightingCount: 1 });
  });

  test('rejects the id of a report by another user', async () => {
    const report = await createLostReport(owner);

    await expect(otherOwner.call(createLostReportContract, report)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test("rejects another owner's dog", async () => {
    const { id: dogId } = await createDog(otherOwner);

    await expect(createLostReport(owner, { dogId })).rejects.toMatchObject({
      code: 'dog-not-found',
    });
  });

  test('rejects a lastSeenAt in the future', async () => {
    await expect(
      createLostReport(owner, { lastSeenAt: Date.now() + HOUR_MS }),
    ).rejects.toMatchObject({ code: 'date-in-future' });
  });

  test.each([{ status: 'reunited' }, { ownerId: 'carla' }])(
    'rejects the forged field %o',
    async (forgery) => {
      const input = { ...(await prepareReportInput(owner)), ...forgery };

      await expect(owner.call(createLostReportContract, input)).rejects.toMatchObject({
        code: 'invalid-input',
      });
    },
  );
});

describe('markReunited', () => {
  test('rejects a caller who is not the owner', async () => {
    const { id: reportId } = await createLostReport(owner);

    await expect(otherOwner.call(markReunitedContract, { reportId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('notifies a reporter of two sightings once', async () => {
    const [report, reporter] = await Promise.all([createLostReport(owner), createOwner()]);
    await createSighting(reporter, report);
    await createSighting(reporter, report);

    await owner.call(markReunitedContract, { reportId: report.id });

    expect(await listNotifiedUids(report.id, 'lost-dog-reunited')).toEqual([reporter.uid]);
  });

  test('changes nothing on a retry', async () => {
    const report = await createLostReport(owner);
    await owner.call(markReunitedContract, { reportId: report.id });
    await waitForFanOuts(report.id);
    const reunitedReport = await readReport(report);

    await owner.call(markReunitedContract, { reportId: report.id });

    expect(await readReport(report)).toEqual(reunitedReport);
  });
});

describe('syncLostDogsDog', () => {
  test("copies a dog's edit into its report", async () => {
    const report = await createLostReport(owner);
    await createDog(owner, { id: report.dogId, name: 'Salt' });

    await syncLostDogsDog(createTestContext(), owner.uid, report.dogId);

    expect(await readReport(report)).toMatchObject({ dog: { name: 'Salt' } });
  });

  test("removes a deleted dog's report with its sightings", async () => {
    const report = await createLostReport(owner);
    await createSighting(otherOwner, report);
    await getAdminDb().collection(dogCollection.path).doc(report.dogId).delete();

    await syncLostDogsDog(createTestContext(), owner.uid, report.dogId);

    expect(await dumpCollections(['lostReports', 'sightings', 'sightingReporters'])).not.toContain(
      report.id,
    );
  });
});
