import type { Language } from '@crosspaws/domain/account/settings';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type AppearancePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Language;
export type UnitsPreference = 'system' | 'metric' | 'us';
export type DateOrderPreference = 'system' | 'day-first' | 'month-first';

interface PreferencesState {
  appearance: AppearancePreference;
  language: LanguagePreference;
  units: UnitsPreference;
  dateOrder: DateOrderPreference;
  setAppearance: (appearance: AppearancePreference) => void;
  setLanguage: (language: LanguagePreference) => void;
  setUnits: (units: UnitsPreference) => void;
  setDateOrder: (dateOrder: DateOrderPreference) => void;
}

/** Preferences of the device, not of an account: they outlive a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      appearance: 'system',
      language: 'system',
      units: 'system',
      dateOrder: 'system',
      setAppearance: (appearance) => set({ appearance }),
      setLanguage: (language) => set({ language }),
      setUnits: (units) => set({ units }),
      setDateOrder: (dateOrder) => set({ dateOrder }),
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);
