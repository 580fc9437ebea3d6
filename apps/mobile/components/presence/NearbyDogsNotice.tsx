import { useTranslation } from 'react-i18next';
import type { ActiveDogList } from '../../hooks/presence/use-active-dogs';
import { Notice } from '../ui/Notice';

interface NearbyDogsNoticeProps {
  list: ActiveDogList;
}

/** Says why the markers may not be all the dogs that are out. */
export function NearbyDogsNotice({ list }: NearbyDogsNoticeProps) {
  const { t } = useTranslation(['presence', 'common', 'errors']);
  const isRejected = list.errorCode !== null && list.errorCode !== 'unavailable';

  if (list.status === 'stale' && !isRejected) {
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
  if (list.errorCode) {
    const action = { label: t('common:actions.retry'), onPress: list.retryLoad };
    return (
      <Notice
        isFloating
        tone="amber"
        icon="alert-circle"
        title={t('notices.errorTitle')}
        message={t(`errors:${list.errorCode}`)}
        action={action}
      />
    );
  }
  if (!list.isTruncated) return null;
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
