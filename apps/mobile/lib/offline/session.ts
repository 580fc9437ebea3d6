import { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Services } from '../../services/services';
import { useSessionStore } from '../../stores/session-store';
import { restartListeners } from '../firebase/read-documents';
import { createOutbox, type Outbox } from './outbox';
import { createOutboxStorage } from './outbox-storage';
import { createPersistedCache, type PersistedCache } from './persisted-cache';
import { sendOperation } from './send-operation';
import { createSharedFeeds, type SharedFeeds } from './shared-feeds';
import { getUserStorageKey, removeStorageKeys } from './storage-keys';

/** One signed-in user's reads and writes. Nothing in it is shared with the next user. */
export interface Session {
  uid: string;
  services: Services;
  queryCache: QueryClient;
  persistedCache: PersistedCache;
  feeds: SharedFeeds;
  outbox: Outbox;
}

export function createSession(services: Services, uid: string): Session {
  const persistedCache = createPersistedCache(uid, services.errorReporter);
  const queryCache = new QueryClient();
  const feeds = createSharedFeeds({ uid, services, queryCache, persistedCache });
  const outbox = createOutbox({
    ...services,
    storage: createOutboxStorage(uid, services, persistedCache),
    sendOperation: (operation, writeId) => sendOperation(services.firebase, operation, writeId),
  });
  return { uid, services, queryCache, persistedCache, feeds, outbox };
}

/** Connects the session to connectivity and app state. Returns the stop function. */
export function startSession({
  services,
  queryCache,
  persistedCache,
  outbox,
}: Session): () => void {
  let wasInBackground = false;

  function resumeNetwork(): void {
    const { isOnline } = useSessionStore.getState();
    outbox.setOnline(isOnline);
    if (isOnline) restartListeners(services).catch(services.errorReporter.report);
  }

  outbox.setOnline(useSessionStore.getState().isOnline);
  const unsubscribeFromStore = useSessionStore.subscribe((state, previousState) => {
    if (state.isOnline !== previousState.isOnline) resumeNetwork();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      wasInBackground = true;
      persistedCache.flushWrites();
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      resumeNetwork();
    }
  });

  return () => {
    unsubscribeFromStore();
    appStateSubscription.remove();
    outbox.setOnline(false);
    persistedCache.flushWrites();
    queryCache.clear();
  };
}

/** Removes the user's unsent writes, their files and every stored value from this device. */
export async function clearSessionData({ uid, outbox, persistedCache }: Session): Promise<void> {
  outbox.setOnline(false);
  await Promise.all(outbox.store.getState().entries.map(outbox.discardEntry));
  await persistedCache.closeCache();
  await removeStorageKeys(getUserStorageKey(uid, ''));
}
