import { getAdminDb } from '../../support/admin';

/** The ids and fields of every document in the collections at `paths`, as JSON. */
export async function serializeCollections(...paths: string[]): Promise<string> {
  const snapshots = await Promise.all(paths.map((path) => getAdminDb().collection(path).get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  return JSON.stringify(documents.map((document) => [document.id, document.data()]));
}
