import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';

export function ProfileScreen() {
  const { t } = useTranslation('navigation');
  return (
    <Screen title={t('tabs.Profile')} variant="tab">
      {null}
    </Screen>
  );
}
