import AsyncStorage from '@react-native-async-storage/async-storage';
import { toCallableError } from '../../../apps/mobile/lib/firebase/errors';
import { createOutbox } from '../../../apps/mobile/lib/offline/outbox';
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

/** The real outbox, its storage and its requests, on a phone where each of their steps can fail. */
export function createFaultyPhone(
  { uid, firebase }: TestOwner,
  reliableFiles: FileService,
  random: () => number,
) {
  const injector = createFaultInjector(random, () => appProcess.outbox.setOnline(false));
  /** Every operation that the server accepted, repeats included. */
  const committedOperations: Write['operation'][] = [];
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
  const reliableMediaStore = createMediaStore(firebase, files, getMediaBaseUrl(backendAddresses));
  // `put` makes two requests. One that the injector did not track would outlive a crash.
  const mediaStore: MediaStore = {
    ...reliableMediaStore,
    put: (file, kind) => injector.runRequest(() => reliableMediaStore.put(file, kind)),
  };
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementation((key, value) =>
      injector.runSave(() => AsyncStorage.multiSet([[key, value]])),
    );
  jest
    .mocked(AsyncStorage.removeItem)
    .mockImplementation((key) => injector.runRemoval(() => AsyncStorage.multiRemove([key])));

  async function commitOperation(operation: Write['operation']): Promise<void> {
    await sendOperation(firebase, operation);
    committedOperations.push(operation);
  }

  function startProcess() {
    const cache = createPersistedCache(uid, errorReporter);
    const storage = createOutboxStorage(uid, { files, errorReporter }, cache);
    const outbox = createOutbox({
      storage,
      errorReporter,
      mediaStore,
      sendOperation: (operation): Promise<void> =>
        injector.runRequest(() => commitOperation(operation)),
    });
    return { storage, outbox };
  }

  let appProcess = startProcess();
  addTeardown(() => appProcess.outbox.setOnline(false));

  function listEntries() {
    return appProcess.outbox.store.getState().entries;
  }

  /** Restarts the app after a crash, and frees the storage. The outbox stays offline. */
  async function recoverFromFaults(): Promise<void> {
    appProcess.outbox.setOnline(false);
    if (injector.hasCrashed()) appProcess = startProcess();
    injector.clearFaults();
    await appProcess.storage.loadEntries();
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

  /** Reconnects after each fault, which ends the backoff, until nothing is left to send. */
  async function sendQueuedWrites(): Promise<void> {
    do {
      await recoverFromFaults();
      appProcess.outbox.setOnline(true);
      await injector.waitUntilIdle();
    } while (listEntries().some(({ errorCode }) => errorCode === null));
  }

  return {
    committedOperations,
    unexpectedErrors,
    injectedFaults: injector.injectedFaults,
    enqueueWrite,
    sendQueuedWrites,
  };
}
