import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSettingsUpdate, getUtcOffsetMin } from '../../lib/account/account-writes';
import { getCurrentLanguage } from '../../lib/i18n/i18n';
import { useSession } from '../core/use-session';
import { useAccount } from './use-account';

/** Tells the server the language and UTC offset that this user's notifications should use. */
export function useSettingsSync(): void {
  const { uid, outbox, services } = useSession();
  const { settings } = useAccount();
  const { i18n } = useTranslation();

  // Not a reaction to `settings`: two phones in different languages would overwrite each other forever.
  const syncSettings = useEffectEvent(() => {
    const language = getCurrentLanguage();
    const utcOffsetMin = getUtcOffsetMin(Date.now());
    if (settings.language === language && settings.utcOffsetMin === utcOffsetMin) return;
    outbox
      .enqueueWrite({ ...buildSettingsUpdate(uid, { language, utcOffsetMin }), isSilent: true })
      .catch(services.errorReporter.report);
  });

  useEffect(() => syncSettings(), [i18n.language]);
}
