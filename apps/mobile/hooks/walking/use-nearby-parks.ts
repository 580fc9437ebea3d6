import { HOUR_MS } from '@crosspaws/domain/core/time';
import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { fetchNearbyParks } from '../../lib/walking/park-requests';
import { useServices } from '../core/use-services';
import { useRequest } from './use-request';

/** The parks that match `searchText`, ranked by size and distance from `center`. */
export function useNearbyParks(center: Point, searchText = '') {
  const services = useServices();
  const { result, loadState } = useRequest({
    key: ['parks', toPoint(center), searchText],
    fetchResult: () => fetchNearbyParks(services, center, searchText),
    maxAgeMs: HOUR_MS,
  });
  return { ...loadState, parks: result?.parks ?? [], isInRegion: result?.isInRegion ?? true };
}
