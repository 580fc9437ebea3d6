import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { syncDog } from '@crosspaws/functions/dogs/sync-dog';
import { removePhoto } from '@crosspaws/functions/gallery/remove-photo';
import { writeDocument } from '../../support/admin';
import { uploadTestPhoto } from '../../support/dev-server';
import { buildDog } from '../../support/documents';
import { createDogsData } from '../../support/fixtures/dogs';
import { createGalleryData } from '../../support/fixtures/gallery';
import { createHealthData } from '../../support/fixtures/health';
import { createId } from '../../support/ids';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';
import { waitUntil } from '../../support/wait-until';
import { createSharer } from '../presence/sharer';

let owner: TestOwner;

beforeAll(async () => {
  owner = await createOwner();
});

test("copies a dog's edit to its Presence", async () => {
  const sharer = await createSharer();
  await sharer.startSharing();

  await writeDocument(dogCollection, { ...sharer.dog, name: 'Toto', temperament: ['reactive'] });

  await waitUntil(async () => {
    expect(await sharer.readPresence()).toMatchObject({
      dogs: [{ name: 'Toto', temperament: ['reactive'] }],
    });
  });
});

test("removes only the previous file of a dog's replaced photo", async () => {
  const { dog, photoUrl } = await createDogsData(owner);
  const newUrl = await uploadTestPhoto(owner);

  await writeDocument(dogCollection, { ...dog, photoUrl: newUrl });

  await waitUntil(async () => expect((await fetch(photoUrl)).status).toBe(404));
  expect((await fetch(newUrl)).status).toBe(200);
});

test('keeps a file that the dog uses again when a late event arrives', async () => {
  const { dog, photoUrl } = await createDogsData(owner);

  await syncDog(createTestContext(), {
    id: dog.id,
    before: dog,
    after: { ...dog, photoUrl: null },
  });

  expect((await fetch(photoUrl)).status).toBe(200);
});

test("keeps a file that another user's deleted dog referred to", async () => {
  const photoUrl = await uploadTestPhoto(owner);
  const otherDog = buildDog(createId(), { photoUrl });

  await syncDog(createTestContext(), { id: otherDog.id, before: otherDog, after: undefined });

  expect((await fetch(photoUrl)).status).toBe(200);
});

test('removes the file of a cleared attachment', async () => {
  const { record, attachmentUrl } = await createHealthData(owner);

  await writeDocument(healthRecordCollection, { ...record, attachmentUrl: null });

  await waitUntil(async () => expect((await fetch(attachmentUrl)).status).toBe(404));
});

test('removes the file of a deleted gallery photo', async () => {
  const photo = await createGalleryData(owner);

  await removePhoto(createTestContext(), photo.id);

  await waitUntil(async () => expect((await fetch(photo.url)).status).toBe(404));
});
