import { DAY_MS } from '@crosspaws/domain/core/time';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';
import { describeServerWrittenCollection } from './server-written-collection';

const rules = setUpRulesEnvironment();

describeServerWrittenCollection(rules, {
  path: 'lostReports',
  document: { id: 'report', ownerId: 'ana', status: 'missing' },
  forgeries: [{ status: 'reunited' }, { ownerId: 'carla' }],
  listField: null,
});

describeServerWrittenCollection(rules, {
  path: 'sightings',
  document: { id: 'sighting', reportId: 'report' },
  forgeries: [{ lat: 0 }],
  listField: 'reportId',
});

describeServerWrittenCollection(rules, {
  path: 'sightingReporters',
  document: { id: 'sighting', reportId: 'report', ownerId: 'ana', reporterId: 'bruno' },
  forgeries: [{ ownerId: 'carla' }],
  readerFields: ['ownerId', 'reporterId'],
});

function listAs(uid: string, path: string, ...filters: QueryConstraint[]) {
  return fetchPage(query(collection(rules.getDb(uid), path), ...filters));
}

describe('an open report', () => {
  const filters = [where('ownerId', '==', 'ana'), where('status', '==', 'missing')];

  beforeAll(() => rules.seedDocument('lostReports/open', { ownerId: 'ana', status: 'missing' }));

  test('can be listed by its owner', async () => {
    await assertSucceeds(listAs('ana', 'lostReports', ...filters));
  });

  test("cannot be reached by another user's query for its owner", async () => {
    await assertFails(listAs('carla', 'lostReports', ...filters));
  });

  test('is denied to an account that its owner blocked', async () => {
    await assertFails(
      getDoc(doc(await rules.getUntrustedDb('blocked', 'ana'), 'lostReports/open')),
    );
  });
});

test('a report stays readable by id in the week after its reunion', async () => {
  await rules.seedDocument('lostReports/recent', {
    ownerId: 'ana',
    status: 'reunited',
    resolvedAt: Date.now() - DAY_MS,
  });

  await assertSucceeds(getDoc(doc(rules.getDb('carla'), 'lostReports/recent')));
});

describe('a report that has left the lists', () => {
  beforeAll(async () => {
    const report = { ownerId: 'ana', status: 'reunited' };
    await rules.seedDocument('lostReports/old', { ...report, resolvedAt: Date.now() - 9 * DAY_MS });
  });

  test('is readable by its owner', async () => {
    await assertSucceeds(getDoc(doc(rules.getDb('ana'), 'lostReports/old')));
  });

  test('is denied to another user', async () => {
    await assertFails(getDoc(doc(rules.getDb('carla'), 'lostReports/old')));
  });

  test('cannot be reached by a query for its owner', async () => {
    await assertFails(listAs('carla', 'lostReports', where('ownerId', '==', 'ana')));
  });

  test('hides its sightings from another user', async () => {
    await assertFails(listAs('carla', 'sightings', where('reportId', '==', 'old')));
  });

  test('cannot be reached by listing every sighting', async () => {
    await assertFails(listAs('carla', 'sightings'));
  });
});
