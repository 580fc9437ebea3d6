import { useTranslation } from 'react-i18next';
import { ExplanationCard } from '../../components/account/ExplanationCard';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';

const SOURCES = [
  {
    name: 'openStreetMap',
    icon: 'road-variant',
    tone: 'green',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'mapbox', icon: 'map', tone: 'blue', url: 'https://www.mapbox.com/about/maps' },
  {
    name: 'icons',
    icon: 'shape',
    tone: 'purple',
    url: 'https://pictogrammers.com/docs/general/license/',
  },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation('account');
  const { system } = useServices();
  const { runAction } = useAction();

  return (
    <Screen title={t('screens.Credits')}>
      <ScrollContent>
        {SOURCES.map(({ name, icon, tone, url }) => (
          <ExplanationCard
            key={name}
            icon={icon}
            tone={tone}
            title={t(`credits.${name}.title`)}
            text={t(`credits.${name}.text`)}
            onOpenLink={() => runAction(() => system.openUrl(url))}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
