import { getDistanceM, toPoint, type Point } from '@crosspaws/domain/geo/point';
import { sortBy } from 'es-toolkit/array/sortBy';
import { toPlaceDestination } from '../../lib/walking/destinations';
import { useSavedPlaces } from './use-saved-places';

const MAX_PIN_COUNT = 5;

/** Pins for the saved places nearest to `center`. */
export function useSavedPlacePins(center: Point) {
  const places = sortBy(useSavedPlaces().items, [(place) => getDistanceM(center, place)]);

  // The native map removes and re-adds a child whose index changes.
  return sortBy(places.slice(0, MAX_PIN_COUNT), ['id']).map((place) => ({
    id: place.id,
    point: toPoint(place),
    destination: toPlaceDestination(place),
  }));
}
