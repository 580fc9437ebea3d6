import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { setUpRulesEnvironment } from '../support/rules';
import { buildActiveDog, buildPresence, ORIGIN } from '../support/walking/builders';

const PUBLIC_PRESENCE = buildPresence(buildActiveDog('Rex', ORIGIN), { id: 'public-owner' });
const FRIENDS_PRESENCE = {
  ...PUBLIC_PRESENCE,
  id: 'owner',
  visibility: 'friends',
  viewerIds: ['owner', 'friend'],
};
const AREA_FILTER = where('tileIds', 'array-contains-any', PUBLIC_PRESENCE.tileIds);

const rules = setUpRulesEnvironment();

function getPresenceRef(uid: string, ownerId: string) {
  return doc(rules.getDb(uid), 'presence', ownerId);
}

function listPresence(uid: string, ...constraints: QueryConstraint[]) {
  return getDocs(query(collection(rules.getDb(uid), 'presence'), ...constraints));
}

beforeAll(async () => {
  await rules.seedDocument('presence/public-owner', PUBLIC_PRESENCE);
  await rules.seedDocument('presence/owner', FRIENDS_PRESENCE);
});

describe('public Presence', () => {
  test('allows an area query by any signed-in user', async () => {
    const snapshot = await listPresence(
      'unrelatedOwner',
      AREA_FILTER,
      where('visibility', '==', 'public'),
    );

    expect(snapshot.docs.map(({ id }) => id)).toEqual(['public-owner']);
  });

  test('denies a read when signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), 'presence/public-owner')));
  });
});

describe('friends-only Presence', () => {
  test('allows a friend to query it', async () => {
    const snapshot = await listPresence('friend', where('viewerIds', 'array-contains', 'friend'));

    expect(snapshot.docs.map(({ id }) => id)).toEqual(['owner']);
  });

  test('allows its owner to read it', async () => {
    await assertSucceeds(getDoc(getPresenceRef('owner', 'owner')));
  });

  test('denies a read by an unrelated owner', async () => {
    await assertFails(getDoc(getPresenceRef('unrelatedOwner', 'owner')));
  });

  test('cannot be told from absent Presence by an unrelated owner', async () => {
    await assertFails(getDoc(getPresenceRef('unrelatedOwner', 'absent-owner')));
  });

  test('denies an area query that could include it', async () => {
    await assertFails(listPresence('unrelatedOwner', AREA_FILTER));
  });

  test("denies a query for another viewer's results", async () => {
    await assertFails(
      listPresence('unrelatedOwner', where('viewerIds', 'array-contains', 'friend')),
    );
  });
});

test('denies a user the creation of their own Presence', async () => {
  await assertFails(
    setDoc(getPresenceRef('friend', 'friend'), { ...PUBLIC_PRESENCE, id: 'friend' }),
  );
});

describe.each(['owner', 'friend', 'unrelatedOwner'])('a write by the %s', (uid) => {
  test('cannot change the audience', async () => {
    await assertFails(updateDoc(getPresenceRef(uid, 'owner'), { visibility: 'public' }));
  });

  test('cannot delete Presence', async () => {
    await assertFails(deleteDoc(getPresenceRef(uid, 'owner')));
  });
});
