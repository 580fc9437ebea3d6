import type { DogRecord } from '@crosspaws/domain/dogs/dog-record';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { buildDog } from '../support/documents';
import { buildHealthRecord, buildPhoto, buildVaccination } from '../support/dog-records';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';

const OWNER_UID = 'owner';
const OTHER_UID = 'other';
const BUILDERS = {
  photos: buildPhoto,
  healthRecords: buildHealthRecord,
  vaccinations: buildVaccination,
};

type Path = keyof typeof BUILDERS;

const rules = setUpRulesEnvironment();
const dog = buildDog(OWNER_UID);
const otherDog = buildDog(OTHER_UID);

function createRecord(uid: string, path: Path, overrides?: object) {
  const record = BUILDERS[path](dog);
  return setDoc(doc(rules.getDb(uid), path, record.id), { ...record, ...overrides });
}

async function seedRecord(path: Path): Promise<DogRecord> {
  const record = BUILDERS[path](dog);
  await rules.seedDocument(`${path}/${record.id}`, record);
  return record;
}

function listRecords(uid: string, path: Path) {
  const records = collection(rules.getDb(uid), path);
  return fetchPage(query(records, where('ownerId', '==', OWNER_UID), where('dogId', '==', dog.id)));
}

beforeAll(async () => {
  await rules.seedDocument(`dogs/${dog.id}`, dog);
  await rules.seedDocument(`dogs/${otherDog.id}`, otherDog);
});

describe.each<Path>(['photos', 'healthRecords', 'vaccinations'])('a document in %s', (path) => {
  let record: DogRecord;

  function getRecordRef(uid: string) {
    return doc(rules.getDb(uid), path, record.id);
  }

  beforeEach(async () => {
    record = await seedRecord(path);
  });

  test('can be created by its owner', async () => {
    await assertSucceeds(createRecord(OWNER_UID, path));
  });

  test('can be listed by its owner', async () => {
    await assertSucceeds(listRecords(OWNER_UID, path));
  });

  test('accepts a retried creation', async () => {
    await assertSucceeds(setDoc(getRecordRef(OWNER_UID), record));
  });

  test('accepts a retried deletion', async () => {
    await deleteDoc(getRecordRef(OWNER_UID));

    await assertSucceeds(deleteDoc(getRecordRef(OWNER_UID)));
  });

  test('cannot be created on behalf of another user', async () => {
    await assertFails(createRecord(OTHER_UID, path));
  });

  test.each([
    ["another user's dog", { dogId: otherDog.id }],
    ['a deleted dog', { dogId: 'deleted-dog' }],
    ['an unknown field', { isVerified: true }],
  ])('cannot be created with %s', async (_description, fields) => {
    await assertFails(createRecord(OWNER_UID, path, fields));
  });

  test('cannot be taken over by another user', async () => {
    await assertFails(
      updateDoc(getRecordRef(OTHER_UID), { ownerId: OTHER_UID, dogId: otherDog.id }),
    );
  });

  test('cannot be deleted by another user', async () => {
    await assertFails(deleteDoc(getRecordRef(OTHER_UID)));
  });

  test('cannot be read when signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), path, record.id)));
  });

  test('cannot be written when signed out', async () => {
    await assertFails(setDoc(doc(rules.getSignedOutDb(), path, record.id), record));
  });
});

describe.each<Path>(['healthRecords', 'vaccinations'])("another user's access to %s", (path) => {
  test('is denied by id', async () => {
    const { id } = await seedRecord(path);

    await assertFails(getDoc(doc(rules.getDb(OTHER_UID), path, id)));
  });

  test("is denied by the app's query", async () => {
    await assertFails(listRecords(OTHER_UID, path));
  });

  test('is denied by an unfiltered query', async () => {
    await assertFails(fetchPage(collection(rules.getDb(OTHER_UID), path)));
  });
});

test("lets another user list a dog's photos", async () => {
  await assertSucceeds(listRecords(OTHER_UID, 'photos'));
});

test.each<[Path, string, object]>([
  ['healthRecords', 'the lowest weight', { kind: 'weight', weightKg: 0.1 }],
  ['healthRecords', 'the highest weight', { kind: 'weight', weightKg: 150 }],
  ['healthRecords', 'the longest note', { note: 'ñ'.repeat(1000) }],
  ['healthRecords', 'the longest note in emoji', { note: '💊'.repeat(1000) }],
  ['vaccinations', 'a due date', { dueAt: '2025-03-01' }],
])('%s accepts %s', async (path, _description, fields) => {
  await assertSucceeds(createRecord(OWNER_UID, path, fields));
});

test.each<[Path, string, object]>([
  ['photos', 'a local url', { url: 'file:///photo.jpg' }],
  ['healthRecords', 'an unknown kind', { kind: 'surgery' }],
  ['healthRecords', 'a malformed date', { date: '12/11/2024' }],
  ['healthRecords', 'a note over 1000 characters', { note: 'a'.repeat(1001) }],
  ['healthRecords', 'a weight without weightKg', { kind: 'weight' }],
  ['healthRecords', 'a weight over 150 kg', { kind: 'weight', weightKg: 150.1 }],
  ['healthRecords', 'a visit with weightKg', { weightKg: 12.5 }],
  ['healthRecords', 'a local attachmentUrl', { attachmentUrl: 'file:///report.pdf' }],
  ['vaccinations', 'a blank vaccine', { vaccine: ' ' }],
  ['vaccinations', 'a dueAt before givenAt', { dueAt: '2024-02-29' }],
])('%s rejects %s', async (path, _description, fields) => {
  await assertFails(createRecord(OWNER_UID, path, fields));
});
