import type { CallableError, ErrorCode } from '@crosspaws/domain/core/errors';
import { MINUTE_MS, SECOND_MS } from '@crosspaws/domain/core/time';
import type { ErrorReporter } from '../../services/error-reporter/error-reporter';
import type { MediaStore } from '../../services/media-store/media-store';
import { toCallableError } from '../firebase/errors';
import type { EntryStore } from './entry-store';
import { findNextUpload, isFailed, type OutboxEntry } from './outbox-entry';
import type { Upload, Write } from './write';
import { removeLocalListItems, replaceUploadedUris } from './write-files';
import { getScope } from './write-scope';

const MAX_OPERATION_BACKOFF_MS = 15 * SECOND_MS;
const MAX_UPLOAD_BACKOFF_MS = MINUTE_MS;
/** Per collection, so that a long queue of one kind cannot delay a write of another. */
const MAX_PARALLEL_OPERATIONS = 2;
const SENT_ENTRY_RETENTION_MS = 2 * SECOND_MS;

export interface SenderDependencies {
  storage: EntryStore;
  sendOperation: (operation: Write['operation'], writeId: string) => Promise<void>;
  mediaStore: Pick<MediaStore, 'put' | 'remove'>;
  errorReporter: ErrorReporter;
}

interface SenderCallbacks {
  onSent: (entry: OutboxEntry) => void;
  /** Removes the entry or marks it as failed. It throws to have the entry retried. */
  onFailure: (entry: OutboxEntry, error: CallableError) => Promise<void>;
  onAttemptEnd: () => void;
}

/** One request: the upload of a file, or the operation when `upload` is undefined. */
interface Attempt {
  entry: OutboxEntry;
  upload: Upload | undefined;
  controller: AbortController;
}

interface Backoff {
  failureCount: number;
  errorCode: ErrorCode;
  /** Undefined once the next attempt is due. */
  timer: ReturnType<typeof setTimeout> | undefined;
}

