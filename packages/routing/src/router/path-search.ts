import FlatQueue from 'flatqueue';
import { getBoundingBox, getBoxDistanceM, type Box } from '../geometry/box';
import { getEdgeNode, getEdgePosition, type WalkingGraph } from '../region/graph';
import type { Endpoints } from './endpoints';
import { getStepCostM, getStepLengthM, type Path, type Step } from './path';

const END_FRACTIONS = [0, 1];
/** The parent edge of a node that is reached directly from the source. */
const NO_EDGE = -1;

/**
 * A non-negative cost, in metres, that a step has on top of its share of `edgeCostsM`. `offsetM` is
 * the length of the path before the step. A node keeps only its cheapest arrival, so with a penalty
 * that depends on `offsetM` the result is not guaranteed to be optimal.
 */
export type StepPenalty = (step: Step, offsetM: number) => number;

/** Per-node state. An entry is valid only while its `searchIds` entry is the current search's. */
interface Labels {
  searchId: number;
  searchIds: Uint32Array;
  costs: Float64Array;
  offsetsM: Float32Array;
  parentEdges: Int32Array;
}

interface Search extends Endpoints {
  graph: WalkingGraph;
  getPenalty: StepPenalty | undefined;
  labels: Labels;
  queue: FlatQueue<number>;
  targetBox: Box;
}

// Allocating or clearing these arrays takes longer than a typical search, so searches reuse them.
const labelsByGraph = new WeakMap<WalkingGraph, Labels>();

function acquireLabels(graph: WalkingGraph): Labels {
  const nodeCount = graph.nodeXs.length;
  const labels = labelsByGraph.get(graph) ?? {
    searchId: 0,
    searchIds: new Uint32Array(nodeCount),
    costs: new Float64Array(nodeCount),
    offsetsM: new Float32Array(nodeCount),
    parentEdges: new Int32Array(nodeCount),
  };
  labelsByGraph.set(graph, labels);
  labels.searchId += 1;
  return labels;
}

function getStepCost({ graph, getPenalty }: Search, step: Step, offsetM: number): number {
  return getStepCostM(graph, step) + (getPenalty?.(step, offsetM) ?? 0);
}

/** A lower bound of the cost of a path through `node`. */
function estimateTotalCost({ graph, labels, targetBox }: Search, node: number): number {
  return labels.costs[node] + getBoxDistanceM(targetBox, graph.nodeXs[node], graph.nodeYs[node]);
}

function isImprovement({ labels }: Search, node: number, cost: number): boolean {
  return labels.searchIds[node] !== labels.searchId || cost < labels.costs[node];
}

function relaxNode(
  search: Search,
  node: number,
  cost: number,
  offsetM: number,
  parentEdge: number,
): void {
  if (!isImprovement(search, node, cost)) return;
  const { labels } = search;
  labels.searchIds[node] = labels.searchId;
  labels.costs[node] = cost;
  labels.offsetsM[node] = offsetM;
  labels.parentEdges[node] = parentEdge;
  search.queue.push(node, estimateTotalCost(search, node));
}

function expandNode(search: Search, node: number): void {
  const { graph, labels, getPenalty } = search;
  const offsetM = labels.offsetsM[node];
  const endIndex = graph.adjacencyOffsets[node + 1];
  for (let index = graph.adjacencyOffsets[node]; index < endIndex; index++) {
    const edge = graph.adjacentEdges[index];
    const isForward = graph.edgeStarts[edge] === node;
    const neighbor = isForward ? graph.edgeEnds[edge] : graph.edgeStarts[edge];
    const cost = labels.costs[node] + graph.edgeCostsM[edge];
    // A penalty is expensive to compute and can only raise the cost.
    if (!isImprovement(search, neighbor, cost)) continue;
    const penalty = getPenalty?.(createFullStep(edge, isForward), offsetM) ?? 0;
    relaxNode(search, neighbor, cost + penalty, offsetM + graph.edgeLengthsM[edge], edge);
  }
}

