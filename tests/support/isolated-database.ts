import type { DocumentData } from 'firebase-admin/firestore';
import { getAdminDb } from './admin';
import { createId } from './ids';

export interface DumpedDocument {
  collectionPath: string;
  path: string;
  data: DocumentData;
}

/**
 * Moves the calling file's in-process reads and writes to an empty project of their own, where no
 * trigger runs and a job may get a future `now`. Call it before any other use of the database.
 */
export function isolateDatabase(): void {
  getAdminDb().settings({ projectId: `demo-${createId()}` });
}

/** Every document. All collections are top-level. */
export async function dumpDatabase(): Promise<DumpedDocument[]> {
  const collections = await getAdminDb().listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap((snapshot) => snapshot.docs)
    .map((document) => ({
      collectionPath: document.ref.parent.id,
      path: document.ref.path,
      data: document.data(),
    }));
}

/** The documents that contain `text` in their id, a key or a value, such as a URL. */
export function findMentions(documents: DumpedDocument[], text: string): DumpedDocument[] {
  return documents.filter((document) => JSON.stringify(document).includes(text));
}

/** The URLs in `documents` of the files that `uid` uploaded and a record holds. */
export function findFileUrls(documents: DumpedDocument[], uid: string): string[] {
  const records = documents.filter(({ collectionPath }) => collectionPath !== 'uploads');
  return JSON.stringify(records).match(new RegExp(`http[^"]+/${uid}/[^"]+`, 'g')) ?? [];
}
