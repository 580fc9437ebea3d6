import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const LINKS = [
  { routeName: 'NotificationPreferences', icon: 'bell', tone: 'amber' },
  { routeName: 'Preferences', icon: 'theme-light-dark', tone: 'purple' },
  { routeName: 'Privacy', icon: 'shield-home', tone: 'teal' },
  { routeName: 'OwnPosts', icon: 'comment-text', tone: 'green' },
  { routeName: 'ChangePassword', icon: 'lock', tone: 'blue' },
  { routeName: 'BlockedOwners', icon: 'account-cancel', tone: 'neutral' },
  { routeName: 'Outbox', icon: 'cloud-upload', tone: 'neutral' },
  { routeName: 'Support', icon: 'lifebuoy', tone: 'neutral' },
  { routeName: 'PrivacyPolicy', icon: 'shield-check', tone: 'neutral' },
  { routeName: 'Terms', icon: 'file-document', tone: 'neutral' },
  { routeName: 'Credits', icon: 'map-legend', tone: 'neutral' },
] as const;

export function SettingsLinks() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();

  return (
    <ListGroup>
      {LINKS.map(({ routeName, icon, tone }) => (
        <ListRow
          key={routeName}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`screens.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListGroup>
  );
}
