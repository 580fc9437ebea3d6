import { getNearbyCirclesQuery } from '../../lib/circles/circle-queries';
import { useSessionStore } from '../../stores/session-store';
import { useLiveList } from '../core/use-live-list';
import { useOwnMemberships } from './use-circles';
import { useCommunityAreas } from './use-community-location';

export function useCirclesViewModel() {
  const isOnline = useSessionStore((state) => state.isOnline);
  const memberships = useOwnMemberships();
  const circles = useLiveList(getNearbyCirclesQuery(useCommunityAreas()));
  const ownCircleIds = new Set(memberships.items.map(({ circleId }) => circleId));
  const items = circles.items.filter(({ id }) => !ownCircleIds.has(id));
  // The first snapshot comes from the SDK's memory, which may hold only the user's own circles.
  const hasOnlyOwnCircles = circles.items.length > 0 && items.length === 0;
  const status = hasOnlyOwnCircles && circles.isStale && isOnline ? 'loading' : circles.status;

  return { memberships, nearbyCircles: { ...circles, items, status } };
}
