import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { getWalkRecordsQuery } from '../../lib/walk-history/walk-record-queries';
import { useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';

/** The latest page of walks, and further pages until every walk since `since` is loaded. */
export function useWalkRecords(since: number, dogId?: string) {
  const list = useLiveList(getWalkRecordsQuery(useSession().uid, dogId));
  const { items, hasMore, isStale, loadMore } = list;
  const needsNextPage = hasMore && !isStale && (items.at(-1)?.startedAt ?? 0) >= since;

  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  return list;
}

/** The user's latest walks with any dog, including all of today's. */
export function useRecentWalks() {
  return useWalkRecords(startOfDay(useNow()).getTime());
}
