import type { CallableError, ErrorCode } from '@crosspaws/domain/core/errors';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { addEntry, listDependents } from './entry-replacement';
import { isFailed, isRejection, type OutboxEntry } from './outbox-entry';
import { createOutboxSender, type SenderDependencies } from './outbox-sender';
import type { Write } from './write';
import { hasSameSubject } from './write-scope';

const SUBMIT_TIMEOUT_MS = 8 * SECOND_MS;

export type WriteOutcome = 'sent' | 'queued';

/** A form that waits for the server's answer. */
interface Waiter {
  resolve: (outcome: WriteOutcome) => void;
  reject: (error: CallableError) => void;
  timer: ReturnType<typeof setTimeout>;
  /** The rejected creation that the form corrects. Another rejection restores it. */
  correctedEntry: OutboxEntry | undefined;
}

/** Stores writes and sends them. It starts offline; `setOnline(true)` starts sending. */
export function createOutbox(dependencies: SenderDependencies) {
  const { storage, mediaStore, errorReporter } = dependencies;
  const { store } = storage;
  const waiters = new Map<number, Waiter>();
  const timedOutSequences = new Set<number>();
  const sender = createOutboxSender(dependencies, {
    onSent: ({ sequence }) => takeWaiter(sequence)?.resolve('sent'),
    onFailure: handleFailure,
    onAttemptEnd: releaseDelayedWaiters,
  });

  function takeWaiter(sequence: number): Waiter | undefined {
    const waiter = waiters.get(sequence);
    clearTimeout(waiter?.timer);
    waiters.delete(sequence);
    return waiter;
  }

  /** A form waits only while an answer can come soon. */
  function releaseDelayedWaiters(): void {
    const { entries, blockers } = store.getState();
    for (const sequence of waiters.keys()) {
      const head = blockers.get(sequence) ?? entries.find((entry) => entry.sequence === sequence);
      const isDelayed =
        !head || isFailed(head) || sender.isPaused(head) || timedOutSequences.has(head.sequence);
      if (isDelayed) takeWaiter(sequence)?.resolve('queued');
    }
  }

  function removeUploadedFiles(files: OutboxEntry['uploadedFiles']): void {
    for (const { url } of files) mediaStore.remove(url).catch(errorReporter.report);
  }

  /** Adds the entries again, because a later write can replace an entry that has now failed. */
  function setErrorCode(sequence: number, errorCode: ErrorCode | null): Promise<void> {
    return storage.changeEntries((entries) =>
      entries
        .map((entry) => (entry.sequence === sequence ? { ...entry, errorCode } : entry))
        .reduce(addEntry, []),
    );
  }

  async function handleFailure(entry: OutboxEntry, error: CallableError): Promise<void> {
    const { sequence, write, uploadedFiles } = entry;
    const isRateLimitedForm = error.code === 'rate-limited' && waiters.has(sequence);
    if (!isRejection(error.code) && !isRateLimitedForm) throw error;

    const waiter = takeWaiter(sequence);
    if (!waiter && !write.isSilent) return setErrorCode(sequence, error.code);

    // A waiting form still holds the input and shows the message itself.
    const restoredEntry = waiter?.correctedEntry;
    await storage
      .changeEntries((entries) =>
        entries.flatMap((other) => (other.sequence === sequence ? (restoredEntry ?? []) : other)),
      )
      .finally(() => waiter?.reject(error));
    const keptFiles = restoredEntry?.uploadedFiles ?? [];
    removeUploadedFiles(differenceBy(uploadedFiles, keptFiles, ({ url }) => url));
  }

  /** Resolves once the write is on disk. A rejection moves it to the failed list. */
  async function enqueueWrite(write: Write): Promise<void> {
    await storage.addWrite(write);
    sender.sendReadyEntries();
  }

  /** Like `enqueueWrite`, but waits up to `SUBMIT_TIMEOUT_MS` for the result and throws a rejection. */
  async function submitWrite(write: Write): Promise<WriteOutcome> {
    const failedEntry = store
      .getState()
      .entries.find((entry) => isFailed(entry) && hasSameSubject(entry.write, write));
    const newSequence = await storage.addWrite(write);
    const isAppended = store.getState().entries.some((entry) => entry.sequence === newSequence);
    const correctedEntry = isAppended ? undefined : failedEntry;
    const sequence = correctedEntry?.sequence ?? newSequence;

    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        timedOutSequences.add(store.getState().blockers.get(sequence)?.sequence ?? sequence);
        releaseDelayedWaiters();
      }, SUBMIT_TIMEOUT_MS);
      waiters.set(sequence, { resolve, reject, timer, correctedEntry });
      sender.sendReadyEntries();
      releaseDelayedWaiters();
    });
  }

  async function retryEntry({ sequence }: OutboxEntry): Promise<void> {
    await setErrorCode(sequence, null);
    sender.sendReadyEntries();
  }

  /** Removes an entry with its dependents, and aborts their uploads. False if it was sent. */
  async function discardEntry({ sequence, writeId }: OutboxEntry): Promise<boolean> {
    const entry = store.getState().entries.find((other) => other.writeId === writeId);
    if (!entry) return false;
    await storage.changeEntries((entries) => {
      const dependents = listDependents(entries, entry);
      return entries.filter((other) => other.sequence !== sequence && !dependents.includes(other));
    });
    // Without a rejection the write may have committed, and its document would need the uploads.
    if (isFailed(entry)) removeUploadedFiles(entry.uploadedFiles);
    sender.sendReadyEntries();
    return true;
  }

  function setOnline(isOnline: boolean): void {
    sender.setOnline(isOnline);
    releaseDelayedWaiters();
  }

  return { store, enqueueWrite, submitWrite, retryEntry, discardEntry, setOnline };
}

export type Outbox = ReturnType<typeof createOutbox>;
