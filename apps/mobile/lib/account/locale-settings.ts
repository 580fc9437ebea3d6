import type { LocaleSettings } from '@crosspaws/domain/account/settings';
import { getCalendars } from 'expo-localization';
import { getCurrentLanguage } from '../i18n/i18n';
import { isMonthFirst } from '../i18n/region';

/** What the server needs to write this phone's notifications. */
export function getLocaleSettings(): LocaleSettings {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const language = getCurrentLanguage();
  const localeByLanguage = { en: isMonthFirst(language) ? 'en-US' : 'en-GB', es: 'es' };
  return {
    language,
    timeZone: timeZone ?? 'UTC',
    dateLocale: `${localeByLanguage[language]}-u-hc-${uses24hourClock ? 'h23' : 'h12'}`,
  };
}
