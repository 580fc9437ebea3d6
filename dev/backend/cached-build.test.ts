import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildIfChanged } from './cached-build';

let rootDirectory: string;
let inputDirectory: string;
let outputDirectory: string;

async function compileInputs(directory: string): Promise<void> {
  for (const name of await readdir(inputDirectory)) {
    await writeFile(join(directory, `${name}.out`), '');
  }
}

beforeEach(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'cached-build-'));
  inputDirectory = join(rootDirectory, 'input');
  outputDirectory = join(rootDirectory, 'output');
  await mkdir(inputDirectory);
  await writeFile(join(inputDirectory, 'first'), '');
  await buildIfChanged([inputDirectory], outputDirectory, compileInputs);
});

afterEach(() => rm(rootDirectory, { recursive: true }));

test('skips the build when no input changed', async () => {
  const build = jest.fn();

  await buildIfChanged([inputDirectory], outputDirectory, build);

  expect(build).not.toHaveBeenCalled();
});

test('rebuilds when an input is added', async () => {
  await writeFile(join(inputDirectory, 'second'), '');

  await buildIfChanged([inputDirectory], outputDirectory, compileInputs);

  expect(await readdir(outputDirectory)).toContain('second.out');
});

test('deletes an output that the new build did not produce', async () => {
  await rename(join(inputDirectory, 'first'), join(inputDirectory, 'second'));

  await buildIfChanged([inputDirectory], outputDirectory, compileInputs);

  expect(await readdir(outputDirectory)).not.toContain('first.out');
});

test('keeps the previous output when the build fails', async () => {
  await writeFile(join(inputDirectory, 'second'), '');
  const build = jest.fn().mockRejectedValue(new Error('Corrupt input'));

  await expect(buildIfChanged([inputDirectory], outputDirectory, build)).rejects.toThrow('Corrupt');

  expect(await readdir(outputDirectory)).toContain('first.out');
});
