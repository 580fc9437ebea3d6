import type { Circle } from '@crosspaws/domain/circles/circle';
import { useTranslation } from 'react-i18next';
import { useMemberActions } from '../../hooks/circles/use-member-actions';
import { useSession } from '../../hooks/core/use-session';
import { OwnerRow } from '../friends/OwnerRow';
import { OverflowMenu } from '../ui/OverflowMenu';
import { Tag } from '../ui/Tag';

interface MemberRowProps {
  circle: Circle;
  userId: string;
}

function MemberMenu({ circle, userId }: MemberRowProps) {
  const { t } = useTranslation('circles');
  const { name, confirmRemoval, confirmTransfer } = useMemberActions(circle, userId);

  return (
    <OverflowMenu
      variant="plain"
      label={t('members.manage', { name })}
      items={[
        { label: t('transfer.action'), icon: 'shield-account-outline', onPress: confirmTransfer },
        {
          label: t('remove.action'),
          icon: 'account-remove-outline',
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}

export function MemberRow({ circle, userId }: MemberRowProps) {
  const { t } = useTranslation('circles');
  const canManage = useSession().uid === circle.adminId;

  if (userId === circle.adminId) {
    return <OwnerRow ownerId={userId} trailing={<Tag tone="blue" label={t('admin')} />} />;
  }
  return (
    <OwnerRow
      ownerId={userId}
      trailing={canManage && <MemberMenu circle={circle} userId={userId} />}
    />
  );
}
