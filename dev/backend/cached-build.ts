import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { hashText } from '@crosspaws/functions/core/hash';
import { difference } from 'es-toolkit';

/** The path of every file under `directory`, relative to it. */
async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => !entry.isDirectory());
  return files.map(({ parentPath, name }) => relative(directory, join(parentPath, name)));
}

async function hashDirectories(directories: string[]): Promise<string> {
  const versions: string[] = [];
  for (const directory of directories) {
    for (const path of await listFiles(directory)) {
      const { mtimeMs } = await stat(join(directory, path));
      versions.push(`${path} ${mtimeMs}`);
    }
  }
  return hashText(versions.join('\n'));
}

/** Renames one file at a time, so that a concurrent run never reads a partial or missing file. */
async function replaceFiles(sourceDirectory: string, targetDirectory: string): Promise<void> {
  const newPaths = await listFiles(sourceDirectory);
  for (const path of newPaths) {
    await mkdir(dirname(join(targetDirectory, path)), { recursive: true });
    await rename(join(sourceDirectory, path), join(targetDirectory, path));
  }
  for (const path of difference(await listFiles(targetDirectory), newPaths)) {
    await rm(join(targetDirectory, path), { force: true });
  }
}

/** Fills `outputDirectory` by calling `build`, unless no file in `inputDirectories` has changed. */
export async function buildIfChanged(
  inputDirectories: string[],
  outputDirectory: string,
  build: (directory: string) => Promise<unknown>,
): Promise<void> {
  const stampPath = join(outputDirectory, `.inputs-${await hashDirectories(inputDirectories)}`);
  if (existsSync(stampPath)) return;

  await mkdir(outputDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(`${outputDirectory}-`);
  try {
    await build(stagingDirectory);
    await replaceFiles(stagingDirectory, outputDirectory);
    await writeFile(stampPath, '');
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
