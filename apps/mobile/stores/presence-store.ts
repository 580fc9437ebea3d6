import type { ErrorCode } from '@crosspaws/domain/core/errors';
import type { VisiblePresence } from '@crosspaws/domain/presence/presence';
import type { PresenceScope } from '@crosspaws/domain/presence/scope';
import { create } from 'zustand';

/** `current` means that the server has recently confirmed the list for the requested scope. */
export type DogsStatus = 'loading' | 'current' | 'stale';

export interface PresenceState {
  /** The server's latest reply, kept current by listeners while the app is on screen. */
  presences: VisiblePresence[];
  isTruncated: boolean;
  /** Ids that a listener saw deleted, which a reply already in flight must not restore. */
  deletedIds: string[];
  /** The latest request. Null while nothing reads Presence. */
  request: { scope: PresenceScope; sentAt: number } | null;
  /** When the first request since then was sent. */
  startedAt: number;
  /** Replies to this request and to earlier ones are outdated. */
  settledRequestNumber: number;
  confirmedScope: PresenceScope | null;
  /** When the server last answered, on this phone's clock. */
  confirmedAt: number;
  /** Why the latest request failed. */
  errorCode: ErrorCode | null;
}

export function createPresenceStore() {
  return create<PresenceState>()(() => ({
    presences: [],
    isTruncated: false,
    deletedIds: [],
    request: null,
    startedAt: 0,
    settledRequestNumber: 0,
    confirmedScope: null,
    confirmedAt: 0,
    errorCode: null,
  }));
}

/** Written only by `lib/presence`. */
export const usePresenceStore = createPresenceStore();

/** What the walk and each mounted screen part need, under a key of their own. */
export const usePresenceScopeStore = create<Record<string, PresenceScope>>()(() => ({}));
