import { getOtherMemberId } from '@crosspaws/domain/friends/friendship';
import { getFriendshipsQuery } from '../../lib/friends/friend-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

export function useFriendIds(): string[] {
  const { uid } = useSession();
  const friendships = useLiveList(getFriendshipsQuery(uid, 'accepted'));
  return friendships.items.map((friendship) => getOtherMemberId(friendship, uid));
}
