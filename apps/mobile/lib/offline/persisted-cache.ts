import { SECOND_MS } from '@crosspaws/domain/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { difference } from 'es-toolkit/array/difference';
import { throttle } from 'es-toolkit/function/throttle';
import { z } from 'zod';
import type { ErrorReporter } from '../../services/error-reporter/error-reporter';
import { createSerialQueue } from './serial-queue';
import { getUserStorageKey, listStorageKeys } from './storage-keys';

const FORMAT_VERSION = 1;
const WRITE_INTERVAL_MS = 5 * SECOND_MS;
// Android fails near 2 MB a value and 6 MB in total; a character takes at most 3 bytes.
const MAX_VALUE_LENGTH = 200_000;
const MAX_TOTAL_LENGTH = 1_200_000;
const MAX_KEY_COUNT = 400;
/** Each profile has its own key, so a long list of owners would otherwise evict every other value. */
const MAX_PROFILE_KEY_COUNT = 150;

/** Values under this prefix are never evicted for space: the app cannot open offline without them. */
export const ACCOUNT_CACHE_PREFIX = 'account/';
export const PROFILE_CACHE_PREFIX = 'profiles/';

/** Most recently written first. */
const indexSchema = z.array(z.object({ key: z.string(), length: z.number() }));

/** Drops documents from the end until the value fits. */
function serializeDocuments(documents: unknown[]): string {
  const json = JSON.stringify({ version: FORMAT_VERSION, documents });
  if (json.length <= MAX_VALUE_LENGTH) return json;
  return serializeDocuments(documents.slice(0, Math.floor(documents.length * 0.75)));
}

/** Query results on disk, bounded by evicting the least recently written. */
export function createPersistedCache(uid: string, errorReporter: ErrorReporter) {
  const prefix = getUserStorageKey(uid, 'cache/');
  const indexKey = `${prefix}index`;
  const runSerially = createSerialQueue();
  const throttledWriters = new Map<string, ReturnType<typeof createThrottledWriter>>();
  let isClosed = false;

  function getStorageKey(cacheKey: string): string {
    return `${prefix}queries/${cacheKey}`;
  }

  function isEvictable(key: string): boolean {
    return !key.startsWith(getStorageKey(ACCOUNT_CACHE_PREFIX));
  }

  async function readIndex() {
    return indexSchema.parse(JSON.parse((await AsyncStorage.getItem(indexKey)) ?? '[]'));
  }

  async function storeValue(key: string, value: string): Promise<void> {
    if (!isEvictable(key)) return AsyncStorage.setItem(key, value);
    const storedIndex = await readIndex();
    const index = [
      { key, length: value.length },
      ...storedIndex.filter((item) => item.key !== key),
    ];
    const excessProfiles = index
      .filter((item) => item.key.startsWith(getStorageKey(PROFILE_CACHE_PREFIX)))
      .slice(MAX_PROFILE_KEY_COUNT);
    let totalLength = 0;
    const keptItems = difference(index, excessProfiles)
      .slice(0, MAX_KEY_COUNT)
      .filter((item) => {
        totalLength += item.length;
        return totalLength <= MAX_TOTAL_LENGTH;
      });
    await AsyncStorage.multiRemove(difference(index, keptItems).map((item) => item.key));
    await AsyncStorage.multiSet([
      [indexKey, JSON.stringify(keptItems)],
      [key, value],
    ]);
  }

  function createThrottledWriter(key: string) {
    return throttle((documents: unknown[]) => {
      runSerially(() => storeValue(key, serializeDocuments(documents))).catch(errorReporter.report);
    }, WRITE_INTERVAL_MS);
  }

  function writeDocuments(cacheKey: string, documents: unknown[]): void {
    if (isClosed) return;
    const writer = throttledWriters.get(cacheKey) ?? createThrottledWriter(getStorageKey(cacheKey));
    throttledWriters.set(cacheKey, writer);
    writer(documents);
  }

  /** Undefined when nothing usable is stored; the server holds the original. */
  async function readDocuments<T>(
    cacheKey: string,
    schema: z.ZodType<T>,
  ): Promise<T[] | undefined> {
    const json = await AsyncStorage.getItem(getStorageKey(cacheKey));
    if (json === null) return undefined;
    const valueSchema = z.object({
      version: z.literal(FORMAT_VERSION),
      documents: z.array(schema),
    });
    return valueSchema.safeParse(JSON.parse(json)).data?.documents;
  }

  /** Writes throttled values now, before the system can end the process. */
  function flushWrites(): void {
    for (const writer of throttledWriters.values()) writer.flush();
  }

  function removeDocuments(isObsolete: (cacheKey: string) => boolean): Promise<void> {
    for (const [cacheKey, writer] of throttledWriters) {
      if (isObsolete(cacheKey)) writer.cancel();
    }
    const queryPrefix = getStorageKey('');
    return runSerially(async () => {
      const keys = await listStorageKeys(queryPrefix);
      const obsoleteKeys = keys.filter((key) => isObsolete(key.slice(queryPrefix.length)));
      if (obsoleteKeys.length === 0) return;
      const index = (await readIndex()).filter(({ key }) => !obsoleteKeys.includes(key));
      await AsyncStorage.multiRemove(obsoleteKeys);
      await AsyncStorage.setItem(indexKey, JSON.stringify(index));
    });
  }

  function evictAll(): Promise<void> {
    for (const writer of throttledWriters.values()) writer.cancel();
    return runSerially(async () => {
      const keys = await listStorageKeys(prefix);
      await AsyncStorage.multiRemove(keys.filter(isEvictable));
    });
  }

  /** Waits for running writes and ignores later ones. */
  function closeCache(): Promise<void> {
    isClosed = true;
    return evictAll();
  }

  return { readDocuments, writeDocuments, removeDocuments, flushWrites, evictAll, closeCache };
}

export type PersistedCache = ReturnType<typeof createPersistedCache>;
