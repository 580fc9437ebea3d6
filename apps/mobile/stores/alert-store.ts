import type { AlertLevel, AlertRecord } from '@crosspaws/domain/walking/alert-policy';
import { create } from 'zustand';

interface AlertState {
  level: AlertLevel;
  history: AlertRecord[];
}

/** The account's alert state, which outlives a walk. Written only by `lib/walking`. */
export const useAlertStore = create<AlertState>()(() => ({ level: 'all', history: [] }));
