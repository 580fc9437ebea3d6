import { round } from 'es-toolkit';
import { getInteriorPosition, type Polygon } from '../geometry/polygon';
import { projectPoint, type Position, type Projection } from '../geometry/projection';
import { listAreas, type OsmArea } from '../osm/areas';
import type { OsmExtract, OsmNode, OsmTags } from '../osm/read-extract';
import type { TagFilter } from '../osm/tags';

/** Centimetres. Rings are stored as JSON, where further digits only slow the load. */
const RING_DECIMAL_COUNT = 2;

/** A node or an area, projected. A node's polygon has no rings. */
export interface MapFeature {
  id: string;
  tags: OsmTags;
  center: Position;
  polygon: Polygon;
}

function projectRing(projection: Projection, ring: OsmNode[]): Position[] {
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

export function listFeatures(
  extract: OsmExtract,
  projection: Projection,
  isMatch: TagFilter,
): MapFeature[] {
  const areaFeatures = listAreas(extract, isMatch).map((area) => {
    const polygon = projectArea(projection, area);
    return { id: area.id, tags: area.tags, center: getInteriorPosition(polygon), polygon };
  });
  const nodeFeatures = [...extract.nodes.values()]
    .filter(({ tags }) => isMatch(tags))
    .map((node) => ({
      id: `node-${node.id}`,
      tags: node.tags,
      center: projectPoint(projection, node),
      polygon: { outerRings: [], innerRings: [] },
    }));
  return [...areaFeatures, ...nodeFeatures];
}
