import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  orderBy,
  query,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { fetchPage, REFUSED_ACCOUNT_KINDS, setUpRulesEnvironment } from '../support/rules';

const OWNER_FILTER = where('ownerId', '==', 'ana');

const rules = setUpRulesEnvironment();

describe.each(['dogs', 'photos'])('%s', (path) => {
  function listDocuments(db: Firestore, ...constraints: QueryConstraint[]) {
    return fetchPage(query(collection(db, path), ...constraints));
  }

  beforeAll(() => rules.seedDocument(`${path}/luna`, { id: 'luna', ownerId: 'ana' }));

  test('allows an unrelated owner a read by id', async () => {
    await assertSucceeds(getDoc(doc(rules.getDb('unrelated'), path, 'luna')));
  });

  test('allows an unrelated owner a list by owner', async () => {
    expect((await listDocuments(rules.getDb('unrelated'), OWNER_FILTER)).size).toBe(1);
  });

  test.each([
    ['no filter', []],
    ['an order by owner', [orderBy('ownerId')]],
    ['a range of owners', [where('ownerId', '>=', '')]],
    ['every other owner', [where('ownerId', '!=', 'unrelated')]],
    ['another field', [where('name', '==', 'Luna')]],
  ])('denies a list with %s', async (_description, constraints) => {
    await assertFails(listDocuments(rules.getDb('unrelated'), ...constraints));
  });

  describe.each([...REFUSED_ACCOUNT_KINDS, 'blocked'] as const)('for the %s account', (kind) => {
    test('denies a read by id', async () => {
      await assertFails(getDoc(doc(await rules.getUntrustedDb(kind, 'ana'), path, 'luna')));
    });

    test('denies a list by owner', async () => {
      await assertFails(listDocuments(await rules.getUntrustedDb(kind, 'ana'), OWNER_FILTER));
    });

    test('denies the whole list', async () => {
      await assertFails(listDocuments(await rules.getUntrustedDb(kind, 'ana')));
    });
  });
});
