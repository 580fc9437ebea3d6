import { listingCollection } from '@crosspaws/domain/adoption/listing';
import { adoptionUserData } from '@crosspaws/functions/adoption/user-data';
import { readDocument } from '../../support/admin';
import { dumpCollections } from '../../support/collection-dump';
import { createAdoptionData } from '../../support/fixtures/adoption';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let owner: TestOwner;
let records: Awaited<ReturnType<typeof createAdoptionData>>;

beforeEach(async () => {
  owner = await createOwner();
  records = await createAdoptionData(owner, await createOwner());
});

test("exports only the user's own records", async () => {
  expect(await adoptionUserData.exportData(createTestContext(), owner.uid)).toMatchObject({
    adoptionListings: [records.ownListing],
    applications: [{ listingId: records.otherListing.id }],
  });
});

test('leaves the uid in no document', async () => {
  await adoptionUserData.deleteData(createTestContext(), owner.uid);

  expect(await dumpCollections(['adoptionListings', 'applications'])).not.toContain(owner.uid);
});

test("reopens a listing that was pending on the user's application", async () => {
  await adoptionUserData.deleteData(createTestContext(), owner.uid);

  expect(await readDocument(listingCollection, records.otherListing.id)).toMatchObject({
    status: 'available',
  });
});
