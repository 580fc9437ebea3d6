import { matchesSearchText } from '@crosspaws/domain/core/text-search';
import { getDistanceM, toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { SavedPlace } from '@crosspaws/domain/saved-places/saved-place';
import type { Destination } from '@crosspaws/domain/walking/destination';
import { countDogsInPark } from '@crosspaws/domain/walking/park-dogs';
import type { Park } from '@crosspaws/domain/walking/route';
import { sortBy } from 'es-toolkit/array';
import { i18n } from '../i18n/i18n';

export interface DestinationOption {
  id: string;
  kind: 'saved-place' | 'park' | 'dog-park';
  destination: Destination;
  /** In a straight line. */
  distanceM: number;
  dogCount: number;
}

export function toPlaceDestination(place: SavedPlace): Destination {
  return { ...toPoint(place), name: place.name, parkId: null };
}

export function toParkDestination(park: Park): Destination {
  const genericName = i18n.t(park.isDogPark ? 'picker.dogPark' : 'picker.park', { ns: 'walking' });
  return { ...toPoint(park), name: park.name ?? genericName, parkId: park.id };
}

export function createPlaceOption(place: SavedPlace, origin: Point): DestinationOption {
  return {
    id: place.id,
    kind: 'saved-place',
    destination: toPlaceDestination(place),
    distanceM: getDistanceM(origin, place),
    dogCount: 0,
  };
}

export function createParkOption(park: Park, origin: Point, dogs: Point[]): DestinationOption {
  // A route ends at the park's edge, which can be far from the centre of a large park.
  const distancesM = [park, ...park.outline.flat()].map((point) => getDistanceM(origin, point));
  return {
    id: park.id,
    kind: park.isDogPark ? 'dog-park' : 'park',
    destination: toParkDestination(park),
    distanceM: Math.min(...distancesM),
    dogCount: countDogsInPark(park, dogs),
  };
}

/** The options whose name matches `searchText`, nearest first. */
export function searchOptions(
  options: DestinationOption[],
  searchText: string,
): DestinationOption[] {
  const matches = options.filter(({ destination }) =>
    matchesSearchText(destination.name, searchText),
  );
  return sortBy(matches, ['distanceM']);
}