function createFullStep(edge: number, isForward: boolean): Step {
  return { edge, fromFraction: isForward ? 0 : 1, toFraction: isForward ? 1 : 0 };
}

function createFirstStep({ source }: Search, toFraction: number): Step {
  return { edge: source.edge, fromFraction: source.fraction, toFraction };
}

/** The last step of a path, from `node` or, when `node` is null, directly from the source. */
interface Arrival {
  node: number | null;
  step: Step;
}

function groupArrivalsByNode(search: Search): Map<number | null, Arrival[]> {
  const arrivalsByNode = new Map<number | null, Arrival[]>();
  const addArrival = (node: number | null, step: Step) => {
    const arrivals = arrivalsByNode.get(node) ?? [];
    arrivals.push({ node, step });
    arrivalsByNode.set(node, arrivals);
  };
  for (const { edge, fraction: toFraction } of search.targets) {
    if (edge === search.source.edge) addArrival(null, createFirstStep(search, toFraction));
    for (const fromFraction of END_FRACTIONS) {
      addArrival(getEdgeNode(search.graph, edge, fromFraction), { edge, fromFraction, toFraction });
    }
  }
  return arrivalsByNode;
}

/** Skips the queue's entries that a cheaper arrival at the same node has superseded. */
function popNode(search: Search): number | undefined {
  for (;;) {
    const queuedCost = search.queue.peekValue();
    const node = search.queue.pop();
    if (node === undefined || queuedCost === estimateTotalCost(search, node)) return node;
  }
}

function findBestArrival(search: Search): Arrival {
  const { labels } = search;
  const arrivalsByNode = groupArrivalsByNode(search);
  const best: { arrival?: Arrival; cost: number } = { cost: Infinity };

  function compareArrivals(arrivals: Arrival[], startCost: number, offsetM: number): void {
    for (const arrival of arrivals) {
      const cost = startCost + getStepCost(search, arrival.step, offsetM);
      if (cost < best.cost) Object.assign(best, { arrival, cost });
    }
  }

  compareArrivals(arrivalsByNode.get(null) ?? [], 0, 0);
  for (let node = popNode(search); node !== undefined; node = popNode(search)) {
    if (estimateTotalCost(search, node) >= best.cost) break;
    const arrivals = arrivalsByNode.get(node);
    if (arrivals) compareArrivals(arrivals, labels.costs[node], labels.offsetsM[node]);
    expandNode(search, node);
  }
  if (!best.arrival) throw new Error('source and targets are in different connected components');
  return best.arrival;
}

function tracePath(search: Search, arrival: Arrival): Path {
  if (arrival.node === null) return [arrival.step];
  const { graph, labels, source } = search;
  const steps = [arrival.step];
  let node = arrival.node;
  while (labels.parentEdges[node] !== NO_EDGE) {
    const edge = labels.parentEdges[node];
    const step = createFullStep(edge, graph.edgeEnds[edge] === node);
    steps.push(step);
    node = getEdgeNode(graph, edge, step.fromFraction);
  }
  steps.push(createFirstStep(search, graph.edgeStarts[source.edge] === node ? 0 : 1));

  // An endpoint that coincides with a node leaves an empty step.
  const path = steps.reverse().filter((step) => step.fromFraction !== step.toFraction);
  return path.length > 0 ? path : [arrival.step];
}

/** A*: the path from the source to any target with the least sum of edge costs and penalties. */
export function findPath(
  graph: WalkingGraph,
  { source, targets }: Endpoints,
  getPenalty?: StepPenalty,
): Path {
  const search: Search = {
    graph,
    source,
    targets,
    getPenalty,
    labels: acquireLabels(graph),
    queue: new FlatQueue(),
    targetBox: getBoundingBox(targets.map((target) => getEdgePosition(graph, target))),
  };
  for (const fraction of END_FRACTIONS) {
    const step = createFirstStep(search, fraction);
    const node = getEdgeNode(graph, source.edge, fraction);
    relaxNode(search, node, getStepCost(search, step, 0), getStepLengthM(graph, step), NO_EDGE);
  }
  return tracePath(search, findBestArrival(search));
}
