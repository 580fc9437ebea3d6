import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { getPlaceKey } from '../gatherings/gathering-place';

/** Leaves most of the map's budget of about 100 markers to dogs. */
export const MAX_PLACE_COUNT = 20;

type LocatedWalk = Pick<PlannedWalk, 'lat' | 'lng' | 'startAt' | 'participantIds'>;

/**
 * Chooses the places that get a pin: those of the walks that `uid` is in, then the nearest to
 * `center`. Each place lists its walks by start. `remainingWalks` begins with the nearest.
 */
export function selectWalkPlaces<T extends LocatedWalk>(walks: T[], center: Point, uid: string) {
  const places = sortBy(Object.values(groupBy(sortBy(walks, ['startAt']), getPlaceKey)), [
    (placeWalks) => (placeWalks.some((walk) => walk.participantIds.includes(uid)) ? 0 : 1),
    ([walk]) => getDistanceM(center, walk),
  ]);
  return {
    places: places.slice(0, MAX_PLACE_COUNT),
    remainingWalks: places.slice(MAX_PLACE_COUNT).flat(),
  };
}
