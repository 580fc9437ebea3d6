import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';

export function MapScreen() {
  const { t } = useTranslation('navigation');
  return (
    <Screen title={t('tabs.Map')} variant="tab">
      {null}
    </Screen>
  );
}
