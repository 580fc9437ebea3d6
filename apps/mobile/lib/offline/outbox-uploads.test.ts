import { CallableError } from '@crosspaws/domain/core/errors';
import { UPLOAD_REUSE_MS } from '@crosspaws/domain/media/media';
import { noop } from 'es-toolkit/function/noop';
import { COPY_URI, PHOTO_URL, setUpOutbox } from './test-support/set-up-outbox';
import { buildCreation, buildEdit, buildMessage } from './test-writes';

const PHOTO_URI = 'file:///cache/photo.jpg';
const photoMessage = buildMessage('ana_bruno', 'photo', { photoUrl: PHOTO_URI });
const dogCreation = buildCreation('dogs', 'rex');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
