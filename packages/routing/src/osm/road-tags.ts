import { isOneOf, type OsmTags } from './tags';

const MAJOR_ROAD_HIGHWAYS = ['motorway', 'trunk', 'primary', 'secondary'];
const MINOR_ROAD_HIGHWAYS = ['tertiary', 'unclassified', 'road', 'residential', 'living_street'];
const SIDEWALK_KEYS = ['sidewalk', 'sidewalk:both', 'sidewalk:left', 'sidewalk:right'];
const MIN_FAST_ROAD_SPEED_KM_PER_H = 70;
const KM_PER_MILE = 1.609;

/** The `highway` value, with a slip road counted as the road that it serves. */
export function getHighway({ highway = '' }: OsmTags): string {
  return highway.replace(/_link$/, '');
}

export function isMajorRoad(tags: OsmTags): boolean {
  return MAJOR_ROAD_HIGHWAYS.includes(getHighway(tags));
}

/** A road for general motor traffic, which a service road or a track is not. */
export function isPublicRoad(tags: OsmTags): boolean {
  return isMajorRoad(tags) || MINOR_ROAD_HIGHWAYS.includes(getHighway(tags));
}

export function isFastRoad({ maxspeed = '' }: OsmTags): boolean {
  const speedKmPerH = parseFloat(maxspeed) * (maxspeed.includes('mph') ? KM_PER_MILE : 1);
  return speedKmPerH >= MIN_FAST_ROAD_SPEED_KM_PER_H;
}

/** A `separate` sidewalk is mapped as a way of its own. */
export function getSidewalk(tags: OsmTags): 'present' | 'separate' | 'absent' | 'unknown' {
  const hasValue = (keys: string[], values: string[]) =>
    keys.some((key) => isOneOf(tags[key], values));
  if (hasValue(SIDEWALK_KEYS, ['yes', 'both', 'left', 'right'])) return 'present';
  if (hasValue(SIDEWALK_KEYS, ['separate'])) return 'separate';
  const isAbsent = ['left', 'right'].every((side) =>
    hasValue(['sidewalk', 'sidewalk:both', `sidewalk:${side}`], ['no', 'none']),
  );
  return isAbsent ? 'absent' : 'unknown';
}
