import { create } from 'zustand';
import type { HiddenContent } from '../lib/moderation/hidden-content';

/** Written by `useHiddenContentFeed`, so that all live queries share one pair of listeners. */
export const useHiddenContentStore = create<HiddenContent>()(() => ({
  blockedUids: new Set(),
  reports: new Map(),
}));
