import { circleCollection, type Circle } from '@crosspaws/domain/circles/circle';
import { useTranslation } from 'react-i18next';
import { buildMembershipDeletion, buildMembershipRequest } from '../../lib/circles/circle-writes';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useServices } from '../core/use-services';
import { useSession } from '../core/use-session';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';
import { useJoinedCircleIds, useOwnMemberships } from './use-circles';

export function useCircleViewModel(circle: Circle) {
  const { t } = useTranslation(['circles', 'common', 'errors']);
  const { uid, outbox } = useSession();
  const { dialogs } = useServices();
  const navigation = useAppNavigation();
  const { runAction, isRunning } = useAction();
  const { id: circleId, name, adminId, memberCount } = circle;
  const memberships = useOwnMemberships();
  const isMember = useJoinedCircleIds().includes(circleId);
  const safetyItems = useSafetyMenuItems({
    ownerId: adminId,
    collectionPath: circleCollection.path,
    documentId: circleId,
  });
  const isAdmin = adminId === uid;
  const exitKind = isAdmin && memberCount <= 1 ? 'delete' : 'leave';

  function leaveCircle() {
    navigation.goBack();
    return outbox.submitWrite(buildMembershipDeletion(circle, uid, 'member'));
  }

  function confirmExit() {
    return runAction(leaveCircle, {
      title: t(`${exitKind}.title`, { name }),
      message: t(`${exitKind}.message`),
      confirmLabel: t(`${exitKind}.action`),
    });
  }

  async function promptForSuccessor() {
    const isConfirmed = await dialogs.confirmAction({
      title: t('successor.title'),
      message: t('errors:admin-cannot-leave'),
      confirmLabel: t('successor.action'),
      cancelLabel: t('common:actions.cancel'),
    });
    if (isConfirmed) navigation.navigate('CircleMembers', { circleId });
  }

  const editItem = {
    label: t('editor.editTitle'),
    icon: 'pencil',
    onPress: () => navigation.navigate('CircleEditor', { circleId }),
  } as const;
  const exitItem = {
    label: t(`${exitKind}.action`),
    icon: exitKind === 'delete' ? 'trash-can-outline' : 'exit-to-app',
    isDestructive: true,
    onPress: isAdmin && exitKind === 'leave' ? promptForSuccessor : confirmExit,
  } as const;
  const roleItems = isAdmin ? [editItem] : safetyItems;

  return {
    isMember,
    membership: memberships.items.find((membership) => membership.circleId === circleId),
    membershipState: memberships,
    menuItems: isMember || isAdmin ? [...roleItems, exitItem] : roleItems,
    isSubmitting: isRunning,
    requestMembership: () =>
      runAction(() => outbox.submitWrite(buildMembershipRequest(circle, uid))),
    withdrawRequest: () =>
      runAction(() => outbox.submitWrite(buildMembershipDeletion(circle, uid, 'pending'))),
  };
}
