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
import { fetchPage, setUpRulesEnvironment } from '../support/rules';
import { seedCircleRoles } from './circle-roles';
import { describeServerWrittenCollection } from './server-written-collection';

const rules = setUpRulesEnvironment();

beforeAll(() => seedCircleRoles(rules));

describe.each([
  ['posts', { authorId: 'admin' }, { commentCount: 99 }],
  ['comments', { authorId: 'admin' }, { authorId: 'member' }],
  ['sitRequests', { ownerId: 'admin' }, { status: 'matched' }],
])('%s', (path, authorFields, forgedFields) => {
  function listDocuments(uid: string, circleId: string | null) {
    return fetchPage(query(collection(rules.getDb(uid), path), where('circleId', '==', circleId)));
  }

  beforeAll(async () => {
    await rules.seedDocument(`${path}/public`, { ...authorFields, circleId: null });
    await rules.seedDocument(`${path}/private`, { ...authorFields, circleId: 'walkers' });
  });

  test('allows a non-member to list neighbourhood documents', async () => {
    await assertSucceeds(listDocuments('nonMember', null));
  });

  test("allows a member to list the circle's documents", async () => {
    await assertSucceeds(listDocuments('member', 'walkers'));
  });

  test.each(['requester', 'nonMember'])(
    "denies a %s a list of the circle's documents",
    async (uid) => {
      await assertFails(listDocuments(uid, 'walkers'));
    },
  );

  test("denies a non-member a read of a circle's document by id", async () => {
    await assertFails(getDoc(doc(rules.getDb('nonMember'), path, 'private')));
  });

  test('denies a list with no circleId filter', async () => {
    await assertFails(fetchPage(collection(rules.getDb('member'), path)));
  });

  test('denies a read when signed out', async () => {
    await assertFails(getDoc(doc(rules.getSignedOutDb(), path, 'public')));
  });

  test('denies a direct creation', async () => {
    await assertFails(
      setDoc(doc(rules.getDb('admin'), path, 'new'), { ...authorFields, circleId: null }),
    );
  });

  test.each(['admin', 'nonMember'])('denies the %s an update of a server field', async (uid) => {
    await assertFails(updateDoc(doc(rules.getDb(uid), path, 'public'), forgedFields));
  });

  test.each(['admin', 'nonMember'])('denies the %s a direct deletion', async (uid) => {
    await assertFails(deleteDoc(doc(rules.getDb(uid), path, 'public')));
  });
});

describeServerWrittenCollection(rules, {
  path: 'sitOffers',
  document: {
    id: 'private_bruno',
    circleId: 'walkers',
    ownerId: 'ana',
    helperId: 'bruno',
    status: 'offered',
  },
  forgeries: [{ status: 'accepted' }],
  readerFields: ['ownerId', 'helperId'],
});

test.each(['private_bruno', 'private_absent'])(
  'denies another member of the circle a read of the offer %s',
  async (id) => {
    await assertFails(getDoc(doc(rules.getDb('member'), 'sitOffers', id)));
  },
);

describe.each(['posts', 'comments'])("a former member's %s", (path) => {
  function listByAuthor(uid: string) {
    return fetchPage(query(collection(rules.getDb(uid), path), where('authorId', '==', 'former')));
  }

  beforeAll(() =>
    rules.seedDocument(`${path}/former`, { authorId: 'former', circleId: 'walkers' }),
  );

  test('are listed for their author', async () => {
    expect((await listByAuthor('former')).size).toBe(1);
  });

  test('are not listed by author for anyone else', async () => {
    await assertFails(listByAuthor('nonMember'));
  });
});
