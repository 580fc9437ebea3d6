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
  it('allows an area query by any signed-in user', async () => {
    const snapshot = await listPresence(
      'stranger',
      AREA_FILTER,
      where('visibility', '==', 'public'),
    );

    expect(snapshot.docs.map(({ id }) => id)).toEqual(['public-owner']);
  });

  it('denies a read when signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), 'presence/public-owner')));
  });
});

describe('friends-only Presence', () => {
  it('allows a friend to query it', async () => {
    const snapshot = await listPresence('friend', where('viewerIds', 'array-contains', 'friend'));

    expect(snapshot.docs.map(({ id }) => id)).toEqual(['owner']);
  });

  it('allows its owner to read it', async () => {
    await assertSucceeds(getDoc(getPresenceRef('owner', 'owner')));
  });

  it('denies a read by a stranger', async () => {
    await assertFails(getDoc(getPresenceRef('stranger', 'owner')));
  });

  it('cannot be told from absent Presence by a stranger', async () => {
    await assertFails(getDoc(getPresenceRef('stranger', 'absent-owner')));
  });

  it('denies an area query that could include it', async () => {
    await assertFails(listPresence('stranger', AREA_FILTER));
  });

  it("denies a query for another viewer's results", async () => {
    await assertFails(listPresence('stranger', where('viewerIds', 'array-contains', 'friend')));
  });
});

it('denies a user the creation of their own Presence', async () => {
  await assertFails(
    setDoc(getPresenceRef('friend', 'friend'), { ...PUBLIC_PRESENCE, id: 'friend' }),
  );
});

describe.each(['owner', 'friend', 'stranger'])('a write by the %s', (uid) => {
  it('cannot change the audience', async () => {
    await assertFails(updateDoc(getPresenceRef(uid, 'owner'), { visibility: 'public' }));
  });

  it('cannot delete Presence', async () => {
    await assertFails(deleteDoc(getPresenceRef(uid, 'owner')));
  });
});
