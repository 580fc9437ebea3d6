import { sumBy } from 'es-toolkit';
import { interpolateSegment, type Segment } from '../geometry/segment';
import { getEdgeSegment, type EdgeLocation, type WalkingGraph } from '../region/graph';

/** The walked part of one edge. Only a path's first and last steps can be partial. */
export interface Step {
  edge: number;
  fromFraction: number;
  toFraction: number;
}

/** At least one step. */
export type Path = Step[];

export function getStepLengthM(graph: WalkingGraph, step: Step): number {
  return graph.edgeLengthsM[step.edge] * Math.abs(step.toFraction - step.fromFraction);
}

export function getStepCostM(graph: WalkingGraph, step: Step): number {
  return graph.edgeCostsM[step.edge] * Math.abs(step.toFraction - step.fromFraction);
}

export function getStepSegment(graph: WalkingGraph, step: Step): Segment {
  const edgeSegment = getEdgeSegment(graph, step.edge);
  return {
    start: interpolateSegment(edgeSegment, step.fromFraction),
    end: interpolateSegment(edgeSegment, step.toFraction),
  };
}

export function getPathLengthM(graph: WalkingGraph, path: Path): number {
  return sumBy(path, (step) => getStepLengthM(graph, step));
}

export function getPathEnd(path: Path): EdgeLocation {
  const { edge, toFraction } = path[path.length - 1];
  return { edge, fraction: toFraction };
}
