import { MINUTE_MS } from '@crosspaws/domain/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { toCallableError } from '../../../apps/mobile/lib/firebase/errors';
import { createOutbox } from '../../../apps/mobile/lib/offline/outbox';
import { isFailed, type OutboxEntry } from '../../../apps/mobile/lib/offline/outbox-entry';
import { createOutboxStorage } from '../../../apps/mobile/lib/offline/outbox-storage';
import { createPersistedCache } from '../../../apps/mobile/lib/offline/persisted-cache';
import { sendOperation } from '../../../apps/mobile/lib/offline/send-operation';
import type { Write } from '../../../apps/mobile/lib/offline/write';
import type { FileService } from '../../../apps/mobile/services/files/file-service';
import type { MediaStore } from '../../../apps/mobile/services/media-store/media-store';
import { createMediaStore } from '../../../apps/mobile/services/media-store/presigned-media-store';
import { getMediaBaseUrl } from '../../../dev/backend/addresses';
import { backendAddresses } from '../../support/backend-addresses';
import type { TestOwner } from '../../support/owners';
import { addTeardown } from '../../support/teardown';
import { createFaultInjector } from './fault-injector';

const OUTAGE_DURATION_MS = 5 * MINUTE_MS;

/** The real outbox, its storage and its requests, on a phone where each of their steps can fail. */
export function createFaultyPhone(
  { uid, firebase }: TestOwner,
  reliableFiles: FileService,
  random: () => number,
  /** Runs once for a write that committed without the phone learning of it, before its retry. */
  onUnconfirmedCommit: (write: Write) => Promise<void>,
) {
  const injector = createFaultInjector(random, () => appProcess.outbox.setOnline(false));
  /** By `writeId`, in the order of their first commits. */
  const committedWrites = new Map<string, Write>();
  const reportedWriteIds = new Set<string>();
  const unexpectedErrors: unknown[] = [];
  const errorReporter = {
    report(error: unknown) {
      if (toCallableError(error).code !== 'storage-full') unexpectedErrors.push(error);
    },
  };
  const files: FileService = {
    ...reliableFiles,
    deleteFile: (uri) => injector.runRemoval(() => reliableFiles.deleteFile(uri)),
  };
  const reliableMediaStore = createMediaStore(
    firebase,
    reliableFiles,
    getMediaBaseUrl(backendAddresses),
  );
  // `put` makes several requests. One that the injector did not track would outlive a crash.
  const mediaStore: MediaStore = {
    ...reliableMediaStore,
    put: (file, kind, signal) =>
      injector.runUpload(() => reliableMediaStore.put(file, kind), signal),
  };
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementation((key, value) =>
      injector.runSave(() => AsyncStorage.multiSet([[key, value]])),
    );
  jest
    .mocked(AsyncStorage.removeItem)
    .mockImplementation((key) => injector.runRemoval(() => AsyncStorage.multiRemove([key])));

  function commitOperation(operation: Write['operation'], writeId: string): Promise<void> {
    const [{ write }] = listEntries().filter((entry) => entry.writeId === writeId);
    return injector.runRequest(async () => {
      await sendOperation(firebase, operation, writeId);
      committedWrites.set(writeId, write);
    });
  }

  function startProcess() {
    const cache = createPersistedCache(uid, errorReporter);
    const storage = createOutboxStorage(uid, { files, errorReporter }, cache);
    const outbox = createOutbox({
      storage,
      errorReporter,
      mediaStore,
      sendOperation: commitOperation,
    });
    return { storage, outbox };
  }

  let appProcess = startProcess();
  addTeardown(() => appProcess.outbox.setOnline(false));

  function listEntries(): OutboxEntry[] {
    return appProcess.outbox.store.getState().entries;
  }

  /** Restarts the app after a crash, and frees the storage. The outbox stays offline. */
  async function recoverFromFaults(): Promise<void> {
    appProcess.outbox.setOnline(false);
    injector.timeOutUploads();
    await injector.waitUntilIdle();
    if (injector.hasCrashed()) appProcess = startProcess();
    injector.clearFaults();
    await appProcess.storage.loadEntries();
    for (const { writeId, write } of listEntries()) {
      if (!committedWrites.has(writeId) || reportedWriteIds.has(writeId)) continue;
      reportedWriteIds.add(writeId);
      await onUnconfirmedCommit(write);
    }
  }

  /** Like a user, repeats a write only when the app has neither confirmed it nor lists it. */
  async function enqueueWrite(write: Write): Promise<void> {
    let isConfirmed = false;
    appProcess.outbox.enqueueWrite(write).then(() => {
      isConfirmed = true;
    }, errorReporter.report);
    await injector.waitUntilIdle();
    if (isConfirmed) return;
    await recoverFromFaults();
    if (!listEntries().some((entry) => entry.write.title === write.title))
      await enqueueWrite(write);
  }

  /** The phone stays online while every request fails, so only the outbox's own retry resumes. */
  async function enqueueDuringOutage(writes: Write[]): Promise<void> {
    await recoverFromFaults();
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
    injector.startOutage();
    appProcess.outbox.setOnline(true);
    for (const write of writes) await appProcess.outbox.enqueueWrite(write);
    await jest.advanceTimersByTimeAsync(OUTAGE_DURATION_MS);
    injector.clearFaults();
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
    await injector.waitUntilIdle();
  }

  /** Reconnects after each fault, which ends the backoff, until nothing is left to send. */
  async function sendQueuedWrites(): Promise<void> {
    do {
      await recoverFromFaults();
      appProcess.outbox.setOnline(true);
      await injector.waitUntilIdle();
    } while (!listEntries().every(isFailed));
  }

  return {
    committedWrites,
    listEntries,
    enqueueDuringOutage,
    unexpectedErrors,
    injectedFaults: injector.injectedFaults,
    enqueueWrite,
    sendQueuedWrites,
  };
}
