import { CallableError } from '@crosspaws/domain/core/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sortBy } from 'es-toolkit/array/sortBy';
import { randomUUID } from 'expo-crypto';
import { migrateEntry, version1EntrySchema } from '../migrations/version-2/migrate-entry';
import { createEntryStore, type EntryStore, type EntryStoreDependencies } from './entry-store';
import { ENTRY_FORMAT_VERSION, entrySchema, type OutboxEntry } from './outbox-entry';
import type { PersistedCache } from './persisted-cache';
import { getUserStorageKey, listStorageKeys } from './storage-keys';

/** The user's entries in AsyncStorage, one key each. */
export function createOutboxStorage(
  uid: string,
  { files, errorReporter }: Pick<EntryStoreDependencies, 'files' | 'errorReporter'>,
  cache: Pick<PersistedCache, 'evictAll' | 'readDocuments'>,
): EntryStore {
  const prefix = getUserStorageKey(uid, 'outbox/');

  async function readEntry(
    json: string | null,
    earlierEntries: OutboxEntry[],
  ): Promise<OutboxEntry[]> {
    try {
      const value: unknown = JSON.parse(json ?? '');
      const version1Entry = version1EntrySchema.safeParse(value).data;
      if (!version1Entry) return [entrySchema.parse(value)];
      const entry = await migrateEntry(version1Entry, earlierEntries, cache);
      await saveEntry(entry).catch(errorReporter.report);
      return [entry];
    } catch (error) {
      errorReporter.report(
        new Error(`Outbox entry is not in format ${ENTRY_FORMAT_VERSION}`, { cause: error }),
      );
      return [];
    }
  }

  async function readEntries() {
    const keys = await listStorageKeys(prefix);
    const pairs = await AsyncStorage.multiGet(keys);
    const getSequence = (key: string) => Number(key.slice(prefix.length));
    const entries: OutboxEntry[] = [];
    for (const [, json] of sortBy(pairs, [([key]) => getSequence(key)])) {
      entries.push(...(await readEntry(json, entries)));
    }
    return { entries, sequences: keys.map(getSequence) };
  }

  async function saveEntry(entry: OutboxEntry): Promise<void> {
    const key = `${prefix}${entry.sequence}`;
    const json = JSON.stringify(entry);
    try {
      await AsyncStorage.setItem(key, json);
    } catch {
      // Cached queries can be fetched again; an entry cannot.
      await cache.evictAll();
      await AsyncStorage.setItem(key, json).catch((error: unknown) => {
        throw new CallableError('storage-full', { cause: error });
      });
    }
  }

  function removeEntry(sequence: number): Promise<void> {
    return AsyncStorage.removeItem(`${prefix}${sequence}`);
  }

  const disk = { readEntries, saveEntry, removeEntry };
  return createEntryStore(uid, { disk, files, errorReporter, createId: randomUUID });
}
