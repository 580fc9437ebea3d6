import { normalizeSearchText } from '@crosspaws/domain/core/text-search';
import { groupBy, orderBy, partition, sumBy, uniq } from 'es-toolkit';
import { areBoxesOverlapping, getBoundingBox, type Box } from '../geometry/box';
import { getPolygonAreaM2, listPolygonSides } from '../geometry/polygon';
import type { Projection } from '../geometry/projection';
import { getLeadRule, isOpenPark } from '../osm/park-tags';
import type { OsmExtract } from '../osm/read-extract';
import { listFeatureNames } from '../osm/tags';
import type { WalkingGraph } from '../region/graph';
import type { ParkAccess, RegionPark } from '../region/region';
import { listFeatures, type MapFeature } from './features';
import { findParkAccess, indexBarriers, isParkFenced } from './park-fences';

/** A smaller unnamed green is a verge or a flower bed, not a destination. */
const MIN_UNNAMED_PARK_AREA_M2 = 10_000;
/** The widest avenue that can separate two parts of one park. */
const MAX_PART_GAP_M = 100;

interface ParkPart extends RegionPark {
  paddedBox: Box;
}

function toParkPart(feature: MapFeature, access: ParkAccess | null): ParkPart {
  const { id, tags, center, polygon } = feature;
  const [name = null, ...otherNames] = listFeatureNames(tags);
  return {
    id,
    name,
    otherNames,
    isDogPark: tags.leisure === 'dog_park',
    isFenced: isParkFenced(feature, access),
    leadRule: getLeadRule(tags),
    access,
    center,
    polygon,
    areaM2: getPolygonAreaM2(polygon),
    paddedBox: getBoundingBox([center, ...polygon.outerRings.flat()], MAX_PART_GAP_M / 2),
  };
}

function isDestination({ name, isDogPark, areaM2 }: ParkPart): boolean {
  return name !== null || isDogPark || areaM2 >= MIN_UNNAMED_PARK_AREA_M2;
}

/** A dog park stays apart from the park around it, even under the same name. */
function getMergeKey({ name, isDogPark }: ParkPart): string {
  return `${isDogPark}/${normalizeSearchText(name ?? '')}`;
}

function clusterAdjacentParts(parts: ParkPart[]): ParkPart[][] {
  let clusters: ParkPart[][] = [];
  for (const part of parts) {
    const [adjacentClusters, otherClusters] = partition(clusters, (cluster) =>
      cluster.some(({ paddedBox }) => areBoxesOverlapping(paddedBox, part.paddedBox)),
    );
    clusters = [...otherClusters, [...adjacentClusters.flat(), part]];
  }
  return clusters;
}

function mergeAccess(parts: ParkPart[]): ParkAccess | null {
  if (parts.every(({ access }) => access === null)) return null;
  return {
    openSides: parts.flatMap(
      ({ access, polygon }) => access?.openSides ?? listPolygonSides(polygon),
    ),
    gates: parts.flatMap(({ access }) => access?.gates ?? []),
  };
}

function mergeParts(parts: ParkPart[]): RegionPark {
  const [{ id, name, isDogPark, leadRule, center }] = orderBy(parts, ['areaM2'], ['desc']);
  const areaParts = parts.filter(({ areaM2 }) => areaM2 > 0);
  return {
    id,
    name,
    otherNames: uniq(parts.flatMap((part) => part.otherNames)),
    isDogPark,
    isFenced: (areaParts.length > 0 ? areaParts : parts).every((part) => part.isFenced),
    leadRule,
    areaM2: Math.round(sumBy(parts, (part) => part.areaM2)),
    center,
    polygon: {
      outerRings: parts.flatMap((part) => part.polygon.outerRings),
      innerRings: parts.flatMap((part) => part.polygon.innerRings),
    },
    access: mergeAccess(parts),
  };
}

/** The parks that are open to dogs. Adjacent features of the same name become one park. */
export function buildParks(
  extract: OsmExtract,
  projection: Projection,
  graph: WalkingGraph,
): RegionPark[] {
  const barriers = indexBarriers(extract, projection);
  const parts = listFeatures(extract, projection, isOpenPark)
    .map((feature) => toParkPart(feature, findParkAccess(graph, barriers, feature)))
    .filter(isDestination);
  return Object.values(groupBy(parts, getMergeKey)).flatMap(clusterAdjacentParts).map(mergeParts);
}
