import type { Park } from '@crosspaws/domain/walking/route';
import { isAccessDenied, isOneOf, type OsmTags } from './tags';
import { isClosedArea } from './walking-access';

const PARK_LEISURE_VALUES = [
  'common',
  'dog_park',
  'garden',
  'nature_reserve',
  'park',
  'recreation_ground',
];
const PARK_LANDUSE_VALUES = ['recreation_ground', 'village_green'];
/** Sports grounds often carry `landuse=recreation_ground` too. */
const SPORT_LEISURE_VALUES = ['golf_course', 'pitch', 'sports_centre', 'stadium', 'track'];

export function isPark({ leisure, landuse }: OsmTags): boolean {
  if (isOneOf(leisure, SPORT_LEISURE_VALUES)) return false;
  return isOneOf(leisure, PARK_LEISURE_VALUES) || isOneOf(landuse, PARK_LANDUSE_VALUES);
}

export function isOpenPark(tags: OsmTags): boolean {
  // A dog park that charges a fee remains a destination.
  if (tags.leisure === 'dog_park') return !isAccessDenied(tags);
  return isPark(tags) && !isClosedArea(tags);
}

/** Null unless it is mapped: the rule for an untagged park differs from town to town. */
export function getLeadRule({ dog, leash }: OsmTags): Park['leadRule'] {
  if (isOneOf(dog, ['leashed', 'on_leash']) || isOneOf(leash, ['yes', 'required']))
    return 'on-lead';
  return isOneOf(dog, ['unleashed', 'off_leash']) || leash === 'no' ? 'off-lead' : null;
}
