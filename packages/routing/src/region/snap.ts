import { getBoundingBox } from '../geometry/box';
import type { Position } from '../geometry/projection';
import { locateOnSegment } from '../geometry/segment';
import {
  EDGE_LEVELS,
  getEdgeSegment,
  listEdgesInBox,
  type EdgeLocation,
  type WalkingGraph,
} from './graph';

export const MAX_SNAP_DISTANCE_M = 500;

export interface Snap extends EdgeLocation {
  distanceM: number;
}

function snapToEdge(graph: WalkingGraph, position: Position, edge: number): Snap {
  const { fraction, distanceM } = locateOnSegment(getEdgeSegment(graph, edge), position);
  return { edge, fraction, distanceM };
}

/** The nearest location within `MAX_SNAP_DISTANCE_M` on a surface edge that `isAccepted`. */
export function snapToGraph(
  graph: WalkingGraph,
  position: Position,
  isAccepted: (edge: number) => boolean = () => true,
): Snap | null {
  const isCandidate = (edge: number) =>
    graph.edgeLevels[edge] !== EDGE_LEVELS.tunnel && isAccepted(edge);
  const edges = graph.spatialIndex.neighbors(...position, 1, MAX_SNAP_DISTANCE_M, isCandidate);
  if (edges.length === 0) return null;

  // The index ranks bounding boxes, so its first edge only bounds the distance to the nearest one.
  let nearest = snapToEdge(graph, position, edges[0]);
  const searchBox = getBoundingBox([position], nearest.distanceM);
  for (const edge of listEdgesInBox(graph, searchBox).filter(isCandidate)) {
    const snap = snapToEdge(graph, position, edge);
    if (snap.distanceM < nearest.distanceM) nearest = snap;
  }
  return nearest.distanceM <= MAX_SNAP_DISTANCE_M ? nearest : null;
}
