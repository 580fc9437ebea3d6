import { useTranslation } from 'react-i18next';
import { ExplanationCard } from '../../components/account/ExplanationCard';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';

const TOPICS = [
  { name: 'home', icon: 'shield-home', tone: 'green' },
  { name: 'position', icon: 'map-marker-radius', tone: 'blue' },
  { name: 'profile', icon: 'dog', tone: 'amber' },
  { name: 'plans', icon: 'calendar', tone: 'teal' },
  { name: 'community', icon: 'account-group', tone: 'purple' },
  { name: 'lostDogs', icon: 'map-marker-alert', tone: 'red' },
  { name: 'private', icon: 'lock', tone: 'neutral' },
  { name: 'safety', icon: 'flag', tone: 'amber' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('account');

  return (
    <Screen title={t('screens.Privacy')}>
      <ScrollContent>
        {TOPICS.map(({ name, icon, tone }) => (
          <ExplanationCard
            key={name}
            icon={icon}
            tone={tone}
            title={t(`privacy.${name}.title`)}
            text={t(`privacy.${name}.text`)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
