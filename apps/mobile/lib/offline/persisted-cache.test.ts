import { range } from 'es-toolkit/math/range';
import { z } from 'zod';
import { createPersistedCache } from './persisted-cache';

const errorReporter = { report: jest.fn() };

async function storeDocuments(uid: string, cacheKey: string, documents: string[]): Promise<void> {
  createPersistedCache(uid, errorReporter).writeDocuments(cacheKey, documents);
  await jest.runAllTimersAsync();
}

function loadDocuments(uid: string, cacheKey: string) {
  return createPersistedCache(uid, errorReporter).readDocuments(cacheKey, z.string());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('documents survive a restart', async () => {
  await storeDocuments('ana', 'dogs', ['Biscuit']);

  expect(await loadDocuments('ana', 'dogs')).toEqual(['Biscuit']);
});

test("one user's documents are not read for another", async () => {
  await storeDocuments('ana', 'dogs', ['Biscuit']);

  expect(await loadDocuments('bruno', 'dogs')).toBeUndefined();
});

test('an oversized list keeps its first documents', async () => {
  await storeDocuments('ana', 'messages', ['newest', 'x'.repeat(300_000)]);

  expect(await loadDocuments('ana', 'messages')).toEqual(['newest']);
});

describe('past the total size', () => {
  beforeEach(async () => {
    await storeDocuments('ana', 'account/settings', ['settings']);
    for (const index of range(8))
      await storeDocuments('ana', `list-${index}`, ['x'.repeat(190_000)]);
  });

  test('the least recently written list is evicted', async () => {
    expect(await loadDocuments('ana', 'list-0')).toBeUndefined();
  });

  test('the account is kept', async () => {
    expect(await loadDocuments('ana', 'account/settings')).toEqual(['settings']);
  });
});

describe('after a list of 500 owners has been scrolled', () => {
  beforeEach(async () => {
    await storeDocuments('ana', 'vaccinations', ['Rabies']);
    for (const index of range(500)) await storeDocuments('ana', `profiles/${index}`, ['Owner']);
  });

  test('own records are kept', async () => {
    expect(await loadDocuments('ana', 'vaccinations')).toEqual(['Rabies']);
  });

  test('the least recently written profile is evicted', async () => {
    expect(await loadDocuments('ana', 'profiles/0')).toBeUndefined();
  });
});
