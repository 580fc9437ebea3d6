import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { CallableError } from '@crosspaws/domain/core/errors';
import { identity } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  GrpcStatus,
  Query,
  QueryDocumentSnapshot,
  QuerySnapshot,
} from 'firebase-admin/firestore';
import { parseDocument, skipIfInvalid } from './parse-document';

/** Firestore's limit on the values of one `in` filter. */
export const MAX_IN_FILTER_LENGTH = 30;

const PAGE_SIZE = 300;

/** `data()` of each snapshot parses the document, and throws when it is invalid. */
export function getCollection<T extends StoredDocument>(
  db: Firestore,
  collection: Collection<T>,
): CollectionReference<T, T> {
  return db.collection(collection.path).withConverter<T, T>({
    toFirestore: identity,
    fromFirestore: (snapshot) => parseDocument(collection, snapshot),
  });
}

export function getDocumentRef<T extends StoredDocument>(
  db: Firestore,
  collection: Collection<T>,
  id: string,
) {
  return getCollection(db, collection).doc(id);
}

export function queryByField<T extends StoredDocument, Field extends keyof T & string>(
  db: Firestore,
  collection: Collection<T>,
  field: Field,
  value: T[Field],
) {
  return getCollection(db, collection).where(field, '==', value);
}

/** Throws `not-found` when the document does not exist. */
export function requireData<T>(snapshot: DocumentSnapshot<T>): T {
  const data = snapshot.data();
  if (data === undefined) throw new CallableError('not-found');
  return data;
}

/** Undefined when the document is absent or invalid. */
export function getValidData<T>(snapshot: DocumentSnapshot<T>): T | undefined {
  return skipIfInvalid(() => snapshot.data());
}

function listValidData<T>(snapshots: DocumentSnapshot<T>[]): T[] {
  return snapshots.map(getValidData).filter((data) => data !== undefined);
}

export function listData<T>(snapshot: QuerySnapshot<T>): T[] {
  return listValidData(snapshot.docs);
}

async function* iterateUnparsedPages<T extends StoredDocument>(
  query: Query<T, T>,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot<T, T>[]> {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/** Yields every valid match of `query`. A page of the default size fits one commit. */
export async function* iteratePages<T extends StoredDocument>(
  query: Query<T, T>,
  pageSize = PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot<T, T>[]> {
  for await (const page of iterateUnparsedPages(query, pageSize)) {
    const validSnapshots = page.filter((snapshot) => getValidData(snapshot) !== undefined);
    if (validSnapshots.length > 0) yield validSnapshots;
  }
}

/** Handles one match at a time. */
export async function forEachMatch<T extends StoredDocument>(
  query: Query<T, T>,
  handleMatch: (document: T) => Promise<void>,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    for (const snapshot of page) await handleMatch(snapshot.data());
  }
}

/** Deletes invalid documents too. */
export async function deleteMatches<T extends StoredDocument>(query: Query<T, T>): Promise<void> {
  for await (const page of iterateUnparsedPages(query, PAGE_SIZE)) {
    const batch = query.firestore.batch();
    for (const document of page) batch.delete(document.ref);
    await batch.commit();
  }
}

/** The documents with `ids` that exist and are valid, read in one request. */
export async function fetchByIds<T extends StoredDocument>(
  db: Firestore,
  collection: Collection<T>,
  ids: string[],
): Promise<T[]> {
  if (ids.length === 0) return [];
  const refs = ids.map((id) => getCollection(db, collection).doc(id));
  const snapshots = (await db.getAll(...refs)) as DocumentSnapshot<T, T>[];
  return listValidData(snapshots);
}

export function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return error instanceof Error && 'code' in error && error.code === status;
}
