import { getWalkConversationId } from '@crosspaws/domain/chat/conversation';
import {
  getWalkStatus,
  listWalkGuests,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { useAppNavigation } from '../core/use-app-navigation';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useOwnerIdentity } from '../friends/use-owner-identity';
import { useGuests } from '../gatherings/use-guests';
import { useInviteeIds, useIsInvited } from './use-invitations';
import { useOtherWalksAtPlace, usePlannedWalkTitle } from './use-planned-walk';
import { usePlannedWalkActions } from './use-planned-walk-actions';

export function usePlannedWalkViewModel(walk: PlannedWalk) {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const now = useNow();
  const title = usePlannedWalkTitle(walk);
  const host = useOwnerIdentity(walk.hostId);
  const guestList = useGuests('walk', walk, listWalkGuests(walk));
  const inviteeIds = useInviteeIds(walk);
  const isInvited = useIsInvited(walk);
  const otherWalks = useOtherWalksAtPlace(walk);
  const actions = usePlannedWalkActions(walk, guestList);
  const walkId = walk.id;

  return {
    ...actions,
    title,
    hostName: host.name,
    guestList,
    participants: [{ ownerId: walk.hostId, dogIds: walk.dogIds }, ...guestList.guests],
    inviteeIds,
    otherWalks,
    isClosed: getWalkStatus(walk, now) !== 'planned',
    isHost: walk.hostId === uid,
    isParticipant: walk.participantIds.includes(uid),
    isInvited,
    openEditor: () => navigation.navigate('PlannedWalkEditor', { walkId }),
    planAgain: () => navigation.navigate('PlannedWalkEditor', { templateWalkId: walkId }),
    openInvitations: () => navigation.navigate('InviteFriends', { walkId }),
    openChat: () =>
      navigation.navigate('Conversation', { conversationId: getWalkConversationId(walkId) }),
  };
}

export type PlannedWalkViewModel = ReturnType<typeof usePlannedWalkViewModel>;
