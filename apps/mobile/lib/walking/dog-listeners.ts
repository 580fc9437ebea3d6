import type { StoredDocument } from '@crosspaws/domain/core/collection';
import { getBlockedUids } from '@crosspaws/domain/moderation/block';
import { shallow } from 'zustand/vanilla/shallow';
import type { DogFeed } from '../../stores/active-walk-store';
import type { ListQuery } from '../firebase/live-query';
import { listenToQuery, type ReadServices } from '../firebase/read-documents';
import { getBlocksQuery } from '../moderation/block-queries';
import { getQueryKey } from '../offline/query-feed';
import { getFriendPresenceQuery } from '../presence/presence-queries';
import { reportIfUnexpected } from '../offline/user-context';
import { getCloseQuery, getDistantQuery, type FeedScope } from './feed-queries';

interface Listener {
  queryKey: string;
  unsubscribe: () => void;
}

interface FeedObserver {
  updateFeed: (values: Partial<DogFeed>) => void;
  /** Follows each snapshot that arrives while every listener is connected. */
  onLiveSnapshot: () => void;
}

/** The listeners that keep a walk's feed current while the app is on screen. */
export function createDogListeners(
  context: { uid: string; services: ReadServices },
  { updateFeed, onLiveSnapshot }: FeedObserver,
) {
  const { uid, services } = context;
  const listeners = new Map<keyof DogFeed, Listener>();
  const disconnectedFields = new Set<keyof DogFeed>();
  let currentScope: FeedScope | null = null;

  function markDisconnected(field: keyof DogFeed): void {
    disconnectedFields.add(field);
    updateFeed({ isLive: false });
  }

  function storeResult<Field extends keyof DogFeed>(field: Field, value: DogFeed[Field]): void {
    disconnectedFields.delete(field);
    const isLive = disconnectedFields.size === 0;
    updateFeed({ [field]: value, isLive });
    // Waiting for every query puts the dogs that are close at the start into one alert.
    if (!isLive) return;
    updateFeed({ status: 'current' });
    onLiveSnapshot();
  }

  /** Keeps the field's listener when `query` matches the same documents as before. */
  function setQuery<T extends StoredDocument, Field extends keyof DogFeed>(
    field: Field,
    query: ListQuery<T>,
    toValue: (documents: T[]) => DogFeed[Field],
  ): void {
    const queryKey = getQueryKey(query).join();
    if (listeners.get(field)?.queryKey === queryKey) return;
    listeners.get(field)?.unsubscribe();
    markDisconnected(field);
    updateFeed({ requestedAt: Date.now() });
    const unsubscribe = listenToQuery(services, query, {
      onSnapshot(documents, isFromCache) {
        if (isFromCache) markDisconnected(field);
        else storeResult(field, toValue(documents));
      },
      onError(error) {
        reportIfUnexpected(context, error);
        markDisconnected(field);
      },
    });
    listeners.set(field, { queryKey, unsubscribe });
  }

  function stopListeners(): void {
    for (const { unsubscribe } of listeners.values()) unsubscribe();
    listeners.clear();
    updateFeed({ isLive: false, requestedAt: 0 });
  }

  /** A null `scope` stops every listener. */
  function setScope(scope: FeedScope | null): void {
    if (shallow(scope, currentScope)) return;
    currentScope = scope;
    if (!scope) return stopListeners();
    setQuery('blockedUids', getBlocksQuery(uid), (blocks) => getBlockedUids(blocks, uid));
    setQuery('friends', getFriendPresenceQuery(uid), (presences) => presences);
    setQuery('close', getCloseQuery(scope), (presences) => presences);
    setQuery('distant', getDistantQuery(scope), (presences) => presences);
  }

  return { setScope };
}
