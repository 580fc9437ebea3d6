import { SECOND_MS } from '@crosspaws/domain/core/time';
import { isInScope, type PresenceScope } from '@crosspaws/domain/presence/scope';
import { listVisibleDogs } from '@crosspaws/domain/presence/visible-dogs';
import { useEffect, useId } from 'react';
import { refreshPresence, setPresenceScope } from '../../lib/presence/presence-feed';
import { getDogsStatus } from '../../lib/presence/presence-reader';
import { usePresenceStore, type DogsStatus } from '../../stores/presence-store';
import { useSessionStore } from '../../stores/session-store';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useBlockedUids } from '../moderation/use-blocked-uids';

const EXPIRY_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** The dogs that are out in `scope`, which is compared by value; none when it is null. */
export function useActiveDogs(scope: PresenceScope | null) {
  const session = useSession();
  const scopeKey = useId();
  const state = usePresenceStore();
  const isOnline = useSessionStore((sessionState) => sessionState.isOnline);
  // The server applies blocks too, but not one that is still in the outbox.
  const blockedUids = useBlockedUids();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);

  useEffect(() => setPresenceScope(scopeKey, scope), [scopeKey, scope]);
  useEffect(() => () => setPresenceScope(scopeKey, null), [scopeKey]);

  function getStatus(): DogsStatus {
    if (!isOnline) return 'stale';
    return scope ? getDogsStatus(state, scope, now) : 'loading';
  }

  const presences = state.presences.filter(
    (presence) => scope && isInScope(presence, scope) && !blockedUids.has(presence.ownerId),
  );
  return {
    items: listVisibleDogs(presences, now),
    status: getStatus(),
    errorCode: state.errorCode,
    isTruncated: state.isTruncated,
    retryLoad: () => void refreshPresence(session),
  };
}

export type ActiveDogList = ReturnType<typeof useActiveDogs>;
