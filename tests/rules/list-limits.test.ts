import { readFileSync } from 'node:fs';
import { MAX_LIST_LIMIT } from '@crosspaws/domain/core/collection';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, getDocs, limit, query, where } from 'firebase/firestore/lite';
import { RULES_PATH } from '../../scripts/paths';
import { setUpRulesEnvironment } from '../support/rules';

const UID = 'ana';
const OWNER_FILTER = where('ownerId', '==', UID);
const MEMBER_FILTER = where('memberIds', 'array-contains', UID);

const rules = setUpRulesEnvironment();

test('every rule that allows a list requires a limit', () => {
  const listRules = readFileSync(RULES_PATH, 'utf8').match(/allow [a-z, ]*(read|list)[^;]*/g);

  expect(listRules?.filter((rule) => !rule.includes(': if isBounded'))).toEqual([]);
});

describe.each([
  ['dogs', OWNER_FILTER],
  ['photos', OWNER_FILTER],
  ['savedPlaces', OWNER_FILTER],
  ['friendships', MEMBER_FILTER],
  ['conversations', MEMBER_FILTER],
  ['lostReports', OWNER_FILTER],
  ['posts', where('circleId', '==', null)],
  ['adoptionListings', where('status', '==', 'available')],
])('a list of %s', (path, filter) => {
  function buildQuery() {
    return query(collection(rules.getDb(UID), path), filter);
  }

  test('is allowed at MAX_LIST_LIMIT', async () => {
    await assertSucceeds(getDocs(query(buildQuery(), limit(MAX_LIST_LIMIT))));
  });

  test('is denied above MAX_LIST_LIMIT', async () => {
    await assertFails(getDocs(query(buildQuery(), limit(MAX_LIST_LIMIT + 1))));
  });

  test('is denied without a limit', async () => {
    await assertFails(getDocs(buildQuery()));
  });
});
