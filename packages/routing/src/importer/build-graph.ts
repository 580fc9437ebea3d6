import Flatbush from 'flatbush';
import { getBoundingBox } from '../geometry/box';
import { getHighway, isMajorRoad } from '../osm/road-tags';
import { isTagSet } from '../osm/tags';
import { isPath } from '../osm/walking-access';
import { getCostFactor } from '../osm/way-cost';
import { EDGE_CLASSES, EDGE_LEVELS, type WalkingGraph } from '../region/graph';
import { listRoutableComponents } from './components';
import type { Link, Network } from './links';
import { buildNameTable, nameSidewalks } from './street-names';

function getEdgeLevel({ tags }: Link): number {
  if (isTagSet(tags.tunnel)) return EDGE_LEVELS.tunnel;
  return isTagSet(tags.bridge) ? EDGE_LEVELS.bridge : EDGE_LEVELS.ground;
}

function getEdgeClass({ tags, isParkPath }: Link): number {
  if (isPath(tags)) return isParkPath ? EDGE_CLASSES.parkPath : EDGE_CLASSES.path;
  if (isMajorRoad(tags)) return EDGE_CLASSES.majorRoad;
  const isResidential = ['residential', 'living_street'].includes(getHighway(tags));
  return isResidential ? EDGE_CLASSES.residentialStreet : EDGE_CLASSES.minorRoad;
}

/** Numbers the nodes of `links` from 0, which drops those of the components that are too short. */
function buildNodes(network: Network, links: Link[]) {
  const networkNodes: number[] = [];
  const graphNodes = new Int32Array(network.nodeXs.length).fill(-1);
  for (const { start, end } of links) {
    for (const node of [start, end]) {
      if (graphNodes[node] === -1) graphNodes[node] = networkNodes.push(node) - 1;
    }
  }
  return {
    nodeXs: new Float64Array(networkNodes.map((node) => network.nodeXs[node])),
    nodeYs: new Float64Array(networkNodes.map((node) => network.nodeYs[node])),
    edgeStarts: Uint32Array.from(links, ({ start }) => graphNodes[start]),
    edgeEnds: Uint32Array.from(links, ({ end }) => graphNodes[end]),
  };
}

type GraphNodes = ReturnType<typeof buildNodes>;

export function buildAdjacency(
  nodeCount: number,
  { edgeStarts, edgeEnds }: Pick<GraphNodes, 'edgeStarts' | 'edgeEnds'>,
) {
  const adjacencyOffsets = new Uint32Array(nodeCount + 1);
  for (const edgeNodes of [edgeStarts, edgeEnds]) {
    for (const node of edgeNodes) adjacencyOffsets[node + 1] += 1;
  }
  for (let node = 0; node < nodeCount; node++) adjacencyOffsets[node + 1] += adjacencyOffsets[node];

  const adjacentEdges = new Uint32Array(edgeStarts.length * 2);
  const nextOffsets = adjacencyOffsets.slice();
  for (const edgeNodes of [edgeStarts, edgeEnds]) {
    edgeNodes.forEach((node, edge) => (adjacentEdges[nextOffsets[node]++] = edge));
  }
  return { adjacencyOffsets, adjacentEdges };
}

function buildSpatialIndex({ nodeXs, nodeYs, edgeStarts, edgeEnds }: GraphNodes): Flatbush {
  // Whole metres, rounded outwards, halve the size of the index.
  const spatialIndex = new Flatbush(edgeStarts.length, undefined, Int32Array);
  edgeStarts.forEach((start, edge) => {
    const { minX, minY, maxX, maxY } = getBoundingBox(
      [start, edgeEnds[edge]].map((node) => [nodeXs[node], nodeYs[node]]),
    );
    spatialIndex.add(Math.floor(minX), Math.floor(minY), Math.ceil(maxX), Math.ceil(maxY));
  });
  spatialIndex.finish();
  return spatialIndex;
}

/** `network` has at least one link. */
export function buildGraph(network: Network): WalkingGraph {
  const components = listRoutableComponents(network);
  const links = components.flat();
  const componentIndexes = components.flatMap((component, index) => component.map(() => index));
  const nodes = buildNodes(network, links);
  const graph = {
    ...nodes,
    ...buildAdjacency(nodes.nodeXs.length, nodes),
    ...buildNameTable(links),
    edgeLengthsM: Float32Array.from(links, ({ lengthM }) => lengthM),
    edgeCostsM: Float32Array.from(
      links,
      ({ lengthM, tags, isParkPath }) => lengthM * getCostFactor(tags, isParkPath),
    ),
    edgeClasses: Uint8Array.from(links, getEdgeClass),
    edgeLevels: Uint8Array.from(links, getEdgeLevel),
    edgeComponents: new Uint32Array(componentIndexes),
    spatialIndex: buildSpatialIndex(nodes),
  };
  return { ...graph, edgeNameIndexes: nameSidewalks(graph, links) };
}
