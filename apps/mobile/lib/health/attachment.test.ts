import { getSizeErrorMessage, prepareAttachment } from './attachment';

jest.mock('../media/compress-photo', () => ({
  compressPhoto: () => Promise.resolve('file:///cache/encoded.jpg'),
}));

function prepareFile(name: string, mimeType: string | undefined, content = '%PDF-1.7') {
  const files = {
    readBytes: async () => Buffer.from(content),
    getSizeBytes: jest.fn(),
    deleteFile: jest.fn(),
  };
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

test('re-encodes an image', async () => {
  expect(await prepareFile('scan.heic', 'image/heic')).toEqual({
    uri: 'file:///cache/encoded.jpg',
    newFile: { name: 'scan.heic' },
  });
});

test('recognises a PDF without a MIME type by its content', async () => {
  const { uri } = await prepareFile('report', undefined);

  expect(uri).toBe('file:///cache/report');
});

test.each([
  ['notes.zip', 'application/zip', 'PK'],
  ['empty.pdf', 'application/pdf', ''],
  ['renamed.pdf', 'application/pdf', '<html>'],
])('rejects %s', async (name, mimeType, content) => {
  await expect(prepareFile(name, mimeType, content)).rejects.toMatchObject({
    code: 'unsupported-file',
  });
});
