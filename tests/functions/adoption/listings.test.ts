import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import {
  createListingContract,
  deleteListingContract,
  listingCollection,
  updateListingContract,
  getCurrentAgeMonths,
  UNKNOWN_ATTRIBUTES,
} from '@crosspaws/domain/adoption/listing';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { movePoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { requireHome } from '@crosspaws/functions/account/account-queries';
import { updateListing } from '@crosspaws/functions/adoption/save-listing';
import { listingMigration } from '@crosspaws/functions/migrations/version-2/adoption';
import { mapValues } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { getAdminDb, readDocument } from '../../support/admin';
import { dumpCollections } from '../../support/collection-dump';
import { uploadTestPhoto } from '../../support/dev-server';
import {
  acceptApplication,
  createApplication,
  createListing,
  type ListingInput,
} from '../../support/fixtures/adoption';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';
import { createStorageOutageContext } from '../../support/storage-outage';
import { waitUntil } from '../../support/wait-until';

let lister: TestOwner;
let visitor: TestOwner;
let listing: ListingInput;

beforeEach(async () => {
  [lister, visitor] = await Promise.all([createOwner(), createOwner()]);
  listing = await createListing(lister);
});

function changePhotos(added: string[], removed: string[]) {
  return lister.call(updateListingContract, {
    id: listing.id,
    changes: { photoUrls: { added, removed } },
  });
}

describe('saving a listing', () => {
  test("locates a listing at the centre of the lister's district", async () => {
    const { district } = await requireHome(getAdminDb(), lister.uid);

    expect(await readDocument(listingCollection, listing.id)).toMatchObject(
      toLocated(district.center),
    );
  });

  test("moves a listing to the lister's new district", async () => {
    await lister.call(setHomeAreaContract, { selectedPoint: movePoint(lister.home, 17_000, 0) });

    const { district } = await requireHome(getAdminDb(), lister.uid);
    expect(await readDocument(listingCollection, listing.id)).toMatchObject(
      toLocated(district.center),
    );
  });

  test.each([
    { changes: { name: 'Sol' }, expectedMonths: 36 },
    { changes: { ageMonths: 24 }, expectedMonths: 24 },
  ])(
    'gives $expectedMonths months after the edit $changes a year later',
    async ({ changes, expectedMonths }) => {
      const now = Date.now() + 370 * DAY_MS;

      await updateListing({ ...createCallerContext(lister.uid), now }, { id: listing.id, changes });

      const savedListing = await readDocument(listingCollection, listing.id);
      expect(savedListing && getCurrentAgeMonths(savedListing, now)).toBe(expectedMonths);
    },
  );

  test('keeps the status through an edit', async () => {
    await createApplication(visitor, listing.id);
    await acceptApplication(lister, listing.id, visitor);

    await lister.call(updateListingContract, { id: listing.id, changes: { name: 'Sol' } });

    expect(await readDocument(listingCollection, listing.id)).toMatchObject({
      name: 'Sol',
      status: 'pending',
    });
  });

  test('removes only the file of the photo that an edit dropped', async () => {
    const [droppedUrl] = listing.photoUrls;
    const keptUrl = await uploadTestPhoto(lister);
    await changePhotos([keptUrl], []);

    await changePhotos([], [droppedUrl]);

    await waitUntil(async () => expect((await fetch(droppedUrl)).status).toBe(404));
    expect((await fetch(keptUrl)).status).toBe(200);
  });

  test('removes the file of a photo that was replaced during a storage outage', async () => {
    const photoUrls = { added: [await uploadTestPhoto(lister)], removed: listing.photoUrls };

    await updateListing(createStorageOutageContext(lister.uid), {
      id: listing.id,
      changes: { photoUrls },
    });

    await waitUntil(async () => expect((await fetch(listing.photoUrls[0])).status).toBe(404));
  });

  test('keeps both photos that two phones put in place of the same one', async () => {
    const photoUrls = [await uploadTestPhoto(lister), await uploadTestPhoto(lister)];

    for (const url of photoUrls) await changePhotos([url], listing.photoUrls);

    expect(await readDocument(listingCollection, listing.id)).toMatchObject({ photoUrls });
  });

  test('rejects an edit that would leave no photo', async () => {
    await expect(changePhotos([], listing.photoUrls)).rejects.toMatchObject({ code: 'last-photo' });
  });

  test('rejects an edit that would make seven photos', async () => {
    const photoUrls = await Promise.all(Array.from({ length: 6 }, () => uploadTestPhoto(lister)));

    await expect(changePhotos(photoUrls, [])).rejects.toMatchObject({ code: 'too-many-photos' });
  });

  test("rejects an edit that adds another user's photo", async () => {
    await expect(changePhotos([await uploadTestPhoto(visitor)], [])).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test("rejects the id of another user's listing", async () => {
    await expect(createListing(visitor, { id: listing.id })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test("rejects another user's photo", async () => {
    await expect(createListing(visitor, { photoUrls: listing.photoUrls })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test.each([{ status: 'adopted' }, { listerId: 'carla' }, { lat: 0 }, { photoUrls: [] }])(
    'rejects the field %o',
    async (field) => {
      await expect(
        lister.call(createListingContract, { ...listing, ...field }),
      ).rejects.toMatchObject({ code: 'invalid-input' });
    },
  );
});

describe('deleteListing', () => {
  beforeEach(() => createApplication(visitor, listing.id));

  test('removes the listing with its applications', async () => {
    await lister.call(deleteListingContract, { listingId: listing.id });

    expect(await dumpCollections(['adoptionListings', 'applications'])).not.toContain(listing.id);
  });

  test('tells an applicant that the listing was removed', async () => {
    await lister.call(deleteListingContract, { listingId: listing.id });

    expect(await listNotifiedUids(listing.id, 'listing-deleted')).toEqual([visitor.uid]);
  });

  test('rejects another user', async () => {
    await expect(
      visitor.call(deleteListingContract, { listingId: listing.id }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('migrating a version 1 listing', () => {
  async function migrateListing(version1Fields: object) {
    const ref = getAdminDb().collection(listingCollection.path).doc(listing.id);
    await ref.update(version1Fields);
    const { docs } = await ref.parent.where('id', '==', listing.id).get();
    await listingMigration.migrateDocument(createTestContext(), docs[0]);
    return (await ref.get()).data();
  }

  test('makes its attributes unknown', async () => {
    const absentFields = mapValues(UNKNOWN_ATTRIBUTES, () => FieldValue.delete());

    expect(await migrateListing(absentFields)).toMatchObject(UNKNOWN_ATTRIBUTES);
  });

  test("moves it to the lister's current district", async () => {
    const { district } = await requireHome(getAdminDb(), lister.uid);

    expect(await migrateListing(toLocated({ lat: 10, lng: 10 }))).toMatchObject(
      toLocated(district.center),
    );
  });
});
