import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSignOut } from '../../hooks/account/use-sign-out';
import { useAction } from '../../hooks/core/use-action';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useSession } from '../../hooks/core/use-session';
import { shareAccountData } from '../../lib/account/account-data';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function AccountActions() {
  const { t } = useTranslation('account');
  const session = useSession();
  const navigation = useAppNavigation();
  const { runAction, isRunning } = useAction();
  const { confirmSignOut, isSigningOut } = useSignOut();

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="download" tone="blue" />}
        title={t('links.download')}
        trailing={isRunning ? <ActivityIndicator /> : undefined}
        onPress={isRunning ? undefined : () => runAction(() => shareAccountData(session))}
      />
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
