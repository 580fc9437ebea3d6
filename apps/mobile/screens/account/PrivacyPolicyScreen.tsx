import { useTranslation } from 'react-i18next';
import { ExplanationCard } from '../../components/account/ExplanationCard';
import { SupportLinks } from '../../components/account/SupportLinks';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';

const SECTIONS = [
  { name: 'summary', icon: 'shield-check', tone: 'green' },
  { name: 'account', icon: 'account', tone: 'blue' },
  { name: 'home', icon: 'shield-home', tone: 'teal' },
  { name: 'position', icon: 'map-marker-radius', tone: 'blue' },
  { name: 'walks', icon: 'walk', tone: 'green' },
  { name: 'dogs', icon: 'dog', tone: 'amber' },
  { name: 'content', icon: 'comment-text', tone: 'purple' },
  { name: 'safety', icon: 'flag', tone: 'amber' },
  { name: 'technical', icon: 'cellphone', tone: 'neutral' },
  { name: 'providers', icon: 'server', tone: 'neutral' },
  { name: 'deletion', icon: 'delete-clock', tone: 'red' },
  { name: 'rights', icon: 'scale-balance', tone: 'teal' },
] as const;

export function PrivacyPolicyScreen() {
  const { t } = useTranslation(['legal', 'account']);

  return (
    <Screen title={t('account:screens.PrivacyPolicy')}>
      <ScrollContent>
        {SECTIONS.map(({ name, icon, tone }) => (
          <ExplanationCard
            key={name}
            icon={icon}
            tone={tone}
            title={t(`policy.${name}.title`)}
            text={t(`policy.${name}.text`)}
          />
        ))}
        <SupportLinks />
      </ScrollContent>
    </Screen>
  );
}
