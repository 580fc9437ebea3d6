import type { StoredDocument } from '@crosspaws/domain/core/collection';
import { getCoveringTileIds } from '@crosspaws/domain/geo/tiles';
import * as firestore from 'firebase/firestore';
import type { Services } from '../../services/services';
import type { ListQuery, LiveQuery, QueryObserver } from './live-query';

export type ReadServices = Pick<Services, 'firebase' | 'errorReporter'>;

// Without metadata changes, a listener never reports that it lost or regained the server.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function toFirestoreQuery<T extends StoredDocument>(db: firestore.Firestore, query: ListQuery<T>) {
  const constraints: firestore.QueryConstraint[] = query.filters.map(([field, operator, value]) =>
    firestore.where(field, operator, value),
  );
  if (query.areas) {
    const tileIds = getCoveringTileIds(query.areas);
    constraints.push(firestore.where('tileIds', 'array-contains-any', tileIds));
  }
  if (query.orderBy) constraints.push(firestore.orderBy(...query.orderBy));
  constraints.push(firestore.limit(query.limit));
  return firestore.query(firestore.collection(db, query.collection.path), ...constraints);
}

/** Reports and skips an invalid document, so that one owner's record cannot break a whole list. */
function parseDocuments<T extends StoredDocument>(
  { errorReporter }: ReadServices,
  { collection }: LiveQuery<T>,
  snapshots: firestore.DocumentSnapshot[],
): T[] {
  return snapshots.flatMap((snapshot) => {
    const result = collection.schema.safeParse(snapshot.data());
    if (result.success) return [result.data];
    errorReporter.report(
      new Error(`Invalid document in ${collection.path}`, { cause: result.error }),
    );
    return [];
  });
}

/** Parses only the documents that changed, so a snapshot's cost hardly depends on the list's length. */
function listenToList<T extends StoredDocument>(
  services: ReadServices,
  query: ListQuery<T>,
  observer: QueryObserver<T>,
): () => void {
  const documentsById = new Map<string, T>();

  function handleSnapshot(snapshot: firestore.QuerySnapshot): void {
    for (const { type, doc } of snapshot.docChanges()) {
      const [document] = type === 'removed' ? [] : parseDocuments(services, query, [doc]);
      if (document) documentsById.set(doc.id, document);
      else documentsById.delete(doc.id);
    }
    const documents = snapshot.docs.flatMap(({ id }) => documentsById.get(id) ?? []);
    observer.onSnapshot(documents, snapshot.metadata.fromCache, snapshot.size - documents.length);
  }

  const firestoreQuery = toFirestoreQuery(services.firebase.db, query);
  return firestore.onSnapshot(firestoreQuery, LISTEN_OPTIONS, handleSnapshot, observer.onError);
}

/** Returns the unsubscribe function. */
export function listenToQuery<T extends StoredDocument>(
  services: ReadServices,
  query: LiveQuery<T>,
  observer: QueryObserver<T>,
): () => void {
  if (!('id' in query)) return listenToList(services, query, observer);
  return firestore.onSnapshot(
    firestore.doc(services.firebase.db, query.collection.path, query.id),
    LISTEN_OPTIONS,
    (snapshot) => {
      const documents = parseDocuments(services, query, snapshot.exists() ? [snapshot] : []);
      observer.onSnapshot(documents, snapshot.metadata.fromCache);
    },
    observer.onError,
  );
}

/** iOS can leave Firestore's stream dead, with no error, after the app was in the background. */
export async function restartListeners({ firebase }: ReadServices): Promise<void> {
  await firestore.disableNetwork(firebase.db);
  await firestore.enableNetwork(firebase.db);
}
