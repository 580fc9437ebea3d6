import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore/lite';
import { buildProfile } from '../support/documents';
import { createId } from '../support/ids';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';

const rules = setUpRulesEnvironment();
let uid: string;
let path: string;

beforeEach(() => {
  uid = createId();
  path = `profiles/${uid}`;
});

describe('creating a profile', () => {
  test('is allowed for its owner', async () => {
    await assertSucceeds(setDoc(doc(rules.getDb(uid), path), buildProfile(uid)));
  });

  test('accepts a 40-character name in any script', async () => {
    const profile = buildProfile(uid, { displayName: '犬'.repeat(40) });

    await assertSucceeds(setDoc(doc(rules.getDb(uid), path), profile));
  });

  test.each(['❤️', '👍🏽', '🇺🇾', '🐕‍🦺'])('accepts a name of 40 %s', async (emoji) => {
    const profile = buildProfile(uid, { displayName: emoji.repeat(40) });

    await assertSucceeds(setDoc(doc(rules.getDb(uid), path), profile));
  });

  test('is denied to another user', async () => {
    await assertFails(setDoc(doc(rules.getDb(createId()), path), buildProfile(uid)));
  });

  test('is denied when signed out', async () => {
    await assertFails(setDoc(doc(rules.getSignedOutDb(), path), buildProfile(uid)));
  });

  test.each([
    ['a role', { role: 'admin' }],
    ['a paid feature', { isPremium: true }],
    ['a districtName', { districtName: 'Pocitos' }],
    ['another id', { id: 'another-uid' }],
    ['a blank displayName', { displayName: '  ' }],
    ['a displayName over 40 characters', { displayName: 'a'.repeat(41) }],
    ['an invisible displayName', { displayName: '\u200B\u3164\u00A0' }],
    ['a displayName of 41 emoji', { displayName: '👍🏽'.repeat(41) }],
    ['a negative createdAt', { createdAt: -1 }],
    ['a local avatarUrl', { avatarUrl: 'file:///avatar.jpg' }],
    ['a createdAt that is not an integer', { createdAt: 'today' }],
  ])('is denied with %s', async (_description, fields) => {
    await assertFails(setDoc(doc(rules.getDb(uid), path), { ...buildProfile(uid), ...fields }));
  });
});

describe('an existing profile', () => {
  beforeEach(() => rules.seedDocument(path, buildProfile(uid, { districtName: 'Cordón' })));

  test('is readable by another user', async () => {
    await assertSucceeds(getDoc(doc(rules.getDb(createId()), path)));
  });

  test('is not readable when signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), path)));
  });

  test('cannot be found by listing profiles', async () => {
    await assertFails(fetchPage(collection(rules.getDb(createId()), 'profiles')));
  });

  test.each([{ displayName: 'Ana Paula' }, { avatarUrl: 'https://media.example.com/a.jpg' }])(
    'lets its owner set %j',
    async (fields) => {
      await assertSucceeds(updateDoc(doc(rules.getDb(uid), path), fields));
    },
  );

  test.each([{ districtName: 'Pocitos' }, { createdAt: 0 }, { role: 'admin' }])(
    'does not let its owner set %j',
    async (fields) => {
      await assertFails(updateDoc(doc(rules.getDb(uid), path), fields));
    },
  );

  test('cannot be updated by another user', async () => {
    await assertFails(updateDoc(doc(rules.getDb(createId()), path), { displayName: 'Bruno' }));
  });

  test('cannot be deleted by its owner', async () => {
    await assertFails(deleteDoc(doc(rules.getDb(uid), path)));
  });
});

test('a stored invisible name does not prevent an edit of another field', async () => {
  await rules.seedDocument(path, buildProfile(uid, { displayName: '\u200B' }));

  await assertSucceeds(
    updateDoc(doc(rules.getDb(uid), path), { avatarUrl: 'https://example.com/a.jpg' }),
  );
});
