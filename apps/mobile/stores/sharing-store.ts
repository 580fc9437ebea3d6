import type { ReportedFix, SharingChoice, SharingStatus } from '@crosspaws/domain/presence/sharing';
import { create } from 'zustand';

interface SharingPeriod extends SharingStatus {
  sharingId: string;
  /** When the latest accepted update was sent, on this phone's clock. */
  updatedAt: number;
}

interface SharingState {
  /** The user whose stored state has been restored. */
  uid: string | null;
  /** The user's latest choice, to prefill the next. `dogIds` is empty until they first share. */
  choice: SharingChoice;
  /** Non-null while sharing, as the server last reported it. */
  period: SharingPeriod | null;
  /** The `sharingId` of a start that awaits its reply. */
  startingId: string | null;
  /** Periods that ended on this phone, whose stop the server has not yet confirmed. */
  pendingStopIds: string[];
  stopsSentAt: number;
  lastSentFix: ReportedFix | null;
}

/** Written only by `lib/presence`. */
export const useSharingStore = create<SharingState>()(() => ({
  uid: null,
  choice: { dogIds: [], visibility: 'public' },
  period: null,
  startingId: null,
  pendingStopIds: [],
  stopsSentAt: 0,
  lastSentFix: null,
}));
