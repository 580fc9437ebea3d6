import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';
import { useOpenSettingsAction } from '../../hooks/map/use-open-settings-action';
import { promptForLocationPermission } from '../../lib/location/location-permission';
import { useSessionStore } from '../../stores/session-store';
import { Notice } from '../ui/Notice';

interface LocationNoticeProps {
  isSignalLost: boolean;
}

/** Outside a walk, says why the user's position is missing or imprecise. */
export function LocationNotice({ isSignalLost }: LocationNoticeProps) {
  const { t } = useTranslation('presence');
  const services = useServices();
  const { runAction } = useAction();
  const settingsAction = useOpenSettingsAction();
  const permission = useSessionStore((state) => state.locationPermission);

  if (permission === 'granted' && isSignalLost) {
    return (
      <Notice
        isFloating
        tone="amber"
        icon="crosshairs-off"
        title={t('notices.lostTitle')}
        message={t('notices.lostMessage')}
      />
    );
  }
  if (permission === null || permission === 'granted') return null;

  const canPrompt = permission === 'undetermined';
  const promptAction = {
    label: t('notices.allowLocation'),
    onPress: () => runAction(() => promptForLocationPermission(services)),
  };
  return (
    <Notice
      isFloating
      tone={canPrompt ? 'blue' : 'amber'}
      icon={permission === 'denied' ? 'map-marker-off' : 'map-marker-radius'}
      title={t(`notices.${permission}Title`)}
      message={t(`notices.${permission}Message`)}
      action={canPrompt ? promptAction : settingsAction}
    />
  );
}
