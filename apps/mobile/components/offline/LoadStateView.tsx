import { useTranslation } from 'react-i18next';
import type { LoadState } from '../../hooks/core/use-listener';
import { SkeletonList } from '../ui/SkeletonList';
import { StateMessage } from '../ui/StateMessage';

interface LoadStateViewProps {
  state: LoadState;
  /** Names the data where no screen title does. */
  errorTitle?: string;
}

/** What a screen shows in place of data that is loading, unreachable or deleted. */
export function LoadStateView({ state, errorTitle }: LoadStateViewProps) {
  const { t } = useTranslation(['offline', 'errors', 'common']);
  const retryAction = { label: t('common:actions.retry'), onPress: state.retryLoad };

  if (state.status === 'loading') return <SkeletonList />;
  if (state.status === 'offline') {
    return (
      <StateMessage
        icon="cloud-off-outline"
        tone="amber"
        title={t('load.offlineTitle')}
        message={t('load.offlineMessage')}
        action={retryAction}
      />
    );
  }
  if (state.errorCode && state.errorCode !== 'forbidden') {
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="red"
        title={errorTitle ?? t('load.errorTitle')}
        message={t(`errors:${state.errorCode}`)}
        action={retryAction}
      />
    );
  }
  return (
    <StateMessage
      icon="eye-off-outline"
      tone="neutral"
      title={t('load.goneTitle')}
      message={t('load.goneMessage')}
    />
  );
}
