import { getFriendshipState, getOtherMemberId } from '@crosspaws/domain/friends/friendship';
import type { WriteStatus } from '../../lib/offline/pending-changes';
import type { LiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useFriendships } from './use-friendships';

const SECTIONS = ['incoming', 'sent', 'accepted'] as const;

export interface FriendshipRowItem {
  id: string;
  ownerId: string;
  writeStatus: WriteStatus | undefined;
  section: (typeof SECTIONS)[number];
  /** The row's index within its section. */
  rowIndex: number;
  /** The number of rows in its section. */
  rowCount: number;
}

/** The user's friendships as one flat list, ordered by section. */
export function useFriendshipRows(): LiveList<FriendshipRowItem> {
  const { uid } = useSession();
  const list = useFriendships();

  const items = SECTIONS.flatMap((section) => {
    const friendships = list.items.filter((item) => getFriendshipState(item, uid) === section);
    return friendships.map((friendship, rowIndex) => ({
      id: friendship.id,
      ownerId: getOtherMemberId(friendship, uid),
      writeStatus: friendship.writeStatus,
      section,
      rowIndex,
      rowCount: friendships.length,
    }));
  });
  return { ...list, items };
}
