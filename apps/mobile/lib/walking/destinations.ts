import { matchesSearchText } from '@crosspaws/domain/core/text-search';
import { getDistanceM, toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { SavedPlace } from '@crosspaws/domain/saved-places/saved-place';
import type { Destination } from '@crosspaws/domain/walking/destination';
import {
  createParkMatcher,
  getParkDistanceM,
  rankParks,
} from '@crosspaws/domain/walking/park-list';
import type { Park } from '@crosspaws/domain/walking/route';
import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { i18n } from '../i18n/i18n';
import { isSameDestination, type RecentDestination } from './recent-destinations';

type ParkTag = 'dog-park' | 'fenced' | NonNullable<Park['leadRule']>;

export interface DestinationOption {
  id: string;
  kind: 'recent' | 'saved-place' | 'park' | 'dog-park';
  destination: Destination;
  /** In a straight line. */
  distanceM: number;
  dogCount: number;
  parkTags: ParkTag[];
  /** When a recent destination was last walked to. */
  usedAt?: number;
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
    parkTags: [],
  };
}

function listParkTags({ name, isDogPark, isFenced, leadRule }: Park): ParkTag[] {
  // An unnamed dog park already has "Dog park" as its title.
  return compact([isDogPark && name !== null && 'dog-park', isFenced && 'fenced', leadRule]);
}

export function createParkOption(park: Park, origin: Point, dogCount = 0): DestinationOption {
  return {
    id: park.id,
    kind: park.isDogPark ? 'dog-park' : 'park',
    destination: toParkDestination(park),
    distanceM: getParkDistanceM(park, origin),
    dogCount,
    parkTags: listParkTags(park),
  };
}

/** Takes the current name, distance and dog count from the same place in `options`, if it is there. */
export function createRecentOption(
  { destination, usedAt }: RecentDestination,
  origin: Point,
  options: DestinationOption[],
): DestinationOption {
  return {
    destination,
    distanceM: getDistanceM(origin, destination),
    dogCount: 0,
    ...options.find((option) => isSameDestination(option.destination, destination)),
    id: `recent-${usedAt}`,
    kind: 'recent',
    parkTags: [],
    usedAt,
  };
}

/** The parks that match `searchText`, by the same rules and in the same order as on the server. */
export function searchParks(parks: Park[], origin: Point, searchText: string): Park[] {
  return rankParks(parks.filter(createParkMatcher(searchText)), origin);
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
