import type { InputOf, OutputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { findPresenceContract } from '@crosspaws/domain/presence/find-presence';
import type { NearbyPresence, Presence } from '@crosspaws/domain/presence/presence';
import { isInScope, type PresenceScope } from '@crosspaws/domain/presence/scope';
import { setPresenceContract, type AccountSharing } from '@crosspaws/domain/presence/sharing';
import { getRouteContract } from '@crosspaws/domain/walking/route';
import { omit } from 'es-toolkit/object';
import { callFunction } from '../../../apps/mobile/lib/firebase/call-function';
import { listenToQuery } from '../../../apps/mobile/lib/firebase/read-documents';
import { buildRoute } from './builders';

type PresenceRequest = InputOf<typeof setPresenceContract>;

interface ServerState {
  presences: Presence[];
  sharing: AccountSharing;
}

function createCallableMocks(state: ServerState) {
  function findNearby(scope: PresenceScope): NearbyPresence {
    const presences = state.presences
      .map((presence) => ({ isFriend: false, ...presence }))
      .filter((presence) => isInScope(presence, scope));
    return { presences, isTruncated: false };
  }

  async function setPresence(
    request: PresenceRequest,
  ): Promise<OutputOf<typeof setPresenceContract>> {
    const { sharingId } = request;
    const period = state.sharing.period?.sharingId === sharingId ? state.sharing.period : null;
    if (request.action === 'stop') {
      if (period) state.sharing = { ...state.sharing, period: null };
      return undefined;
    }
    if (request.action === 'update') {
      if (!period) throw new CallableError('sharing-ended');
      return { ...omit(period, ['sharingId']), nearby: request.scope && findNearby(request.scope) };
    }
    const { dogIds, visibility } = request;
    const status = { dogIds, visibility, isHiddenNearHome: false };
    state.sharing = { period: { ...status, sharingId }, defaultVisibility: visibility };
    return status;
  }

  return {
    setPresence: jest.fn(setPresence),
    findPresence: jest.fn(async ({ scope }: InputOf<typeof findPresenceContract>) => ({
      nearby: findNearby(scope),
      dogCountByParkId: {},
      sharing: state.sharing,
    })),
    getRoute: jest.fn(async ({ origin, destination }: InputOf<typeof getRouteContract>) =>
      buildRoute([origin, destination ?? origin]),
    ),
  };
}

/**
 * An in-memory backend for tests that need fake timers, which the Firebase SDK cannot run under.
 * The test file must mock `lib/firebase/call-function` and `lib/firebase/read-documents`.
 */
export function createFakeBackend() {
  const state: ServerState = { presences: [], sharing: { period: null, defaultVisibility: null } };
  const { setPresence, findPresence, getRoute } = createCallableMocks(state);
  const listeners = new Set<() => void>();
  let isOnline = true;

  async function notifyListeners(): Promise<void> {
    for (const emitSnapshot of listeners) emitSnapshot();
    await jest.advanceTimersByTimeAsync(0);
  }

  jest
    .mocked(callFunction)
    .mockReset()
    .mockImplementation(async (_firebase, { name }, input) => {
      if (!isOnline) throw new CallableError('unavailable');
      if (name === getRouteContract.name) return getRoute(getRouteContract.input.parse(input));
      if (name === setPresenceContract.name) {
        return setPresence(setPresenceContract.input.parse(input));
      }
      return findPresence(findPresenceContract.input.parse(input));
    });
  jest.mocked(listenToQuery).mockImplementation((_services, query, { onSnapshot }) => {
    if (!('id' in query)) throw new TypeError('The fake backend serves only Presence by id');
    const emitSnapshot = () => {
      const matches = state.presences.filter(({ id }) => isOnline && id === query.id);
      onSnapshot(query.collection.schema.array().parse(matches), !isOnline);
    };
    listeners.add(emitSnapshot);
    setTimeout(() => listeners.has(emitSnapshot) && emitSnapshot());
    return () => listeners.delete(emitSnapshot);
  });

  return {
    setPresence,
    findPresence,
    getRoute,
    listPresenceRequests: (action: PresenceRequest['action']) =>
      setPresence.mock.calls
        .map(([request]) => request)
        .filter((request) => request.action === action),
    getListenerCount: () => listeners.size,
    /** Listeners see a change at once. A new Presence appears with the next request. */
    setPresences(presences: Presence[]) {
      state.presences = presences;
      return notifyListeners();
    },
    /** As another of the account's phones, or a block, would. */
    setAccountSharing(sharing: Partial<AccountSharing>) {
      state.sharing = { ...state.sharing, ...sharing };
    },
    setReachable(isReachable: boolean) {
      isOnline = isReachable;
      return notifyListeners();
    },
  };
}
