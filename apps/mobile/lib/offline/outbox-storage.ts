import { CallableError, errorCodeSchema } from '@crosspaws/domain/core/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { Services } from '../../services/services';
import type { PersistedCache } from './persisted-cache';
import { createSerialQueue } from './serial-queue';
import { getUserStorageKey, listStorageKeys } from './storage-keys';
import { replaceUri, writeSchema, type Write } from './write';

const FORMAT_VERSION = 1;

const entrySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** The position in the queue, and the last segment of the storage key. */
  sequence: z.number(),
  /** Lets the server recognise a repeated attempt of `write.operation`. */
  writeId: z.string(),
  write: writeSchema,
  uploadedUrls: z.array(z.string()),
  failureCount: z.number(),
  /** Set once the entry has moved to the failed list. */
  errorCode: errorCodeSchema.nullable(),
});

export type OutboxEntry = z.infer<typeof entrySchema>;

export interface OutboxState {
  /** Queued and failed entries, oldest first. */
  entries: OutboxEntry[];
  /** Confirmed entries whose optimistic updates stay until the listeners have had time to catch up. */
  sentEntries: OutboxEntry[];
  /** Entries in an unknown format. They stay on disk for the version that can read them. */
  unreadableCount: number;
}

/** The outbox's entries and files on disk. `store` changes only after the disk has. */
export function createOutboxStorage(
  uid: string,
  { files, errorReporter }: Pick<Services, 'files' | 'errorReporter'>,
  cache: Pick<PersistedCache, 'evictAll'>,
) {
  const prefix = getUserStorageKey(uid, 'outbox/');
  const store = createStore<OutboxState>(() => ({
    entries: [],
    sentEntries: [],
    unreadableCount: 0,
  }));
  const runSerially = createSerialQueue();
  let lastSequence = 0;
  let isLoaded = false;

  function parseEntry(json: string | null): OutboxEntry[] {
    try {
      return [entrySchema.parse(JSON.parse(json ?? ''))];
    } catch (error) {
      errorReporter.report(
        new Error(`Outbox entry is not in format ${FORMAT_VERSION}`, { cause: error }),
      );
      return [];
    }
  }

  async function loadEntries(): Promise<void> {
    if (isLoaded) return;
    const keys = await listStorageKeys(prefix);
    const pairs = await AsyncStorage.multiGet(keys);
    const entries = pairs.flatMap(([, json]) => parseEntry(json));
    entries.sort((first, second) => first.sequence - second.sequence);
    lastSequence = Math.max(0, ...keys.map((key) => Number(key.slice(prefix.length))));
    isLoaded = true;
    store.setState({ entries, unreadableCount: keys.length - entries.length });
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

  async function appendEntry(write: Write): Promise<OutboxEntry> {
    await loadEntries();
    const copyUris: string[] = [];
    try {
      let durableWrite = write;
      for (const { uri } of write.uploads) {
        const copyUri = await files.copyToDocuments(uri);
        copyUris.push(copyUri);
        durableWrite = replaceUri(durableWrite, uri, copyUri);
      }
      lastSequence += 1;
      const entry: OutboxEntry = {
        version: FORMAT_VERSION,
        sequence: lastSequence,
        writeId: randomUUID(),
        write: durableWrite,
        uploadedUrls: [],
        failureCount: 0,
        errorCode: null,
      };
      await saveEntry(entry);
      store.setState(({ entries }) => ({ entries: [...entries, entry] }));
      return entry;
    } catch (error) {
      await Promise.all(copyUris.map((uri) => files.deleteFile(uri)));
      throw error;
    }
  }

  async function updateEntry(sequence: number, changes: Partial<OutboxEntry>): Promise<void> {
    const entry = store.getState().entries.find((candidate) => candidate.sequence === sequence);
    if (!entry) return;
    const updatedEntry = { ...entry, ...changes };
    await saveEntry(updatedEntry);
    store.setState(({ entries }) => ({
      entries: entries.map((candidate) => (candidate === entry ? updatedEntry : candidate)),
    }));
  }

  async function removeEntry(sequence: number): Promise<OutboxEntry | undefined> {
    const entry = store.getState().entries.find((candidate) => candidate.sequence === sequence);
    if (!entry) return undefined;
    await AsyncStorage.removeItem(`${prefix}${sequence}`);
    store.setState(({ entries }) => ({
      entries: entries.filter((candidate) => candidate !== entry),
    }));
    await Promise.all(entry.write.uploads.map(({ uri }) => files.deleteFile(uri)));
    return entry;
  }

  return {
    store,
    loadEntries: () => runSerially(loadEntries),
    appendEntry: (write: Write) => runSerially(() => appendEntry(write)),
    updateEntry: (sequence: number, changes: Partial<OutboxEntry>) =>
      runSerially(() => updateEntry(sequence, changes)),
    removeEntry: (sequence: number) => runSerially(() => removeEntry(sequence)),
  };
}

export type OutboxStorage = ReturnType<typeof createOutboxStorage>;
