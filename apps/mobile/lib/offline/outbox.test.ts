import { CallableError } from '@crosspaws/domain/core/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createOutbox } from './outbox';
import { createOutboxStorage } from './outbox-storage';
import { listPhotoUploads, type Write } from './write';

const PHOTO_URI = 'file:///cache/photo.jpg';
const PHOTO_URL = 'https://media.example/ana/photo.jpg';

function createWrite(text: string, photoUrl: string | null = null): Write {
  return {
    title: 'Message',
    text,
    operation: { type: 'call', name: 'sendMessage', input: { text, photoUrl } },
    uploads: listPhotoUploads([photoUrl]),
    optimisticUpdates: [],
  };
}

function setUpOutbox({ isOnline }: { isOnline: boolean }) {
  const dependencies = {
    sendOperation: jest.fn<Promise<void>, [Write['operation']]>().mockResolvedValue(),
    errorReporter: { report: jest.fn() },
    mediaStore: {
      put: jest.fn().mockResolvedValue(PHOTO_URL),
      remove: jest.fn().mockResolvedValue(undefined),
      isStoredUrl: jest.fn(),
    },
    files: {
      copyToDocuments: jest.fn().mockResolvedValue('file:///documents/photo.jpg'),
      deleteFile: jest.fn().mockResolvedValue(undefined),
      getSizeBytes: jest.fn(),
      uploadFile: jest.fn(),
    },
  };
  const cache = { evictAll: jest.fn() };
  const outbox = createOutbox({
    ...dependencies,
    storage: createOutboxStorage('ana', dependencies, cache),
  });
  outbox.setOnline(isOnline);
  return { ...dependencies, cache, outbox, getEntries: () => outbox.store.getState().entries };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('writes queued offline are sent in order after a restart', async () => {
  const writes = [createWrite('first'), createWrite('second')];
  await Promise.all(writes.map(setUpOutbox({ isOnline: false }).outbox.enqueueWrite));

  const { sendOperation } = setUpOutbox({ isOnline: true });
  await jest.runAllTimersAsync();

  expect(sendOperation.mock.calls).toEqual(
    writes.map((write) => [write.operation, expect.any(String)]),
  );
});

test('a submitted write resolves as queued while offline', async () => {
  const { outbox } = setUpOutbox({ isOnline: false });

  await expect(outbox.submitWrite(createWrite('hello'))).resolves.toBe('queued');
});

test('a submitted write resolves as queued when the network fails', async () => {
  const { outbox, sendOperation } = setUpOutbox({ isOnline: true });
  sendOperation.mockRejectedValue(new CallableError('unavailable'));

  await expect(outbox.submitWrite(createWrite('hello'))).resolves.toBe('queued');
});

test.each(['event-full', 'rate-limited'] as const)('a submitted write throws %s', async (code) => {
  const { outbox, sendOperation } = setUpOutbox({ isOnline: true });
  sendOperation.mockRejectedValue(new CallableError(code));

  await expect(outbox.submitWrite(createWrite('hello'))).rejects.toMatchObject({ code });
});

test('a rejected queued write keeps its text in the failed list', async () => {
  const { outbox, sendOperation, getEntries } = setUpOutbox({ isOnline: true });
  sendOperation.mockRejectedValue(new CallableError('blocked'));

  await outbox.enqueueWrite(createWrite('hello'));
  await jest.runAllTimersAsync();

  expect(getEntries()).toMatchObject([{ errorCode: 'blocked', write: { text: 'hello' } }]);
});

test('a failed write does not hold back later writes', async () => {
  const { outbox, sendOperation } = setUpOutbox({ isOnline: true });
  sendOperation.mockRejectedValueOnce(new CallableError('blocked'));
  await outbox.enqueueWrite(createWrite('first'));

  await expect(outbox.submitWrite(createWrite('second'))).resolves.toBe('sent');
});

test('a write is attempted five times while online', async () => {
  const { outbox, sendOperation } = setUpOutbox({ isOnline: true });
  sendOperation.mockRejectedValue(new CallableError('unavailable'));

  await outbox.enqueueWrite(createWrite('hello'));
  await jest.runAllTimersAsync();

  expect(sendOperation).toHaveBeenCalledTimes(5);
});

test('a retried entry leaves the failed list once it is sent', async () => {
  const { outbox, sendOperation, getEntries } = setUpOutbox({ isOnline: true });
  sendOperation.mockRejectedValueOnce(new CallableError('blocked'));
  await outbox.enqueueWrite(createWrite('hello'));
  await jest.runAllTimersAsync();

  await outbox.retryEntry(getEntries()[0]);
  await jest.runAllTimersAsync();

  expect(getEntries()).toEqual([]);
});

test("the operation carries a photo's uploaded URL", async () => {
  const { outbox, sendOperation } = setUpOutbox({ isOnline: true });

  await outbox.submitWrite(createWrite('hello', PHOTO_URI));

  expect(sendOperation).toHaveBeenCalledWith(
    createWrite('hello', PHOTO_URL).operation,
    expect.any(String),
  );
});

test('a retry does not upload the photo again', async () => {
  const { outbox, sendOperation, mediaStore } = setUpOutbox({ isOnline: true });
  sendOperation.mockRejectedValueOnce(new CallableError('unavailable'));

  await outbox.enqueueWrite(createWrite('hello', PHOTO_URI));
  await jest.runAllTimersAsync();

  expect(mediaStore.put).toHaveBeenCalledTimes(1);
});

test("a rejected form's photo is removed from the store", async () => {
  const { outbox, sendOperation, mediaStore } = setUpOutbox({ isOnline: true });
  sendOperation.mockRejectedValue(new CallableError('blocked'));

  await Promise.allSettled([outbox.submitWrite(createWrite('hello', PHOTO_URI))]);

  expect(mediaStore.remove).toHaveBeenCalledWith(PHOTO_URL);
});

test('full storage evicts the query cache to make room', async () => {
  const { outbox, cache } = setUpOutbox({ isOnline: false });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await outbox.enqueueWrite(createWrite('hello'));

  expect(cache.evictAll).toHaveBeenCalled();
});

test('a write that cannot be stored is refused', async () => {
  const { outbox } = setUpOutbox({ isOnline: false });
  const error = new Error('SQLITE_FULL');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await expect(outbox.enqueueWrite(createWrite('hello'))).rejects.toMatchObject({
    code: 'storage-full',
  });
});

describe('an entry of an unknown version', () => {
  const storedValue = JSON.stringify({ version: 99 });

  beforeEach(() => AsyncStorage.setItem('users/ana/outbox/1', storedValue));

  test('stays on disk while other writes are sent', async () => {
    await setUpOutbox({ isOnline: true }).outbox.submitWrite(createWrite('hello'));

    expect(await AsyncStorage.getItem('users/ana/outbox/1')).toBe(storedValue);
  });

  test('is reported', async () => {
    const { errorReporter } = setUpOutbox({ isOnline: true });
    await jest.runAllTimersAsync();

    expect(errorReporter.report).toHaveBeenCalledTimes(1);
  });
});
