import type { Language } from '@crosspaws/domain/account/settings';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type AppearancePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Language;

interface PreferencesState {
  appearance: AppearancePreference;
  language: LanguagePreference;
  setAppearance: (appearance: AppearancePreference) => void;
  setLanguage: (language: LanguagePreference) => void;
}

/** Preferences of the device, not of an account: they outlive a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      appearance: 'system',
      language: 'system',
      setAppearance: (appearance) => set({ appearance }),
      setLanguage: (language) => set({ language }),
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);
