import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';

export function ChatsScreen() {
  const { t } = useTranslation('navigation');
  return (
    <Screen title={t('tabs.Chats')} variant="tab">
      {null}
    </Screen>
  );
}
