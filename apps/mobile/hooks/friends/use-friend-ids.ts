import { getOtherMemberId } from '@crosspaws/domain/friends/friendship';
import { useSession } from '../core/use-session';
import { useAcceptedFriendships } from './use-friendships';

export function useFriendIds(): string[] {
  const { uid } = useSession();
  return useAcceptedFriendships().items.map((friendship) => getOtherMemberId(friendship, uid));
}
