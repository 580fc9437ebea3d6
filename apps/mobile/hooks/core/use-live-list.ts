import { MAX_LIST_LIMIT, type StoredDocument } from '@crosspaws/domain/core/collection';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState } from 'react';
import type { ListQuery } from '../../lib/firebase/live-query';
import { evaluateQuery } from '../../lib/offline/evaluate-query';
import type { Synced } from '../../lib/offline/pending-changes';
import { getQueryKey } from '../../lib/offline/query-feed';
import { useListener, type LoadState } from './use-listener';

export interface LiveList<Item> extends LoadState {
  items: Item[];
  /** True when the limit cut the result. */
  hasMore: boolean;
  /** True when `loadMore` cannot raise the limit any further. */
  isAtMaxLimit?: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Omits centres and range bounds, which follow the user's position and the clock mid-scroll. */
function getPagingKey<T extends StoredDocument>(query: ListQuery<T> | null): string {
  const [listKey] = getQueryKey(query);
  return JSON.stringify([listKey, query?.limit, query?.areas?.map(({ radiusM }) => radiusM)]);
}

/** A live query with the user's unsent writes applied. A null `query` listens to nothing. */
export function useLiveList<T extends StoredDocument>(
  query: ListQuery<T> | null,
): LiveList<Synced<T>> {
  const pagingKey = getPagingKey(query);
  const [paging, setPaging] = useState({ pagingKey, limitFactor: 1 });
  const limitFactor = paging.pagingKey === pagingKey ? paging.limitFactor : 1;
  const maxLimit = query?.maxLimit ?? MAX_LIST_LIMIT;
  const pagedQuery = query && { ...query, limit: Math.min(query.limit * limitFactor, maxLimit) };
  const { loadState, documents, storedCount, isReloading } = useListener(pagedQuery);

  const items = query ? evaluateQuery(query, documents) : [];
  const hasMore = pagedQuery !== null && storedCount >= pagedQuery.limit;
  const isAtMaxLimit = pagedQuery?.limit === maxLimit;
  const hasOnlyUnsentItems = loadState.status === 'offline' && items.length > 0;

  // A larger limit reads the earlier pages again. Doubling keeps the total under twice the list's
  // length, and every loaded row stays live in one listener.
  function loadMore() {
    if (hasMore && !isAtMaxLimit) setPaging({ pagingKey, limitFactor: limitFactor * 2 });
  }

  const status = hasOnlyUnsentItems ? 'ready' : loadState.status;
  return {
    ...loadState,
    status,
    items,
    hasMore,
    isAtMaxLimit,
    isLoadingMore: isReloading,
    loadMore,
  };
}

/** One unsorted list from several queries, such as the user's own walks and the nearby ones. */
export function mergeLiveLists<Item extends StoredDocument>(
  lists: LiveList<Item>[],
): LiveList<Item> {
  const items = uniqBy(
    lists.flatMap((list) => list.items),
    (item) => item.id,
  );
  const failedList = lists.find((list) => list.status === 'error');
  const waitingList = items.length > 0 ? undefined : lists.find((list) => list.status !== 'ready');
  const blockingList = failedList ?? waitingList;
  return {
    items,
    status: blockingList?.status ?? 'ready',
    errorCode: blockingList?.errorCode ?? null,
    isStale: lists.some((list) => list.isStale),
    hasMore: lists.some((list) => list.hasMore),
    isAtMaxLimit: lists.every((list) => !list.hasMore || list.isAtMaxLimit),
    isLoadingMore: lists.some((list) => list.isLoadingMore),
    retryLoad: () => lists.forEach((list) => list.retryLoad()),
    loadMore: () => lists.forEach((list) => list.loadMore()),
  };
}
