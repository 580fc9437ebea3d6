import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSettingsUpdate } from '../../lib/account/account-writes';
import { getLocaleSettings } from '../../lib/account/locale-settings';
import { usePreferencesStore } from '../../stores/preferences-store';
import { useSession } from '../core/use-session';
import { useAccount } from './use-account';

/** Tells the server the language, time zone and date format of this user's notifications. */
export function useSettingsSync(): void {
  const { uid, outbox, services } = useSession();
  const { settings } = useAccount();
  const { i18n } = useTranslation();
  const dateOrder = usePreferencesStore((state) => state.dateOrder);

  // Not a reaction to `settings`: two phones in different languages would overwrite each other forever.
  const syncSettings = useEffectEvent(() => {
    const localeSettings = getLocaleSettings();
    if (isEqual({ ...settings, ...localeSettings }, settings)) return;
    outbox
      .enqueueWrite({ ...buildSettingsUpdate(uid, localeSettings), isSilent: true })
      .catch(services.errorReporter.report);
  });

  useEffect(() => syncSettings(), [i18n.language, dateOrder]);
}
