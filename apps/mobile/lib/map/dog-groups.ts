import { getDistanceM, toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { hasWarningTemperament } from '@crosspaws/domain/walking/avoidance';
import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import Supercluster from 'supercluster';
import { toPosition } from '../../services/map/map-geometry';
import type { MapViewport } from '../../services/map/map-service';

/** Mapbox slows down above about 100 marker views; the remainder is left for the other pins. */
export const MAX_MARKER_COUNT = 60;
const MAX_PRIORITY_OWNER_COUNT = 30;
const CLOSEST_DOG_COUNT = 2;
const CLUSTER_RADIUS_PT = 96;
const MAX_CLUSTER_ZOOM = 17;

/** One owner's dogs, or a cluster of several owners' dogs. Dogs with a warning come first. */
export interface DogGroup {
  id: string;
  point: Point;
  dogs: ActiveDog[];
  isCluster: boolean;
}

export interface GroupingOptions {
  viewport: MapViewport;
  /** The dogs closest to it are never clustered. */
  position: Point;
  /** Never clustered; most important first. */
  priorityDogs: ActiveDog[];
}

function createGroup(dogs: ActiveDog[], point: Point, isCluster: boolean): DogGroup {
  const orderedDogs = partition(dogs, hasWarningTemperament).flat();
  return { id: dogs[0].ownerId, point: toPoint(point), dogs: orderedDogs, isCluster };
}

function listPriorityOwnerIds(
  dogs: ActiveDog[],
  { position, priorityDogs }: GroupingOptions,
): string[] {
  const closestDogs = sortBy(dogs, [(dog) => getDistanceM(position, dog)]).filter(
    (dog, index) => index < CLOSEST_DOG_COUNT || getDistanceM(position, dog) <= PROXIMITY_RADIUS_M,
  );
  return [priorityDogs, closestDogs].flatMap((rankedDogs) =>
    uniq(rankedDogs.map(({ ownerId }) => ownerId)).slice(0, MAX_PRIORITY_OWNER_COUNT),
  );
}

function clusterGroups(groups: DogGroup[], zoom: number): DogGroup[] {
  if (zoom > MAX_CLUSTER_ZOOM || groups.length === 0) return groups;
  // Supercluster has integer zooms only, so the radius absorbs the fraction.
  const integerZoom = Math.max(0, Math.floor(zoom));
  const radius = CLUSTER_RADIUS_PT / 2 ** (zoom - integerZoom);
  const index = new Supercluster<{ group: DogGroup }, object>({
    radius,
    minZoom: integerZoom,
    maxZoom: integerZoom,
  });
  index.load(
    groups.map((group) => ({
      type: 'Feature',
      properties: { group },
      geometry: { type: 'Point', coordinates: toPosition(group.point) },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], integerZoom).map(({ properties, geometry }) => {
    if ('group' in properties) return properties.group;
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    const dogs = leaves.flatMap((leaf) => leaf.properties.group.dogs);
    const [lng, lat] = geometry.coordinates;
    return createGroup(dogs, { lat, lng }, true);
  });
}

/** One group per marker. Over the limit, those furthest from the viewport's centre are omitted. */
export function groupDogs(dogs: ActiveDog[], options: GroupingOptions): DogGroup[] {
  const { center, zoom } = options.viewport;
  const dogsByOwner = Object.values(groupBy(dogs, ({ ownerId }) => ownerId));
  const ownerGroups = dogsByOwner.map((ownerDogs) => createGroup(ownerDogs, ownerDogs[0], false));
  const priorityIds = listPriorityOwnerIds(dogs, options);
  const [priorityGroups, otherGroups] = partition(ownerGroups, ({ id }) =>
    priorityIds.includes(id),
  );

  const clusters = sortBy(clusterGroups(otherGroups, zoom), [
    ({ point }) => getDistanceM(center, point),
  ]);
  return [...priorityGroups, ...clusters].slice(0, MAX_MARKER_COUNT);
}
