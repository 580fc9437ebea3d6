import { CallableError } from '@crosspaws/domain/core/errors';
import { MAX_ROUTE_DISTANCE_M } from '@crosspaws/domain/walking/route';
import type { Position } from '../geometry/projection';
import type { WalkingGraph } from '../region/graph';
import { findNearestLocation } from '../region/snap';
import type { Endpoints } from '../router/endpoints';
import { getPathEnd, getPathLengthM, type Path } from '../router/path';
import { findPath } from '../router/path-search';
import { removeSpurs } from './path-shape';

/** A via point at a junction can snap just inside a side street. */
const MAX_SNAP_SPUR_M = 2;

function listViaLegs(graph: WalkingGraph, endpoints: Endpoints, viaPositions: Position[]): Path[] {
  const component = graph.edgeComponents[endpoints.source.edge];
  const viaTargets = viaPositions.map((position) => {
    const via = findNearestLocation(
      graph,
      position,
      (edge) => graph.edgeComponents[edge] === component,
    );
    if (!via) throw new CallableError('no-route');
    return [via];
  });

  let { source } = endpoints;
  let lengthM = 0;
  return [...viaTargets, endpoints.targets].map((targets) => {
    const leg = findPath(graph, { source, targets });
    source = getPathEnd(leg);
    lengthM += getPathLengthM(graph, leg);
    if (lengthM > MAX_ROUTE_DISTANCE_M) throw new CallableError('route-too-long');
    return leg;
  });
}

function isTurnaround(graph: WalkingGraph, arrivingLeg: Path, leavingLeg: Path): boolean {
  const steps = [...arrivingLeg, ...leavingLeg];
  return getPathLengthM(graph, steps) - getPathLengthM(graph, removeSpurs(steps)) > MAX_SNAP_SPUR_M;
}

/**
 * A path along `viaPositions`. It joins them after the first when reaching that one would mean
 * doubling back, and turns back at a later one as an out-and-back route does. Throws `no-route` or
 * `route-too-long`.
 */
export function findViaPath(
  graph: WalkingGraph,
  endpoints: Endpoints,
  viaPositions: Position[],
): Path {
  const legs = listViaLegs(graph, endpoints, viaPositions);
  const sections: Path[] = [[]];
  legs.forEach((leg, index) => {
    if (index > 1 && isTurnaround(graph, legs[index - 1], leg)) sections.push([]);
    sections[sections.length - 1].push(...leg);
  });
  const path = sections.flatMap(removeSpurs);
  return path.length > 0 ? path : findPath(graph, endpoints);
}
