import { SECOND_MS } from '@crosspaws/domain/core/time';
import {
  presenceCollection,
  type NearbyPresence,
  type Presence,
  type VisiblePresence,
} from '@crosspaws/domain/presence/presence';
import { containsScope, type PresenceScope } from '@crosspaws/domain/presence/scope';
import { UPDATE_INTERVAL_MS } from '@crosspaws/domain/presence/sharing';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { StoreApi } from 'zustand';
import type { DogsStatus, PresenceState } from '../../stores/presence-store';
import { toServerTime } from '../clock/server-clock';
import { listenToQuery, type ReadServices } from '../firebase/read-documents';
import { reportIfUnexpected } from '../offline/user-context';

export const ON_SCREEN_INTERVAL_MS = 10 * SECOND_MS;
/** Just over the update interval, so that the updates of a shared walk make the only requests. */
export const LOCKED_INTERVAL_MS = UPDATE_INTERVAL_MS + SECOND_MS;
export const MAX_CONFIRMATION_AGE_MS = 25 * SECOND_MS;

export interface PresenceReader {
  services: ReadServices;
  store: StoreApi<PresenceState>;
}

let requestCount = 0;

/** `now` is on the server's clock. */
export function getDogsStatus(state: PresenceState, scope: PresenceScope, now: number): DogsStatus {
  const { request, startedAt, confirmedScope, confirmedAt, errorCode } = state;
  if (!request) return 'loading';
  const unconfirmedMs = now - toServerTime(Math.max(startedAt, confirmedAt));
  if (errorCode || unconfirmedMs > MAX_CONFIRMATION_AGE_MS) return 'stale';
  return confirmedScope && containsScope(confirmedScope, scope) ? 'current' : 'loading';
}

export function isRequestDue({ request }: PresenceState, scope: PresenceScope, intervalMs: number) {
  if (!request || !containsScope(request.scope, scope)) return true;
  // The absolute value covers a phone's clock that was set back.
  return Math.abs(Date.now() - request.sentAt) >= intervalMs;
}

/** Keeps the identity of an unchanged Presence, and the newer of a reply and a snapshot. */
function selectLatest(known: VisiblePresence | undefined, next: VisiblePresence): VisiblePresence {
  return known && (known.updatedAt > next.updatedAt || isEqual(known, next)) ? known : next;
}

function mergeReply(state: PresenceState, { presences, isTruncated }: NearbyPresence) {
  const knownById = new Map(state.presences.map((presence) => [presence.id, presence]));
  const deletedIds = presences.map(({ id }) => id).filter((id) => state.deletedIds.includes(id));
  const mergedPresences = presences
    .filter(({ id }) => !deletedIds.includes(id))
    .map((presence) => selectLatest(knownById.get(presence.id), presence));
  const isUnchanged = isEqual(mergedPresences, state.presences);
  return { presences: isUnchanged ? state.presences : mergedPresences, isTruncated, deletedIds };
}

/** Replaces the list with the result of `fetchNearby`. Calls may overlap. Never rejects. */
export async function requestPresence(
  reader: PresenceReader,
  scope: PresenceScope,
  fetchNearby: (scope: PresenceScope) => Promise<NearbyPresence>,
): Promise<void> {
  const { store } = reader;
  requestCount += 1;
  const requestNumber = requestCount;
  const sentAt = Date.now();
  store.setState(({ request, startedAt }) => ({
    request: { scope, sentAt },
    startedAt: request ? startedAt : sentAt,
  }));

  function settleRequest(values: Partial<PresenceState>): void {
    if (requestNumber <= store.getState().settledRequestNumber) return;
    store.setState({ ...values, settledRequestNumber: requestNumber });
  }

  try {
    const nearby = await fetchNearby(scope);
    const confirmation = { confirmedScope: scope, confirmedAt: Date.now(), errorCode: null };
    settleRequest({ ...mergeReply(store.getState(), nearby), ...confirmation });
  } catch (error) {
    settleRequest({ errorCode: reportIfUnexpected(reader, error) });
  }
}

/** Keeps the list for display, unconfirmed, and discards the replies that are in flight. */
export function pauseReader(store: PresenceReader['store']): void {
  store.setState({
    request: null,
    confirmedScope: null,
    errorCode: null,
    settledRequestNumber: requestCount,
  });
}

function applySnapshot({ store }: PresenceReader, id: string, next: Presence | undefined): void {
  const { presences, deletedIds } = store.getState();
  const known = presences.find((presence) => presence.id === id);
  if (!known) return;
  if (!next) {
    const remainingPresences = presences.filter((presence) => presence !== known);
    return store.setState({ presences: remainingPresences, deletedIds: [...deletedIds, id] });
  }
  const latest = selectLatest(known, { ...next, isFriend: known.isFriend });
  if (latest === known) return;
  store.setState({
    presences: presences.map((presence) => (presence === known ? latest : presence)),
  });
}

/** Keeps one listener on each Presence of the list. Returns the stop function. */
export function listenToPresences(reader: PresenceReader): () => void {
  const unsubscribeById = new Map<string, () => void>();

  function startListener(id: string): () => void {
    const query = { collection: presenceCollection, id };
    return listenToQuery(reader.services, query, {
      onSnapshot(documents, isFromCache) {
        if (!isFromCache) applySnapshot(reader, id, documents.at(0));
      },
      onError(error) {
        reportIfUnexpected(reader, error);
        // The next request starts another listener.
        unsubscribeById.delete(id);
      },
    });
  }

  function syncListeners(presences: Presence[]): void {
    const ids = new Set(presences.map(({ id }) => id));
    for (const [id, unsubscribe] of unsubscribeById) {
      if (ids.has(id)) continue;
      unsubscribe();
      unsubscribeById.delete(id);
    }
    for (const id of ids) {
      if (!unsubscribeById.has(id)) unsubscribeById.set(id, startListener(id));
    }
  }

  const unsubscribeFromStore = reader.store.subscribe(({ presences }) => syncListeners(presences));
  syncListeners(reader.store.getState().presences);
  return () => {
    unsubscribeFromStore();
    syncListeners([]);
  };
}
