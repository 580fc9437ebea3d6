import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';

const SECTIONS = ['account', 'conduct', 'content', 'safety', 'arrangements', 'data'] as const;

export function TermsScreen() {
  const { t } = useTranslation('auth');

  return (
    <Screen title={t('terms.title')}>
      <ScrollContent>
        {SECTIONS.map((section) => (
          <Card key={section}>
            <AppText variant="headline" role="heading">
              {t(`terms.${section}.title`)}
            </AppText>
            <AppText variant="secondary">{t(`terms.${section}.text`)}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
