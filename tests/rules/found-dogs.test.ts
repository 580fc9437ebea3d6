import { DAY_MS } from '@crosspaws/domain/core/time';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, query, where } from 'firebase/firestore/lite';
import { fetchPage, setUpRulesEnvironment } from '../support/rules';
import { describeServerWrittenCollection } from './server-written-collection';

const rules = setUpRulesEnvironment();

describeServerWrittenCollection(rules, {
  path: 'foundDogs',
  document: { id: 'found', finderId: 'ana', status: 'open' },
  forgeries: [{ status: 'returned' }, { finderId: 'carla' }],
  listField: null,
});

describe('an open post', () => {
  function listPostsAs(uid: string) {
    const foundDogs = collection(rules.getDb(uid), 'foundDogs');
    return fetchPage(
      query(foundDogs, where('finderId', '==', 'ana'), where('status', '==', 'open')),
    );
  }

  beforeAll(() => rules.seedDocument('foundDogs/open', { finderId: 'ana', status: 'open' }));

  test('can be listed by its finder', async () => {
    await assertSucceeds(listPostsAs('ana'));
  });

  test("cannot be reached by another user's query for its finder", async () => {
    await assertFails(listPostsAs('carla'));
  });

  test('is denied to an account that its finder blocked', async () => {
    await assertFails(getDoc(doc(await rules.getUntrustedDb('blocked', 'ana'), 'foundDogs/open')));
  });
});

describe('a closed post', () => {
  beforeAll(async () => {
    const post = { finderId: 'ana', status: 'returned' };
    await rules.seedDocument('foundDogs/old', { ...post, resolvedAt: Date.now() - 9 * DAY_MS });
    await rules.seedDocument('foundDogs/recent', { ...post, resolvedAt: Date.now() - DAY_MS });
  });

  test('is readable by id for a week', async () => {
    await assertSucceeds(getDoc(doc(rules.getDb('carla'), 'foundDogs/recent')));
  });

  test('is denied to another user after a week', async () => {
    await assertFails(getDoc(doc(rules.getDb('carla'), 'foundDogs/old')));
  });

  test('stays readable by its finder', async () => {
    await assertSucceeds(getDoc(doc(rules.getDb('ana'), 'foundDogs/old')));
  });
});
