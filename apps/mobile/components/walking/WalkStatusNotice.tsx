import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/core/use-session';
import { useEnteredSearchAreas } from '../../hooks/lost-dogs/use-entered-search-areas';
import { useKeyedState } from '../../hooks/map/use-keyed-state';
import { useOpenSettingsAction } from '../../hooks/map/use-open-settings-action';
import { useHasUrgentBanner } from '../../hooks/walking/use-has-urgent-banner';
import { useStoredValue } from '../../hooks/walking/use-stored-value';
import { introReadFlag } from '../../lib/walking/intro-storage';
import { reloadRoute } from '../../lib/walking/walk-route';
import { useNotificationPermissionStore } from '../../stores/notification-permission-store';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore } from '../../stores/sharing-store';
import { Notice } from '../ui/Notice';
import { RouteErrorNotice } from './RouteErrorNotice';

/** The limits of the dog list, shown until dismissed while there is nothing more urgent. */
function IntroNotice() {
  const { t } = useTranslation('walking');
  const session = useSession();
  const isUnread = useStoredValue(introReadFlag) === null;
  const [isDismissed, setIsDismissed] = useState(false);
  const hasBanner = useHasUrgentBanner();
  const hasSharingEnded = useSharingStore((state) => state.endReason !== null);
  const walkStartedAt = useActiveWalkStore((state) => state.walk?.startedAt);
  const hasSearchAlert = useEnteredSearchAreas(walkStartedAt).length > 0;
  if (!isUnread || isDismissed || hasBanner || hasSharingEnded || hasSearchAlert) return null;

  function dismissIntro() {
    setIsDismissed(true);
    void introReadFlag.writeValue(session, true);
  }

  return (
    <Notice
      isFloating
      tone="blue"
      icon="paw"
      title={t('intro.title')}
      message={t('intro.message')}
      onDismiss={dismissIntro}
    />
  );
}

/** The most serious problem of the running walk. One at a time, so that the map stays visible. */
export function WalkStatusNotice() {
  const { t } = useTranslation('walking');
  const session = useSession();
  const settingsAction = useOpenSettingsAction();
  const locationStatus = useActiveWalkStore((state) => state.locationStatus);
  const routeErrorCode = useActiveWalkStore((state) => state.walk?.routeErrorCode);
  const hasRoute = useActiveWalkStore((state) => state.route !== null);
  const hasUrgentBanner = useHasUrgentBanner();
  const areNotificationsOff = useNotificationPermissionStore(
    (state) => state.permission === 'denied',
  );
  const [isRouteErrorDismissed, setIsRouteErrorDismissed] = useKeyedState<boolean>(routeErrorCode);
  const [isNotificationWarningDismissed, setIsNotificationWarningDismissed] = useState(false);

  if (locationStatus !== 'ok') {
    return (
      <Notice
        isFloating
        tone="amber"
        icon="crosshairs-off"
        title={t(`notices.${locationStatus}Title`)}
        message={t(`notices.${locationStatus}Message`)}
        action={locationStatus === 'lost' ? undefined : settingsAction}
      />
    );
  }
  if (areNotificationsOff && !isNotificationWarningDismissed && !hasUrgentBanner) {
    return (
      <Notice
        isFloating
        tone="amber"
        icon="bell-off"
        title={t('notices.notificationsTitle')}
        message={t('notices.notificationsMessage')}
        action={settingsAction}
        onDismiss={() => setIsNotificationWarningDismissed(true)}
      />
    );
  }
  if (!routeErrorCode || isRouteErrorDismissed) return <IntroNotice />;
  if (hasUrgentBanner && hasRoute) return null;
  return (
    <RouteErrorNotice
      errorCode={routeErrorCode}
      hasRoute={hasRoute}
      onRetry={() => reloadRoute(session)}
      onDismiss={() => setIsRouteErrorDismissed(true)}
    />
  );
}
