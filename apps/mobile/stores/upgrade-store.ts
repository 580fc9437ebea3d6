import { create } from 'zustand';

interface UpgradeState {
  /** The server has refused this version of the app. */
  isUpdateRequired: boolean;
}

export const useUpgradeStore = create<UpgradeState>()(() => ({ isUpdateRequired: false }));
