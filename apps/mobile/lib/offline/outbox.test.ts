import { CallableError, type ErrorCode } from '@crosspaws/domain/core/errors';
import { MINUTE_MS, SECOND_MS } from '@crosspaws/domain/core/time';
import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';
import { setUpOutbox } from './test-support/set-up-outbox';
import { buildCreation, buildDeletion, buildEdit, buildMessage } from './test-writes';

const PHOTO_URI = 'file:///cache/photo.jpg';
const message = buildMessage('ana_bruno', 'first');
const secondMessage = buildMessage('ana_bruno', 'second');
const photoMessage = buildMessage('ana_bruno', 'photo', { photoUrl: PHOTO_URI });
const dogCreation = buildCreation('dogs', 'rex');
const vaccination = buildCreation('vaccinations', 'rabies', { dogId: 'rex' });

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
