import type { ErrorCode } from '@crosspaws/domain/core/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createOutboxStorage } from '../../offline/outbox-storage';
import { createPersistedCache } from '../../offline/persisted-cache';
import type { Change } from '../../offline/write';

const FRIENDSHIP = { path: 'friendships', id: 'ana_bruno' };
const errorReporter = { report: jest.fn() };
const files = { copyToDocuments: jest.fn(), deleteFile: jest.fn() };

interface Version1Call {
  name: string;
  input: object;
  preview: Change;
  errorCode?: ErrorCode;
}

function storeQuery(cacheKey: string, document: object): Promise<void> {
  const json = JSON.stringify({ version: 1, documents: [document] });
  return AsyncStorage.setItem(`users/ana/cache/queries/${cacheKey}`, json);
}

/** Stores `calls` as a version 1 outbox, and resolves to its last entry after the migration. */
async function migrateCalls(...calls: Version1Call[]) {
  for (const [index, { name, input, preview, errorCode = null }] of calls.entries()) {
    const operation = { type: 'call', name, input };
    const write = { title: '', text: '', uploads: [], operation, previews: [preview] };
    const entry = { version: 1, sequence: index + 1, write, uploadedUrls: [], errorCode };
    await AsyncStorage.setItem(`users/ana/outbox/${entry.sequence}`, JSON.stringify(entry));
  }
  const cache = createPersistedCache('ana', errorReporter);
  const storage = createOutboxStorage('ana', { files, errorReporter }, cache);
  await storage.loadEntries();
  return storage.store.getState().entries[calls.length - 1];
}

describe('the removal of a friendship', () => {
  const removal: Version1Call = {
    name: 'setFriendship',
    input: { ownerId: 'bruno', action: 'remove' },
    preview: { type: 'delete', ...FRIENDSHIP },
  };

  test('cancels a cached request', async () => {
    await storeQuery('friendships/pending', { id: FRIENDSHIP.id, status: 'pending' });

    const { write } = await migrateCalls(removal);

    expect(write.operation).toMatchObject({ input: { action: 'cancel' } });
  });

  test('cancels a queued request', async () => {
    const request: Version1Call = {
      name: 'setFriendship',
      input: { ownerId: 'bruno', action: 'request' },
      preview: { type: 'create', ...FRIENDSHIP, fields: { status: 'pending' } },
    };

    const { write } = await migrateCalls(request, removal);

    expect(write.operation).toMatchObject({ input: { action: 'cancel' } });
  });

  test('stays a removal without a pending request', async () => {
    const { write } = await migrateCalls(removal);

    expect(write.operation).toMatchObject({ input: { action: 'remove' } });
  });
});

test.each([
  ['saveListing', 'photoUrls', 'adoptionListings', 'listings/own'],
  ['savePlannedWalk', 'dogIds', 'plannedWalks', 'planned-walks/viewer'],
])('%s removes the cached item of %s that it omits', async (name, field, path, cacheKey) => {
  await storeQuery(cacheKey, { id: 'record', [field]: ['kept', 'omitted'] });

  const { write } = await migrateCalls({
    name,
    input: { id: 'record', [field]: ['kept'] },
    preview: { type: 'update', path, id: 'record', fields: {} },
  });

  expect(write.operation).toMatchObject({
    input: { changes: { [field]: { added: ['kept'], removed: ['omitted'] } } },
  });
});

test('an edit that had exhausted its attempts stays in the failed list', async () => {
  const { errorCode } = await migrateCalls({
    name: 'savePlannedWalk',
    input: { id: 'walk', visibility: 'public' },
    preview: { type: 'update', path: 'plannedWalks', id: 'walk', fields: {} },
    errorCode: 'unavailable',
  });

  expect(errorCode).toBe('unavailable');
});
