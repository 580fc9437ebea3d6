import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AccountCard } from '../../components/account/AccountCard';
import { DataDownloadRow } from '../../components/account/DataDownloadRow';
import { NeighbourhoodLinks } from '../../components/account/NeighbourhoodLinks';
import { SettingsLinks } from '../../components/account/SettingsLinks';
import { SitterDogsSection } from '../../components/care/SitterDogsSection';
import { MyDogsSection } from '../../components/dogs/MyDogsSection';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useAccount } from '../../hooks/account/use-account';
import { useSignOut } from '../../hooks/account/use-sign-out';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useServices } from '../../hooks/core/use-services';
import { getSignedInEmail } from '../../lib/auth/auth-state';

function AccountActions() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { confirmSignOut, isSigningOut } = useSignOut();

  return (
    <ListGroup>
      <DataDownloadRow />
      <ListRow
        leading={<IconTile icon="logout" tone="neutral" />}
        title={t('signOut.confirm')}
        trailing={isSigningOut ? <ActivityIndicator /> : undefined}
        onPress={isSigningOut ? undefined : confirmSignOut}
      />
      <ListRow
        leading={<IconTile icon="trash-can-outline" tone="red" />}
        title={t('deletion.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}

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
