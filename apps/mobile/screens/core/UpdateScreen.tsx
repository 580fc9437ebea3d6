import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CenteredPage } from '../../components/ui/CenteredPage';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';

export function UpdateScreen() {
  const { t } = useTranslation('navigation');
  const { system, links, location, errorReporter } = useServices();
  const { runAction } = useAction();

  // This screen has no control that could end a running walk.
  useEffect(() => {
    location.stopTrackingTask().catch(errorReporter.report);
  }, [location, errorReporter]);

  return (
    <CenteredPage>
      <StateMessage
        icon="cellphone-arrow-down"
        title={t('update.title')}
        message={t('update.message')}
        action={{
          label: t('update.openStore'),
          onPress: () => runAction(() => system.openUrl(links.storeUrl)),
        }}
      />
    </CenteredPage>
  );
}
