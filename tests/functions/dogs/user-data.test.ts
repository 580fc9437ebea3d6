import { dogsUserData } from '@crosspaws/functions/dogs/user-data';
import { galleryUserData } from '@crosspaws/functions/gallery/user-data';
import { healthUserData } from '@crosspaws/functions/health/user-data';
import { getAdminDb } from '../../support/admin';
import { createPhoto } from '../../support/fixtures/gallery';
import { createHealthData } from '../../support/fixtures/health';
import { createOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

async function createOwnerData() {
  const owner = await createOwner();
  const healthData = await createHealthData(owner);
  return { ...healthData, uid: owner.uid, photo: await createPhoto(owner, healthData.dog) };
}

async function countDocuments(path: string, uid: string): Promise<number> {
  return (await getAdminDb().collection(path).where('ownerId', '==', uid).get()).size;
}

let keptData: Awaited<ReturnType<typeof createOwnerData>>;

beforeAll(async () => {
  keptData = await createOwnerData();
});

test("exports the user's dogs with their records", async () => {
  const { uid, dog, record, vaccination, photo } = keptData;
  const handlers = [dogsUserData, healthUserData, galleryUserData];

  const exports = await Promise.all(
    handlers.map((handler) => handler.exportData(createTestContext(), uid)),
  );

  expect(exports).toEqual([
    { dogs: [dog] },
    { healthRecords: [record], vaccinations: [vaccination] },
    { photos: [photo] },
  ]);
});

test.each([
  [['dogs'], dogsUserData],
  [['healthRecords', 'vaccinations', 'vaccinationReminders'], healthUserData],
  [['photos'], galleryUserData],
])("deletes only the user's documents in %j", async (paths, handler) => {
  const { uid } = await createOwnerData();

  await handler.deleteData(createTestContext(), uid);

  for (const path of paths) {
    expect(await countDocuments(path, uid)).toBe(0);
    expect(await countDocuments(path, keptData.uid)).toBe(1);
  }
});
