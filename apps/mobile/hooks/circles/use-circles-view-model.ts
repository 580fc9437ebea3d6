import { getNearbyCirclesQuery } from '../../lib/circles/circle-queries';
import { useLiveList } from '../core/use-live-list';
import { useUnblockedList } from '../moderation/use-unblocked-list';
import { useOwnMemberships } from './use-circles';
import { useCommunityAreas } from './use-community-location';

export function useCirclesViewModel() {
  const memberships = useOwnMemberships().items;
  const circles = useLiveList(getNearbyCirclesQuery(useCommunityAreas()));
  const ownCircleIds = new Set(memberships.map(({ circleId }) => circleId));
  const items = circles.items.filter(({ id }) => !ownCircleIds.has(id));
  const nearbyCircles = useUnblockedList({ ...circles, items }, 'adminId');

  return { memberships, nearbyCircles };
}
