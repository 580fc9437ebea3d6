import type { OsmTags } from './read-extract';
import { isAccessDenied, isOneOf } from './tags';

const WALKABLE_HIGHWAYS = [
  'bridleway',
  'corridor',
  'crossing',
  'cycleway',
  'elevator',
  'footway',
  'living_street',
  'path',
  'pedestrian',
  'platform',
  'primary',
  'primary_link',
  'residential',
  'road',
  'secondary',
  'secondary_link',
  'service',
  'steps',
  'tertiary',
  'tertiary_link',
  'track',
  'trunk',
  'trunk_link',
  'unclassified',
];
/** These often keep the `foot` tag of the way that they were or will be. */
const UNBUILT_HIGHWAYS = ['abandoned', 'construction', 'no', 'planned', 'proposed', 'razed'];
const CLIMBING_SAC_SCALES = [
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
];
const GRANTED_ACCESS_VALUES = ['yes', 'designated', 'official', 'permissive', 'destination'];
const SOLID_BARRIERS = ['fence', 'hedge', 'retaining_wall', 'wall'];

export function isWalkableWay(tags: OsmTags): boolean {
  const { highway, foot, motorroad } = tags;
  if (highway === undefined || UNBUILT_HIGHWAYS.includes(highway)) return false;
  if (isAccessDenied(tags) || isOneOf(tags.sac_scale, CLIMBING_SAC_SCALES)) return false;
  if (isOneOf(foot, GRANTED_ACCESS_VALUES)) return true;
  return WALKABLE_HIGHWAYS.includes(highway) && motorroad !== 'yes';
}

/** A gate is open and a wall is closed, unless their tags say otherwise. */
export function isClosedBarrier(tags: OsmTags): boolean {
  const { barrier, foot, access, locked } = tags;
  if (barrier === undefined) return false;
  if (isAccessDenied(tags)) return true;
  // A gate that is locked against vehicles carries `foot=yes` when pedestrians can pass it.
  if (isOneOf(foot, GRANTED_ACCESS_VALUES)) return false;
  if (locked === 'yes') return true;
  return SOLID_BARRIERS.includes(barrier) && !isOneOf(access, GRANTED_ACCESS_VALUES);
}
