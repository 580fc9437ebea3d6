import { useTranslation } from 'react-i18next';
import { ExplanationCard } from '../../components/account/ExplanationCard';
import { SupportLinks } from '../../components/account/SupportLinks';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';

export function SupportScreen() {
  const { t } = useTranslation(['legal', 'account']);

  return (
    <Screen title={t('account:screens.Support')}>
      <ScrollContent>
        <ExplanationCard
          icon="lifebuoy"
          tone="green"
          title={t('support.title')}
          text={t('support.text')}
        />
        <SupportLinks />
      </ScrollContent>
    </Screen>
  );
}
