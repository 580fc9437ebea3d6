import type { ReactNode } from 'react';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

interface OwnerRowProps {
  ownerId: string;
  /** Defaults to the owner's district. */
  subtitle?: string;
  trailing?: ReactNode;
  isFlush?: boolean;
  /** Rendered under the subtitle. */
  children?: ReactNode;
}

export function OwnerRow({ ownerId, subtitle, ...rowProps }: OwnerRowProps) {
  const { profile, name, openProfile } = useOwnerIdentity(ownerId);

  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={subtitle ?? profile?.districtName}
      leading={<Avatar name={profile?.displayName ?? ''} url={profile?.avatarUrl} />}
      onPress={openProfile}
    />
  );
}
