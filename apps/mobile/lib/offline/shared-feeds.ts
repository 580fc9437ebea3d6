import type { StoredDocument } from '@crosspaws/domain/core/collection';
import type { LiveQuery } from '../firebase/live-query';
import { getQueryKey, startQueryFeed, type FeedContext, type QueryState } from './query-feed';

interface SharedFeed {
  subscribers: Set<() => void>;
  /** False until the feed starts and after an error, which may have ended its listener. */
  isHealthy: boolean;
  stopFeed?: () => void;
}

/**
 * Runs one feed per query. Many rows read the same list, such as the user's friends, and a feed for
 * each would parse, compare and persist every document once per row.
 */
export function createSharedFeeds(context: FeedContext) {
  const feedsByKey = new Map<string, SharedFeed>();

  function restartFeed<T extends StoredDocument>(feed: SharedFeed, query: LiveQuery<T>): void {
    feed.stopFeed?.();
    feed.isHealthy = true;
    feed.stopFeed = startQueryFeed(context, query, ({ errorCode }) => {
      feed.isHealthy = errorCode === null;
      for (const notifySubscriber of feed.subscribers) notifySubscriber();
    });
  }

  /** Passes each state that has documents to `onResult`. Returns the unsubscribe function. */
  function subscribeToQuery<T extends StoredDocument>(
    query: LiveQuery<T>,
    onResult: (state: QueryState<T>) => void,
  ): () => void {
    const queryKey = getQueryKey(query);
    const feedKey = JSON.stringify([queryKey, query.cacheKey]);
    const feed = feedsByKey.get(feedKey) ?? { subscribers: new Set(), isHealthy: false };

    function reportResult(): void {
      const state = context.queryCache.getQueryData<QueryState<T>>(queryKey);
      if (state?.documents) onResult(state);
    }

    feedsByKey.set(feedKey, feed);
    feed.subscribers.add(reportResult);
    reportResult();
    if (!feed.isHealthy) restartFeed(feed, query);

    return () => {
      feed.subscribers.delete(reportResult);
      if (feed.subscribers.size > 0) return;
      feed.stopFeed?.();
      feedsByKey.delete(feedKey);
    };
  }

  return { subscribeToQuery };
}

export type SharedFeeds = ReturnType<typeof createSharedFeeds>;
