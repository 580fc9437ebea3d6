import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useSession } from '../../hooks/core/use-session';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { buildInvitationChange } from '../../lib/planned-walks/planned-walk-writes';
import { Button } from '../ui/Button';
import { Tag } from '../ui/Tag';

interface InvitationButtonProps {
  walk: PlannedWalk;
  friendId: string;
  isInvited: boolean;
}

export function InvitationButton({ walk, friendId, isInvited }: InvitationButtonProps) {
  const { t } = useTranslation('planned-walks');
  const { outbox } = useSession();
  const { runAction } = useAction();
  const { name } = useOwnerIdentity(friendId);

  function toggleInvitation() {
    return runAction(() => outbox.submitWrite(buildInvitationChange(walk, friendId, !isInvited)));
  }

  if (walk.participantIds.includes(friendId)) {
    return <Tag tone="green" icon="check" label={t('invitations.going')} />;
  }
  if (isInvited) {
    return (
      <Button
        size="small"
        variant="secondary"
        label={t('invitations.invited')}
        accessibleLabel={t('invitations.withdrawLabel', { name })}
        onPress={toggleInvitation}
      />
    );
  }
  return (
    <Button
      size="small"
      label={t('invitations.invite')}
      accessibleLabel={t('invitations.inviteLabel', { name })}
      onPress={toggleInvitation}
    />
  );
}
