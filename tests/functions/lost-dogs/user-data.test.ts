import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { lostDogsUserData } from '@crosspaws/functions/lost-dogs/user-data';
import { readDocument } from '../../support/admin';
import { dumpCollections } from '../../support/collection-dump';
import { createLostDogsData } from '../../support/fixtures/lost-dogs';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let owner: TestOwner;
let records: Awaited<ReturnType<typeof createLostDogsData>>;

beforeEach(async () => {
  owner = await createOwner();
  records = await createLostDogsData(owner, await createOwner());
});

test("exports only the user's own records", async () => {
  const { ownReport, ownSighting } = records;

  expect(await lostDogsUserData.exportData(createTestContext(), owner.uid)).toMatchObject({
    lostReports: [{ id: ownReport.id }],
    sightings: [{ id: ownSighting.id, photoUrl: ownSighting.photoUrl }],
  });
});

test('leaves the uid in no document', async () => {
  await lostDogsUserData.deleteData(createTestContext(), owner.uid);

  expect(await dumpCollections(['lostReports', 'sightings', 'sightingReporters'])).not.toContain(
    owner.uid,
  );
});

test("corrects another owner's sightingCount once when run twice", async () => {
  await lostDogsUserData.deleteData(createTestContext(), owner.uid);
  await lostDogsUserData.deleteData(createTestContext(), owner.uid);

  expect(await readDocument(lostReportCollection, records.otherReport.id)).toMatchObject({
    sightingCount: 0,
  });
});
