import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { uniq } from 'es-toolkit';
import { ROOT_DIRECTORY } from '../../scripts/paths';

const SOURCE_DIRECTORIES = ['packages/domain/src', 'apps/functions/src'];
const COLLECTION_PATTERN = /(?:defineCollection|\.collection)\(\s*'(\w+)'/g;

function readSources(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .map((path) => readFileSync(join(directory, path), 'utf8'));
}

/** The sorted path of every collection that the source code names, exported or not. */
export function listDefinedCollectionPaths(): string[] {
  const sources = SOURCE_DIRECTORIES.flatMap((directory) =>
    readSources(join(ROOT_DIRECTORY, directory)),
  );
  const matches = [...sources.join('\n').matchAll(COLLECTION_PATTERN)];
  return uniq(matches.map(([, path]) => path)).sort();
}
