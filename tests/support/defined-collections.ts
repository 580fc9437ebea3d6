import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { isPlainObject, uniq } from 'es-toolkit';
import { ROOT_DIRECTORY } from '../../scripts/paths';

const SOURCE_DIRECTORIES = ['packages/domain/src', 'apps/functions/src'];
const COLLECTION_PATTERN = /(?:defineCollection|\.collection)\(\s*'(\w+)'/g;

function listSourcePaths(): string[] {
  return SOURCE_DIRECTORIES.map((directory) => join(ROOT_DIRECTORY, directory)).flatMap(
    (directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
        .map((path) => join(directory, path)),
  );
}

function isCollection(value: unknown): value is Collection<StoredDocument> {
  return isPlainObject(value) && 'path' in value && 'schema' in value;
}

export function listExportedCollections(): Collection<StoredDocument>[] {
  return listSourcePaths()
    .filter((path) => readFileSync(path, 'utf8').includes('defineCollection('))
    .flatMap((path) => Object.values(jest.requireActual<Record<string, unknown>>(path)))
    .filter(isCollection);
}

/** The sorted path of every collection that the source code names, exported or not. */
export function listDefinedCollectionPaths(): string[] {
  const sources = listSourcePaths().map((path) => readFileSync(path, 'utf8'));
  const matches = [...sources.join('\n').matchAll(COLLECTION_PATTERN)];
  return uniq(matches.map(([, path]) => path)).sort();
}
