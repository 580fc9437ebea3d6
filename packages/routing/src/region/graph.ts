import type Flatbush from 'flatbush';
import type { Box } from '../geometry/box';
import type { Position } from '../geometry/projection';
import { interpolateSegment, type Segment } from '../geometry/segment';

export const EDGE_LEVELS = { tunnel: 0, ground: 1, bridge: 2 };
export const EDGE_CLASSES = {
  parkPath: 0,
  path: 1,
  residentialStreet: 2,
  minorRoad: 3,
  majorRoad: 4,
};

/** An undirected graph whose edges are straight. Nodes and edges are indexes into these arrays. */
export interface GraphArrays {
  nodeXs: Float64Array;
  nodeYs: Float64Array;
  /** The edges of node n are `adjacentEdges` from `adjacencyOffsets[n]` to `adjacencyOffsets[n + 1]`. */
  adjacencyOffsets: Uint32Array;
  adjacentEdges: Uint32Array;
  edgeStarts: Uint32Array;
  edgeEnds: Uint32Array;
  edgeLengthsM: Float32Array;
  /** What a path search minimises: at least the length, and more on a way that suits a dog less. */
  edgeCostsM: Float32Array;
  /** Values of `EDGE_CLASSES`. */
  edgeClasses: Uint8Array;
  /** Values of `EDGE_LEVELS`. */
  edgeLevels: Uint8Array;
  /** Connected components, numbered from the longest to the shortest. */
  edgeComponents: Uint32Array;
  /** Indexes into `streetNames`. */
  edgeNameIndexes: Uint32Array;
}

export interface WalkingGraph extends GraphArrays {
  streetNames: (string | null)[];
  spatialIndex: Flatbush;
}

export interface EdgeLocation {
  edge: number;
  /** 0 at the edge's start node and 1 at its end node. */
  fraction: number;
}

export function getNodePosition(graph: WalkingGraph, node: number): Position {
  return [graph.nodeXs[node], graph.nodeYs[node]];
}

/** The node at `fraction` 0 or 1 of `edge`. */
export function getEdgeNode(graph: WalkingGraph, edge: number, fraction: number): number {
  return fraction === 0 ? graph.edgeStarts[edge] : graph.edgeEnds[edge];
}

export function getOppositeNode(graph: WalkingGraph, edge: number, node: number): number {
  return graph.edgeStarts[edge] === node ? graph.edgeEnds[edge] : graph.edgeStarts[edge];
}

export function listNodeEdges(graph: WalkingGraph, node: number): number[] {
  const { adjacentEdges, adjacencyOffsets } = graph;
  return [...adjacentEdges.subarray(adjacencyOffsets[node], adjacencyOffsets[node + 1])];
}

export function getEdgeSegment(graph: WalkingGraph, edge: number): Segment {
  return {
    start: getNodePosition(graph, graph.edgeStarts[edge]),
    end: getNodePosition(graph, graph.edgeEnds[edge]),
  };
}

export function getEdgePosition(graph: WalkingGraph, { edge, fraction }: EdgeLocation): Position {
  return interpolateSegment(getEdgeSegment(graph, edge), fraction);
}

export function getStreetName(graph: WalkingGraph, edge: number): string | null {
  return graph.streetNames[graph.edgeNameIndexes[edge]];
}

/** The edges whose bounding boxes overlap `box`. */
export function listEdgesInBox(graph: WalkingGraph, box: Box): number[] {
  return graph.spatialIndex.search(box.minX, box.minY, box.maxX, box.maxY);
}
