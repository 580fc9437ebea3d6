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

/** The nearest location within `MAX_SNAP_DISTANCE_M` on an edge that `isCandidate`. */
export function findNearestLocation(
  graph: WalkingGraph,
  position: Position,
  isCandidate: (edge: number) => boolean,
): Snap | null {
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

/** Like `findNearestLocation`, for someone who stands at `position` and so is not in a tunnel. */
export function snapToGraph(
  graph: WalkingGraph,
  position: Position,
  isAccepted: (edge: number) => boolean = () => true,
): Snap | null {
  return findNearestLocation(
    graph,
    position,
    (edge) => graph.edgeLevels[edge] !== EDGE_LEVELS.tunnel && isAccepted(edge),
  );
}
