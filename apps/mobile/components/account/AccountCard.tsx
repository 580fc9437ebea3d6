import type { Profile } from '@crosspaws/domain/account/profile';
import { useTranslation } from 'react-i18next';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface AccountCardProps {
  profile: Synced<Profile>;
  email: string;
  onPress: () => void;
}

export function AccountCard({ profile, email, onPress }: AccountCardProps) {
  const { t } = useTranslation('account');

  return (
    <ListGroup>
      <ListRow
        label={t('editor.title')}
        leading={
          <Avatar name={profile.displayName} url={profile.avatarUrl} size={sizes.avatarLarge} />
        }
        title={profile.displayName}
        subtitle={profile.districtName ?? undefined}
        onPress={onPress}
      >
        <AppText variant="caption" numberOfLines={1}>
          {email}
        </AppText>
        <WriteStatusLabel status={profile.writeStatus} />
      </ListRow>
    </ListGroup>
  );
}
