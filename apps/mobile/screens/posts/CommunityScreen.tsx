import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';

export function CommunityScreen() {
  const { t } = useTranslation('navigation');
  return (
    <Screen title={t('tabs.Community')} variant="tab">
      {null}
    </Screen>
  );
}
