import { difference } from 'es-toolkit/array/difference';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { createStore } from 'zustand';
import type { ErrorReporter } from '../../services/error-reporter/error-reporter';
import type { FileService } from '../../services/files/file-service';
import { findBlockers } from './entry-order';
import { addEntry } from './entry-replacement';
import { ENTRY_FORMAT_VERSION, type OutboxEntry } from './outbox-entry';
import { createSerialQueue } from './serial-queue';
import type { Write } from './write';
import { listFileUris, replaceUploadedUris, replaceUris, type UploadedFile } from './write-files';

export interface OutboxState {
  /** Queued and failed entries, oldest first. */
  entries: OutboxEntry[];
  /** By `sequence`, the entry that a queued entry waits for. */
  blockers: Map<number, OutboxEntry>;
  /**
   * Confirmed entries whose optimistic updates stay until the listeners have had time to receive
   * them.
   */
  sentEntries: OutboxEntry[];
  /** Entries in an unknown format. They stay on disk for the version that can read them. */
  unreadableCount: number;
  /** True while an entry's last attempt did not reach a working server. */
  isServerUnavailable: boolean;
}

export interface EntryStoreDependencies {
  disk: {
    /** `entries` are oldest first. `sequences` includes those of unreadable entries. */
    readEntries: () => Promise<{ entries: OutboxEntry[]; sequences: number[] }>;
    saveEntry: (entry: OutboxEntry) => Promise<void>;
    removeEntry: (sequence: number) => Promise<void>;
  };
  createId: () => string;
  files: Pick<FileService, 'copyToDocuments' | 'deleteFile'>;
  errorReporter: ErrorReporter;
}

function listEntryFileUris(entries: OutboxEntry[]): string[] {
  return entries.flatMap(({ write }) => listFileUris(write));
}

/** The outbox's entries and their files. `store` changes only after the disk has. */
export function createEntryStore(
  uid: string,
  { disk, files, errorReporter, createId }: EntryStoreDependencies,
) {
  const store = createStore<OutboxState>(() => ({
    entries: [],
    blockers: new Map(),
    sentEntries: [],
    unreadableCount: 0,
    isServerUnavailable: false,
  }));
  const runSerially = createSerialQueue();
  /** An editor that opened an unsent record still holds the local URIs of these files. */
  const sentFiles: UploadedFile[] = [];
  let lastSequence = 0;
  let isLoaded = false;

  function createEntry(sequence: number, write: Write): OutboxEntry {
    return {
      version: ENTRY_FORMAT_VERSION,
      sequence,
      writeId: createId(),
      write,
      uploadedFiles: [],
      errorCode: null,
    };
  }

  function publishEntries(entries: OutboxEntry[]): void {
    store.setState({ entries, blockers: findBlockers(entries, uid, Date.now()) });
  }

  async function loadEntries(): Promise<void> {
    if (isLoaded) return;
    const { entries, sequences } = await disk.readEntries();
    lastSequence = Math.max(lastSequence, ...sequences);
    isLoaded = true;
    store.setState({ unreadableCount: sequences.length - entries.length });
    publishEntries(entries);
  }

  async function deleteUnusedFiles(uris: string[]): Promise<void> {
    const unusedUris = difference(uris, listEntryFileUris(store.getState().entries));
    await Promise.all(unusedUris.map((uri) => files.deleteFile(uri).catch(errorReporter.report)));
  }

  /**
   * Saves before it removes, and takes the newest entry first. After an interruption, a write is
   * then never missing without its replacement, nor a creation without its dependents.
   */
  async function changeEntries(change: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    await loadEntries();
    const previousEntries = store.getState().entries;
    const entries = change(previousEntries);
    const removedEntries = differenceBy(previousEntries, entries, ({ sequence }) => sequence);
    try {
      for (const entry of difference(entries, previousEntries).reverse())
        await disk.saveEntry(entry);
      for (const { sequence } of removedEntries.reverse()) {
        await disk.removeEntry(sequence);
      }
    } catch (error) {
      // The disk may hold a part of the change.
      isLoaded = false;
      await loadEntries();
      throw error;
    }
    publishEntries(entries);
    await deleteUnusedFiles(listEntryFileUris(previousEntries));
  }

  /** Resolves to the new entry's `sequence`. */
  async function addWrite(submittedWrite: Write): Promise<number> {
    await loadEntries();
    const write = replaceUploadedUris(submittedWrite, sentFiles);
    const storedUris = listEntryFileUris(store.getState().entries);
    const copyUriByUri = new Map<string, string>();
    try {
      for (const uri of difference(listFileUris(write), storedUris)) {
        copyUriByUri.set(uri, await files.copyToDocuments(uri));
      }
      lastSequence += 1;
      const entry = createEntry(lastSequence, replaceUris(write, copyUriByUri));
      await changeEntries((entries) => addEntry(entries, entry));
      return entry.sequence;
    } catch (error) {
      await deleteUnusedFiles([...copyUriByUri.values()]);
      throw error;
    }
  }

  /** Replaces a sent entry by its follow-up, and gives its URLs to entries with the same files. */
  async function completeEntry({ sequence, uploadedFiles }: OutboxEntry): Promise<void> {
    await changeEntries((entries) =>
      entries.flatMap((entry) => {
        const { followUp } = entry.write;
        if (entry.sequence === sequence) return followUp ? createEntry(sequence, followUp) : [];
        const write = replaceUploadedUris(entry.write, uploadedFiles);
        return write === entry.write ? entry : { ...entry, write };
      }),
    );
    sentFiles.push(...uploadedFiles);
  }

  function serializeCalls<Args extends unknown[], Result>(
    task: (...args: Args) => Promise<Result>,
  ) {
    return (...args: Args) => runSerially(() => task(...args));
  }

  return {
    store,
    loadEntries: serializeCalls(loadEntries),
    addWrite: serializeCalls(addWrite),
    changeEntries: serializeCalls(changeEntries),
    completeEntry: serializeCalls(completeEntry),
  };
}

export type EntryStore = ReturnType<typeof createEntryStore>;
