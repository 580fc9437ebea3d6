import FlatQueue from 'flatqueue';
import { getOppositeNode, type WalkingGraph } from '../region/graph';
import type { Step } from '../router/path';

const NO_EDGE = -1;

/** A source node of the tree, with the length and the cost of the path to it. */
export interface Root {
  node: number;
  lengthM: number;
  costM: number;
  /** Replaces `costM` when the roots are compared. */
  priority: number;
}

/** The cheapest path to every node near some roots, by Dijkstra's algorithm. Reuses its arrays. */
export class PathTree {
  /** The nodes that the tree reaches. The arrays are valid only for them. */
  nodes: number[] = [];
  readonly lengthsM: Float32Array;
  readonly costsM: Float32Array;
  readonly parentEdges: Int32Array;
  private readonly priorities: Float64Array;
  private readonly queue = new FlatQueue<number>();

  constructor(private readonly graph: WalkingGraph) {
    const nodeCount = graph.nodeXs.length;
    this.lengthsM = new Float32Array(nodeCount);
    this.costsM = new Float32Array(nodeCount);
    this.parentEdges = new Int32Array(nodeCount);
    this.priorities = new Float64Array(nodeCount).fill(Infinity);
  }

  hasNode(node: number): boolean {
    return this.priorities[node] !== Infinity;
  }

  /** Replaces the tree. Each branch ends with the first edge that takes it past `maxLengthM`. */
  growFromRoots(roots: Root[], maxLengthM: number): void {
    const { queue, priorities, lengthsM, costsM } = this;
    const { adjacencyOffsets, adjacentEdges, edgeStarts, edgeEnds, edgeLengthsM, edgeCostsM } =
      this.graph;
    for (const node of this.nodes) priorities[node] = Infinity;
    this.nodes = [];
    for (const root of roots) this.relaxNode(root, NO_EDGE);

    for (let node = queue.peek(); node !== undefined; node = queue.peek()) {
      const isStale = queue.peekValue() !== priorities[node];
      queue.pop();
      if (isStale || lengthsM[node] > maxLengthM) continue;
      for (let index = adjacencyOffsets[node]; index < adjacencyOffsets[node + 1]; index++) {
        const edge = adjacentEdges[index];
        const label = {
          node: edgeStarts[edge] === node ? edgeEnds[edge] : edgeStarts[edge],
          lengthM: lengthsM[node] + edgeLengthsM[edge],
          costM: costsM[node] + edgeCostsM[edge],
          priority: priorities[node] + edgeCostsM[edge],
        };
        this.relaxNode(label, edge);
      }
    }
  }

  /** The steps to `node` from the root that reached it. */
  traceBranch(node: number): { rootNode: number; steps: Step[] } {
    const steps: Step[] = [];
    let rootNode = node;
    for (let edge = this.parentEdges[node]; edge !== NO_EDGE; edge = this.parentEdges[rootNode]) {
      const toFraction = this.graph.edgeEnds[edge] === rootNode ? 1 : 0;
      steps.push({ edge, fromFraction: 1 - toFraction, toFraction });
      rootNode = getOppositeNode(this.graph, edge, rootNode);
    }
    return { rootNode, steps: steps.reverse() };
  }

  private relaxNode({ node, lengthM, costM, priority }: Root, parentEdge: number): void {
    if (priority >= this.priorities[node]) return;
    if (!this.hasNode(node)) this.nodes.push(node);
    this.priorities[node] = priority;
    this.lengthsM[node] = lengthM;
    this.costsM[node] = costM;
    this.parentEdges[node] = parentEdge;
    this.queue.push(node, priority);
  }
}
