import type { Point } from '@crosspaws/domain/geo/point';
import { round } from 'es-toolkit';
import { getInteriorPosition, type Polygon } from '../geometry/polygon';
import { projectPoint, type Position, type Projection } from '../geometry/projection';
import { listAreas, type OsmArea } from '../osm/areas';
import type { OsmExtract } from '../osm/read-extract';
import type { OsmTags, TagFilter } from '../osm/tags';

/** Centimetres. Rings are stored as JSON, where further digits only slow the load. */
const RING_DECIMAL_COUNT = 2;

/** A node or an area, projected. A node's polygon has no rings. */
export interface MapFeature {
  id: string;
  tags: OsmTags;
  center: Position;
  polygon: Polygon;
  isClipped: boolean;
}

function projectRing(projection: Projection, ring: Point[]): Position[] {
  return ring
    .map((node) => projectPoint(projection, node))
    .map(([x, y]) => [round(x, RING_DECIMAL_COUNT), round(y, RING_DECIMAL_COUNT)]);
}

function projectArea(projection: Projection, { outerRings, innerRings }: OsmArea): Polygon {
  return {
    outerRings: outerRings.map((ring) => projectRing(projection, ring)),
    innerRings: innerRings.map((ring) => projectRing(projection, ring)),
  };
}

export function listAreaFeatures(
  extract: OsmExtract,
  projection: Projection,
  isMatch: TagFilter,
): MapFeature[] {
  return listAreas(extract, isMatch).map((area) => {
    const { id, tags, isClipped } = area;
    const polygon = projectArea(projection, area);
    return { id, tags, center: getInteriorPosition(polygon), polygon, isClipped };
  });
}

export function listFeatures(
  extract: OsmExtract,
  projection: Projection,
  isMatch: TagFilter,
): MapFeature[] {
  const nodeFeatures = extract.nodes
    .filter(({ tags }) => isMatch(tags))
    .map((node) => ({
      id: `node-${node.id}`,
      tags: node.tags,
      center: projectPoint(projection, node),
      polygon: { outerRings: [], innerRings: [] },
      isClipped: false,
    }));
  return [...listAreaFeatures(extract, projection, isMatch), ...nodeFeatures];
}
