import { LANGUAGES, type Language } from '@crosspaws/domain/account/settings';
import { AREA_SIDE_M } from '@crosspaws/domain/lost-dogs/last-seen-area';
import { MAX_RADIUS_M } from '@crosspaws/domain/presence/scope';
import { MAX_OFFSET_M, MIN_OFFSET_M } from '@crosspaws/domain/presence/sharing';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferencesStore } from '../../stores/preferences-store';
import { englishResources } from './english-resources';
import { formatLengthVariable } from './lengths';
import { spanishResources } from './spanish-resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** Every translation can state these in the user's units, as in `{{areaSideM, length}}`. */
const LENGTH_VARIABLES = {
  offsetRangeM: [MIN_OFFSET_M, MAX_OFFSET_M],
  areaSideM: AREA_SIDE_M,
  maxRadiusM: MAX_RADIUS_M,
};

function findLanguage(languageCode: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === languageCode);
}

function getDeviceLanguage(): Language {
  const languages = getLocales().map(({ languageCode }) => findLanguage(languageCode));
  return languages.find((language) => language !== undefined) ?? 'en';
}

function getPreferredLanguage(): Language {
  const { language } = usePreferencesStore.getState();
  return language === 'system' ? getDeviceLanguage() : language;
}

/** Ready at import, so that code outside React can translate too. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getPreferredLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources, es: spanishResources },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false, defaultVariables: LENGTH_VARIABLES },
});
i18n.services.formatter?.add('length', formatLengthVariable);

usePreferencesStore.subscribe(() => void i18n.changeLanguage(getPreferredLanguage()));

export function getCurrentLanguage(): Language {
  return findLanguage(i18n.language) ?? 'en';
}
