import FlatQueue from 'flatqueue';
import { getBoundingBox, getBoxDistanceM, type Box } from '../geometry/box';
import { getEdgeNode, getEdgePosition, type WalkingGraph } from '../region/graph';
import type { Endpoints } from './endpoints';
import { getStepCostM, type Path, type Step } from './path';

const END_FRACTIONS = [0, 1];
/** The parent edge of a node that is reached directly from the source. */
const NO_EDGE = -1;

/** A non-negative cost, in metres, that a step has on top of its share of `edgeCostsM`. */
export type StepPenalty = (step: Step) => number;

/** Per-node state. An entry is valid only while its `searchIds` entry is the current search's. */
interface Labels {
  searchId: number;
  searchIds: Uint32Array;
  costs: Float64Array;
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
    parentEdges: new Int32Array(nodeCount),
  };
  labelsByGraph.set(graph, labels);
  labels.searchId += 1;
  return labels;
}

function getStepCost({ graph, getPenalty }: Search, step: Step): number {
  return getStepCostM(graph, step) + (getPenalty?.(step) ?? 0);
}

/** A lower bound of the cost of a path through `node`. */
function estimateTotalCost({ graph, labels, targetBox }: Search, node: number): number {
  return labels.costs[node] + getBoxDistanceM(targetBox, graph.nodeXs[node], graph.nodeYs[node]);
}

function relaxNode(search: Search, node: number, cost: number, parentEdge: number): void {
  const { labels } = search;
  if (labels.searchIds[node] === labels.searchId && labels.costs[node] <= cost) return;
  labels.searchIds[node] = labels.searchId;
  labels.costs[node] = cost;
  labels.parentEdges[node] = parentEdge;
  search.queue.push(node, estimateTotalCost(search, node));
}

function expandNode(search: Search, node: number): void {
  const { graph, labels, getPenalty } = search;
  const endOffset = graph.adjacencyOffsets[node + 1];
  for (let offset = graph.adjacencyOffsets[node]; offset < endOffset; offset++) {
    const edge = graph.adjacentEdges[offset];
    const isForward = graph.edgeStarts[edge] === node;
    const neighbor = isForward ? graph.edgeEnds[edge] : graph.edgeStarts[edge];
    const penalty = getPenalty?.(createFullStep(edge, isForward)) ?? 0;
    relaxNode(search, neighbor, labels.costs[node] + graph.edgeCostsM[edge] + penalty, edge);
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
  cost: number;
}

/** The cheapest arrival from each node that is adjacent to a target. */
function groupArrivalsByNode(search: Search): Map<number | null, Arrival> {
  const arrivals = new Map<number | null, Arrival>();
  const addArrival = (node: number | null, step: Step) => {
    const cost = getStepCost(search, step);
    if (cost < (arrivals.get(node)?.cost ?? Infinity)) arrivals.set(node, { node, step, cost });
  };
  for (const { edge, fraction: toFraction } of search.targets) {
    if (edge === search.source.edge) addArrival(null, createFirstStep(search, toFraction));
    for (const fromFraction of END_FRACTIONS) {
      addArrival(getEdgeNode(search.graph, edge, fromFraction), { edge, fromFraction, toFraction });
    }
  }
  return arrivals;
}

function findBestArrival(search: Search): Arrival {
  const { queue, labels } = search;
  const arrivals = groupArrivalsByNode(search);
  let bestArrival = arrivals.get(null);
  let bestCost = bestArrival?.cost ?? Infinity;
  for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
    if (estimateTotalCost(search, node) >= bestCost) break;
    const arrival = arrivals.get(node);
    if (arrival && labels.costs[node] + arrival.cost < bestCost) {
      bestArrival = arrival;
      bestCost = labels.costs[node] + arrival.cost;
    }
    expandNode(search, node);
  }
  if (!bestArrival) throw new Error('source and targets are in different connected components');
  return bestArrival;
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
    const cost = getStepCost(search, createFirstStep(search, fraction));
    relaxNode(search, getEdgeNode(graph, source.edge, fraction), cost, NO_EDGE);
  }
  return tracePath(search, findBestArrival(search));
}
