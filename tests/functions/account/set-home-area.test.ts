import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { profileCollection } from '@crosspaws/domain/account/profile';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import { getDistanceM, movePoint } from '@crosspaws/domain/geo/point';
import { requireHome } from '@crosspaws/functions/account/account-queries';
import { getAdminDb, readDocument } from '../../support/admin';
import { fetchDocumentAs } from '../../support/client-reads';
import { createOwner } from '../../support/owners';
import { getIsolatedPoint } from '../../support/points';

const POINT_IN_CARRASCO = { lat: -34.88537, lng: -56.05791 };

async function serializeDatabase(): Promise<string> {
  const collections = await getAdminDb().listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return JSON.stringify(documents.map((document) => document.data()));
}

async function createOwnerWithHome(selectedPoint = getIsolatedPoint()) {
  const owner = await createOwner();
  await owner.call(setHomeAreaContract, { selectedPoint });
  return { owner, selectedPoint, home: await requireHome(getAdminDb(), owner.uid) };
}

test('stores homeArea rounded to 0.01°', async () => {
  const { owner } = await createOwnerWithHome({ lat: 40.12789, lng: -30.56234 });

  const settings = await readDocument(settingsCollection, owner.uid);

  expect(settings?.homeArea).toEqual({ lat: 40.13, lng: -30.56 });
});

test('stores selectedPoint in no document', async () => {
  const { home } = await createOwnerWithHome({ lat: 45.123456789, lng: -35.987654321 });

  const databaseJson = await serializeDatabase();

  expect(databaseJson).toContain(String(home.privacyZoneCenter.lat));
  expect(databaseJson).not.toMatch(/45\.12345678|35\.98765432/);
});

test('centres the privacy zone within 100 m of selectedPoint', async () => {
  const { selectedPoint, home } = await createOwnerWithHome();

  expect(getDistanceM(home.privacyZoneCenter, selectedPoint)).toBeLessThanOrEqual(100);
});

test('keeps the privacy zone when selectedPoint stays within 100 m of its centre', async () => {
  const { owner, home } = await createOwnerWithHome();

  await owner.call(setHomeAreaContract, {
    selectedPoint: movePoint(home.privacyZoneCenter, 90, 0),
  });

  const { privacyZoneCenter } = await requireHome(getAdminDb(), owner.uid);
  expect(privacyZoneCenter).toEqual(home.privacyZoneCenter);
});

test('keeps the secret offset bearing when the home moves', async () => {
  const { owner, home } = await createOwnerWithHome();

  await owner.call(setHomeAreaContract, { selectedPoint: getIsolatedPoint() });

  const { offsetBearingDeg } = await requireHome(getAdminDb(), owner.uid);
  expect(offsetBearingDeg).toBe(home.offsetBearingDeg);
});

test('shows another user the district name as the only location in the profile', async () => {
  const { owner } = await createOwnerWithHome(POINT_IN_CARRASCO);
  const neighbour = await createOwner();

  const profile = await fetchDocumentAs(neighbour, 'profiles', owner.uid);

  expect(profile.data()).toEqual({
    id: owner.uid,
    displayName: owner.displayName,
    avatarUrl: null,
    districtName: 'Carrasco',
    createdAt: expect.any(Number),
  });
});

test('leaves the district unnamed outside every region', async () => {
  const { owner } = await createOwnerWithHome();

  expect(await readDocument(profileCollection, owner.uid)).toMatchObject({ districtName: null });
});

test.each(['settings', 'homes'])('hides the document in %s from another user', async (path) => {
  const { owner } = await createOwnerWithHome();
  const neighbour = await createOwner();

  const result = fetchDocumentAs(neighbour, path, owner.uid);

  await expect(result).rejects.toMatchObject({ code: 'permission-denied' });
});

test('hides the privacy zone from its own user', async () => {
  const { owner } = await createOwnerWithHome();

  const result = fetchDocumentAs(owner, 'homes', owner.uid);

  await expect(result).rejects.toMatchObject({ code: 'permission-denied' });
});
