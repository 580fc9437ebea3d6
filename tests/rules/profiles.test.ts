import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { buildProfile } from '../support/documents';
import { createId } from '../support/ids';
import { setUpRulesEnvironment } from '../support/rules';

const rules = setUpRulesEnvironment();
let uid: string;
let path: string;

beforeEach(() => {
  uid = createId();
  path = `profiles/${uid}`;
});

describe('creating a profile', () => {
  it('is allowed for its owner', async () => {
    await assertSucceeds(setDoc(doc(rules.getDb(uid), path), buildProfile(uid)));
  });

  it('accepts a 40-character name in any script', async () => {
    const profile = buildProfile(uid, { displayName: '犬'.repeat(40) });

    await assertSucceeds(setDoc(doc(rules.getDb(uid), path), profile));
  });

  it('is denied to another user', async () => {
    await assertFails(setDoc(doc(rules.getDb(createId()), path), buildProfile(uid)));
  });

  it('is denied when signed out', async () => {
    await assertFails(setDoc(doc(rules.getSignedOutDb(), path), buildProfile(uid)));
  });

  it.each([
    ['a role', { role: 'admin' }],
    ['a paid feature', { isPremium: true }],
    ['a districtName', { districtName: 'Pocitos' }],
    ['another id', { id: 'another-uid' }],
    ['a blank displayName', { displayName: '  ' }],
    ['a displayName over 40 characters', { displayName: 'a'.repeat(41) }],
    ['a local avatarUrl', { avatarUrl: 'file:///avatar.jpg' }],
    ['a createdAt that is not an integer', { createdAt: 'today' }],
  ])('is denied with %s', async (_description, fields) => {
    await assertFails(setDoc(doc(rules.getDb(uid), path), { ...buildProfile(uid), ...fields }));
  });
});

describe('an existing profile', () => {
  beforeEach(() => rules.seedDocument(path, buildProfile(uid, { districtName: 'Cordón' })));

  it('is readable by another user', async () => {
    await assertSucceeds(getDoc(doc(rules.getDb(createId()), path)));
  });

  it('is not readable when signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), path)));
  });

  it('cannot be found by listing profiles', async () => {
    await assertFails(getDocs(collection(rules.getDb(createId()), 'profiles')));
  });

  it.each([{ displayName: 'Ana Paula' }, { avatarUrl: 'https://media.example.com/a.jpg' }])(
    'lets its owner set %j',
    async (fields) => {
      await assertSucceeds(updateDoc(doc(rules.getDb(uid), path), fields));
    },
  );

  it.each([{ districtName: 'Pocitos' }, { createdAt: 0 }, { role: 'admin' }])(
    'does not let its owner set %j',
    async (fields) => {
      await assertFails(updateDoc(doc(rules.getDb(uid), path), fields));
    },
  );

  it('cannot be updated by another user', async () => {
    await assertFails(updateDoc(doc(rules.getDb(createId()), path), { displayName: 'Bruno' }));
  });

  it('cannot be deleted by its owner', async () => {
    await assertFails(deleteDoc(doc(rules.getDb(uid), path)));
  });
});
