import { getWalkConversationId } from '@crosspaws/domain/chat/conversation';
import { getWalkStatus, type PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { getOwnerDogsQuery } from '../../lib/dogs/dog-queries';
import { useAppNavigation } from '../core/use-app-navigation';
import { useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useOwnerIdentity } from '../friends/use-owner-identity';
import { useOtherWalksAtPlace, usePlannedWalkTitle } from './use-planned-walk';
import { usePlannedWalkActions } from './use-planned-walk-actions';

export function usePlannedWalkViewModel(walk: PlannedWalk) {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const now = useNow();
  const title = usePlannedWalkTitle(walk);
  const host = useOwnerIdentity(walk.hostId);
  const hostDogs = useLiveList(getOwnerDogsQuery(walk.hostId));
  const otherWalks = useOtherWalksAtPlace(walk);
  const actions = usePlannedWalkActions(walk);
  const walkId = walk.id;

  return {
    ...actions,
    title,
    hostName: host.name,
    dogs: hostDogs.items.filter((dog) => walk.dogIds.includes(dog.id)),
    otherWalks,
    isClosed: getWalkStatus(walk, now) !== 'planned',
    isHost: walk.hostId === uid,
    isParticipant: walk.participantIds.includes(uid),
    isInvited: walk.inviteeIds.includes(uid),
    openEditor: () => navigation.navigate('PlannedWalkEditor', { walkId }),
    openInvitations: () => navigation.navigate('InviteFriends', { walkId }),
    openChat: () =>
      navigation.navigate('Conversation', { conversationId: getWalkConversationId(walkId) }),
  };
}

export type PlannedWalkViewModel = ReturnType<typeof usePlannedWalkViewModel>;
