import { orderBy, sumBy } from 'es-toolkit';
import type { OsmNode } from '../osm/read-extract';
import type { Link } from './links';

/** A shorter component is a path that was mapped without its connection to the streets. */
const MIN_COMPONENT_LENGTH_M = 2000;

/** The indexes of the links that touch each node. */
export function groupLinksByNode(links: Link[]): Map<OsmNode, number[]> {
  const linkIndexesByNode = new Map<OsmNode, number[]>();
  for (const [linkIndex, { start, end }] of links.entries()) {
    for (const node of [start, end]) {
      linkIndexesByNode.set(node, [...(linkIndexesByNode.get(node) ?? []), linkIndex]);
    }
  }
  return linkIndexesByNode;
}

function listComponents(links: Link[]): Link[][] {
  const unvisitedNodes = groupLinksByNode(links);
  const components: Link[][] = [];
  for (const firstLinkIndexes of unvisitedNodes.values()) {
    // Iterating a set also visits the members added meanwhile, which makes it the queue.
    const linkIndexes = new Set(firstLinkIndexes);
    for (const linkIndex of linkIndexes) {
      for (const node of [links[linkIndex].start, links[linkIndex].end]) {
        unvisitedNodes.get(node)?.forEach((adjacentIndex) => linkIndexes.add(adjacentIndex));
        unvisitedNodes.delete(node);
      }
    }
    components.push([...linkIndexes].map((linkIndex) => links[linkIndex]));
  }
  return components;
}

/** The connected components that are long enough to route on, the longest first. */
export function listRoutableComponents(links: Link[]): Link[][] {
  const components = listComponents(links).map((componentLinks) => ({
    links: componentLinks,
    lengthM: sumBy(componentLinks, ({ lengthM }) => lengthM),
  }));
  return orderBy(components, ['lengthM'], ['desc'])
    .filter(({ lengthM }, rank) => rank === 0 || lengthM >= MIN_COMPONENT_LENGTH_M)
    .map((component) => component.links);
}
