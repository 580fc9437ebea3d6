import { getNearbyCirclesQuery } from '../../lib/circles/circle-queries';
import { useLiveList } from '../core/use-live-list';
import { useBlockedUids } from '../moderation/use-blocked-uids';
import { useOwnMemberships } from './use-circles';
import { useCommunityAreas } from './use-community-location';

export function useCirclesViewModel() {
  const blockedUids = useBlockedUids();
  const memberships = useOwnMemberships().items;
  const circles = useLiveList(getNearbyCirclesQuery(useCommunityAreas()));
  const ownCircleIds = new Set(memberships.map(({ circleId }) => circleId));
  const items = circles.items.filter(
    ({ id, adminId }) => !ownCircleIds.has(id) && !blockedUids.has(adminId),
  );

  return { memberships, nearbyCircles: { ...circles, items } };
}
