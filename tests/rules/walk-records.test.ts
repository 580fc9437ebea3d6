import type { WalkRecord } from '@crosspaws/domain/walk-history/walk-record';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { range } from 'es-toolkit';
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
import { buildWalkRecord } from '../support/walking/walk-records';

const OWNER_UID = 'owner';
const OTHER_UID = 'other';
const POINT = { lat: -34.9, lng: -56.16 };

const rules = setUpRulesEnvironment();
let record: WalkRecord;

function getRecordRef(uid: string | null) {
  return doc(uid ? rules.getDb(uid) : rules.getSignedOutDb(), 'walkRecords', record.id);
}

function listOwnerRecords(uid: string) {
  return fetchPage(
    query(collection(rules.getDb(uid), 'walkRecords'), where('ownerId', '==', OWNER_UID)),
  );
}

beforeEach(() => {
  record = buildWalkRecord({ id: createId(), ownerId: OWNER_UID });
});

describe('creating a record', () => {
  test.each([
    ['no dog', { dogIds: [], paceMPerS: null }],
    ['a loop', { loop: { lengthM: 2500, variant: 1 } }],
    ['the longest destination name', { destinationName: '🌳'.repeat(100) }],
    ['200 passed dogs', { passedDogIds: range(200).map(() => createId()) }],
  ])('is allowed for its owner with %s', async (_description, fields) => {
    await assertSucceeds(setDoc(getRecordRef(OWNER_UID), { ...record, ...fields }));
  });

  test.each([OTHER_UID, null])('is denied for user %p', async (uid) => {
    await assertFails(setDoc(getRecordRef(uid), record));
  });

  test.each([
    ['coordinates', POINT],
    ['a track', { track: [POINT] }],
    ['coordinates in its loop', { loop: { lengthM: 2500, variant: 0, ...POINT } }],
    ['coordinates among the passed dogs', { passedDogIds: [POINT] }],
    ['201 passed dogs', { passedDogIds: range(201).map(String) }],
    ['a duration under a minute', { durationS: 59 }],
    ['a negative distance', { distanceM: -1 }],
  ])('is denied with %s', async (_description, fields) => {
    await assertFails(setDoc(getRecordRef(OWNER_UID), { ...record, ...fields }));
  });
});

describe('an existing record', () => {
  beforeEach(() => rules.seedDocument(`walkRecords/${record.id}`, record));

  test('can be listed by its owner', async () => {
    await assertSucceeds(listOwnerRecords(OWNER_UID));
  });

  test('can be deleted by its owner', async () => {
    await assertSucceeds(deleteDoc(getRecordRef(OWNER_UID)));
  });

  test('cannot be listed by another user', async () => {
    await assertFails(listOwnerRecords(OTHER_UID));
  });

  test.each([OTHER_UID, null])('cannot be read by user %p', async (uid) => {
    await assertFails(getDoc(getRecordRef(uid)));
  });

  test.each([OTHER_UID, null])('cannot be deleted by user %p', async (uid) => {
    await assertFails(deleteDoc(getRecordRef(uid)));
  });

  test.each([OWNER_UID, OTHER_UID])('cannot be changed by user %p', async (uid) => {
    await assertFails(updateDoc(getRecordRef(uid), { ownerId: OTHER_UID }));
  });
});
