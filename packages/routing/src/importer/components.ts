import { groupBy, orderBy, sumBy } from 'es-toolkit';
import type { Link, Network } from './links';

/** A shorter component is a path that was mapped without its connection to the streets. */
const MIN_COMPONENT_LENGTH_M = 2000;

/** Union-find with path halving. */
function listComponents({ nodeXs, links }: Network): Link[][] {
  const parents = new Uint32Array(nodeXs.length).map((_parent, node) => node);
  function findRoot(node: number): number {
    let root = node;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]];
      root = parents[root];
    }
    return root;
  }
  for (const { start, end } of links) parents[findRoot(end)] = findRoot(start);
  return Object.values(groupBy(links, ({ start }) => findRoot(start)));
}

/** The connected components that are long enough to route on, the longest first. */
export function listRoutableComponents(network: Network): Link[][] {
  const components = listComponents(network).map((links) => ({
    links,
    lengthM: sumBy(links, ({ lengthM }) => lengthM),
  }));
  return orderBy(components, ['lengthM'], ['desc'])
    .filter(({ lengthM }, rank) => rank === 0 || lengthM >= MIN_COMPONENT_LENGTH_M)
    .map(({ links }) => links);
}
