import { CallableError } from '@crosspaws/domain/core/errors';
import {
  createUploadContract,
  removeMediaContract,
  signMediaReadsContract,
} from '@crosspaws/domain/media/media';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { callFunction } from '../../lib/firebase/call-function';
import { createFirebaseClient } from '../../lib/firebase/client';
import { phoneFileService } from '../files/phone-file-service';
import type { MediaStore } from './media-store';
import { createMediaStore } from './presigned-media-store';

jest.mock('../../lib/firebase/call-function', () => ({ callFunction: jest.fn() }));
jest.mock('../../lib/firebase/client', () => ({ createFirebaseClient: () => ({}) }));

const BASE_URL = 'https://media.example.com/crosspaws';
const FILE_URL = `${BASE_URL}/private/ana/photo-1.jpg`;
const OTHER_FILE_URL = `${BASE_URL}/private/ana/photo-2.jpg`;
const { signal } = new AbortController();

const firebase = createFirebaseClient({});
const files = {
  ...phoneFileService,
  createThumbnail: jest.fn(),
  uploadFile: jest.fn(),
  downloadFile: jest.fn(),
};
let mediaStore: MediaStore;

function createFile(content: string): { uri: string } {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(content);
  return file;
}

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.mocked(callFunction).mockReset();
  files.uploadFile.mockReset();
  files.createThumbnail.mockReset().mockImplementation(async (_uri, size) => createFile(size).uri);
  files.downloadFile.mockReset().mockImplementation(async () => createFile('downloaded').uri);
  mediaStore = createMediaStore(firebase, files, `${BASE_URL}/`);
  await mediaStore.deleteLocalCopies();
});

describe('put', () => {
  beforeEach(() => {
    const uploadUrls = ['full-url', 'small-url', 'medium-url'];
    jest.mocked(callFunction).mockResolvedValue({ url: FILE_URL, uploadUrls });
  });

  test('requests signatures for the exact length of each size', async () => {
    await mediaStore.put(createFile('full content'), 'photo');

    expect(callFunction).toHaveBeenCalledWith(firebase, createUploadContract, {
      kind: 'photo',
      contentType: 'image/jpeg',
      byteCounts: ['full content'.length, 'small'.length, 'medium'.length],
      retriedUrl: null,
    });
  });

  test('sends each size to its signed URL', async () => {
    await mediaStore.put(createFile('photo'), 'photo');

    const uploadUrls = files.uploadFile.mock.calls.map(([, uploadUrl]) => uploadUrl);
    expect(uploadUrls).toEqual(['full-url', 'small-url', 'medium-url']);
  });

  test.each([
    ['%PDF-1.7', 'application/pdf'],
    ['RIFF0000WEBP', 'image/webp'],
  ])('sends an attachment that starts with %s once, as %s', async (content, contentType) => {
    await mediaStore.put(createFile(content), 'attachment');

    const headers = files.uploadFile.mock.calls.map(([, , requestHeaders]) => requestHeaders);
    expect(headers).toEqual([{ 'Content-Type': contentType }]);
  });

  test('rejects an oversized file', async () => {
    const result = mediaStore.put(createFile('x'.repeat(1_000_001)), 'photo');

    await expect(result).rejects.toMatchObject({ code: 'file-too-large' });
  });

  test('names the failed attempt in a retry', async () => {
    const file = createFile('photo');
    files.uploadFile.mockRejectedValueOnce(new CallableError('unavailable'));
    await expect(mediaStore.put(file, 'photo')).rejects.toThrow();

    await mediaStore.put(file, 'photo');

    expect(jest.mocked(callFunction).mock.lastCall?.[2]).toMatchObject({ retriedUrl: FILE_URL });
  });

  test('deletes its temporary thumbnails', async () => {
    await mediaStore.put(createFile('photo'), 'photo');

    expect(new File(files.uploadFile.mock.lastCall[0]).exists).toBe(false);
  });

  test('keeps a copy of a private file', async () => {
    const url = await mediaStore.put(createFile('photo'), 'private-photo');

    expect(await new File(await mediaStore.fetchLocalCopy(url, 'medium')).text()).toBe('medium');
  });

  test('succeeds when the disk has no room for that copy', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

    expect(await mediaStore.put(createFile('photo'), 'private-photo')).toBe(FILE_URL);
  });
});

describe('local copies', () => {
  beforeEach(() => {
    jest.mocked(callFunction).mockImplementation(async (_firebase, _contract, input) => ({
      readUrls: signMediaReadsContract.input.parse(input).files.map(() => randomUUID()),
    }));
  });

  test('a file is signed and downloaded once across launches', async () => {
    await mediaStore.fetchLocalCopy(FILE_URL, 'full');

    await createMediaStore(firebase, files, BASE_URL).fetchLocalCopy(FILE_URL, 'full');

    expect(callFunction).toHaveBeenCalledTimes(1);
    expect(files.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('concurrent reads share one request for signatures', async () => {
    const urls = [FILE_URL, OTHER_FILE_URL];

    await Promise.all([...urls, FILE_URL].map((url) => mediaStore.fetchLocalCopy(url, 'small')));

    expect(jest.mocked(callFunction).mock.calls).toEqual([
      [firebase, signMediaReadsContract, { files: urls.map((url) => ({ url, size: 'small' })) }],
    ]);
  });

  test('a refused file throws not-found', async () => {
    jest.mocked(callFunction).mockResolvedValue({ readUrls: [null] });

    await expect(mediaStore.fetchLocalCopy(FILE_URL, 'full')).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('a failed download is repeated by the next read', async () => {
    files.downloadFile.mockRejectedValueOnce(new CallableError('unavailable'));
    await expect(mediaStore.fetchLocalCopy(FILE_URL, 'full')).rejects.toThrow();

    expect(new File(await mediaStore.fetchLocalCopy(FILE_URL, 'full')).exists).toBe(true);
  });

  test('readFile keeps no copy', async () => {
    await mediaStore.readFile(FILE_URL, signal);

    expect(await files.temporaryCache.listNames()).toEqual([]);
  });

  test('an offline file lies in the documents directory', async () => {
    await mediaStore.setOfflineFiles([FILE_URL], signal);

    expect(await mediaStore.fetchLocalCopy(FILE_URL, 'full')).toContain(Paths.document.uri);
  });

  test('an absent offline file does not stop the next one', async () => {
    files.downloadFile.mockRejectedValueOnce(new CallableError('not-found'));

    await mediaStore.setOfflineFiles([FILE_URL, OTHER_FILE_URL], signal);

    expect(await files.persistentCache.listNames()).toEqual(['ana_photo-2.jpg']);
  });

  test.each<[string, () => Promise<void>]>([
    ['setOfflineFiles', () => mediaStore.setOfflineFiles([], signal)],
    ['deleteLocalCopies', () => mediaStore.deleteLocalCopies()],
  ])('%s removes every copy of an offline file', async (_name, removeCopies) => {
    await mediaStore.setOfflineFiles([FILE_URL], signal);

    await removeCopies();

    expect(await files.persistentCache.listNames()).toEqual([]);
    expect(await files.temporaryCache.listNames()).toEqual([]);
  });
});

test('remove calls removeMedia', async () => {
  await mediaStore.remove(FILE_URL);

  expect(callFunction).toHaveBeenCalledWith(firebase, removeMediaContract, { url: FILE_URL });
});
