import { getHighway, getSidewalk, isFastRoad, isMajorRoad, isPublicRoad } from './road-tags';
import {
  hasDogPermission,
  hasEntryFee,
  isAccessDenied,
  isGranted,
  isOneOf,
  isTagSet,
  type OsmTags,
} from './tags';

const PATH_HIGHWAYS = [
  'bridleway',
  'crossing',
  'cycleway',
  'elevator',
  'footway',
  'path',
  'pedestrian',
  'platform',
  'steps',
  'track',
];
/** Closed whatever their `foot` tag says: an unbuilt way keeps that of the way that it was. */
const CLOSED_HIGHWAYS = [
  'abandoned',
  'construction',
  'corridor',
  'disused',
  'ladder',
  'no',
  'planned',
  'proposed',
  'raceway',
  'razed',
  'via_ferrata',
];
const CLIMBING_SAC_SCALES = [
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
];
const FENCE_BARRIERS = ['city_wall', 'fence', 'hedge', 'retaining_wall', 'wall', 'wire_fence'];
/** A pedestrian passes these, and a dog does not. */
const DOG_PROOF_BARRIERS = ['full-height_turnstile', 'stile', 'turnstile'];
const GROUNDS_KEYS = [
  'amenity',
  'boundary',
  'historic',
  'landuse',
  'leisure',
  'natural',
  'tourism',
];

export function isPath({ highway }: OsmTags): boolean {
  return isOneOf(highway, PATH_HIGHWAYS);
}

function isRoadTunnel(tags: OsmTags): boolean {
  if (isPath(tags)) return false;
  if (tags.tunnel === 'building_passage') return isMajorRoad(tags);
  return isTagSet(tags.tunnel) || tags.location === 'underground';
}

/** A road on which a walker would share a lane with fast traffic, or a tunnel with any traffic. */
function isDangerousRoad(tags: OsmTags): boolean {
  if (isPath(tags)) return false;
  const sidewalk = getSidewalk(tags);
  const hasFootway =
    sidewalk === 'present' ||
    (sidewalk === 'unknown' && isGranted(tags.foot) && !isMajorRoad(tags));
  if (isRoadTunnel(tags)) return !hasFootway;
  const isHighSpeed = ['motorway', 'trunk'].includes(getHighway(tags)) || isFastRoad(tags);
  return isHighSpeed && sidewalk === 'absent';
}

function isUnfitForDogs(tags: OsmTags): boolean {
  return (
    [tags.indoor, tags.conveying, tags.escalator, tags.ladder].some(isTagSet) ||
    tags.location === 'indoor' ||
    isOneOf(tags.sac_scale, CLIMBING_SAC_SCALES) ||
    isDangerousRoad(tags)
  );
}

export function isWalkableWay(tags: OsmTags): boolean {
  const { highway, foot, motorroad, toll } = tags;
  if (highway === undefined || CLOSED_HIGHWAYS.includes(highway)) return false;
  if (isAccessDenied(tags) || isUnfitForDogs(tags)) return false;
  // A road's toll is for its vehicles.
  if (hasEntryFee(tags) || (isPath(tags) && isTagSet(toll))) return false;
  if (isGranted(foot)) return true;
  if (getHighway(tags) === 'motorway' || motorroad === 'yes') return false;
  return isPath(tags) || isPublicRoad(tags) || highway === 'service';
}

export function isFence({ barrier }: OsmTags): boolean {
  return isOneOf(barrier, FENCE_BARRIERS);
}

export function isBarrierOrEntrance({ barrier, entrance }: OsmTags): boolean {
  return barrier !== undefined || entrance !== undefined;
}

/** A gate or an entrance is open and a wall is closed, unless their tags say otherwise. */
export function isClosedBarrier(tags: OsmTags): boolean {
  const { barrier, entrance, foot, access, locked } = tags;
  if (!isBarrierOrEntrance(tags)) return false;
  if (isAccessDenied(tags) || hasEntryFee(tags)) return true;
  if (isOneOf(barrier, DOG_PROOF_BARRIERS)) return !hasDogPermission(tags);
  // A gate that is locked against vehicles carries `foot=yes` when pedestrians can pass it.
  if (isGranted(foot)) return false;
  if (locked === 'yes' || entrance === 'emergency') return true;
  return isFence(tags) && !isGranted(access);
}

/** Grounds that a walker with a dog cannot enter freely. Their paths seldom repeat the tags. */
export function isClosedArea(tags: OsmTags): boolean {
  // The `access` and `fee` of a car park are for its vehicles.
  if (tags.amenity?.includes('parking')) return false;
  if (!GROUNDS_KEYS.some((key) => key in tags)) return false;
  const isClosedByDefault =
    tags.landuse === 'military' || isOneOf(tags.tourism, ['theme_park', 'zoo']);
  return (
    isAccessDenied(tags) || hasEntryFee(tags) || (isClosedByDefault && !hasDogPermission(tags))
  );
}

/** Whether a walkable way stays open inside a closed area. */
export function hasRightOfWay(wayTags: OsmTags, areaTags: OsmTags): boolean {
  const isStreet = isPublicRoad(wayTags) || isOneOf(wayTags.footway, ['sidewalk', 'crossing']);
  if (isStreet || hasDogPermission(wayTags)) return true;
  return (
    !isAccessDenied({ dog: areaTags.dog }) &&
    isGranted(wayTags.foot ?? wayTags.access) &&
    !hasEntryFee(areaTags)
  );
}
