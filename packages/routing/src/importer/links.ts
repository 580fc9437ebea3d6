import { getDistanceM } from '@crosspaws/domain/geo/point';
import { listAreas } from '../osm/areas';
import type { OsmExtract, OsmNode, OsmTags } from '../osm/read-extract';
import { isClosedBarrier, isPedestrianArea, isWalkableWay } from '../osm/walking-access';
import { listAreaCrossings } from './area-crossings';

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

export function listWalkableLinks(extract: OsmExtract): Link[] {
  const ways = [...extract.ways.values()].filter(({ tags }) => isWalkableWay(tags));
  const wayLinks = ways.flatMap(({ nodeIds, tags }) => {
    const nodes = nodeIds.map((id) => extract.nodes.get(id));
    return linkNodes(nodes, tags);
  });

  const streets = ways.filter(({ tags }) => !isPedestrianArea(tags));
  const streetNodeIds = new Set(streets.flatMap(({ nodeIds }) => nodeIds));
  const areaLinks = listAreas(extract, isPedestrianArea).flatMap((area) => {
    // A closed way's ring is among `wayLinks`; a multipolygon's member ways have no tags.
    const rings = area.tags.type === 'multipolygon' ? [...area.outerRings, ...area.innerRings] : [];
    const lines = [...rings, ...listAreaCrossings(area, streetNodeIds)];
    return lines.flatMap((nodes) => linkNodes(nodes, area.tags));
  });
  return [...wayLinks, ...areaLinks];
}
