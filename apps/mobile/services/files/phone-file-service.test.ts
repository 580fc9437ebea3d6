import { File, Paths } from 'expo-file-system';
import { phoneFileService as files } from './phone-file-service';

const UPLOAD_URL = 'https://media.example.com/upload';
const HEADERS = { 'Content-Type': 'image/jpeg' };
const TRANSFER_OPTIONS = { signal: new AbortController().signal, onProgress: jest.fn() };
const photo = new File(Paths.cache, 'photo.jpg');

function mockUpload(status: number) {
  return jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status, body: '', headers: {} });
}

beforeEach(() => {
  photo.create({ overwrite: true });
  photo.write('12345');
});
afterEach(() => jest.restoreAllMocks());

test('a copy outlives the cached original', async () => {
  const copyUri = await files.copyToDocuments(photo.uri);

  await files.deleteFile(photo.uri);

  expect(await files.getSizeBytes(copyUri)).toBe(5);
});

test('a copy is found after the documents directory has moved', async () => {
  const copyUri = await files.copyToDocuments(photo.uri);

  const outdatedUri = copyUri.replace(Paths.document.uri, 'file:///previous-container/');

  expect(await files.getSizeBytes(outdatedUri)).toBe(5);
});

test('copying to a full disk throws storage-full', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4);

  await expect(files.copyToDocuments(photo.uri)).rejects.toMatchObject({ code: 'storage-full' });
});

test('deleting an absent file succeeds', async () => {
  photo.delete();

  await expect(files.deleteFile(photo.uri)).resolves.toBeUndefined();
});

test('an upload is a PUT with the signed headers', async () => {
  const upload = mockUpload(200);

  await files.uploadFile(photo.uri, UPLOAD_URL, HEADERS, TRANSFER_OPTIONS);

  expect(upload).toHaveBeenCalledWith(UPLOAD_URL, {
    ...TRANSFER_OPTIONS,
    httpMethod: 'PUT',
    headers: HEADERS,
    sessionType: 'foreground',
  });
});

test('a network failure throws unavailable', async () => {
  jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('offline'));

  await expect(
    files.uploadFile(photo.uri, UPLOAD_URL, HEADERS, TRANSFER_OPTIONS),
  ).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test.each([429, 503])('status %d throws unavailable', async (status) => {
  mockUpload(status);

  await expect(
    files.uploadFile(photo.uri, UPLOAD_URL, HEADERS, TRANSFER_OPTIONS),
  ).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a rejected upload names its status', async () => {
  mockUpload(403);

  await expect(files.uploadFile(photo.uri, UPLOAD_URL, HEADERS, TRANSFER_OPTIONS)).rejects.toThrow(
    'status 403',
  );
});

test('uploading an absent file throws file-missing', async () => {
  photo.delete();

  await expect(
    files.uploadFile(photo.uri, UPLOAD_URL, HEADERS, TRANSFER_OPTIONS),
  ).rejects.toMatchObject({
    code: 'file-missing',
  });
});

test.each([
  [3, '123'],
  [1024, '12345'],
  [undefined, '12345'],
])('readBytes with maxLength %s reads %s', async (maxLength, expectedText) => {
  expect(Buffer.from(await files.readBytes(photo.uri, maxLength)).toString()).toBe(expectedText);
});

test.each([
  ['Unable to download a file: response has status 404', 'not-found'],
  ['Unable to download a file: response has status: 404', 'not-found'],
  ['Unable to download a file: response has status 503', 'unavailable'],
  ['The operation was aborted.', 'unavailable'],
])('a download that fails with "%s" throws %s', async (message, code) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

  await expect(files.downloadFile(UPLOAD_URL, TRANSFER_OPTIONS)).rejects.toMatchObject({ code });
});
