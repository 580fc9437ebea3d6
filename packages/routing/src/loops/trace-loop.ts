import { maxBy, memoize, minBy, range } from 'es-toolkit';
import {
  EDGE_CLASSES,
  getEdgeNode,
  getEdgePosition,
  type EdgeLocation,
  type WalkingGraph,
} from '../region/graph';
import { getPathLengthM, getStepCostM, getStepLengthM, type Path, type Step } from '../router/path';
import { removeSpurs, reversePath } from './path-shape';
import { PathTree, type Root } from './path-tree';

export const MAX_LENGTH_ERROR = 0.095;
/** The added cost of a metre that the loop has already walked. */
export const REPEAT_PENALTY = 8;

const SECTOR_COUNT = 6;
/** How far along the loop the way across and the way home are searched, as shares of its length. */
const MAX_LENGTH_SHARES = { across: 0.75, home: 0.45 };
/** Relative to the mean cost of a metre, which is about 1 on quiet streets. */
const SCORE_WEIGHTS = {
  lengthError: 1,
  excessError: 30,
  roundness: -0.5,
  waypointError: 1,
  parkWaypoint: -0.3,
};

export interface LoopProblem {
  graph: WalkingGraph;
  source: EdgeLocation;
  lengthM: number;
}

const getTrees = memoize((graph: WalkingGraph) => ({
  homeTree: new PathTree(graph),
  acrossTree: new PathTree(graph),
}));

/** Lower is better. `costM` includes `REPEAT_PENALTY`. */
export function scoreLoop(
  problem: LoopProblem,
  lengthM: number,
  costM: number,
  areaM2: number,
): number {
  const lengthError = Math.abs(lengthM / problem.lengthM - 1);
  // 1 for a circle, and near 0 for a loop that returns on the other side of the same street.
  const roundness = (4 * Math.PI * areaM2) / (lengthM * lengthM);
  return (
    costM / lengthM +
    SCORE_WEIGHTS.lengthError * lengthError +
    SCORE_WEIGHTS.excessError * Math.max(0, lengthError - MAX_LENGTH_ERROR) +
    SCORE_WEIGHTS.roundness * roundness
  );
}

function createFirstStep({ source }: LoopProblem, toFraction: number): Step {
  return { edge: source.edge, fromFraction: source.fraction, toFraction };
}

/** The end of each step, with the length and the cost of `path` up to there. */
function listRoots(graph: WalkingGraph, path: Path): Root[] {
  let [lengthM, costM] = [0, 0];
  return path.map((step) => {
    lengthM += getStepLengthM(graph, step);
    costM += getStepCostM(graph, step);
    return {
      node: getEdgeNode(graph, step.edge, step.toFraction),
      lengthM,
      costM,
      priority: costM,
    };
  });
}

function listSourceRoots(problem: LoopProblem): Root[] {
  return [0, 1].flatMap((end) => listRoots(problem.graph, [createFirstStep(problem, end)]));
}

function growHomeTree(problem: LoopProblem, maxLengthM: number): PathTree {
  const { homeTree } = getTrees(problem.graph);
  homeTree.growFromRoots(listSourceRoots(problem), maxLengthM);
  return homeTree;
}

function traceFromSource(problem: LoopProblem, homeTree: PathTree, node: number): Path {
  const { rootNode, steps } = homeTree.traceBranch(node);
  const toFraction = problem.graph.edgeEnds[problem.source.edge] === rootNode ? 1 : 0;
  return [createFirstStep(problem, toFraction), ...steps];
}

function groupNodesBySector(
  { graph, source }: LoopProblem,
  nodes: number[],
  rotation: number,
): number[][] {
  const [sourceX, sourceY] = getEdgePosition(graph, source);
  const sectors = range(SECTOR_COUNT).map((): number[] => []);
  for (const node of nodes) {
    const angle = Math.atan2(graph.nodeXs[node] - sourceX, graph.nodeYs[node] - sourceY);
    const sector = Math.floor((angle / (2 * Math.PI) + 1) * SECTOR_COUNT + rotation);
    sectors[sector % SECTOR_COUNT].push(node);
  }
  return sectors;
}

/**
 * The best-scoring path of about `distanceM` into each sector of the compass that has streets.
 * `rotation` turns the sectors by a share of their width.
 */
