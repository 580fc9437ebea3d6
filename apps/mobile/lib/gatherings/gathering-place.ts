import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { Destination } from '@crosspaws/domain/walking/destination';
import { i18n } from '../i18n/i18n';

export function formatPlaceName({
  placeName,
  parkId,
}: Pick<Gathering, 'placeName' | 'parkId'>): string {
  return placeName ?? i18n.t(parkId ? 'place.unnamedPark' : 'place.unnamed', { ns: 'events' });
}

export function toGatheringDestination(gathering: Gathering): Destination {
  return { ...toPoint(gathering), name: formatPlaceName(gathering), parkId: gathering.parkId };
}

/** Equal for gatherings at the same point, such as all of those in one park. */
export function getPlaceKey({ lat, lng }: Point): string {
  return `${lat},${lng}`;
}
