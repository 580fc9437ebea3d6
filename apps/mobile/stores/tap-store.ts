import { create } from 'zustand';

interface Tap {
  pageX: number;
  pageY: number;
  timeStamp: number;
}

export const useTapStore = create<{ lastTap: Tap | null }>(() => ({ lastTap: null }));
