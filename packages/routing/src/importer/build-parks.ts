import { normalizeSearchText } from '@crosspaws/domain/core/text-search';
import { groupBy, orderBy, partition } from 'es-toolkit';
import { areBoxesOverlapping, getBoundingBox, type Box } from '../geometry/box';
import { getPolygonAreaM2 } from '../geometry/polygon';
import type { Projection } from '../geometry/projection';
import { isPark } from '../osm/park-tags';
import type { OsmExtract } from '../osm/read-extract';
import { getFeatureName, isAccessDenied } from '../osm/tags';
import type { RegionPark } from '../region/region';
import { listFeatures, type MapFeature } from './features';

/** A smaller unnamed green is a verge or a flower bed, not a destination. */
const MIN_UNNAMED_PARK_AREA_M2 = 10_000;
/** The widest avenue that can separate two parts of one park. */
const MAX_PART_GAP_M = 100;

interface ParkPart extends RegionPark {
  areaM2: number;
  paddedBox: Box;
}

function toParkPart({ id, tags, center, polygon }: MapFeature): ParkPart {
  return {
    id,
    name: getFeatureName(tags),
    isDogPark: tags.leisure === 'dog_park',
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

function mergeParts(parts: ParkPart[]): RegionPark {
  const [{ id, name, isDogPark, center }] = orderBy(parts, ['areaM2'], ['desc']);
  const polygon = {
    outerRings: parts.flatMap((part) => part.polygon.outerRings),
    innerRings: parts.flatMap((part) => part.polygon.innerRings),
  };
  return { id, name, isDogPark, center, polygon };
}

/** The parks that are open to dogs. Adjacent features of the same name become one park. */
export function buildParks(extract: OsmExtract, projection: Projection): RegionPark[] {
  const parts = listFeatures(extract, projection, (tags) => isPark(tags) && !isAccessDenied(tags))
    .map(toParkPart)
    .filter(isDestination);
  return Object.values(groupBy(parts, getMergeKey)).flatMap(clusterAdjacentParts).map(mergeParts);
}
