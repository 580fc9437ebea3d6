import { hasEnded } from '@crosspaws/domain/gatherings/gathering';
import type { Area } from '@crosspaws/domain/geo/tiles';
import {
  getFriendWalksQuery,
  getJoinedWalksQuery,
  getPublicWalksQuery,
  type WalkSurface,
} from '../../lib/planned-walks/planned-walk-queries';
import { mergeLiveLists, useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useMemberList } from '../gatherings/use-member-list';

/** The public walks in `area`, and the user's own and their friends' at any distance. */
export function useUpcomingWalks(area: Area, surface: WalkSurface) {
  const { uid } = useSession();
  const now = useNow();
  const joinedWalks = useMemberList(getJoinedWalksQuery(uid, 'upcoming', now));
  const friendWalks = useLiveList(getFriendWalksQuery());
  const publicWalks = useLiveList(getPublicWalksQuery(area, surface));

  // The first copy of a walk wins, and only a joined one names its participants.
  const walks = mergeLiveLists([joinedWalks, friendWalks, publicWalks]);
  const items = walks.items.filter((walk) => !hasEnded(walk, now));
  return { ...walks, items };
}
