import Flatbush from 'flatbush';
import { getBoundingBox } from '../geometry/box';
import { projectPoint, type Projection } from '../geometry/projection';
import { getFeatureName, isTagSet } from '../osm/tags';
import { getCostFactor } from '../osm/way-cost';
import { EDGE_LEVELS, type WalkingGraph } from '../region/graph';
import { groupLinksByNode } from './components';
import type { Link } from './links';

function getEdgeLevel({ tags }: Link): number {
  const isIndoor = isTagSet(tags.indoor) || tags.highway === 'corridor';
  if (isTagSet(tags.tunnel) || isIndoor) return EDGE_LEVELS.tunnel;
  return isTagSet(tags.bridge) ? EDGE_LEVELS.bridge : EDGE_LEVELS.ground;
}

function buildTopology(links: Link[], projection: Projection) {
  const edgesByOsmNode = groupLinksByNode(links);
  const nodeXs = new Float64Array(edgesByOsmNode.size);
  const nodeYs = new Float64Array(edgesByOsmNode.size);
  const adjacencyOffsets = new Uint32Array(edgesByOsmNode.size + 1);
  const adjacentEdges = new Uint32Array(links.length * 2);
  const edgeStarts = new Uint32Array(links.length);
  const edgeEnds = new Uint32Array(links.length);

  [...edgesByOsmNode].forEach(([osmNode, edges], node) => {
    [nodeXs[node], nodeYs[node]] = projectPoint(projection, osmNode);
    adjacentEdges.set(edges, adjacencyOffsets[node]);
    adjacencyOffsets[node + 1] = adjacencyOffsets[node] + edges.length;
    for (const edge of edges) {
      const edgeNodes = links[edge].start === osmNode ? edgeStarts : edgeEnds;
      edgeNodes[edge] = node;
    }
  });
  return { nodeXs, nodeYs, adjacencyOffsets, adjacentEdges, edgeStarts, edgeEnds };
}

function buildNameTable(links: Link[]) {
  const indexByName = new Map<string | null, number>();
  const edgeNameIndexes = Uint32Array.from(links, ({ tags }) => {
    const name = getFeatureName(tags);
    const nameIndex = indexByName.get(name) ?? indexByName.size;
    indexByName.set(name, nameIndex);
    return nameIndex;
  });
  return { edgeNameIndexes, streetNames: [...indexByName.keys()] };
}

function buildSpatialIndex(links: Link[], projection: Projection): Flatbush {
  // Whole metres, rounded outwards, halve the size of the index.
  const spatialIndex = new Flatbush(links.length, undefined, Int32Array);
  for (const { start, end } of links) {
    const positions = [projectPoint(projection, start), projectPoint(projection, end)];
    const { minX, minY, maxX, maxY } = getBoundingBox(positions);
    spatialIndex.add(Math.floor(minX), Math.floor(minY), Math.ceil(maxX), Math.ceil(maxY));
  }
  spatialIndex.finish();
  return spatialIndex;
}

export function buildGraph(components: Link[][], projection: Projection): WalkingGraph {
  const links = components.flat();
  const componentIndexes = components.flatMap((component, index) => component.map(() => index));
  return {
    ...buildTopology(links, projection),
    ...buildNameTable(links),
    edgeLengthsM: Float32Array.from(links, ({ lengthM }) => lengthM),
    edgeCostsM: Float32Array.from(links, ({ lengthM, tags }) => lengthM * getCostFactor(tags)),
    edgeLevels: Uint8Array.from(links, getEdgeLevel),
    edgeComponents: Uint32Array.from(componentIndexes),
    spatialIndex: buildSpatialIndex(links, projection),
  };
}
