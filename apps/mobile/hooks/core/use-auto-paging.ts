import { useEffect } from 'react';
import type { LiveList } from './use-live-list';

const MIN_ITEM_COUNT = 6;

type PagedList = Pick<LiveList<unknown>, 'items' | 'hasMore' | 'isLoadingMore' | 'loadMore'>;

/** Loads further pages while a client-side filter leaves too few items to scroll to the end. */
export function useAutoPaging({ items, hasMore, isLoadingMore, loadMore }: PagedList): void {
  const needsMore = items.length < MIN_ITEM_COUNT && hasMore && !isLoadingMore;
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, loadMore]);
}
