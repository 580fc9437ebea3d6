import type { Circle } from '@crosspaws/domain/circles/circle';
import { useTranslation } from 'react-i18next';
import {
  buildCircleTransfer,
  buildMembershipApproval,
  buildMembershipDeletion,
} from '../../lib/circles/circle-writes';
import type { Write } from '../../lib/offline/write';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';
import { useOwnerIdentity } from '../friends/use-owner-identity';

/** The admin's actions on one member or requester. */
export function useMemberActions(circle: Circle, userId: string) {
  const { t } = useTranslation('circles');
  const { outbox } = useSession();
  const { runAction } = useAction();
  const { name } = useOwnerIdentity(userId);

  function confirmWrite(kind: 'decline' | 'remove' | 'transfer', write: Write) {
    return runAction(() => outbox.submitWrite(write), {
      title: t(`${kind}.title`, { name }),
      message: t(`${kind}.message`),
      confirmLabel: t(`${kind}.action`),
      isDestructive: kind !== 'transfer',
    });
  }

  return {
    name,
    approveRequest: () =>
      runAction(() => outbox.submitWrite(buildMembershipApproval(circle, userId))),
    confirmDecline: () =>
      confirmWrite('decline', buildMembershipDeletion(circle, userId, 'pending')),
    confirmRemoval: () => confirmWrite('remove', buildMembershipDeletion(circle, userId, 'member')),
    confirmTransfer: () => confirmWrite('transfer', buildCircleTransfer(circle, userId)),
  };
}
