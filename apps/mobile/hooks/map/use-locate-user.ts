import { useTranslation } from 'react-i18next';
import {
  isPermissionMissing,
  promptForLocationPermission,
} from '../../lib/location/location-permission';
import type { LocationFix } from '../../services/location/location-service';
import { recordFix } from '../../stores/session-store';
import { useAction } from '../core/use-action';
import { useServices } from '../core/use-services';

interface LocateOptions {
  /** Offers the system settings when the system no longer shows its prompt. */
  offersSettings: boolean;
}

export function useLocateUser({ offersSettings }: LocateOptions) {
  const { t } = useTranslation(['navigation', 'common']);
  const services = useServices();
  const { runAction, isRunning } = useAction();

  function offerSettings(): Promise<boolean> {
    return runAction(() => services.system.openSettings(), {
      title: t('pointPicker.deniedTitle'),
      message: t('pointPicker.deniedMessage'),
      confirmLabel: t('common:actions.openSettings'),
      isDestructive: false,
    });
  }

  /** Shows the system prompt if needed. Resolves to null without permission or without a fix. */
  async function locateUser(): Promise<LocationFix | null> {
    let fix: LocationFix | null = null;
    await runAction(async () => {
      const permission = await promptForLocationPermission(services);
      if (permission === 'denied' && offersSettings) await offerSettings();
      if (isPermissionMissing(permission)) return;
      fix = await services.location.getCurrentFix();
      recordFix(fix);
    });
    return fix;
  }

  return { locateUser, isLocating: isRunning };
}
