import { getPairId } from '@crosspaws/domain/core/fields';
import { getFriendshipState } from '@crosspaws/domain/friends/friendship';
import { getFriendshipsQuery } from '../../lib/friends/friend-queries';
import { mergeLiveLists, useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

function usePendingFriendships() {
  return useLiveList(getFriendshipsQuery(useSession().uid, 'pending'));
}

export function useAcceptedFriendships() {
  const list = useLiveList(getFriendshipsQuery(useSession().uid, 'accepted'));
  // The optimistic update of a rejected `accept` is not a friendship.
  return { ...list, items: list.items.filter(({ writeStatus }) => writeStatus !== 'failed') };
}

export function useFriendships() {
  return mergeLiveLists([useAcceptedFriendships(), usePendingFriendships()]);
}

/** The user's friendship with one owner. */
export function useFriendship(ownerId: string) {
  const { uid } = useSession();
  const { items, status } = useFriendships();
  const friendshipId = getPairId(uid, ownerId);
  const friendship = items.find(({ id }) => id === friendshipId);
  return {
    friendship,
    state: getFriendshipState(friendship, uid),
    isLoading: status === 'loading',
  };
}

export function useIncomingRequests() {
  const { uid } = useSession();
  const list = usePendingFriendships();
  const items = list.items.filter((item) => getFriendshipState(item, uid) === 'incoming');
  return { ...list, items };
}
