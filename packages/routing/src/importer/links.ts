import { getDistanceM } from '@crosspaws/domain/geo/point';
import { listMultipolygons } from '../osm/areas';
import type { OsmExtract, OsmNode, OsmTags } from '../osm/read-extract';
import { isClosedBarrier, isWalkableWay } from '../osm/walking-access';

/** A walkable straight line. Two links are connected when they share a node object. */
export interface Link {
  start: OsmNode;
  end: OsmNode;
  lengthM: number;
  tags: OsmTags;
}

/** Each link gets its own copy of a closed barrier, so a route can reach it but not pass it. */
function disconnectBarrier(node: OsmNode): OsmNode {
  return isClosedBarrier(node.tags) ? { ...node } : node;
}

/** Leaves a gap at a missing node, since the way's course there is unknown. */
function linkNodes(nodes: (OsmNode | undefined)[], tags: OsmTags): Link[] {
  return nodes.slice(1).flatMap((end, index) => {
    const start = nodes[index];
    if (!start || !end || start === end) return [];
    const lengthM = getDistanceM(start, end);
    return { start: disconnectBarrier(start), end: disconnectBarrier(end), lengthM, tags };
  });
}

/**
 * A pedestrian area is walked along its rings: a straight line across it could meet a fountain or
 * a change of level that the data omits.
 */
export function listWalkableLinks(extract: OsmExtract): Link[] {
  const ways = [...extract.ways.values()].filter(({ tags }) => isWalkableWay(tags));
  const wayLinks = ways.flatMap(({ nodeIds, tags }) => {
    const nodes = nodeIds.map((id) => extract.nodes.get(id));
    return linkNodes(nodes, tags);
  });
  const ringLinks = listMultipolygons(extract, isWalkableWay).flatMap((area) =>
    [...area.outerRings, ...area.innerRings].flatMap((ring) => linkNodes(ring, area.tags)),
  );
  return [...wayLinks, ...ringLinks];
}
