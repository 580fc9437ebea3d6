import type { DistrictLocation } from '@crosspaws/domain/geo/district-location';
import { toLocated, type Area } from '@crosspaws/domain/geo/tiles';
import { useAccount } from '../account/use-account';
import { useNearbyCenter } from '../map/use-nearby-center';

const COMMUNITY_RADIUS_M = 5000;

/** The area around `homeArea` contains the user's own district centre, wherever the user is. */
export function useCommunityAreas(): Area[] {
  const { homeArea } = useAccount();
  const nearbyCenter = useNearbyCenter();
  return [nearbyCenter, homeArea].map((center) => ({ center, radiusM: COMMUNITY_RADIUS_M }));
}

/** Locates the optimistic update of an unsent record. It is never sent: the server sets the location. */
export function useOptimisticLocation(): DistrictLocation {
  const { homeArea, profile } = useAccount();
  return { ...toLocated(homeArea), districtName: profile.districtName };
}
