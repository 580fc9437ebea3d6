import { create } from 'zustand';

interface ClockState {
  /** The server's time minus the phone's. */
  offsetMs: number;
}

export const useClockStore = create<ClockState>(() => ({ offsetMs: 0 }));
