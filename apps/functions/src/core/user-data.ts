import type { ServerContext } from './context';

/** A feature's part in the data download and in account deletion. */
export interface UserDataHandler {
  /** Everything that `uid` owns in this feature, by collection name. */
  exportData(context: ServerContext, uid: string): Promise<Record<string, unknown[]>>;
  /** Removes `uid` from every document and document id. Safe to run again after an interruption. */
  deleteData(context: ServerContext, uid: string): Promise<void>;
}
