import { CallableError, type ErrorCode } from '@crosspaws/domain/core/errors';
import { createOutbox } from '../outbox';
import { createOutboxStorage } from '../outbox-storage';
import type { Write } from '../write';

export const COPY_URI = 'file:///documents/photo.jpg';
export const PHOTO_URL = 'https://media.example/ana/photo.jpg';

/** An outbox with mocked services, on AsyncStorage. It requires fake timers. */
export function setUpOutbox({ isOnline = true } = {}) {
  const sendOperation = jest.fn<Promise<void>, [Write['operation'], string]>().mockResolvedValue();
  const dependencies = {
    sendOperation,
    errorReporter: { report: jest.fn() },
    mediaStore: {
      put: jest.fn().mockResolvedValue(PHOTO_URL),
      remove: jest.fn().mockResolvedValue(undefined),
    },
    files: {
      copyToDocuments: jest.fn().mockResolvedValue(COPY_URI),
      deleteFile: jest.fn().mockResolvedValue(undefined),
    },
  };
  const cache = { evictAll: jest.fn(), readDocuments: jest.fn() };
  const outbox = createOutbox({
    ...dependencies,
    storage: createOutboxStorage('ana', dependencies, cache),
  });
  outbox.setOnline(isOnline);

  async function enqueueWrites(...writes: Write[]): Promise<void> {
    for (const write of writes) await outbox.enqueueWrite(write);
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    ...dependencies,
    cache,
    outbox,
    enqueueWrites,
    getEntries: () => outbox.store.getState().entries,
    listSentOperations: () => sendOperation.mock.calls.map(([operation]) => operation),
    failNextOperation: (code: ErrorCode) =>
      sendOperation.mockRejectedValueOnce(new CallableError(code)),
  };
}
