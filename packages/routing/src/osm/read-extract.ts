import type { OsmNode, OsmRelation, OsmWay } from './elements';
import { scanPbfFile } from './pbf-file';
import { createPointTable, setPoint, type PointTable } from './point-table';
import type { TagFilter } from './tags';

/** The elements that a filter matched, with the member ways of its relations. */
export interface OsmExtract {
  nodes: OsmNode[];
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
  /** The coordinates of the nodes of `ways`. */
  points: PointTable;
}

/**
 * Keeps only what `isMatch` accepts, which omits most of a city. Takes three passes: relations say
 * which ways are needed and ways which nodes, but a file lists them in the opposite order.
 */
export async function readExtract(path: string, isMatch: TagFilter): Promise<OsmExtract> {
  const relations: OsmRelation[] = [];
  await scanPbfFile(path, {
    visitRelation(relation) {
      if (isMatch(relation.tags)) relations.push(relation);
    },
  });

  const members = relations.flatMap((relation) => relation.members);
  const memberWayIds = new Set(members.filter(({ type }) => type === 'way').map(({ ref }) => ref));
  const ways = new Map<number, OsmWay>();
  await scanPbfFile(path, {
    visitWay(way) {
      if (memberWayIds.has(way.id) || isMatch(way.tags)) ways.set(way.id, way);
    },
  });

  const points = createPointTable([...ways.values()].map(({ nodeIds }) => nodeIds));
  const nodes: OsmNode[] = [];
  await scanPbfFile(path, {
    visitNode(node) {
      setPoint(points, node.id, node);
      if (isMatch(node.tags)) nodes.push(node);
    },
  });

  return { nodes, ways, relations, points };
}
