import { useTranslation } from 'react-i18next';
import { AccountActions } from '../../components/account/AccountActions';
import { AccountCard } from '../../components/account/AccountCard';
import { NeighbourhoodLinks } from '../../components/account/NeighbourhoodLinks';
import { SettingsLinks } from '../../components/account/SettingsLinks';
import { SitterDogsSection } from '../../components/care/SitterDogsSection';
import { MyDogsSection } from '../../components/dogs/MyDogsSection';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useAccount } from '../../hooks/account/use-account';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useServices } from '../../hooks/core/use-services';
import { getSignedInEmail } from '../../lib/auth/auth-state';

export function ProfileScreen() {
  const { t } = useTranslation(['account', 'navigation']);
  const { firebase } = useServices();
  const { profile } = useAccount();
  const navigation = useAppNavigation();

  return (
    <Screen title={t('navigation:tabs.Profile')} variant="tab">
      <ScrollContent>
        <AccountCard
          profile={profile}
          email={getSignedInEmail(firebase)}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <MyDogsSection />
        <SitterDogsSection />
        <SectionLabel title={t('sections.neighbourhood')} />
        <NeighbourhoodLinks />
        <SectionLabel title={t('sections.settings')} />
        <SettingsLinks />
        <SectionLabel title={t('sections.account')} />
        <AccountActions />
      </ScrollContent>
    </Screen>
  );
}
