import type { StoredDocument } from '@crosspaws/domain/core/collection';
import type { ErrorCode } from '@crosspaws/domain/core/errors';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { LiveQuery } from '../../lib/firebase/live-query';
import { isHidden } from '../../lib/moderation/hidden-content';
import { applyPendingChanges } from '../../lib/offline/pending-changes';
import { getQueryKey, type QueryState } from '../../lib/offline/query-feed';
import { useHiddenContentStore } from '../../stores/hidden-content-store';
import { useSessionStore } from '../../stores/session-store';
import { useSession } from './use-session';

/** What a screen needs to show while it has no data. `offline` means that no cache had any. */
export interface LoadState {
  status: 'loading' | 'offline' | 'error' | 'ready';
  errorCode: ErrorCode | null;
  /** True while the data comes from a cache and the server has not confirmed it. */
  isStale: boolean;
  retryLoad: () => void;
}

function getStatus(state: QueryState<unknown> | undefined, isOnline: boolean): LoadState['status'] {
  if (state?.documents) return 'ready';
  if (!isOnline || state?.errorCode === 'unavailable') return 'offline';
  return state?.errorCode ? 'error' : 'loading';
}

/** The shared part of `useLiveList` and `useLiveDocument`. `query` is compared by value. */
export function useListener<T extends StoredDocument>(query: LiveQuery<T> | null) {
  const { feeds, outbox } = useSession();
  const isOnline = useSessionStore((state) => state.isOnline);
  const outboxState = useStore(outbox.store);
  const hiddenContent = useHiddenContentStore();

  const queryKey = getQueryKey(query);
  const queryHash = queryKey.join();
  const [listKey] = queryKey;
  const [retryCount, setRetryCount] = useState(0);
  const [lastResult, setLastResult] = useState<{ listKey: string; state: QueryState<T> }>();

  const queryRef = useRef(query);
  useEffect(() => {
    queryRef.current = query;
  });
  useEffect(() => {
    if (!queryRef.current) return undefined;
    return feeds.subscribeToQuery(queryRef.current, (state) => setLastResult({ listKey, state }));
  }, [feeds, listKey, queryHash, retryCount]);

  const { data: state } = useQuery<QueryState<T>>({ queryKey, queryFn: skipToken });

  // The previous result of the same list stays visible while its area or limit changes.
  const ownStatus = getStatus(state, isOnline);
  const isWaiting = ownStatus === 'loading' || ownStatus === 'offline';
  const isPreviousResult = isWaiting && lastResult?.listKey === listKey;
  const storedDocuments = (isPreviousResult ? lastResult.state : state)?.documents ?? [];

  const loadState: LoadState = {
    status: isPreviousResult ? 'ready' : ownStatus,
    errorCode: state?.errorCode ?? null,
    isStale: !isOnline || (state?.isStale ?? true),
    retryLoad: () => setRetryCount((count) => count + 1),
  };
  const documents = query
    ? applyPendingChanges(query.collection, storedDocuments, outboxState).filter(
        (document) =>
          query.includesHidden || !isHidden(hiddenContent, query.collection.path, document),
      )
    : [];
  return {
    loadState,
    documents,
    storedCount: storedDocuments.length + (state?.invalidCount ?? 0),
    isReloading: isPreviousResult && ownStatus === 'loading',
  };
}
