import type { StoredDocument } from '@crosspaws/domain/core/collection';
import type { DocumentQuery } from '../../lib/firebase/live-query';
import type { Synced } from '../../lib/offline/pending-changes';
import { useListener, type LoadState } from './use-listener';

export interface LiveDocument<T> extends LoadState {
  /** Null until loaded, and with the status `ready` when the document does not exist. */
  document: Synced<T> | null;
}

/** A live document with the user's unsent writes applied. A null `query` listens to nothing. */
export function useLiveDocument<T extends StoredDocument>(
  query: DocumentQuery<T> | null,
): LiveDocument<T> {
  const { loadState, documents } = useListener(query);
  const document = documents.find(({ id }) => id === query?.id) ?? null;
  return { ...loadState, status: document ? 'ready' : loadState.status, document };
}
