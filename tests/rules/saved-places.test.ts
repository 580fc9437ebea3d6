import type { SavedPlace } from '@crosspaws/domain/saved-places/saved-place';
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
import { createId } from '../support/ids';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';

const OWNER_UID = 'owner';
const OTHER_UID = 'other';

const rules = setUpRulesEnvironment();
let place: SavedPlace;

function getPlaceRef(uid: string | null) {
  return doc(uid ? rules.getDb(uid) : rules.getSignedOutDb(), 'savedPlaces', place.id);
}

function listOwnerPlaces(uid: string) {
  return fetchPage(
    query(collection(rules.getDb(uid), 'savedPlaces'), where('ownerId', '==', OWNER_UID)),
  );
}

beforeEach(() => {
  place = {
    id: createId(),
    ownerId: OWNER_UID,
    name: 'Home',
    lat: -34.9,
    lng: -56.16,
    createdAt: Date.now(),
  };
});

describe('creating a place', () => {
  test('is allowed for its owner', async () => {
    await assertSucceeds(setDoc(getPlaceRef(OWNER_UID), place));
  });

  test.each([OTHER_UID, null])('is denied for user %p', async (uid) => {
    await assertFails(setDoc(getPlaceRef(uid), place));
  });

  test.each([
    ['an unknown field', { kind: 'park' }],
    ['a blank name', { name: ' ' }],
    ['a name over 60 characters', { name: 'a'.repeat(61) }],
    ['a latitude over 90', { lat: 91 }],
    ['a longitude that is text', { lng: '-56' }],
  ])('is denied with %s', async (_description, fields) => {
    await assertFails(setDoc(getPlaceRef(OWNER_UID), { ...place, ...fields }));
  });
});

describe('an existing place', () => {
  beforeEach(() => rules.seedDocument(`savedPlaces/${place.id}`, place));

  test('can be listed by its owner', async () => {
    await assertSucceeds(listOwnerPlaces(OWNER_UID));
  });

  test('can be renamed by its owner', async () => {
    await assertSucceeds(updateDoc(getPlaceRef(OWNER_UID), { name: 'Beach' }));
  });

  test('can be deleted by its owner', async () => {
    await assertSucceeds(deleteDoc(getPlaceRef(OWNER_UID)));
  });

  test('cannot be listed by another user', async () => {
    await assertFails(listOwnerPlaces(OTHER_UID));
  });

  test.each([OTHER_UID, null])('cannot be read by user %p', async (uid) => {
    await assertFails(getDoc(getPlaceRef(uid)));
  });

  test.each([OTHER_UID, null])('cannot be renamed by user %p', async (uid) => {
    await assertFails(updateDoc(getPlaceRef(uid), { name: 'Beach' }));
  });

  test.each([OTHER_UID, null])('cannot be deleted by user %p', async (uid) => {
    await assertFails(deleteDoc(getPlaceRef(uid)));
  });

  test.each([OWNER_UID, OTHER_UID])('rejects a change of ownerId by user %p', async (uid) => {
    await assertFails(updateDoc(getPlaceRef(uid), { ownerId: OTHER_UID }));
  });
});
