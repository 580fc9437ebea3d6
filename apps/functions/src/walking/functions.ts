import { getNearbyParksContract, getRouteContract } from '@crosspaws/domain/walking/route';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';

export function createWalkingFunctions(getServices: ServicesProvider) {
  return {
    getRoute: createCallable(getServices, getRouteContract, ({ regions }, request) =>
      regions.findRoute(request),
    ),
    getNearbyParks: createCallable(
      getServices,
      getNearbyParksContract,
      ({ regions }, { center, searchText }) => ({
        isInRegion: regions.isInRegion(center),
        parks: regions.listNearbyParks(center, searchText),
      }),
    ),
  };
}
