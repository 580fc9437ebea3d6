import type { StoredDocument } from '@crosspaws/domain/core/collection';
import type { ReactNode } from 'react';
import { useLiveList, type LiveList } from '../../hooks/core/use-live-list';
import type { ListQuery } from '../../lib/firebase/live-query';
import type { Synced } from '../../lib/offline/pending-changes';

interface LiveListsProps<T extends StoredDocument> {
  queries: ListQuery<T>[];
  /** Receives one list per query, in the same order. */
  children: (lists: LiveList<Synced<T>>[]) => ReactNode;
}

/** `useLiveList` for a varying number of queries. Hooks cannot loop, so it nests once per query. */
export function LiveLists<T extends StoredDocument>({ queries, children }: LiveListsProps<T>) {
  const list = useLiveList(queries.at(0) ?? null);
  if (queries.length === 0) return children([]);

  return <LiveLists queries={queries.slice(1)}>{(lists) => children([list, ...lists])}</LiveLists>;
}
