import { visiblePresenceSchema } from '@crosspaws/domain/presence/presence';
import { buildScope } from '@crosspaws/domain/presence/scope';
import { useEffect } from 'react';
import type { Session } from '../../lib/offline/session';
import { usePresenceStore } from '../../stores/presence-store';
import { useSession } from '../core/use-session';
import { useUserPosition } from '../map/use-user-position';
import { useActiveDogs } from './use-active-dogs';

const CACHE_KEY = 'presence/map';

/** Keeps the last dogs on disk for an offline start. Returns the disconnect function. */
function connectPersistedCache({ persistedCache, services }: Session): () => void {
  let isConnected = true;
  persistedCache.readDocuments(CACHE_KEY, visiblePresenceSchema).then((presences) => {
    const isConfirmed = usePresenceStore.getState().confirmedAt > 0;
    if (presences && isConnected && !isConfirmed) usePresenceStore.setState({ presences });
  }, services.errorReporter.report);
  const unsubscribe = usePresenceStore.subscribe(({ presences, request }, previousState) => {
    const hasChanged = request !== null && presences !== previousState.presences;
    if (hasChanged) persistedCache.writeDocuments(CACHE_KEY, presences);
  });
  return () => {
    isConnected = false;
    unsubscribe();
  };
}

/** The dogs that are out within `radiusM` of the user; none when it is null. */
export function useNearbyDogs(radiusM: number | null) {
  const session = useSession();
  const position = useUserPosition();
  useEffect(() => connectPersistedCache(session), [session]);
  return useActiveDogs(radiusM === null ? null : buildScope(position, { radiusM }));
}
