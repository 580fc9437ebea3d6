import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import {
  agendaRevisionCollection,
  getAreaRevisionId,
  type AreaListKind,
} from '@crosspaws/domain/gatherings/agenda';
import { QueryObserver, type QueryClient, type QueryObserverResult } from '@tanstack/react-query';
import { uniq } from 'es-toolkit/array/uniq';
import { createDocumentSet } from '../firebase/document-set';
import { toCallableError } from '../firebase/errors';
import type {
  ListenerContext,
  ListQuery,
  QueryObserver as SnapshotObserver,
} from '../firebase/live-query';
import { listenToQuery } from '../firebase/read-documents';

/** No revision changes when a gathering ends, so a list that is opened later is requested again. */
const ID_STALE_TIME_MS = 15 * MINUTE_MS;

interface IdRequest {
  /** Equal for requests with the same result, which then share one call. */
  key: unknown[];
  /** The `agendaRevisions` documents whose change makes the result outdated. */
  revisionIds: string[];
  fetchIds: () => Promise<{ ids: string[] }>;
}

type IdResult = QueryObserverResult<{ ids: string[] }>;

/** The `revisionIds` of a list of `kind` that covers `tileIds`. */
export function listAreaRevisionIds(uid: string, kind: AreaListKind, tileIds: string[]): string[] {
  return [uid, ...uniq(tileIds.map((tileId) => getAreaRevisionId(kind, tileId)))];
}

/** A list query: the SDK can take the creation of a document that it saw absent as outdated. */
function getRevisionQuery(id: string): ListQuery<StoredDocument> {
  return { collection: agendaRevisionCollection, filters: [['id', '==', id]], limit: 1 };
}

/** Retries for as long as the server is unreachable. Returns the unsubscribe function. */
function observeIds(
  queryCache: QueryClient,
  queryKey: unknown[],
  queryFn: IdRequest['fetchIds'],
  onResult: (result: IdResult) => void,
): () => void {
  const idObserver = new QueryObserver(queryCache, {
    queryKey,
    queryFn,
    staleTime: ID_STALE_TIME_MS,
    retry: (_failureCount, error) => toCallableError(error).code === 'unavailable',
  });
  const unsubscribe = idObserver.subscribe(onResult);
  onResult(idObserver.getCurrentResult());
  return unsubscribe;
}

/**
 * A live list of a collection that the rules expose only by id. A callable supplies the ids, and
 * is called again whenever a revision changes. Returns the unsubscribe function.
 */
export function listenToSummaries<T extends StoredDocument>(
  { services, queryCache }: ListenerContext,
  collection: Collection<T>,
  { key, revisionIds, fetchIds }: IdRequest,
  observer: SnapshotObserver<T>,
): () => void {
  const summaries = createDocumentSet(
    (id, listener) => listenToQuery(services, { collection, id }, listener),
    observer,
  );
  let stopObservingIds: (() => void) | undefined;

  function reportUnreachable(): void {
    observer.onSnapshot([], true);
  }

  function handleIds({ data, error, failureCount, isFetching }: IdResult): void {
    if (data) summaries.setIds(data.ids);
    else if (error && !isFetching) observer.onError(error);
    else if (failureCount > 0) reportUnreachable();
  }

  const revisions = createDocumentSet<StoredDocument>(
    (id, listener) => listenToQuery(services, getRevisionQuery(id), listener),
    {
      onSnapshot(documents, isFromCache) {
        stopObservingIds?.();
        if (isFromCache) return reportUnreachable();
        const queryKey = ['gathering-ids', key, documents];
        stopObservingIds = observeIds(queryCache, queryKey, fetchIds, handleIds);
      },
      onError: observer.onError,
    },
  );
  revisions.setIds(revisionIds);

  return () => {
    revisions.stopListening();
    stopObservingIds?.();
    summaries.stopListening();
  };
}
