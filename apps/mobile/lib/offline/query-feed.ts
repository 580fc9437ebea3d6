import type { StoredDocument } from '@crosspaws/domain/core/collection';
import type { ErrorCode } from '@crosspaws/domain/core/errors';
import { getCoveringTileIds } from '@crosspaws/domain/geo/tiles';
import { toCallableError } from '../firebase/errors';
import type { ListenerContext, LiveQuery } from '../firebase/live-query';
import { listenToQuery } from '../firebase/read-documents';
import type { PersistedCache } from './persisted-cache';

export interface FeedContext extends ListenerContext {
  persistedCache: PersistedCache;
}

export interface QueryState<T> {
  /** Undefined until the server or a cache has answered. */
  documents: T[] | undefined;
  /** Skipped documents, which still count towards the query's limit. */
  invalidCount?: number;
  isStale: boolean;
  errorCode: ErrorCode | null;
}

/**
 * The first part says which list this is. The second holds what changes while the user keeps
 * looking at it: its area, its range bounds and its limit.
 */
export function getQueryKey<T extends StoredDocument>(
  query: LiveQuery<T> | null,
): [string, string] {
  if (!query) return ['', ''];
  const { path } = query.collection;
  if ('id' in query) return [`${path}/${query.id}`, ''];
  const equalityFilters = query.filters.filter(
    ([, operator]) => operator !== '>=' && operator !== '<=',
  );
  const tileIds = query.areas && getCoveringTileIds(query.areas);
  return [
    JSON.stringify([path, equalityFilters, query.orderBy]),
    JSON.stringify([query.filters, tileIds, query.limit]),
  ];
}

/**
 * Feeds the query cache from disk and then from a listener, and passes each new state to
 * `onChange`. Returns the stop function.
 */
export function startQueryFeed<T extends StoredDocument>(
  { uid, services, queryCache, persistedCache }: FeedContext,
  query: LiveQuery<T>,
  onChange: (state: QueryState<T>) => void,
): () => void {
  const queryKey = getQueryKey(query);
  let isStopped = false;
  let unsubscribe: (() => void) | undefined;

  function getKnownDocuments(): T[] | undefined {
    return queryCache.getQueryData<QueryState<T>>(queryKey)?.documents;
  }

  function setState(state: QueryState<T>): void {
    queryCache.setQueryData(queryKey, state);
    onChange(state);
  }

  function handleSnapshot(documents: T[], isFromCache: boolean, invalidCount?: number): void {
    if (!isFromCache) {
      setState({ documents, invalidCount, isStale: false, errorCode: null });
      if (query.cacheKey) persistedCache.writeDocuments(query.cacheKey, documents);
      return;
    }
    // Offline, the SDK reports what it has in memory, which may be nothing, as the whole result.
    const knownDocuments = getKnownDocuments() ?? (documents.length > 0 ? documents : undefined);
    setState({
      documents: knownDocuments,
      isStale: true,
      errorCode: knownDocuments ? null : 'unavailable',
    });
  }

  function handleError(error: unknown): void {
    const { code } = toCallableError(error);
    if (code !== 'forbidden') services.errorReporter.report(error);
    // Lost access also removes the copy on disk.
    if (code === 'forbidden' && query.cacheKey) persistedCache.writeDocuments(query.cacheKey, []);
    setState({ documents: undefined, isStale: true, errorCode: code });
  }

  async function restoreDocuments(): Promise<void> {
    if (!query.cacheKey || getKnownDocuments()) return;
    const documents = await persistedCache.readDocuments(query.cacheKey, query.collection.schema);
    // A document that was absent may exist by now, so only the server can report its absence.
    if ('id' in query && documents?.length === 0) return;
    if (documents && !isStopped && !getKnownDocuments()) {
      setState({ documents, isStale: true, errorCode: null });
    }
  }

  async function startListener(): Promise<void> {
    await restoreDocuments().catch(services.errorReporter.report);
    if (isStopped) return;
    const observer = { onSnapshot: handleSnapshot, onError: handleError };
    unsubscribe =
      'limit' in query && query.startListener
        ? query.startListener({ uid, services, queryCache }, query.limit, observer)
        : listenToQuery(services, query, observer);
  }

  if (!getKnownDocuments()) setState({ documents: undefined, isStale: true, errorCode: null });
  startListener().catch(handleError);
  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}
