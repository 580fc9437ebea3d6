import { useTranslation } from 'react-i18next';
import type { LiveList } from '../../hooks/core/use-live-list';
import { useSessionStore } from '../../stores/session-store';
import { Notice } from '../ui/Notice';

interface NearbyDogsNoticeProps {
  list: LiveList<unknown>;
}

/** Says why the markers may not be all the dogs that are out. */
export function NearbyDogsNotice({ list }: NearbyDogsNoticeProps) {
  const { t } = useTranslation(['presence', 'common']);
  const isOnline = useSessionStore((state) => state.isOnline);

  if (!isOnline || list.status === 'offline') {
    return (
      <Notice
        isFloating
        tone="amber"
        icon="cloud-off-outline"
        title={t('common:status.offline')}
        message={t('notices.offlineMessage')}
      />
    );
  }
  if (list.status === 'error') {
    const action = { label: t('common:actions.retry'), onPress: list.retryLoad };
    return (
      <Notice
        isFloating
        tone="amber"
        icon="alert-circle"
        title={t('notices.errorTitle')}
        action={action}
      />
    );
  }
  if (!list.hasMore) return null;
  return (
    <Notice
      isFloating
      tone="blue"
      icon="paw"
      title={t('notices.truncatedTitle')}
      message={t('notices.truncatedMessage')}
    />
  );
}
