import type { Listing } from '@crosspaws/domain/adoption/listing';
import { getNearbyListingsQuery } from '../../lib/adoption/adoption-queries';
import { useLiveList } from '../core/use-live-list';
import { useNearbyCenter } from '../map/use-nearby-center';

export function useNearbyListings(radiusM: number, status: Listing['status']) {
  const center = useNearbyCenter();
  return useLiveList(getNearbyListingsQuery({ center, radiusM }, status));
}
