import { deleteDogContract, dogCollection } from '@crosspaws/domain/dogs/dog';
import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { syncDog } from '@crosspaws/functions/dogs/sync-dog';
import { vaccinationReminderCollection } from '@crosspaws/functions/health/vaccination-reminders';
import { getAdminDb, readDocument } from '../../support/admin';
import { buildDog } from '../../support/documents';
import { createDogsData } from '../../support/fixtures/dogs';
import { createPhoto } from '../../support/fixtures/gallery';
import { createHealthData } from '../../support/fixtures/health';
import { createLostReport } from '../../support/fixtures/lost-dogs';
import { createPlannedWalk } from '../../support/fixtures/planned-walks';
import { requestSitter } from '../../support/fixtures/sit-requests';
import { createWalkRecord, listWalkRecords } from '../../support/fixtures/walk-history';
import { createId } from '../../support/ids';
import { createDog, createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';
import { waitUntil } from '../../support/wait-until';
import { createSharer } from '../presence/sharer';

let owner: TestOwner;

beforeAll(async () => {
  owner = await createOwner();
});

describe('deleteDog', () => {
  test('has removed Presence when it returns', async () => {
    const sharer = await createSharer();
    await sharer.startSharing();

    await sharer.call(deleteDogContract, { dogId: sharer.dog.id });

    expect(await sharer.readPresence()).toBeUndefined();
  });

  test("keeps a recorded walk for the owner's other dog", async () => {
    const [dog, otherDog] = await Promise.all([createDog(owner), createDog(owner)]);
    await createWalkRecord(owner, { dogIds: [dog.id, otherDog.id] });

    await owner.call(deleteDogContract, { dogId: dog.id });

    await waitUntil(async () => {
      expect(await listWalkRecords(owner)).toMatchObject([{ dogIds: [otherDog.id] }]);
    });
  });

  test('removes every photo with its file', async () => {
    const { dog, photoUrl } = await createDogsData(owner);
    const photo = await createPhoto(owner, dog);

    await owner.call(deleteDogContract, { dogId: dog.id });

    await waitUntil(async () => {
      expect(await readDocument(photoCollection, photo.id)).toBeUndefined();
      expect((await fetch(photo.url)).status).toBe(404);
      expect((await fetch(photoUrl)).status).toBe(404);
    });
  });

  test('removes the health data with its attachments', async () => {
    const { dog, record, attachmentUrl, vaccination } = await createHealthData(owner);

    await owner.call(deleteDogContract, { dogId: dog.id });

    await waitUntil(async () => {
      expect(await readDocument(healthRecordCollection, record.id)).toBeUndefined();
      expect(await readDocument(vaccinationCollection, vaccination.id)).toBeUndefined();
      expect(await readDocument(vaccinationReminderCollection, vaccination.id)).toBeUndefined();
      expect((await fetch(attachmentUrl)).status).toBe(404);
    });
  });

  test('removes every reference to the dog', async () => {
    const { id: dogId } = await createDog(owner);
    const report = await createLostReport(owner, { dogId });
    const request = await requestSitter(owner, { dogIds: [dogId] });
    const walk = await createPlannedWalk(owner, { dogIds: [dogId] });

    await owner.call(deleteDogContract, { dogId });

    await waitUntil(async () => {
      expect(await readDocument(lostReportCollection, report.id)).toBeUndefined();
      expect(await readDocument(sitRequestCollection, request.id)).toBeUndefined();
      expect(await readDocument(plannedWalkCollection, walk.id)).toMatchObject({ dogIds: [] });
    });
  });

  test('succeeds when it is retried', async () => {
    const { id: dogId } = await createDog(owner);
    await owner.call(deleteDogContract, { dogId });

    await owner.call(deleteDogContract, { dogId });

    expect(await readDocument(dogCollection, dogId)).toBeUndefined();
  });

  test("rejects another owner's dog", async () => {
    const dog = await createDog({ uid: createId() });

    await expect(owner.call(deleteDogContract, { dogId: dog.id })).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(await readDocument(dogCollection, dog.id)).toEqual(dog);
  });
});

describe('syncDog after a deletion', () => {
  /** The dog is never stored, so that only the test runs the handler. */
  async function prepareDeletion() {
    const dog = buildDog(owner.uid);
    return {
      photo: await createPhoto(owner, dog),
      change: { id: dog.id, before: dog, after: undefined },
    };
  }

  test('resumes after a storage failure', async () => {
    const { photo, change } = await prepareDeletion();
    const context = createTestContext();
    const mediaStorage = {
      ...context.mediaStorage,
      remove: () => Promise.reject(new Error('Storage is unreachable')),
    };
    await expect(syncDog({ ...context, mediaStorage }, change)).rejects.toThrow('unreachable');

    await syncDog(context, change);

    expect(await readDocument(photoCollection, photo.id)).toBeUndefined();
    expect((await fetch(photo.url)).status).toBe(404);
  });

  test("keeps the records of the owner's other dogs", async () => {
    const { change } = await prepareDeletion();
    const otherPhoto = await createPhoto(owner, await createDog(owner));

    await syncDog(createTestContext(), change);

    expect(await readDocument(photoCollection, otherPhoto.id)).toEqual(otherPhoto);
  });

  test("removes the dog from a walk when another user has reused the dog's id", async () => {
    const { change } = await prepareDeletion();
    const { id: walkId } = await createPlannedWalk(owner);
    await getDocumentRef(getAdminDb(), plannedWalkCollection, walkId).update({
      dogIds: [change.id],
    });
    await createDog({ uid: createId() }, { id: change.id });

    await syncDog(createTestContext(), change);

    expect(await readDocument(plannedWalkCollection, walkId)).toMatchObject({ dogIds: [] });
  });

  test("finishes when another user has reused the dog's id", async () => {
    const { photo, change } = await prepareDeletion();
    await createDog({ uid: createId() }, { id: change.id });

    await syncDog(createTestContext(), change);

    expect(await readDocument(photoCollection, photo.id)).toBeUndefined();
  });
});