/** Sends every entry that waits for no other, and retries it until the server answers. */
export function createOutboxSender(
  { storage, sendOperation, mediaStore, errorReporter }: SenderDependencies,
  { onSent, onFailure, onAttemptEnd }: SenderCallbacks,
) {
  const { store } = storage;
  const attempts = new Map<number, Attempt>();
  const backoffs = new Map<number, Backoff>();
  let isOnline = false;

  function isPaused({ sequence }: OutboxEntry): boolean {
    return !isOnline || backoffs.get(sequence)?.timer !== undefined;
  }

  function endBackoff(backoff: Backoff): void {
    clearTimeout(backoff.timer);
    backoff.timer = undefined;
  }

  function startBackoff({ entry: { sequence }, upload }: Attempt, error: CallableError): void {
    const previous = backoffs.get(sequence);
    if (error.code === 'unexpected' && previous?.errorCode !== error.code) {
      errorReporter.report(error);
    }
    if (!isOnline) return;
    const failureCount = (previous?.failureCount ?? 0) + 1;
    const maxDelayMs = upload ? MAX_UPLOAD_BACKOFF_MS : MAX_OPERATION_BACKOFF_MS;
    const delayMs = Math.min(SECOND_MS * 2 ** (failureCount - 1), maxDelayMs);
    const backoff: Backoff = {
      failureCount,
      errorCode: error.code,
      timer: setTimeout(() => {
        endBackoff(backoff);
        sendReadyEntries();
      }, delayMs),
    };
    backoffs.set(sequence, backoff);
  }

  /** Saves the URL, so that a retry does not upload the file again. */
  async function uploadFile(sequence: number, upload: Upload, signal: AbortSignal): Promise<void> {
    const url = await mediaStore.put(upload, upload.kind, signal);
    const file = { uri: upload.uri, url, uploadedAt: Date.now() };
    await storage.changeEntries((entries) =>
      entries.map((entry) => {
        if (entry.sequence !== sequence) return entry;
        const otherFiles = entry.uploadedFiles.filter(({ uri }) => uri !== file.uri);
        return { ...entry, uploadedFiles: [...otherFiles, file] };
      }),
    );
  }

  async function commitEntry(entry: OutboxEntry): Promise<void> {
    const write = removeLocalListItems(replaceUploadedUris(entry.write, entry.uploadedFiles));
    await sendOperation(write.operation, entry.writeId).catch((error: unknown) => {
      const isAlreadyDeleted =
        getScope(write).subject.type === 'delete' && toCallableError(error).code === 'not-found';
      if (!isAlreadyDeleted) throw error;
    });
    store.setState(({ sentEntries }) => ({ sentEntries: [...sentEntries, { ...entry, write }] }));
    setTimeout(() => {
      store.setState(({ sentEntries }) => ({ sentEntries: sentEntries.slice(1) }));
    }, SENT_ENTRY_RETENTION_MS);
    onSent(entry);
    await storage.completeEntry(entry);
  }

  async function sendRequest({ entry, upload, controller: { signal } }: Attempt): Promise<void> {
    try {
      await (upload ? uploadFile(entry.sequence, upload, signal) : commitEntry(entry));
    } catch (cause) {
      if (signal.aborted) return;
      await onFailure(entry, toCallableError(cause));
    }
  }

  async function runAttempt(attempt: Attempt): Promise<void> {
    const { sequence } = attempt.entry;
    attempts.set(sequence, attempt);
    try {
      await sendRequest(attempt);
      backoffs.delete(sequence);
    } catch (error) {
      startBackoff(attempt, toCallableError(error));
    }
    attempts.delete(sequence);
    sendReadyEntries();
    onAttemptEnd();
  }

  function findEntry(sequence: number): OutboxEntry | undefined {
    return store.getState().entries.find((entry) => entry.sequence === sequence);
  }

  function canStartOperation({ write }: OutboxEntry): boolean {
    const { type, path } = getScope(write).subject;
    const runningEntries = [...attempts.values()].flatMap(({ entry, upload }) =>
      upload ? [] : entry,
    );
    // An operation cannot be aborted, so one that a deletion replaced must end first.
    const hasRemovedEntry = runningEntries.some(({ sequence }) => !findEntry(sequence));
    if (type === 'delete' && hasRemovedEntry) return false;
    const samePathEntries = runningEntries.filter(
      (entry) => getScope(entry.write).subject.path === path,
    );
    return samePathEntries.length < MAX_PARALLEL_OPERATIONS;
  }

  function cancelObsoleteWork(): void {
    for (const [sequence, { upload, controller }] of attempts) {
      const uploads = findEntry(sequence)?.write.uploads ?? [];
      if (upload && !uploads.some(({ uri }) => uri === upload.uri)) controller.abort();
    }
    for (const [sequence, backoff] of backoffs) {
      if (findEntry(sequence)) continue;
      endBackoff(backoff);
      backoffs.delete(sequence);
    }
  }

  function sendReadyEntries(): void {
    const { entries, blockers, isServerUnavailable: wasServerUnavailable } = store.getState();
    for (const entry of entries) {
      const { sequence } = entry;
      if (isFailed(entry) || isPaused(entry) || blockers.has(sequence)) continue;
      if (attempts.has(sequence)) continue;
      const upload = findNextUpload(entry, Date.now());
      if (upload || canStartOperation(entry)) {
        void runAttempt({ entry, upload, controller: new AbortController() });
      }
    }
    const isServerUnavailable = [...backoffs.values()].some(
      ({ errorCode }) => errorCode === 'unavailable' || errorCode === 'unexpected',
    );
    if (isServerUnavailable !== wasServerUnavailable) store.setState({ isServerUnavailable });
  }

  /** Also ends every backoff. */
  function setOnline(value: boolean): void {
    isOnline = value;
    backoffs.forEach(endBackoff);
    storage.loadEntries().then(sendReadyEntries, errorReporter.report);
  }

  store.subscribe(cancelObsoleteWork);

  return { isPaused, sendReadyEntries, setOnline };
}
