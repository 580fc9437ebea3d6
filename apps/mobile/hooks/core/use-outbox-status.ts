import { useStore } from 'zustand';
import type { OutboxEntry } from '../../lib/offline/outbox-entry';
import { findFailedEntry } from '../../lib/offline/pending-changes';
import { getEntityId } from '../../lib/offline/write-scope';
import { useSessionStore } from '../../stores/session-store';
import { useSession } from './use-session';

/** True offline, and on a network that does not reach a working server. */
export function useIsWaitingForConnection(): boolean {
  const isOnline = useSessionStore((state) => state.isOnline);
  const { store } = useSession().outbox;
  const isServerUnavailable = useStore(store, (state) => state.isServerUnavailable);
  return !isOnline || isServerUnavailable;
}

export function useFailedEntry(documentId: string): OutboxEntry | undefined {
  return useStore(useSession().outbox.store, (state) => findFailedEntry(state, documentId));
}

/** True while the document exists only on this phone. */
export function useIsCreationUnsent(documentId: string): boolean {
  return useStore(useSession().outbox.store, ({ entries }) =>
    entries.some(({ write }) => getEntityId(write, 'create') === documentId),
  );
}
