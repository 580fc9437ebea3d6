import type { ErrorCode } from '@crosspaws/domain/core/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpOutbox } from './test-support/set-up-outbox';
import { buildMessage } from './test-writes';

const message = buildMessage('ana_bruno', 'first');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
