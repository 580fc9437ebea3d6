import type { z } from 'zod';

/** Every stored document repeats its document id in an `id` field. */
export interface StoredDocument {
  id: string;
}

export interface OwnedDocument extends StoredDocument {
  ownerId: string;
}

/** A Firestore collection path with the schema of its documents. */
export interface Collection<T extends StoredDocument> {
  path: string;
  schema: z.ZodType<T>;
}

export function defineCollection<T extends StoredDocument>(
  path: string,
  schema: z.ZodType<T>,
): Collection<T> {
  return { path, schema };
}

/** The largest limit that the security rules accept on a list. */
export const MAX_LIST_LIMIT = 2000;
