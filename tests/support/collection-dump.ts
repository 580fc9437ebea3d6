import { getAdminDb } from './admin';

/** The ids and fields of every document in `collectionPaths`, as one searchable string. */
export async function dumpCollections(collectionPaths: string[]): Promise<string> {
  const snapshots = await Promise.all(
    collectionPaths.map((path) => getAdminDb().collection(path).get()),
  );
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return JSON.stringify(documents.map((document) => [document.id, document.data()]));
}
