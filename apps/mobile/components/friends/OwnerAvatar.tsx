import { useTranslation } from 'react-i18next';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { sizes } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Touchable } from '../ui/Touchable';

interface OwnerAvatarProps {
  ownerId: string;
  size?: number;
}

export function OwnerAvatar({ ownerId, size = sizes.avatar }: OwnerAvatarProps) {
  const { t } = useTranslation('friends');
  const { profile, name, openProfile } = useOwnerIdentity(ownerId);

  return (
    <Touchable
      aria-label={t('owner.openProfile', { name })}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={openProfile}
    >
      <Avatar name={profile?.displayName ?? ''} url={profile?.avatarUrl} size={size} />
    </Touchable>
  );
}
