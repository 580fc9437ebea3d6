import { encodeThumbnail } from '../../services/files/image-encoder';
import { compressPhoto } from './compress-photo';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };
const files = { getSizeBytes: jest.fn(), readBytes: jest.fn(), deleteFile: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

function setFileHeader(header: string): void {
  files.readBytes.mockResolvedValue(Buffer.from(header, 'latin1'));
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockImage, { width: 4000, height: 3000 });
  mockImage.saveAsync.mockImplementation(async ({ compress }) => ({
    uri: `file:///${compress}.jpg`,
  }));
  mockContext.resize.mockReturnThis();
  mockContext.renderAsync.mockResolvedValue(mockImage);
  files.getSizeBytes.mockResolvedValue(1_000_000);
  setFileHeader('\xff\xd8\xff');
});

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
  [
    { width: 8000, height: 1 },
    { width: 1600, height: 1 },
  ],
])('resizes the decoded size %j to %j', async (decodedSize, expectedSize) => {
  Object.assign(mockImage, decodedSize);

  await compressPhoto(files, 'file:///photo.heic', 'photo');

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test('re-encodes a JPEG that is already within the limits', async () => {
  Object.assign(mockImage, { width: 640, height: 480 });

  await compressPhoto(files, 'file:///photo.jpg', 'photo');

  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('lowers the quality when the result exceeds 1 MB', async () => {
  files.getSizeBytes.mockResolvedValueOnce(1_000_001);

  expect(await compressPhoto(files, 'file:///photo.jpg', 'photo')).toBe('file:///0.6.jpg');
});

test('deletes an oversized result', async () => {
  files.getSizeBytes.mockResolvedValueOnce(1_000_001);

  await compressPhoto(files, 'file:///photo.jpg', 'photo');

  expect(files.deleteFile.mock.calls).toEqual([['file:///0.8.jpg']]);
});

test('throws file-too-large when no encoding is small enough', async () => {
  files.getSizeBytes.mockResolvedValue(1_000_001);

  await expect(compressPhoto(files, 'file:///photo.jpg', 'photo')).rejects.toMatchObject({
    code: 'file-too-large',
  });
});

test('throws unreadable-image when decoding fails', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('corrupt data'));

  await expect(compressPhoto(files, 'file:///photo.jpg', 'photo')).rejects.toMatchObject({
    code: 'unreadable-image',
  });
});

test.each([
  ['a PNG', 'webp', '\x89PNG'],
  ['a GIF', 'webp', 'GIF89a'],
  ['a HEIC photo', 'jpeg', '\0\0\0\x18ftypheic'],
])('encodes %s as %s', async (_description, format, header) => {
  setFileHeader(header);

  await compressPhoto(files, 'file:///image', 'photo');

  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
});

test.each([
  [
    { width: 1080, height: 9000 },
    { width: 1080, height: 9000 },
  ],
  [
    { width: 3000, height: 4500 },
    { width: 2000, height: 3000 },
  ],
  [
    { width: 2000, height: 24_000 },
    { width: 1000, height: 12_000 },
  ],
])('resizes an attachment of %j to %j', async (decodedSize, expectedSize) => {
  Object.assign(mockImage, decodedSize);

  await compressPhoto(files, 'file:///scan.png', 'attachment');

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test.each([
  [
    { width: 1600, height: 800 },
    { width: 320, height: 160 },
  ],
  [
    { width: 200, height: 1600 },
    { width: 50, height: 400 },
  ],
  [
    { width: 64, height: 48 },
    { width: 64, height: 48 },
  ],
])('the small thumbnail of %j is %j', async (decodedSize, expectedSize) => {
  Object.assign(mockImage, decodedSize);

  await encodeThumbnail(files, 'file:///photo.jpg', 'small');

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});
