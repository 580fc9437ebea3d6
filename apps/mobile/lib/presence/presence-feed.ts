import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { NearbyPresence } from '@crosspaws/domain/presence/presence';
import { mergeScopes, type PresenceScope } from '@crosspaws/domain/presence/scope';
import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { AppState } from 'react-native';
import { usePresenceScopeStore, usePresenceStore } from '../../stores/presence-store';
import { useSessionStore } from '../../stores/session-store';
import type { UserContext } from '../offline/user-context';
import { fetchPresence } from './fetch-presence';
import {
  isRequestDue,
  listenToPresences,
  LOCKED_INTERVAL_MS,
  ON_SCREEN_INTERVAL_MS,
  pauseReader,
  requestPresence,
} from './presence-reader';

/** A deleted Presence may only have moved to a new id, so the next request comes early. */
const DELETION_RECHECK_DELAY_MS = SECOND_MS;

/** Declares where the consumer `key` needs dogs. One request serves all consumers. */
export function setPresenceScope(key: string, scope: PresenceScope | null): void {
  const scopes = usePresenceScopeStore.getState();
  const nextScopes = scope ? { ...scopes, [key]: scope } : omit(scopes, [key]);
  if (!isEqual(scopes, nextScopes)) usePresenceScopeStore.setState(nextScopes, true);
}

function getMergedScope(): PresenceScope | null {
  const scopes = Object.values(usePresenceScopeStore.getState());
  return scopes.length > 0 ? scopes.reduce(mergeScopes) : null;
}

/**
 * Asks the server now. `sendUpdate` is a Presence update whose reply replaces that request unless
 * it is undefined. Never rejects.
 */
export async function refreshPresence(
  context: UserContext,
  sendUpdate?: (scope?: PresenceScope) => Promise<NearbyPresence | undefined>,
): Promise<void> {
  async function fetchNearby(scope: PresenceScope): Promise<NearbyPresence> {
    const carriedReply = sendUpdate && (await sendUpdate(scope));
    return carriedReply ?? (await fetchPresence(context, { scope })).nearby;
  }

  const scope = getMergedScope();
  const reader = { services: context.services, store: usePresenceStore };
  await (scope ? requestPresence(reader, scope, fetchNearby) : sendUpdate?.());
}

/** A request if one is due. Cheap enough to call with every fix, when no timer runs. */
export async function pollPresence(
  context: UserContext,
  intervalMs = LOCKED_INTERVAL_MS,
): Promise<void> {
  const scope = getMergedScope();
  if (scope && isRequestDue(usePresenceStore.getState(), scope, intervalMs)) {
    await refreshPresence(context);
  }
}

/** Repeats the request and listens to its result. Returns the stop function. */
function startLiveFeed(context: UserContext): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRequest(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void refreshPresence(context), delayMs);
  }

  const stopListening = listenToPresences({ services: context.services, store: usePresenceStore });
  const unsubscribeFromPresence = usePresenceStore.subscribe((state, previousState) => {
    const hasDeletion = state.deletedIds.length > previousState.deletedIds.length;
    if (hasDeletion) scheduleRequest(DELETION_RECHECK_DELAY_MS);
    if (state.request !== previousState.request) scheduleRequest(ON_SCREEN_INTERVAL_MS);
  });
  const unsubscribeFromSession = useSessionStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) void refreshPresence(context);
  });
  void refreshPresence(context);

  return () => {
    clearTimeout(timer);
    stopListening();
    unsubscribeFromPresence();
    unsubscribeFromSession();
  };
}

/** Serves the declared scopes while the app is on screen. Returns the disconnect function. */
export function connectPresenceFeed(context: UserContext): () => void {
  let stopLiveFeed: (() => void) | undefined;

  function syncFeed(): void {
    const scope = getMergedScope();
    if (!scope || AppState.currentState === 'background') {
      stopLiveFeed?.();
      stopLiveFeed = undefined;
      if (!scope) pauseReader(usePresenceStore);
    } else if (stopLiveFeed) {
      // The timer keeps the interval, so only a scope that has grown is due.
      void pollPresence(context, Infinity);
    } else {
      stopLiveFeed = startLiveFeed(context);
    }
  }

  const appStateSubscription = AppState.addEventListener('change', syncFeed);
  const unsubscribeFromScopes = usePresenceScopeStore.subscribe(syncFeed);
  syncFeed();
  return () => {
    appStateSubscription.remove();
    unsubscribeFromScopes();
    stopLiveFeed?.();
    // The next user of this phone must not see this one's friends.
    pauseReader(usePresenceStore);
    usePresenceStore.setState({ presences: [], isTruncated: false, confirmedAt: 0 });
  };
}
