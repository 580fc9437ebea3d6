import type {
  AccountSharing,
  ReportedFix,
  SharingChoice,
  SharingStatus,
} from '@crosspaws/domain/presence/sharing';
import { create } from 'zustand';

interface SharingPeriod extends SharingStatus {
  sharingId: string;
  /** When the latest accepted update was sent, on this phone's clock. */
  updatedAt: number;
}

export type WalkAudience = SharingChoice['visibility'] | 'nobody';

/** Why this phone stopped sharing although the user did not ask it to. */
export type SharingEndReason = 'expired' | 'permission' | 'server' | 'start-failed';

export interface SharingState {
  /** The user whose stored state has been restored. */
  uid: string | null;
  /** Prefills the next choice: this phone's latest dogs, and the audience kept with the account. */
  choice: SharingChoice;
  /** Who saw the previous walk at its start. Null until the first walk has asked. */
  walkAudience: WalkAudience | null;
  /** The dogs picked for the next walk, which may include a missing one. Cleared when it ends. */
  pickedDogIds: string[] | null;
  /** Non-null while this phone shares, as the server last reported it. */
  period: SharingPeriod | null;
  /** The period that another of the account's phones is publishing. */
  remotePeriod: AccountSharing['period'];
  /** When the server last reported the account's sharing. */
  confirmedAt: number;
  /** The `sharingId` of a start that awaits its reply. */
  startingId: string | null;
  /** Periods that ended on this phone, whose stop the server has not yet confirmed. */
  pendingStopIds: string[];
  stopsSentAt: number;
  lastSentFix: ReportedFix | null;
  /** The latest fix that the server accepted from this process. */
  lastAcceptedFix: ReportedFix | null;
  /** From the latest update's reply, for the next update. Never stored on disk. */
  updateToken: string | null;
  /** Set until the user dismisses it, shares again or ends the walk. */
  endReason: SharingEndReason | null;
}

/** Written only by `lib/presence`. */
export const useSharingStore = create<SharingState>()(() => ({
  uid: null,
  choice: { dogIds: [], visibility: 'public' },
  walkAudience: null,
  pickedDogIds: null,
  period: null,
  remotePeriod: null,
  confirmedAt: 0,
  startingId: null,
  pendingStopIds: [],
  stopsSentAt: 0,
  lastSentFix: null,
  lastAcceptedFix: null,
  updateToken: null,
  endReason: null,
}));
