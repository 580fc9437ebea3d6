import type { ErrorCode } from '@crosspaws/domain/core/errors';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

interface RouteErrorNoticeProps {
  errorCode: ErrorCode;
  /** True when an earlier route is still on the map. */
  hasRoute: boolean;
  onRetry: () => void;
  onDismiss?: () => void;
}

export function RouteErrorNotice({
  errorCode,
  hasRoute,
  onRetry,
  onDismiss,
}: RouteErrorNoticeProps) {
  const { t } = useTranslation(['walking', 'errors', 'common']);
  const isUnreachable = errorCode === 'unavailable';
  const alertsKey = isUnreachable ? 'route.alertsUnavailable' : 'route.alertsContinue';
  const consequence = t(hasRoute ? 'route.rerouteErrorMessage' : alertsKey);
  const canRetry = errorCode !== 'outside-regions';

  return (
    <Notice
      isFloating
      tone="amber"
      icon={isUnreachable ? 'cloud-off-outline' : 'map-marker-question'}
      title={t(hasRoute ? 'route.rerouteErrorTitle' : 'route.errorTitle')}
      message={`${t(`errors:${errorCode}`)} ${consequence}`}
      action={canRetry ? { label: t('common:actions.retry'), onPress: onRetry } : undefined}
      onDismiss={onDismiss}
    />
  );
}
