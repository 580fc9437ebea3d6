import { createUploadContract, removeMediaContract } from '@crosspaws/domain/media/media';
import { callFunction } from '../../lib/firebase/call-function';
import { createFirebaseClient } from '../../lib/firebase/client';
import { createMediaStore } from './presigned-media-store';

jest.mock('../../lib/firebase/call-function', () => ({ callFunction: jest.fn() }));
jest.mock('../../lib/firebase/client', () => ({ createFirebaseClient: () => ({}) }));

const BASE_URL = 'https://media.example.com/crosspaws';
const PHOTO = { uri: 'file:///photo.jpg', contentType: 'image/jpeg' } as const;
const UPLOAD = {
  url: `${BASE_URL}/ana/photo-1.jpg`,
  uploadUrl: 'https://s3.example.com/signed',
  headers: { 'Content-Type': 'image/jpeg' },
};

const firebase = createFirebaseClient({});
const files = {
  getSizeBytes: jest.fn(),
  copyToDocuments: jest.fn(),
  deleteFile: jest.fn(),
  uploadFile: jest.fn(),
};
const mediaStore = createMediaStore(firebase, files, `${BASE_URL}/`);

beforeEach(() => {
  jest.clearAllMocks();
  files.getSizeBytes.mockResolvedValue(500);
  jest.mocked(callFunction).mockResolvedValue(UPLOAD);
});

test('put requests a signature for the exact size', async () => {
  await mediaStore.put(PHOTO, 'photo');

  expect(callFunction).toHaveBeenCalledWith(firebase, createUploadContract, {
    kind: 'photo',
    contentType: 'image/jpeg',
    sizeBytes: 500,
  });
});

test('put sends the file to the signed URL', async () => {
  await mediaStore.put(PHOTO, 'photo');

  expect(files.uploadFile).toHaveBeenCalledWith(
    PHOTO.uri,
    UPLOAD.uploadUrl,
    UPLOAD.headers,
    expect.anything(),
  );
});

test('put returns the public URL', async () => {
  expect(await mediaStore.put(PHOTO, 'photo')).toBe(UPLOAD.url);
});

test('put rejects an oversized file', async () => {
  files.getSizeBytes.mockResolvedValue(1_000_001);

  await expect(mediaStore.put(PHOTO, 'photo')).rejects.toMatchObject({ code: 'file-too-large' });
});

test('remove calls removeMedia', async () => {
  await mediaStore.remove(UPLOAD.url);

  expect(callFunction).toHaveBeenCalledWith(firebase, removeMediaContract, { url: UPLOAD.url });
});

test('isStoredUrl accepts an uploaded file', () => {
  expect(mediaStore.isStoredUrl(UPLOAD.url)).toBe(true);
});

test.each([
  'https://other.example.com/crosspaws/ana/photo.jpg',
  `${BASE_URL}-other/ana/photo.jpg`,
  `${BASE_URL}/../other/photo.jpg`,
  `${BASE_URL}/%2e%2e/photo.jpg`,
  `${BASE_URL}/ana/photo.jpg?redirect=other.jpg`,
])('isStoredUrl rejects %s', (url) => {
  expect(mediaStore.isStoredUrl(url)).toBe(false);
});
