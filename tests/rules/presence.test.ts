import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';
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
import {
  fetchPage,
  REFUSED_ACCOUNT_KINDS,
  setUpRulesEnvironment,
  UNTRUSTED_ACCOUNT_KINDS,
} from '../support/rules';
import { buildActiveDog, buildPresence, ORIGIN } from '../support/walking/builders';

const OWNER_ID = 'owner';
const PRESENCE = buildPresence(buildActiveDog('Rex', ORIGIN), { ownerId: OWNER_ID });
const PRESENCE_PATH = `presence/${PRESENCE.id}`;

const rules = setUpRulesEnvironment();

beforeAll(async () => {
  await rules.seedDocument(PRESENCE_PATH, PRESENCE);
  await rules.seedDocument(`sharingPeriods/${OWNER_ID}`, { period: { presenceId: PRESENCE.id } });
});

test('allows a read by the id that the server handed out', async () => {
  await assertSucceeds(getDoc(doc(rules.getDb('viewer'), PRESENCE_PATH)));
});

test('lets a listener see that a Presence was deleted', async () => {
  const snapshot = await getDoc(doc(rules.getDb('viewer'), 'presence/deleted'));

  expect(snapshot.exists()).toBe(false);
});

test('denies a read after the expiry', async () => {
  await rules.seedDocument('presence/expired', { ...PRESENCE, expiresAt: Date.now() - 1 });

  await assertFails(getDoc(doc(rules.getDb('viewer'), 'presence/expired')));
});

test('denies a read when signed out', async () => {
  await assertFails(getDoc(doc(rules.getSignedOutDb(), PRESENCE_PATH)));
});

test.each(REFUSED_ACCOUNT_KINDS)('denies the %s account a read by id', async (kind) => {
  await assertFails(getDoc(doc(await rules.getUntrustedDb(kind, OWNER_ID), PRESENCE_PATH)));
});

test.each(['unrelated', 'blocked'] as const)(
  "gives the %s account nothing under a chosen owner's uid",
  async (kind) => {
    const snapshot = await getDoc(
      doc(await rules.getUntrustedDb(kind, OWNER_ID), 'presence', OWNER_ID),
    );

    expect(snapshot.exists()).toBe(false);
  },
);

test('denies a read of version 1 Presence, whose id is a uid', async () => {
  await rules.seedDocument('presence/unmigrated-owner', omit(PRESENCE, ['ownerId']));

  await assertFails(getDoc(doc(rules.getDb('viewer'), 'presence/unmigrated-owner')));
});

describe.each(UNTRUSTED_ACCOUNT_KINDS)('the %s account', (kind) => {
  test.each([
    ["everyone's Presence", []],
    ["a chosen owner's Presence", [where('ownerId', '==', OWNER_ID)]],
    [
      'the public Presence of an area',
      [where('tileIds', 'array-contains-any', PRESENCE.tileIds), where('isPublic', '==', true)],
    ],
  ])('cannot list %s', async (_description, constraints) => {
    const db = await rules.getUntrustedDb(kind, OWNER_ID);

    await assertFails(fetchPage(query(collection(db, presenceCollection.path), ...constraints)));
  });

  test("cannot read the record that holds a chosen owner's Presence id", async () => {
    const db = await rules.getUntrustedDb(kind, OWNER_ID);

    await assertFails(getDoc(doc(db, 'sharingPeriods', OWNER_ID)));
  });
});

describe.each([OWNER_ID, 'viewer'])('the %s', (uid) => {
  test('cannot create Presence', async () => {
    const presence = { ...PRESENCE, id: 'new', ownerId: uid };

    await assertFails(setDoc(doc(rules.getDb(uid), 'presence/new'), presence));
  });

  test('cannot change Presence', async () => {
    await assertFails(updateDoc(doc(rules.getDb(uid), PRESENCE_PATH), { isPublic: false }));
  });

  test('cannot delete Presence', async () => {
    await assertFails(deleteDoc(doc(rules.getDb(uid), PRESENCE_PATH)));
  });
});
