import { CallableError } from '@crosspaws/domain/core/errors';
import { parseMediaUrl } from '@crosspaws/domain/media/media-url';
import { keepFilesOffline } from './keep-files-offline';

const STORED_URL = 'https://media.test/private/ana/scan.pdf';
const setOfflineFiles = jest.fn();
const services = {
  errorReporter: { report: jest.fn() },
  mediaStore: {
    setOfflineFiles,
    parseUrl: (url: string) => parseMediaUrl('https://media.test', url),
  },
};

beforeEach(() => {
  jest.useFakeTimers();
  setOfflineFiles.mockReset().mockResolvedValue(undefined);
});
afterEach(() => jest.useRealTimers());

test('skips a file that waits for its upload', () => {
  keepFilesOffline(services, ['file:///pending/scan.pdf', STORED_URL]);

  expect(setOfflineFiles).toHaveBeenCalledWith([STORED_URL], expect.anything());
});

test('retries until the storage is reachable', async () => {
  setOfflineFiles.mockRejectedValueOnce(new CallableError('unavailable'));

  keepFilesOffline(services, [STORED_URL]);
  await jest.runAllTimersAsync();

  expect(setOfflineFiles).toHaveBeenCalledTimes(2);
});

test('does not retry after it is stopped', async () => {
  setOfflineFiles.mockRejectedValueOnce(new CallableError('unavailable'));
  const stopDownloading = keepFilesOffline(services, [STORED_URL]);
  await jest.advanceTimersByTimeAsync(0);

  stopDownloading();
  await jest.runAllTimersAsync();

  expect(setOfflineFiles).toHaveBeenCalledTimes(1);
});
