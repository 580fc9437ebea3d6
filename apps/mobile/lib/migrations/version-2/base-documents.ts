import { z } from 'zod';
import type { PersistedCache } from '../../offline/persisted-cache';
import type { Change, Write } from '../../offline/write';
import { getScope, type Fields } from '../../offline/write-scope';

/** The version 1 queries that hold the subjects of ambiguous writes. */
const CACHE_KEY_BY_PATH = {
  friendships: 'friendships/pending',
  adoptionListings: 'listings/own',
  plannedWalks: 'planned-walks/viewer',
};

const documentSchema = z.looseObject({ id: z.string() });

/** The documents of those queries, each as a creation. */
export async function readCachedDocuments(
  cache: Pick<PersistedCache, 'readDocuments'>,
): Promise<Change[]> {
  const creations: Change[] = [];
  for (const [path, cacheKey] of Object.entries(CACHE_KEY_BY_PATH)) {
    for (const fields of (await cache.readDocuments(cacheKey, documentSchema)) ?? []) {
      creations.push({ type: 'create', path, id: fields.id, fields });
    }
  }
  return creations;
}

/** The subject of `write` after `earlierChanges`. Empty when they do not name it. */
export function getBaseDocument(write: Write, earlierChanges: Change[]): Fields {
  const { subject } = getScope(write);
  return earlierChanges
    .filter(({ path, id }) => path === subject.path && id === subject.id)
    .reduce<Fields>(
      (document, change) => (change.type === 'delete' ? {} : { ...document, ...change.fields }),
      {},
    );
}
