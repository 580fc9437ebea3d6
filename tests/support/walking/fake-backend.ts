import type { StoredDocument } from '@crosspaws/domain/core/collection';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { blockCollection } from '@crosspaws/domain/moderation/block';
import { presenceCollection, type Presence } from '@crosspaws/domain/presence/presence';
import { setPresenceContract, type SharingStatus } from '@crosspaws/domain/presence/sharing';
import { getRouteContract } from '@crosspaws/domain/walking/route';
import { callFunction } from '../../../apps/mobile/lib/firebase/call-function';
import type { ListQuery } from '../../../apps/mobile/lib/firebase/live-query';
import { fetchDocuments, listenToQuery } from '../../../apps/mobile/lib/firebase/read-documents';
import { evaluateQuery } from '../../../apps/mobile/lib/offline/evaluate-query';
import { buildRoute } from './builders';

function createCallableMocks() {
  let status: SharingStatus | undefined;
  const setPresence = jest.fn(async (request: InputOf<typeof setPresenceContract>) => {
    if (request.action === 'stop') return undefined;
    if (request.action === 'update') return status;
    status = { dogIds: request.dogIds, visibility: request.visibility, isHiddenNearHome: false };
    return status;
  });
  const getRoute = jest.fn(async ({ origin, destination }: InputOf<typeof getRouteContract>) =>
    buildRoute([origin, destination]),
  );
  return { setPresence, getRoute };
}

/**
 * An in-memory backend for tests that need fake timers, which the Firebase SDK cannot run under.
 * The test file must mock `lib/firebase/call-function` and `lib/firebase/read-documents`.
 */
export function createFakeBackend() {
  const { setPresence, getRoute } = createCallableMocks();
  const documentsByPath = new Map<string, unknown[]>();
  const listeners = new Set<() => void>();
  let isOnline = true;

  function runQuery<T extends StoredDocument>(query: ListQuery<T>): T[] {
    const { path, schema } = query.collection;
    const documents = schema.array().parse(documentsByPath.get(path) ?? []);
    return evaluateQuery(query, documents).slice(0, query.limit);
  }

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
      return setPresence(setPresenceContract.input.parse(input));
    });
  jest
    .mocked(fetchDocuments)
    .mockReset()
    .mockImplementation(async (_services, query) => {
      if (!isOnline) throw new CallableError('unavailable');
      return runQuery(query);
    });
  jest.mocked(listenToQuery).mockImplementation((_services, query, { onSnapshot }) => {
    if ('id' in query) throw new TypeError('The fake backend supports only list queries');
    const emitSnapshot = () => onSnapshot(isOnline ? runQuery(query) : [], !isOnline);
    listeners.add(emitSnapshot);
    setTimeout(() => listeners.has(emitSnapshot) && emitSnapshot());
    return () => listeners.delete(emitSnapshot);
  });

  return {
    setPresence,
    getRoute,
    listPresenceRequests: (action: InputOf<typeof setPresenceContract>['action']) =>
      setPresence.mock.calls
        .map(([request]) => request)
        .filter((request) => request.action === action),
    getListenerCount: () => listeners.size,
    setPresences(presences: Presence[]) {
      documentsByPath.set(presenceCollection.path, presences);
      return notifyListeners();
    },
    setBlock(blockerId: string, blockedId: string) {
      const memberIds = [blockerId, blockedId];
      documentsByPath.set(blockCollection.path, [
        { id: 'block', blockerId, blockedId, memberIds, createdAt: 0 },
      ]);
      return notifyListeners();
    },
    setReachable(isReachable: boolean) {
      isOnline = isReachable;
      return notifyListeners();
    },
  };
}
