import { polygonArea } from 'd3-polygon';
import { getEdgeNode, getNodePosition, type WalkingGraph } from '../region/graph';
import { getStepLengthM, type Path, type Step } from '../router/path';

/** Cancels every stretch that is walked and then at once walked back. May leave no step. */
export function removeSpurs(steps: Step[]): Step[] {
  const keptSteps: Step[] = [];
  for (const step of steps) {
    const previous = keptSteps.at(-1)?.edge === step.edge ? keptSteps.pop() : undefined;
    const merged = previous ? { ...previous, toFraction: step.toFraction } : step;
    if (merged.fromFraction !== merged.toFraction) keptSteps.push(merged);
  }
  return keptSteps;
}

function getOverlapFraction(first: Step, second: Step): number {
  const [starts, ends] = [Math.min, Math.max].map((selectEnd) =>
    [first, second].map(({ fromFraction, toFraction }) => selectEnd(fromFraction, toFraction)),
  );
  return Math.max(0, Math.min(...ends) - Math.max(...starts));
}

/** The length that `path` walks where it has already been. */
export function getRepeatedLengthM(graph: WalkingGraph, path: Path): number {
  const stepsByEdge = new Map<number, Step>();
  let lengthM = 0;
  for (const step of path) {
    const earlierStep = stepsByEdge.get(step.edge);
    if (earlierStep)
      lengthM += graph.edgeLengthsM[step.edge] * getOverlapFraction(earlierStep, step);
    stepsByEdge.set(step.edge, step);
  }
  return lengthM;
}

export function getEnclosedAreaM2(graph: WalkingGraph, path: Path): number {
  const nodes = path.map(({ edge, toFraction }) =>
    getEdgeNode(graph, edge, Math.round(toFraction)),
  );
  return Math.abs(polygonArea(nodes.map((node) => getNodePosition(graph, node))));
}

/** The first `maxLengthM` of `path`, which must be positive. */
export function truncatePath(graph: WalkingGraph, path: Path, maxLengthM: number): Path {
  let remainingM = maxLengthM;
  for (const [index, step] of path.entries()) {
    const share = remainingM / getStepLengthM(graph, step);
    if (share <= 1) {
      const toFraction = step.fromFraction + share * (step.toFraction - step.fromFraction);
      return [...path.slice(0, index), { ...step, toFraction }];
    }
    remainingM -= getStepLengthM(graph, step);
  }
  return path;
}

export function reversePath(path: Path): Path {
  return path
    .map(({ edge, fromFraction, toFraction }) => ({
      edge,
      fromFraction: toFraction,
      toFraction: fromFraction,
    }))
    .reverse();
}
