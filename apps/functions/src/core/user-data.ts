import type { Collection, OwnedDocument } from '@crosspaws/domain/core/collection';
import { omit } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { ServerContext } from './context';
import { deleteMatches, listData, queryByField } from './firestore';

/** A feature's part in the data download and in account deletion. */
export interface UserDataHandler {
  /** Everything that `uid` owns in this feature, by collection name. */
  exportData(context: ServerContext, uid: string): Promise<Record<string, unknown[]>>;
  /** Removes `uid` from every document and document id. Safe to run again after an interruption. */
  deleteData(context: ServerContext, uid: string): Promise<void>;
}

/** The matches of `query` as the data download holds them: `tileIds` is only a search index. */
export async function exportMatches(query: Query): Promise<unknown[]> {
  return listData(await query.get()).map((document) => omit(document, ['tileIds']));
}

/** For a collection whose documents involve nobody but their owner. */
export function createOwnedDataHandler(collection: Collection<OwnedDocument>): UserDataHandler {
  return {
    async exportData({ db }, uid) {
      return {
        [collection.path]: await exportMatches(queryByField(db, collection, 'ownerId', uid)),
      };
    },

    deleteData({ db }, uid) {
      return deleteMatches(queryByField(db, collection, 'ownerId', uid));
    },
  };
}
