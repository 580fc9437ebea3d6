import type { Dog } from '@crosspaws/domain/dogs/dog';
import { temperamentSchema } from '@crosspaws/domain/dogs/temperament';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { buildDog } from '../support/documents';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';

const OWNER_UID = 'owner';
const OTHER_UID = 'other';

const rules = setUpRulesEnvironment();
let dog: Dog;

function getDogRef(uid: string) {
  return doc(rules.getDb(uid), 'dogs', dog.id);
}

beforeEach(() => {
  dog = buildDog(OWNER_UID);
});

describe('creating a dog', () => {
  test('is allowed for its owner', async () => {
    await assertSucceeds(setDoc(getDogRef(OWNER_UID), dog));
  });

  test.each([
    ['every temperament', { temperament: temperamentSchema.options }],
    ['a daily goal', { dailyGoalMin: 60 }],
    ['no optional details', { breed: '', birthDate: null, temperament: [], bio: '' }],
    ['the longest texts', { name: 'ñ'.repeat(30), breed: '犬'.repeat(60), bio: 'é'.repeat(300) }],
    ['the longest texts in emoji', { name: '🐕'.repeat(30), bio: '🐾\n🐾'.repeat(100) }],
  ])('is allowed with %s', async (_description, fields) => {
    await assertSucceeds(setDoc(getDogRef(OWNER_UID), { ...dog, ...fields }));
  });

  test('is denied on behalf of another user', async () => {
    await assertFails(setDoc(getDogRef(OTHER_UID), dog));
  });

  test('is denied when signed out', async () => {
    await assertFails(setDoc(doc(rules.getSignedOutDb(), 'dogs', dog.id), dog));
  });

  test.each([
    ['an unknown field', { isVerified: true }],
    ['an id that differs from the document id', { id: 'another-id' }],
    ['a blank name', { name: ' ' }],
    ['a name over 30 characters', { name: 'a'.repeat(31) }],
    ['a name over 30 emoji', { name: '🐕'.repeat(31) }],
    ['a breed over 60 characters', { breed: 'a'.repeat(61) }],
    ['a bio over 300 characters', { bio: 'a'.repeat(301) }],
    ['a local photoUrl', { photoUrl: 'file:///dog.jpg' }],
    ['a malformed birthDate', { birthDate: '2021-13-01' }],
    ['a daily goal of 0 minutes', { dailyGoalMin: 0 }],
    ['a daily goal that is text', { dailyGoalMin: '60' }],
    ['an unknown size', { size: 'giant' }],
    ['an unknown sex', { sex: 'x' }],
    ['an unknown temperament', { temperament: ['sleepy'] }],
  ])('is denied with %s', async (_description, fields) => {
    await assertFails(setDoc(getDogRef(OWNER_UID), { ...dog, ...fields }));
  });
});

describe('an existing dog', () => {
  beforeEach(() => rules.seedDocument(`dogs/${dog.id}`, dog));

  test("appears when another user lists its owner's dogs", async () => {
    const dogs = collection(rules.getDb(OTHER_UID), 'dogs');

    const snapshot = await fetchPage(query(dogs, where('ownerId', '==', OWNER_UID)));

    expect(snapshot.docs.map(({ id }) => id)).toContain(dog.id);
  });

  test('is not readable when signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), 'dogs', dog.id)));
  });

  test('can be edited by its owner', async () => {
    await assertSucceeds(updateDoc(getDogRef(OWNER_UID), { name: 'Luna' }));
  });

  test('cannot lose a field', async () => {
    await assertFails(updateDoc(getDogRef(OWNER_UID), { bio: deleteField() }));
  });

  test('cannot be edited by another user', async () => {
    await assertFails(updateDoc(getDogRef(OTHER_UID), { name: 'Luna' }));
  });

  test.each([OWNER_UID, OTHER_UID])('rejects a change of ownerId by user "%s"', async (uid) => {
    await assertFails(updateDoc(getDogRef(uid), { ownerId: OTHER_UID }));
  });

  test.each([OWNER_UID, OTHER_UID])('rejects direct deletion by user "%s"', async (uid) => {
    await assertFails(deleteDoc(getDogRef(uid)));
  });
});
