import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';

export function EventsScreen() {
  const { t } = useTranslation('navigation');
  return (
    <Screen title={t('tabs.Events')} variant="tab">
      {null}
    </Screen>
  );
}
