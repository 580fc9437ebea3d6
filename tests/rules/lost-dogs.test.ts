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
  listField: 'status',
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

describe('a report that has left the lists', () => {
  function listAs(uid: string, path: string, ...filters: QueryConstraint[]) {
    return fetchPage(query(collection(rules.getDb(uid), path), ...filters));
  }

  beforeAll(async () => {
    const report = { ownerId: 'ana', status: 'reunited' };
    await rules.seedDocument('lostReports/old', { ...report, resolvedAt: Date.now() - 9 * DAY_MS });
    await rules.seedDocument('lostReports/recent', { ...report, resolvedAt: Date.now() - DAY_MS });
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

  test("is absent from the last week's reunions", async () => {
    const lastWeek = where('resolvedAt', '>=', Date.now() - 7 * DAY_MS);

    const { docs } = await listAs('carla', 'lostReports', lastWeek);

    expect(docs.map(({ id }) => id)).toEqual(['recent']);
  });

  test('hides its sightings from another user', async () => {
    await assertFails(listAs('carla', 'sightings', where('reportId', '==', 'old')));
  });

  test('cannot be reached by listing every sighting', async () => {
    await assertFails(listAs('carla', 'sightings'));
  });
});
