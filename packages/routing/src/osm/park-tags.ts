import type { OsmTags } from './read-extract';
import { isOneOf } from './tags';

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
