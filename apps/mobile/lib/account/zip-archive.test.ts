import { range } from 'es-toolkit/math/range';
import { strFromU8, unzipSync } from 'fflate';
import { createJsonEntry, writeZipArchive, type ArchiveEntry } from './zip-archive';

const MANY_ENTRIES = range(20).map((index) => createJsonEntry(`files/${index}.json`, index));

async function writeAndUnzip(entries: ArchiveEntry[]) {
  const chunks: Uint8Array[] = [];
  await writeZipArchive(entries, (bytes) => chunks.push(bytes), jest.fn());
  return unzipSync(Buffer.concat(chunks));
}

test('writes each entry at its path', async () => {
  const files = await writeAndUnzip([...MANY_ENTRIES, createJsonEntry('data.json', 'Ñandú 🐕')]);

  expect(Object.keys(files)).toHaveLength(21);
  expect(strFromU8(files['data.json'])).toBe('"Ñandú 🐕"');
});

test('leaves out an entry without content', async () => {
  expect(await writeAndUnzip([{ path: 'absent.jpg', readContent: async () => null }])).toEqual({});
});

test('writes the first entries before it reads the last', async () => {
  const writeChunk = jest.fn();
  const readContent = jest.fn().mockResolvedValue(null);

  await writeZipArchive([...MANY_ENTRIES, { path: 'last', readContent }], writeChunk, jest.fn());

  expect(writeChunk.mock.invocationCallOrder[0]).toBeLessThan(
    readContent.mock.invocationCallOrder[0],
  );
});

test('reports its progress up to the total', async () => {
  const writtenCounts: number[] = [];

  await writeZipArchive(MANY_ENTRIES, jest.fn(), ({ writtenCount }) =>
    writtenCounts.push(writtenCount),
  );

  expect(writtenCounts).toEqual([0, 6, 12, 18, 20]);
});

test('fails when an entry cannot be read', async () => {
  const readContent = () => Promise.reject(new Error('offline'));

  await expect(writeAndUnzip([{ path: 'photo.jpg', readContent }])).rejects.toThrow('offline');
});
