import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { CenteredPage } from '../../components/ui/CenteredPage';
import { StateMessage } from '../../components/ui/StateMessage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('navigation');

  return (
    <CenteredPage>
      <StateMessage
        icon="alert-circle-outline"
        tone="red"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
      />
    </CenteredPage>
  );
}
