import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';

/** One change to the documents of one collection, and to their files. */
export interface Migration {
  /** Names the migration's stored progress, so it never changes after a release. */
  id: string;
  collectionPath: string;
  /**
   * Receives each document unparsed. It must be idempotent and leave a document in the new format
   * unchanged, because an interrupted run repeats documents.
   */
  migrateDocument(context: ServerContext, snapshot: QueryDocumentSnapshot): Promise<void>;
}

/** One change to every file of the public bucket, also to those that no document names. */
export interface FileMigration extends Pick<Migration, 'id'> {
  /** Must be idempotent, like `migrateDocument`. */
  migrateFile(context: ServerContext, url: string): Promise<void>;
}
