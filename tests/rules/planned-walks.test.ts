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
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';

const WALK = { hostId: 'host', status: 'planned', participantIds: ['host'], tileIds: ['tile'] };
const VIEWER_IDS_BY_VISIBILITY = {
  public: ['host'],
  friends: ['host', 'friend'],
  private: ['host', 'invitee'],
};
const AREA_FILTER = where('tileIds', 'array-contains-any', WALK.tileIds);

const rules = setUpRulesEnvironment();

function getWalkRef(uid: string, walkId: string) {
  return doc(rules.getDb(uid), 'plannedWalks', walkId);
}

async function listWalkIds(uid: string, ...constraints: QueryConstraint[]): Promise<string[]> {
  const snapshot = await fetchPage(
    query(collection(rules.getDb(uid), 'plannedWalks'), ...constraints),
  );
  return snapshot.docs.map(({ id }) => id);
}

beforeAll(async () => {
  for (const [visibility, viewerIds] of Object.entries(VIEWER_IDS_BY_VISIBILITY)) {
    await rules.seedDocument(`plannedWalks/${visibility}`, {
      ...WALK,
      id: visibility,
      visibility,
      viewerIds,
    });
  }
});

describe('get', () => {
  test.each([
    ['unrelatedOwner', 'public'],
    ['friend', 'friends'],
    ['invitee', 'private'],
    ['host', 'private'],
  ])('allows the %s to read a %s walk', async (uid, walkId) => {
    await assertSucceeds(getDoc(getWalkRef(uid, walkId)));
  });

  test.each([
    ['unrelatedOwner', 'friends'],
    ['unrelatedOwner', 'private'],
    ['friend', 'private'],
  ])('denies the %s a %s walk', async (uid, walkId) => {
    await assertFails(getDoc(getWalkRef(uid, walkId)));
  });

  test('denies a public walk when signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), 'plannedWalks/public')));
  });
});

describe('list', () => {
  test('allows the public walks of an area', async () => {
    expect(
      await listWalkIds('unrelatedOwner', AREA_FILTER, where('visibility', '==', 'public')),
    ).toEqual(['public']);
  });

  test('allows the walks that list the user as a viewer', async () => {
    expect(await listWalkIds('friend', where('viewerIds', 'array-contains', 'friend'))).toEqual([
      'friends',
    ]);
  });

  test('allows the walks that list the user as a participant', async () => {
    expect(
      await listWalkIds('host', where('participantIds', 'array-contains', 'host')),
    ).toHaveLength(3);
  });

  test.each([
    ['area alone', AREA_FILTER],
    ['friends visibility', where('visibility', '==', 'friends')],
    ['private visibility', where('visibility', '==', 'private')],
    ['host', where('hostId', '==', 'host')],
    ['another viewer', where('viewerIds', 'array-contains', 'friend')],
    ['another participant', where('participantIds', 'array-contains', 'host')],
  ])('denies an unrelated owner a query by %s', async (_description, filter) => {
    await assertFails(listWalkIds('unrelatedOwner', filter));
  });
});

describe.each(['host', 'unrelatedOwner'])('a write by the %s', (uid) => {
  test('cannot create a walk', async () => {
    await assertFails(setDoc(getWalkRef(uid, 'new'), { ...WALK, id: 'new', hostId: uid }));
  });

  test.each([{ viewerIds: [uid] }, { participantIds: [uid] }, { status: 'cancelled' }])(
    'cannot set %j',
    async (fields) => {
      await assertFails(updateDoc(getWalkRef(uid, 'public'), fields));
    },
  );

  test('cannot delete a walk', async () => {
    await assertFails(deleteDoc(getWalkRef(uid, 'public')));
  });
});
