import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSignOut } from '../../hooks/account/use-sign-out';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { DataDownloadRow } from './DataDownloadRow';

export function AccountActions() {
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
