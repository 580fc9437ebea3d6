import { getSizeErrorMessage, prepareAttachment } from './attachment';

jest.mock('../media/compress-photo', () => ({
  compressPhoto: () => Promise.resolve('file:///cache/encoded.jpg'),
}));

function prepareFile(name: string, mimeType: string | undefined, sizeBytes = 1000) {
  const files = { getSizeBytes: () => Promise.resolve(sizeBytes), deleteFile: jest.fn() };
  return prepareAttachment(files, {
    uri: `file:///cache/${name}`,
    name,
    mimeType,
    lastModified: 0,
  });
}

test('shows a size one byte over the limit as more than the limit', () => {
  expect(getSizeErrorMessage(10_000_001)).toBe(
    'That file is 10.1\u00a0MB. The limit is 10\u00a0MB.',
  );
});

test('re-encodes an image as a JPEG', async () => {
  expect(await prepareFile('scan.heic', 'image/heic')).toEqual({
    uri: 'file:///cache/encoded.jpg',
    newFile: { name: 'scan.heic', contentType: 'image/jpeg' },
  });
});

test('recognises a PDF without a MIME type by its name', async () => {
  const { newFile } = await prepareFile('REPORT.PDF', undefined);

  expect(newFile?.contentType).toBe('application/pdf');
});

test.each([
  ['notes.zip', 'application/zip', 1000],
  ['empty.pdf', 'application/pdf', 0],
])('rejects %s', async (name, mimeType, sizeBytes) => {
  await expect(prepareFile(name, mimeType, sizeBytes)).rejects.toMatchObject({
    code: 'unsupported-file',
  });
});
