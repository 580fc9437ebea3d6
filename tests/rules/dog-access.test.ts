import { buildBlock } from '@crosspaws/domain/moderation/block';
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
import { fetchPage, setUpRulesEnvironment } from '../support/rules';

const OWNER_FILTER = where('ownerId', '==', 'ana');

const rules = setUpRulesEnvironment();

beforeAll(() => rules.seedDocument('blocks/ana_blocked', buildBlock('ana', 'blocked', 0)));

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

  test('denies a blocked owner a read by id', async () => {
    await assertFails(getDoc(doc(rules.getDb('blocked'), path, 'luna')));
  });

  test('denies a blocked owner a list by owner', async () => {
    await assertFails(listDocuments(rules.getDb('blocked'), OWNER_FILTER));
  });
});