export function listOutwardPaths(
  problem: LoopProblem,
  distanceM: number,
  rotation: number,
): Path[] {
  const tree = growHomeTree(problem, distanceM);
  const scoreWaypoint = (node: number) => {
    const isInPark = problem.graph.edgeClasses[tree.parentEdges[node]] === EDGE_CLASSES.parkPath;
    return (
      tree.costsM[node] / tree.lengthsM[node] +
      SCORE_WEIGHTS.waypointError * Math.abs(tree.lengthsM[node] / distanceM - 1) +
      (isInPark ? SCORE_WEIGHTS.parkWaypoint : 0)
    );
  };
  const nodes = tree.nodes.filter((node) => tree.lengthsM[node] > 0);
  return groupNodesBySector(problem, nodes, rotation)
    .flatMap((sectorNodes) => minBy(sectorNodes, scoreWaypoint) ?? [])
    .map((node) => traceFromSource(problem, tree, node));
}

/** Into each sector, the best-scoring path of at least `distanceM`, or else the longest one. */
export function listFarthestPaths(problem: LoopProblem, distanceM: number): Path[] {
  const tree = growHomeTree(problem, distanceM);
  const selectEnd = (nodes: number[]) =>
    minBy(
      nodes.filter((node) => tree.lengthsM[node] >= distanceM),
      (node) => tree.costsM[node] / tree.lengthsM[node],
    ) ?? maxBy(nodes, (node) => tree.lengthsM[node]);
  return groupNodesBySector(problem, tree.nodes, 0)
    .flatMap((nodes) => selectEnd(nodes) ?? [])
    .map((node) => traceFromSource(problem, tree, node));
}

/** Grows the tree from the source and the one from the end of `outward`, both keeping off it. */
function growReturnTrees(problem: LoopProblem, outward: Path): Root[] {
  const { graph, lengthM } = problem;
  const outwardLengthM = getPathLengthM(graph, outward);
  // Turning off before the end of `outward`, when that is a dead end, leaves no spur.
  const roots = listRoots(graph, outward).map((root) => ({
    ...root,
    priority: REPEAT_PENALTY * (outwardLengthM - root.lengthM),
  }));
  // Only the part of the source's edge by which `outward` leaves has been walked.
  const sourceRoots = listSourceRoots(problem).map((root) => {
    const costM = root.costM + (root.node === roots[0].node ? REPEAT_PENALTY * root.lengthM : 0);
    return { ...root, costM, priority: costM };
  });

  // Searches are synchronous, so no other one can see the raised costs.
  const savedCostsM = outward.map(({ edge }) => graph.edgeCostsM[edge]);
  for (const { edge } of outward)
    graph.edgeCostsM[edge] += REPEAT_PENALTY * graph.edgeLengthsM[edge];
  const { homeTree, acrossTree } = getTrees(graph);
  acrossTree.growFromRoots(roots, MAX_LENGTH_SHARES.across * lengthM);
  homeTree.growFromRoots(sourceRoots, MAX_LENGTH_SHARES.home * lengthM);
  outward.forEach(({ edge }, index) => (graph.edgeCostsM[edge] = savedCostsM[index]));
  return roots;
}

/**
 * The best loop that starts along `outward` and returns to its left, and the best to its right.
 * Every node that both trees reach closes one loop, whose length and cost the trees already hold.
 */
export function closeLoops(problem: LoopProblem, outward: Path): Path[] {
  const { graph, source } = problem;
  const { homeTree, acrossTree } = getTrees(graph);
  const outwardNodes = growReturnTrees(problem, outward).map(({ node }) => node);
  const [sourceX, sourceY] = getEdgePosition(graph, source);
  const waypoint = outwardNodes[outwardNodes.length - 1];
  const [eastM, northM] = [graph.nodeXs[waypoint] - sourceX, graph.nodeYs[waypoint] - sourceY];

  const bestBySide = new Map<boolean, { node: number; score: number }>();
  for (const node of homeTree.nodes) {
    // Branches that arrive by the same edge would form a spur.
    if (!acrossTree.hasNode(node) || acrossTree.parentEdges[node] === homeTree.parentEdges[node])
      continue;
    const signedAreaM2 =
      (eastM * (graph.nodeYs[node] - sourceY) - northM * (graph.nodeXs[node] - sourceX)) / 2;
    const lengthM = acrossTree.lengthsM[node] + homeTree.lengthsM[node];
    const costM = acrossTree.costsM[node] + homeTree.costsM[node];
    const score = scoreLoop(problem, lengthM, costM, Math.abs(signedAreaM2));
    const isLeft = signedAreaM2 > 0;
    if (score < (bestBySide.get(isLeft)?.score ?? Infinity))
      bestBySide.set(isLeft, { node, score });
  }

  return [...bestBySide.values()]
    .map(({ node }) => {
      const { rootNode, steps } = acrossTree.traceBranch(node);
      return removeSpurs([
        ...outward.slice(0, outwardNodes.indexOf(rootNode) + 1),
        ...steps,
        ...reversePath(traceFromSource(problem, homeTree, node)),
      ]);
    })
    .filter((steps) => steps.length > 0);
}
