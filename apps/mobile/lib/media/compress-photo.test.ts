import { compressPhoto } from './compress-photo';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };
const files = { getSizeBytes: jest.fn(), deleteFile: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockImage, { width: 4000, height: 3000 });
  mockImage.saveAsync.mockImplementation(async ({ compress }) => ({
    uri: `file:///${compress}.jpg`,
  }));
  mockContext.resize.mockReturnThis();
  mockContext.renderAsync.mockResolvedValue(mockImage);
  files.getSizeBytes.mockResolvedValue(1_000_000);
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

  await compressPhoto(files, 'file:///photo.heic');

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test('re-encodes a JPEG that is already within the limits', async () => {
  Object.assign(mockImage, { width: 640, height: 480 });

  await compressPhoto(files, 'file:///photo.jpg');

  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('lowers the quality when the result exceeds 1 MB', async () => {
  files.getSizeBytes.mockResolvedValueOnce(1_000_001);

  expect(await compressPhoto(files, 'file:///photo.jpg')).toBe('file:///0.6.jpg');
});

test('deletes an oversized result', async () => {
  files.getSizeBytes.mockResolvedValueOnce(1_000_001);

  await compressPhoto(files, 'file:///photo.jpg');

  expect(files.deleteFile.mock.calls).toEqual([['file:///0.8.jpg']]);
});

test('throws file-too-large when no encoding is small enough', async () => {
  files.getSizeBytes.mockResolvedValue(1_000_001);

  await expect(compressPhoto(files, 'file:///photo.jpg')).rejects.toMatchObject({
    code: 'file-too-large',
  });
});

test('throws unreadable-image when decoding fails', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('corrupt data'));

  await expect(compressPhoto(files, 'file:///photo.jpg')).rejects.toMatchObject({
    code: 'unreadable-image',
  });
});
