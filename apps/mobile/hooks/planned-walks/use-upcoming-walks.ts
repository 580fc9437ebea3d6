import { hasEnded } from '@crosspaws/domain/gatherings/gathering';
import type { Area } from '@crosspaws/domain/geo/tiles';
import {
  getPublicWalksQuery,
  getViewerWalksQuery,
  type WalkSurface,
} from '../../lib/planned-walks/planned-walk-queries';
import { mergeLiveLists, useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useBlockedUids } from '../moderation/use-blocked-uids';

/** The public walks in `area`, and the walks at any distance that list the user as a viewer. */
export function useUpcomingWalks(area: Area, surface: WalkSurface) {
  const { uid } = useSession();
  const now = useNow();
  const blockedUids = useBlockedUids();
  const viewerWalks = useLiveList(getViewerWalksQuery(uid, now));
  const publicWalks = useLiveList(getPublicWalksQuery(area, surface, now));

  const walks = mergeLiveLists([viewerWalks, publicWalks]);
  const items = walks.items.filter((walk) => !hasEnded(walk, now) && !blockedUids.has(walk.hostId));
  return { ...walks, items };
}
