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
} from 'firebase/firestore/lite';
import {
  fetchPage,
  REFUSED_ACCOUNT_KINDS,
  setUpRulesEnvironment,
  UNTRUSTED_ACCOUNT_KINDS,
} from '../support/rules';

const EVENT = { hostId: 'host', memberIds: ['host'], tileIds: ['tile'] };
const END_AT_BY_ID = { upcoming: Date.now() + DAY_MS, past: Date.now() - DAY_MS };

const rules = setUpRulesEnvironment();

beforeAll(async () => {
  for (const [id, endAt] of Object.entries(END_AT_BY_ID)) {
    await rules.seedDocument(`eventSummaries/${id}`, { ...EVENT, endAt });
    await rules.seedDocument(`events/${id}`, { ...EVENT, endAt, memberIds: ['host', 'guest'] });
  }
});

test('an attendee lists their own events, past ones included', async () => {
  const events = collection(rules.getDb('guest'), 'events');

  const { size } = await fetchPage(query(events, where('memberIds', 'array-contains', 'guest')));

  expect(size).toBe(2);
});

describe('the summary of an upcoming event', () => {
  test('is readable by an unrelated owner', async () => {
    await assertSucceeds(getDoc(doc(rules.getDb('unrelated'), 'eventSummaries/upcoming')));
  });

  test.each([...REFUSED_ACCOUNT_KINDS, 'blocked'] as const)(
    'is denied to the %s account',
    async (kind) => {
      await assertFails(
        getDoc(doc(await rules.getUntrustedDb(kind, 'host'), 'eventSummaries/upcoming')),
      );
    },
  );
});

describe.each(UNTRUSTED_ACCOUNT_KINDS)('the %s account', (kind) => {
  test.each(['events/upcoming', 'events/past', 'eventSummaries/past'])(
    'cannot read %s',
    async (documentPath) => {
      await assertFails(getDoc(doc(await rules.getUntrustedDb(kind, 'host'), documentPath)));
    },
  );

  describe.each(['events', 'eventSummaries'])('in %s', (path) => {
    test.each([
      ['area', where('tileIds', 'array-contains-any', EVENT.tileIds)],
      ['host', where('hostId', '==', 'host')],
      ['member', where('memberIds', 'array-contains', 'host')],
    ])('cannot query by %s', async (_description, filter) => {
      const events = collection(await rules.getUntrustedDb(kind, 'host'), path);

      await assertFails(
        fetchPage(query(events, filter, where('endAt', '>=', END_AT_BY_ID.upcoming))),
      );
    });
  });
});

describe.each(['events', 'eventSummaries'])('the host, in %s,', (path) => {
  test('cannot create', async () => {
    await assertFails(setDoc(doc(rules.getDb('host'), path, 'new'), EVENT));
  });

  test('cannot update', async () => {
    await assertFails(updateDoc(doc(rules.getDb('host'), path, 'upcoming'), { status: 'open' }));
  });

  test('cannot delete', async () => {
    await assertFails(deleteDoc(doc(rules.getDb('host'), path, 'upcoming')));
  });
});
