import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { compileRegions } from './compile-regions';
import { createRegionCatalog } from './region-catalog';
import { setUpTemporaryDirectories } from './test-support/temporary-directory';

const MONTEVIDEO_EXTRACT = readFileSync(
  join(__dirname, '../../../apps/functions/regions/montevideo.osm.pbf'),
);

const createDirectory = setUpTemporaryDirectories();

async function compileFile(fileName: string, contents: string | Buffer): Promise<string> {
  const [inputDirectory, outputDirectory] = [createDirectory(), createDirectory()];
  await writeFile(join(inputDirectory, fileName), contents);
  await compileRegions(inputDirectory, outputDirectory);
  return outputDirectory;
}

test('an extract becomes a region', async () => {
  const catalog = createRegionCatalog(await compileFile('city.osm.pbf', MONTEVIDEO_EXTRACT));

  expect(catalog.getPlaceName({ lat: -34.9075, lng: -56.159 })).toBe('Avenida Brasil');
});

test('a directory with no extract has no region', async () => {
  const catalog = createRegionCatalog(await compileFile('README.md', '# Regions'));

  expect(catalog.isInRegion({ lat: -34.9075, lng: -56.159 })).toBe(false);
});

test.each([
  ['a truncated extract', MONTEVIDEO_EXTRACT.subarray(0, 100_000)],
  ['a corrupt extract', Buffer.from(MONTEVIDEO_EXTRACT).fill(0, 1000, 2000)],
  ['an empty file', ''],
  ['an XML file', '<?xml version="1.0"?><osm version="0.6"></osm>'],
  ['a file of zeros', Buffer.alloc(1000)],
])('%s fails with a message that names it', async (_description, contents) => {
  await expect(compileFile('broken.osm.pbf', contents)).rejects.toThrow(
    'broken.osm.pbf is truncated',
  );
});
