import { DAY_MS } from '@crosspaws/domain/core/time';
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
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import {
  fetchPage,
  REFUSED_ACCOUNT_KINDS,
  setUpRulesEnvironment,
  UNTRUSTED_ACCOUNT_KINDS,
} from '../support/rules';

const WALK = {
  hostId: 'host',
  participantIds: ['host'],
  tileIds: ['tile'],
  endAt: Date.now() + DAY_MS,
};
const WALKS = [
  { ...WALK, id: 'public', visibility: 'public' },
  { ...WALK, id: 'friends', visibility: 'friends' },
  { ...WALK, id: 'private', visibility: 'private' },
  { ...WALK, id: 'past', visibility: 'public', endAt: Date.now() - DAY_MS },
];
const HOST_FILTER = where('hostId', '==', 'host');
const PUBLIC_FILTERS = [where('visibility', '==', 'public'), where('endAt', '>=', WALK.endAt)];

const rules = setUpRulesEnvironment();

function readAs(uid: string, documentPath: string) {
  return getDoc(doc(rules.getDb(uid), documentPath));
}

async function listIds(db: Firestore, path: string, ...filters: QueryConstraint[]) {
  const { docs } = await fetchPage(query(collection(db, path), ...filters));
  return docs.map(({ id }) => id);
}

beforeAll(async () => {
  for (const walk of WALKS) {
    await rules.seedDocument(`walkSummaries/${walk.id}`, walk);
    await rules.seedDocument(`plannedWalks/${walk.id}`, {
      ...walk,
      participantIds: ['host', 'guest'],
    });
  }
  await rules.seedDocument('friendships/friend_host', { status: 'accepted' });
  await rules.seedDocument('friendships/host_invitee', { status: 'accepted' });
  await rules.seedDocument('friendships/host_requester', { status: 'pending' });
  await rules.seedDocument('walkInvitations/private_invitee', {
    hostId: 'host',
    inviteeId: 'invitee',
  });
  await rules.seedDocument('blocks/blocker_host', {});
  await rules.seedDocument('agendaRevisions/host', { revision: 'first' });
});

describe('a summary', () => {
  test.each([
    ['unrelated', 'public'],
    ['friend', 'friends'],
    ['invitee', 'private'],
    ['host', 'private'],
  ])('is readable by the %s account when the walk is %s', async (uid, walkId) => {
    await assertSucceeds(readAs(uid, `walkSummaries/${walkId}`));
  });

  test.each([
    ['requester', 'friends'],
    ['friend', 'private'],
    ['friend', 'past'],
    ['blocker', 'public'],
  ])('is denied to the %s account when the walk is %s', async (uid, walkId) => {
    await assertFails(readAs(uid, `walkSummaries/${walkId}`));
  });

  test.each([...REFUSED_ACCOUNT_KINDS, 'blocked'] as const)(
    'of a public walk is denied to the %s account',
    async (kind) => {
      await assertFails(
        getDoc(doc(await rules.getUntrustedDb(kind, 'host'), 'walkSummaries/public')),
      );
    },
  );

  test('cannot be listed by a friend of its host', async () => {
    await assertFails(
      listIds(rules.getDb('friend'), 'walkSummaries', HOST_FILTER, ...PUBLIC_FILTERS),
    );
  });
});

describe('a participant', () => {
  test('reads a past walk', async () => {
    await assertSucceeds(readAs('guest', 'plannedWalks/past'));
  });

  test('lists their own walks', async () => {
    const ownFilter = where('participantIds', 'array-contains', 'guest');

    expect(await listIds(rules.getDb('guest'), 'plannedWalks', ownFilter)).toHaveLength(4);
  });

  test('cannot read who is invited', async () => {
    await assertFails(readAs('guest', 'walkInvitations/private_invitee'));
  });
});

test.each(['host', 'invitee'])('the %s lists an invitation', async (uid) => {
  const ownFilter = where(`${uid}Id`, '==', uid);

  expect(await listIds(rules.getDb(uid), 'walkInvitations', ownFilter)).toEqual([
    'private_invitee',
  ]);
});

test('an invitee cannot list the other invitations', async () => {
  await assertFails(listIds(rules.getDb('invitee'), 'walkInvitations', HOST_FILTER));
});

test("any owner reads an area's revision", async () => {
  await assertSucceeds(readAs('unrelated', 'agendaRevisions/walk_21032103210'));
});

describe.each(UNTRUSTED_ACCOUNT_KINDS)('the %s account', (kind) => {
  let db: Firestore;

  beforeAll(async () => {
    db = await rules.getUntrustedDb(kind, 'host');
  });

  test.each([
    'plannedWalks/public',
    'plannedWalks/past',
    'walkSummaries/friends',
    'walkSummaries/private',
    'walkSummaries/past',
    'walkInvitations/private_invitee',
    'agendaRevisions/host',
  ])('cannot read %s', async (documentPath) => {
    await assertFails(getDoc(doc(db, documentPath)));
  });

  describe.each(['plannedWalks', 'walkSummaries'])('in %s', (path) => {
    test.each([
      ['area', where('tileIds', 'array-contains-any', WALK.tileIds)],
      ['host', HOST_FILTER],
      ['participant', where('participantIds', 'array-contains', 'host')],
    ])('cannot query public walks by %s', async (_description, filter) => {
      await assertFails(listIds(db, path, filter, ...PUBLIC_FILTERS));
    });
  });

  test("cannot list the host's revision", async () => {
    await assertFails(listIds(db, 'agendaRevisions', where('id', '==', 'host')));
  });

  test("cannot list the host's invitations", async () => {
    await assertFails(listIds(db, 'walkInvitations', HOST_FILTER));
  });

  test("cannot list the host's friends", async () => {
    await assertFails(listIds(db, 'friendships', where('memberIds', 'array-contains', 'host')));
  });
});

describe.each([
  'plannedWalks/public',
  'walkSummaries/public',
  'walkInvitations/private_invitee',
  'agendaRevisions/host',
])('the host, on %s,', (documentPath) => {
  test('cannot create a sibling', async () => {
    await assertFails(setDoc(doc(rules.getDb('host'), `${documentPath}-copy`), WALK));
  });

  test('cannot update', async () => {
    await assertFails(updateDoc(doc(rules.getDb('host'), documentPath), { status: 'cancelled' }));
  });

  test('cannot delete', async () => {
    await assertFails(deleteDoc(doc(rules.getDb('host'), documentPath)));
  });
});
