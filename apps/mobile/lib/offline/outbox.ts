import type { CallableError, ErrorCode } from '@crosspaws/domain/core/errors';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { Services } from '../../services/services';
import { toCallableError } from '../firebase/errors';
import type { OutboxEntry, OutboxStorage } from './outbox-storage';
import { replaceUri, type Write } from './write';

const MAX_FAILURE_COUNT = 5;
/** Delays of 1, 4, 16 and 64 s, which outlast a one-minute rate limit. */
const BACKOFF_FACTOR = 4;
const SENT_ENTRY_RETENTION_MS = 2 * SECOND_MS;
const RETRIED_ERROR_CODES: ErrorCode[] = [
  'unavailable',
  'unauthenticated',
  'rate-limited',
  'storage-full',
];

export type WriteOutcome = 'sent' | 'queued';

interface Waiter {
  resolve: (outcome: WriteOutcome) => void;
  reject: (error: CallableError) => void;
}

interface OutboxDependencies extends Pick<Services, 'mediaStore' | 'files' | 'errorReporter'> {
  storage: OutboxStorage;
  sendOperation: (operation: Write['operation'], writeId: string) => Promise<void>;
}

/** Sends writes one at a time, oldest first. It starts offline; `setOnline(true)` starts sending. */
export function createOutbox(dependencies: OutboxDependencies) {
  const { storage, sendOperation, mediaStore, files, errorReporter } = dependencies;
  const { store } = storage;
  const waiters = new Map<number, Waiter>();
  let isOnline = false;
  let isSending = false;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  function canSend(): boolean {
    return isOnline && backoffTimer === undefined;
  }

  function releaseWaiters(): void {
    for (const waiter of waiters.values()) waiter.resolve('queued');
    waiters.clear();
  }

  function startBackoff(failureCount: number): void {
    releaseWaiters();
    if (!isOnline) return;
    backoffTimer = setTimeout(resumeSending, SECOND_MS * BACKOFF_FACTOR ** (failureCount - 1));
  }

  function resumeSending(): void {
    clearTimeout(backoffTimer);
    backoffTimer = undefined;
    void sendQueuedEntries();
  }

  /** Saves each URL before the next step, so that a retry does not upload the file again. */
  async function uploadNextFile({ sequence, write, uploadedUrls }: OutboxEntry): Promise<void> {
    const [upload, ...remainingUploads] = write.uploads;
    const url = await mediaStore.put(upload, upload.kind);
    await storage.updateEntry(sequence, {
      write: replaceUri({ ...write, uploads: remainingUploads }, upload.uri, url),
      uploadedUrls: [...uploadedUrls, url],
    });
    await files.deleteFile(upload.uri).catch(errorReporter.report);
  }

  async function commitEntry(entry: OutboxEntry): Promise<void> {
    await sendOperation(entry.write.operation, entry.writeId);
    store.setState(({ sentEntries }) => ({ sentEntries: [...sentEntries, entry] }));
    setTimeout(() => {
      store.setState(({ sentEntries }) => ({ sentEntries: sentEntries.slice(1) }));
    }, SENT_ENTRY_RETENTION_MS);
    await storage.removeEntry(entry.sequence);
    waiters.get(entry.sequence)?.resolve('sent');
    waiters.delete(entry.sequence);
  }

  async function removeRejectedEntry(sequence: number): Promise<void> {
    const entry = await storage.removeEntry(sequence);
    for (const url of entry?.uploadedUrls ?? []) mediaStore.remove(url).catch(errorReporter.report);
  }

  async function handleFailure(entry: OutboxEntry, error: CallableError): Promise<void> {
    if (error.code === 'unexpected') errorReporter.report(error);
    const isRetried = RETRIED_ERROR_CODES.includes(error.code);
    if (isRetried && !isOnline) return;

    const waiter = waiters.get(entry.sequence);
    if (waiter && (!isRetried || error.code === 'rate-limited')) {
      // The waiting form still holds the input and shows the message itself.
      waiters.delete(entry.sequence);
      await removeRejectedEntry(entry.sequence).finally(() => waiter.reject(error));
      return;
    }

    const failureCount = entry.failureCount + 1;
    const hasFailed = !isRetried || failureCount >= MAX_FAILURE_COUNT;
    await storage.updateEntry(entry.sequence, {
      failureCount,
      errorCode: hasFailed ? error.code : null,
    });
    if (!hasFailed) startBackoff(failureCount);
  }

  async function sendQueuedEntries(): Promise<void> {
    if (isSending) return;
    isSending = true;
    try {
      await storage.loadEntries();
      while (canSend()) {
        const entry = store.getState().entries.find(({ errorCode }) => errorCode === null);
        if (!entry) break;
        const step = entry.write.uploads.length > 0 ? uploadNextFile(entry) : commitEntry(entry);
        await step.catch((error: unknown) => handleFailure(entry, toCallableError(error)));
      }
    } catch (storageError) {
      errorReporter.report(storageError);
      startBackoff(MAX_FAILURE_COUNT - 1);
    } finally {
      isSending = false;
    }
  }

  /** Resolves once the write is on disk. A rejection moves it to the failed list. */
  async function enqueueWrite(write: Write): Promise<void> {
    await storage.appendEntry(write);
    void sendQueuedEntries();
  }

  /** Like `enqueueWrite`, but while online it waits for the result and throws a rejection. */
  async function submitWrite(write: Write): Promise<WriteOutcome> {
    const { sequence } = await storage.appendEntry(write);
    if (!canSend()) return 'queued';
    return new Promise((resolve, reject) => {
      waiters.set(sequence, { resolve, reject });
      void sendQueuedEntries();
    });
  }

  async function retryEntry({ sequence }: OutboxEntry): Promise<void> {
    await storage.updateEntry(sequence, { failureCount: 0, errorCode: null });
    resumeSending();
  }

  async function discardEntry({ sequence, errorCode }: OutboxEntry): Promise<void> {
    // Without a rejection the write may have committed, and its document would need the uploads.
    const isRejected = errorCode !== null && !RETRIED_ERROR_CODES.includes(errorCode);
    await (isRejected ? removeRejectedEntry(sequence) : storage.removeEntry(sequence));
  }

  function setOnline(value: boolean): void {
    isOnline = value;
    if (!isOnline) releaseWaiters();
    resumeSending();
  }

  return { store, enqueueWrite, submitWrite, retryEntry, discardEntry, setOnline };
}

export type Outbox = ReturnType<typeof createOutbox>;
