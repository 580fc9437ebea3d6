import { AVOIDANCE_RADIUS_M, MAX_ROUTE_DISTANCE_M } from '@crosspaws/domain/walking/route';
import { sumBy } from 'es-toolkit';
import { getBoundingBox } from '../geometry/box';
import type { Position } from '../geometry/projection';
import { getPlanarDistanceM, locateOnSegment, type Segment } from '../geometry/segment';
import { listEdgesInBox, type WalkingGraph } from '../region/graph';
import type { Endpoints } from './endpoints';
import { getPathLengthM, getStepSegment, type Path } from './path';
import { findPath, type StepPenalty } from './path-search';

/** A detour may add the length of the shortest path, or this much when that is less. */
const MIN_DETOUR_BUDGET_M = 1500;
/** Each attempt values one avoided point at this share of the budget. */
const PENALTY_BUDGET_SHARES = [1, 1 / 2, 1 / 4, 1 / 8, 1 / 16];
/** A path that must enter a point's radius, or starts inside it, still pays for going closer. */
const INNER_RADII_M = [140, 100, 60, 30];
const MAX_INNER_PENALTY_M = 300;

function groupPositionsByEdge(graph: WalkingGraph, positions: Position[]): Map<number, Position[]> {
  const positionsByEdge = new Map<number, Position[]>();
  for (const position of positions) {
    for (const edge of listEdgesInBox(graph, getBoundingBox([position], AVOIDANCE_RADIUS_M))) {
      const edgePositions = positionsByEdge.get(edge) ?? [];
      edgePositions.push(position);
      positionsByEdge.set(edge, edgePositions);
    }
  }
  return positionsByEdge;
}

/** Charges for each circle around `center` that `segment` enters. Leaving a circle is free. */
function getEntryPenaltyM(segment: Segment, center: Position, outerPenaltyM: number): number {
  const startDistanceM = getPlanarDistanceM(segment.start, center);
  const minDistanceM = locateOnSegment(segment, center).distanceM;
  const innerPenaltyM = Math.min(MAX_INNER_PENALTY_M, outerPenaltyM / INNER_RADII_M.length);
  const isEntered = (radiusM: number) => minDistanceM < radiusM && radiusM <= startDistanceM;
  const innerEntryCount = INNER_RADII_M.filter(isEntered).length;
  return (isEntered(AVOIDANCE_RADIUS_M) ? outerPenaltyM : 0) + innerEntryCount * innerPenaltyM;
}

function createPenalty(
  graph: WalkingGraph,
  positionsByEdge: Map<number, Position[]>,
  outerPenaltyM: number,
): StepPenalty {
  return (step) => {
    const positions = positionsByEdge.get(step.edge);
    if (!positions) return 0;
    const segment = getStepSegment(graph, step);
    return sumBy(positions, (position) => getEntryPenaltyM(segment, position, outerPenaltyM));
  };
}

/**
 * A path that keeps `AVOIDANCE_RADIUS_M` from `avoidedPositions` where the budget allows. Lowers
 * the penalty until the path fits the budget, and returns `shortestPath` when none does.
 */
export function findDetour(
  graph: WalkingGraph,
  endpoints: Endpoints,
  shortestPath: Path,
  avoidedPositions: Position[],
): Path {
  if (avoidedPositions.length === 0) return shortestPath;
  const shortestLengthM = getPathLengthM(graph, shortestPath);
  const budgetM = Math.max(MIN_DETOUR_BUDGET_M, shortestLengthM);
  const maxLengthM = Math.min(MAX_ROUTE_DISTANCE_M, shortestLengthM + budgetM);
  const positionsByEdge = groupPositionsByEdge(graph, avoidedPositions);

  for (const share of PENALTY_BUDGET_SHARES) {
    const path = findPath(graph, endpoints, createPenalty(graph, positionsByEdge, budgetM * share));
    if (getPathLengthM(graph, path) <= maxLengthM) return path;
  }
  return shortestPath;
}
