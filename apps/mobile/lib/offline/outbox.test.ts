import { CallableError, type ErrorCode } from '@crosspaws/domain/core/errors';
import { MINUTE_MS, SECOND_MS } from '@crosspaws/domain/core/time';
import { UPLOAD_REUSE_MS } from '@crosspaws/domain/media/media';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { createOutbox } from './outbox';
import { createOutboxStorage } from './outbox-storage';
import { buildCreation, buildDeletion, buildEdit, buildMessage } from './test-writes';
import type { Write } from './write';

const PHOTO_URI = 'file:///cache/photo.jpg';
const COPY_URI = 'file:///documents/photo.jpg';
const PHOTO_URL = 'https://media.example/ana/photo.jpg';
const message = buildMessage('ana_bruno', 'first');
const secondMessage = buildMessage('ana_bruno', 'second');
const photoMessage = buildMessage('ana_bruno', 'photo', { photoUrl: PHOTO_URI });
const dogCreation = buildCreation('dogs', 'rex');
const vaccination = buildCreation('vaccinations', 'rabies', { dogId: 'rex' });

function setUpOutbox({ isOnline = true } = {}) {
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

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('writes queued offline are sent in order after a restart', async () => {
  await setUpOutbox({ isOnline: false }).enqueueWrites(message, secondMessage);

  const { listSentOperations } = setUpOutbox();
  await jest.runAllTimersAsync();

  expect(listSentOperations()).toEqual([message.operation, secondMessage.operation]);
});

describe('an outage', () => {
  test.each<ErrorCode>(['unavailable', 'unexpected', 'unauthenticated', 'update-required'])(
    'that answers %s for ten minutes keeps every write in order',
    async (code) => {
      const { enqueueWrites, sendOperation, listSentOperations } = setUpOutbox();
      sendOperation.mockRejectedValue(new CallableError(code));
      await enqueueWrites(message, secondMessage);
      await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

      sendOperation.mockClear().mockResolvedValue();
      await jest.advanceTimersByTimeAsync(15 * SECOND_MS);

      expect(listSentOperations()).toEqual([message.operation, secondMessage.operation]);
    },
  );

  test.each<ErrorCode>(['unavailable', 'unexpected'])(
    'that answers %s sets isServerUnavailable until a retry succeeds',
    async (code) => {
      const { outbox, enqueueWrites, failNextOperation } = setUpOutbox();
      failNextOperation(code);

      await enqueueWrites(message);
      expect(outbox.store.getState().isServerUnavailable).toBe(true);

      await jest.runAllTimersAsync();
      expect(outbox.store.getState().isServerUnavailable).toBe(false);
    },
  );

  test('repeats the same writeId', async () => {
    const { enqueueWrites, failNextOperation, sendOperation } = setUpOutbox();
    failNextOperation('unavailable');

    await enqueueWrites(message);
    await jest.runAllTimersAsync();

    expect(sendOperation.mock.calls[1]).toEqual(sendOperation.mock.calls[0]);
  });
});

describe('submitWrite', () => {
  test('resolves as queued while offline', async () => {
    const { outbox } = setUpOutbox({ isOnline: false });

    await expect(outbox.submitWrite(message)).resolves.toBe('queued');
  });

  test('resolves as queued when the network fails', async () => {
    const { outbox, failNextOperation } = setUpOutbox();
    failNextOperation('unavailable');

    await expect(outbox.submitWrite(message)).resolves.toBe('queued');
  });

  test('releases two dependent writes within 10 s of a hanging upload', async () => {
    const { outbox, mediaStore } = setUpOutbox();
    mediaStore.put.mockReturnValue(new Promise(noop));
    const handleOutcome = jest.fn();

    void outbox
      .submitWrite(photoMessage)
      .then(() => outbox.submitWrite(message))
      .then(handleOutcome);
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

    expect(handleOutcome).toHaveBeenCalledWith('queued');
  });

  test.each<ErrorCode>(['event-full', 'rate-limited'])('throws %s', async (code) => {
    const { outbox, failNextOperation } = setUpOutbox();
    failNextOperation(code);

    await expect(outbox.submitWrite(message)).rejects.toMatchObject({ code });
  });

  test('restores a failed creation whose correction is rejected', async () => {
    const { outbox, enqueueWrites, sendOperation, getEntries } = setUpOutbox();
    sendOperation.mockRejectedValue(new CallableError('forbidden'));
    await enqueueWrites(dogCreation);
    const failedEntries = getEntries();

    await expect(outbox.submitWrite(buildEdit('dogs', 'rex', { bio: 'Shy' }))).rejects.toThrow();

    expect(getEntries()).toEqual(failedEntries);
  });
});

describe('a rejection', () => {
  test('keeps a queued write in the failed list', async () => {
    const { enqueueWrites, failNextOperation, getEntries } = setUpOutbox();
    failNextOperation('blocked');

    await enqueueWrites(message);

    expect(getEntries()).toMatchObject([{ errorCode: 'blocked', write: message }]);
  });

  test('removes a silent write', async () => {
    const { enqueueWrites, failNextOperation, getEntries } = setUpOutbox();
    failNextOperation('forbidden');

    await enqueueWrites({ ...message, isSilent: true });

    expect(getEntries()).toEqual([]);
  });

  test('removes an edit that a queued edit overrides', async () => {
    const { outbox, enqueueWrites, failNextOperation, getEntries } = setUpOutbox({
      isOnline: false,
    });
    await enqueueWrites(
      ...['public', 'private'].map((visibility) => buildEdit('walks', 'walk', { visibility })),
    );
    failNextOperation('forbidden');

    outbox.setOnline(true);
    await jest.runAllTimersAsync();

    expect(getEntries()).toEqual([]);
  });

  test('of a deletion as not-found counts as sent', async () => {
    const { outbox, failNextOperation } = setUpOutbox();
    failNextOperation('not-found');

    await expect(outbox.submitWrite(buildDeletion('dogs', 'rex'))).resolves.toBe('sent');
  });
});

describe('a failed creation', () => {
  async function setUpFailedCreation() {
    const context = setUpOutbox();
    context.failNextOperation('forbidden');
    await context.enqueueWrites(dogCreation, vaccination);
    context.sendOperation.mockClear();
    return context;
  }

  test('is followed by its dependents when it is retried', async () => {
    const { outbox, getEntries, listSentOperations } = await setUpFailedCreation();

    await outbox.retryEntry(getEntries()[0]);
    await jest.runAllTimersAsync();

    expect(listSentOperations()).toEqual([dogCreation.operation, vaccination.operation]);
  });

  test('is discarded with its dependents', async () => {
    const { outbox, getEntries } = await setUpFailedCreation();

    await outbox.discardEntry(getEntries()[0]);

    expect(getEntries()).toEqual([]);
  });
});

test('a deletion waits for the running creation that it replaces', async () => {
  const { enqueueWrites, sendOperation } = setUpOutbox();
  sendOperation.mockReturnValueOnce(delay(SECOND_MS));

  await enqueueWrites(dogCreation, buildDeletion('dogs', 'rex'));
  expect(sendOperation).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  expect(sendOperation).toHaveBeenCalledTimes(2);
});

describe('an upload', () => {
  const listing = buildCreation('listings', 'toby', { photoUrls: [PHOTO_URI] });
  const photoRemoval = {
    ...buildEdit('listings', 'toby', { photoUrls: { added: [], removed: [COPY_URI] } }),
    uploads: [],
  };

  test("gives the operation the file's URL", async () => {
    const { outbox, listSentOperations } = setUpOutbox();

    await outbox.submitWrite(photoMessage);

    expect(listSentOperations()).toMatchObject([{ fields: { photoUrl: PHOTO_URL } }]);
  });

  test.each([
    ['is reused by a retry', 0, 1],
    ['is repeated once the server may have removed it', UPLOAD_REUSE_MS, 2],
  ])('%s', async (_title, elapsedMs, expectedUploadCount) => {
    const { enqueueWrites, failNextOperation, mediaStore } = setUpOutbox();
    failNextOperation('unavailable');
    await enqueueWrites(photoMessage);

    jest.setSystemTime(Date.now() + elapsedMs);
    await jest.runAllTimersAsync();

    expect(mediaStore.put).toHaveBeenCalledTimes(expectedUploadCount);
  });

  test('of a missing file moves its write to the failed list', async () => {
    const { enqueueWrites, mediaStore, getEntries } = setUpOutbox();
    mediaStore.put.mockRejectedValue(new CallableError('file-missing'));

    await enqueueWrites(photoMessage);

    expect(getEntries()).toMatchObject([{ errorCode: 'file-missing' }]);
  });

  test('is aborted when its entry is discarded', async () => {
    const { outbox, enqueueWrites, mediaStore, getEntries } = setUpOutbox();
    mediaStore.put.mockReturnValue(new Promise(noop));
    await enqueueWrites(photoMessage);

    await outbox.discardEntry(getEntries()[0]);

    expect(mediaStore.put.mock.calls[0][2].aborted).toBe(true);
  });

  test('is removed from the store when its form is rejected', async () => {
    const { outbox, failNextOperation, mediaStore } = setUpOutbox();
    failNextOperation('blocked');

    await Promise.allSettled([outbox.submitWrite(photoMessage), jest.advanceTimersByTimeAsync(0)]);

    expect(mediaStore.remove).toHaveBeenCalledWith(PHOTO_URL);
  });

  test('in a follow-up is sent after the write that it does not delay', async () => {
    const { outbox, mediaStore, listSentOperations } = setUpOutbox();
    mediaStore.put.mockRejectedValueOnce(new CallableError('unavailable'));
    const followUp = buildEdit('dogs', 'rex', { photoUrl: PHOTO_URI });

    expect(await outbox.submitWrite({ ...dogCreation, followUp })).toBe('sent');

    await jest.runAllTimersAsync();
    expect(listSentOperations()[1]).toMatchObject({ fields: { photoUrl: PHOTO_URL } });
  });

  test('is named by URL in an edit whose form opened before it ended', async () => {
    const { outbox, listSentOperations } = setUpOutbox();
    await outbox.submitWrite(listing);

    await outbox.submitWrite(photoRemoval);

    expect(listSentOperations()[1]).toMatchObject({
      fields: { photoUrls: { removed: [PHOTO_URL] } },
    });
  });

  test('that a queued edit removes is named in no operation', async () => {
    const { outbox, enqueueWrites, listSentOperations } = setUpOutbox({ isOnline: false });
    await enqueueWrites(listing, photoRemoval);

    outbox.setOnline(true);
    await jest.runAllTimersAsync();

    expect(listSentOperations()).toMatchObject([
      { fields: { photoUrls: [] } },
      { fields: { photoUrls: { removed: [] } } },
    ]);
  });
});

test('full storage evicts the query cache to make room', async () => {
  const { outbox, cache } = setUpOutbox({ isOnline: false });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await outbox.enqueueWrite(message);

  expect(cache.evictAll).toHaveBeenCalled();
});

test('a write that cannot be stored is refused', async () => {
  const { outbox } = setUpOutbox({ isOnline: false });
  const error = new Error('SQLITE_FULL');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await expect(outbox.enqueueWrite(message)).rejects.toMatchObject({
    code: 'storage-full',
  });
});

describe('an entry of an unknown version', () => {
  const storedValue = JSON.stringify({ version: 99 });

  beforeEach(() => AsyncStorage.setItem('users/ana/outbox/1', storedValue));

  test('stays on disk while other writes are sent', async () => {
    await setUpOutbox().outbox.submitWrite(message);

    expect(await AsyncStorage.getItem('users/ana/outbox/1')).toBe(storedValue);
  });

  test('is reported', async () => {
    const { errorReporter } = setUpOutbox();
    await jest.runAllTimersAsync();

    expect(errorReporter.report).toHaveBeenCalledTimes(1);
  });
});

describe('an entry of version 1', () => {
  async function loadVersion1Entry(errorCode: ErrorCode) {
    const { optimisticUpdates: previews, ...write } = message;
    const entry = {
      version: 1,
      sequence: 1,
      write: { ...write, previews },
      uploadedUrls: [],
      failureCount: 5,
      errorCode,
    };
    await AsyncStorage.setItem('users/ana/outbox/1', JSON.stringify(entry));
    const context = setUpOutbox();
    await jest.runAllTimersAsync();
    return context;
  }

  test('whose creation had exhausted its attempts is sent', async () => {
    const { listSentOperations } = await loadVersion1Entry('unavailable');

    expect(listSentOperations()).toEqual([message.operation]);
  });

  test('that was rejected stays in the failed list', async () => {
    const { getEntries } = await loadVersion1Entry('blocked');

    expect(getEntries()).toMatchObject([{ errorCode: 'blocked', write: message }]);
  });
});
