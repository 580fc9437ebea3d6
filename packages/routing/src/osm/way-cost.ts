import { getHighway, getSidewalk, isFastRoad, isMajorRoad, isPublicRoad } from './road-tags';
import { isGranted, isOneOf, type OsmTags } from './tags';

// No factor is under 1, so a straight line never overestimates a cost, which keeps A* exact.
const PARK_PATH_FACTOR = 1;
const PATH_FACTOR = 1.08;
const HIGHWAY_FACTORS: Partial<Record<string, number>> = {
  living_street: 1.08,
  residential: 1.1,
  service: 1.13,
  unclassified: 1.13,
  road: 1.13,
  cycleway: 1.15,
  tertiary: 1.16,
  steps: 1.2,
  secondary: 1.46,
  primary: 1.52,
  trunk: 1.8,
  motorway: 3,
};
const CAR_SERVICES = ['parking_aisle', 'drive-through'];
const CAR_SERVICE_FACTOR = 1.24;

const UNDERPASS_MULTIPLIER = 1.15;
const SEPARATE_SIDEWALK_MULTIPLIER = 1.5;
const NO_SIDEWALK_MULTIPLIERS = { minorRoad: 1.3, majorRoad: 3 };
const FAST_ROAD_MULTIPLIER = 1.5;

function getBaseFactor(tags: OsmTags, isInPark: boolean): number {
  if (isOneOf(tags.service, CAR_SERVICES)) return CAR_SERVICE_FACTOR;
  const isSharedCycleway = tags.highway === 'cycleway' && isGranted(tags.foot);
  const highwayFactor = isSharedCycleway ? undefined : HIGHWAY_FACTORS[getHighway(tags)];
  return highwayFactor ?? (isInPark ? PARK_PATH_FACTOR : PATH_FACTOR);
}

function getTrafficMultiplier(tags: OsmTags): number {
  if (!isPublicRoad(tags) || tags.highway === 'living_street') return 1;
  switch (getSidewalk(tags)) {
    case 'present':
      return 1;
    case 'separate':
      return SEPARATE_SIDEWALK_MULTIPLIER;
    case 'absent':
      return NO_SIDEWALK_MULTIPLIERS[isMajorRoad(tags) ? 'majorRoad' : 'minorRoad'];
    case 'unknown':
      return isFastRoad(tags) ? FAST_ROAD_MULTIPLIER : 1;
  }
}

/** The cost of one metre of a way, relative to a path in a park. */
export function getCostFactor(tags: OsmTags, isInPark: boolean): number {
  const tunnelMultiplier = tags.tunnel === 'yes' ? UNDERPASS_MULTIPLIER : 1;
  return getBaseFactor(tags, isInPark) * getTrafficMultiplier(tags) * tunnelMultiplier;
}
