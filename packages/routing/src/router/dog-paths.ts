import { toRadians } from '@crosspaws/domain/geo/point';
import { MAX_OFFSET_M, MIN_OFFSET_M } from '@crosspaws/domain/presence/sharing';
import { DOG_PATH_SPACING_M } from '@crosspaws/domain/walking/exposure';
import { sumBy, uniq } from 'es-toolkit';
import { getBoundingBox } from '../geometry/box';
import type { Position } from '../geometry/projection';
import { getPlanarDistanceM, interpolateSegment, locateOnSegment } from '../geometry/segment';
import {
  getEdgeSegment,
  getNodePosition,
  getOppositeNode,
  listEdgesInBox,
  type WalkingGraph,
} from '../region/graph';

const PATH_COUNT = 12;
const PATH_LENGTH_M = 450;
const MAX_PATH_EDGE_COUNT = 150;
const CANDIDATE_SPACING_M = 10;
/** The standard deviation of GPS noise between two shared points. */
const NOISE_M = 5;
const MAX_NOISE_M = 3 * NOISE_M;
/** The paths' goals are spread evenly over this angle, around the dog's course. */
const GOAL_ARC_DEG = 110;
const GOAL_DISTANCE_M = 600;
/** Coprime with `PATH_COUNT`, so that paths with the same start get very different goals. */
const GOAL_STRIDE = 5;
/** The preference for going straight on at a junction, relative to that for facing the goal. */
const STRAIGHT_WEIGHT = 0.2;
const DEAD_END_PENALTY = 2;

/** A position on a street at which the dog may have been when it shared its latest point. */
interface Candidate {
  edge: number;
  position: Position;
  weight: number;
}

/** From 1 on a street to 0 beyond `MAX_NOISE_M`. */
function getStreetLikelihood(graph: WalkingGraph, position: Position): number {
  let distanceM = MAX_NOISE_M;
  for (const edge of listEdgesInBox(graph, getBoundingBox([position], MAX_NOISE_M))) {
    const location = locateOnSegment(getEdgeSegment(graph, edge), position);
    distanceM = Math.min(distanceM, location.distanceM);
  }
  return distanceM < MAX_NOISE_M ? Math.exp(-((distanceM / NOISE_M) ** 2) / 2) : 0;
}

/** How well `trail` follows the streets when it is translated to end at `position`. */
function getTrailLikelihood(graph: WalkingGraph, trail: Position[], position: Position): number {
  const last = trail[trail.length - 1];
  const offsetM = getPlanarDistanceM(last, position);
  if (offsetM < MIN_OFFSET_M - NOISE_M || offsetM > MAX_OFFSET_M + NOISE_M) return 0;

  // The offset's length is uniform, so its density falls with its length.
  let likelihood = 1 / offsetM;
  for (let index = 0; index < trail.length - 1 && likelihood > 0; index++) {
    const x = trail[index][0] + position[0] - last[0];
    const y = trail[index][1] + position[1] - last[1];
    likelihood *= getStreetLikelihood(graph, [x, y]);
  }
  return likelihood;
}

function listCandidates(graph: WalkingGraph, trail: Position[]): Candidate[] {
  const candidates: Candidate[] = [];
  const searchBox = getBoundingBox(trail.slice(-1), MAX_OFFSET_M + NOISE_M);
  for (const edge of listEdgesInBox(graph, searchBox)) {
    const segment = getEdgeSegment(graph, edge);
    const sampleCount = Math.ceil(graph.edgeLengthsM[edge] / CANDIDATE_SPACING_M);
    const sampleLengthM = graph.edgeLengthsM[edge] / sampleCount;
    for (let index = 0; index < sampleCount; index++) {
      const position = interpolateSegment(segment, (index + 0.5) / sampleCount);
      const weight = sampleLengthM * getTrailLikelihood(graph, trail, position);
      if (weight > 0) candidates.push({ edge, position, weight });
    }
  }
  return candidates;
}

/** Systematic resampling: `PATH_COUNT` items, each repeated in proportion to its weight. */
function resampleCandidates(candidates: Candidate[]): Candidate[] {
  const stepWeight = sumBy(candidates, ({ weight }) => weight) / PATH_COUNT;
  const samples: Candidate[] = [];
  let cumulativeWeight = 0;
  for (const candidate of candidates) {
    cumulativeWeight += candidate.weight;
    while ((samples.length + 0.5) * stepWeight < cumulativeWeight) samples.push(candidate);
  }
  return samples;
}

function movePosition([x, y]: Position, distanceM: number, bearingDeg: number): Position {
  const bearing = toRadians(bearingDeg);
  return [x + distanceM * Math.sin(bearing), y + distanceM * Math.cos(bearing)];
}

/** The cosine of the angle at `origin` between `first` and `second`; 0 if either is `origin`. */
function getCosine(origin: Position, first: Position, second: Position): number {
  const dotProduct =
    (first[0] - origin[0]) * (second[0] - origin[0]) +
    (first[1] - origin[1]) * (second[1] - origin[1]);
  if (dotProduct === 0) return 0;
  return dotProduct / (getPlanarDistanceM(origin, first) * getPlanarDistanceM(origin, second));
}

/** The edge that follows `edge` at `node` towards `goal`. At a dead end, it is `edge` itself. */
function selectNextEdge(graph: WalkingGraph, edge: number, node: number, goal: Position): number {
  const { adjacencyOffsets, adjacentEdges } = graph;
  const position = getNodePosition(graph, node);
  const previousPosition = getNodePosition(graph, getOppositeNode(graph, edge, node));
  let best = { edge, score: -Infinity };
  for (let index = adjacencyOffsets[node]; index < adjacencyOffsets[node + 1]; index++) {
    const nextEdge = adjacentEdges[index];
    if (nextEdge === edge) continue;
    const nextNode = getOppositeNode(graph, nextEdge, node);
    const nextPosition = getNodePosition(graph, nextNode);
    const isDeadEnd = adjacencyOffsets[nextNode + 1] - adjacencyOffsets[nextNode] === 1;
    const score =
      getCosine(position, nextPosition, goal) -
      STRAIGHT_WEIGHT * getCosine(position, nextPosition, previousPosition) -
      (isDeadEnd ? DEAD_END_PENALTY : 0);
    if (score > best.score) best = { edge: nextEdge, score };
  }
  return best.edge;
}

function traceDogPath(
  graph: WalkingGraph,
  candidate: Candidate,
  courseDeg: number,
  turnDeg: number,
): Position[] {
  let { edge, position: start } = candidate;
  const goal = movePosition(start, GOAL_DISTANCE_M, courseDeg + turnDeg);
  const isForward =
    getCosine(start, getEdgeSegment(graph, edge).end, movePosition(start, 1, courseDeg)) > 0;
  let node = isForward ? graph.edgeEnds[edge] : graph.edgeStarts[edge];

  const path = [start];
  let startM = 0;
  for (let count = 0; count < MAX_PATH_EDGE_COUNT && startM < PATH_LENGTH_M; count++) {
    const end = getNodePosition(graph, node);
    const lengthM = getPlanarDistanceM(start, end);
    while (path.length * DOG_PATH_SPACING_M <= Math.min(PATH_LENGTH_M, startM + lengthM)) {
      const fraction = (path.length * DOG_PATH_SPACING_M - startM) / lengthM;
      path.push(interpolateSegment({ start, end }, fraction));
    }
    start = end;
    startM += lengthM;
    edge = selectNextEdge(graph, edge, node, goal);
    node = getOppositeNode(graph, edge, node);
  }
  return path;
}

/**
 * Equally likely paths along the streets for the dog that shared `trail`, from the time of its last
 * point. Empty when the trail fits no street. They narrow down the dog's true position, so they
 * must never be returned to a client, stored or logged.
 */
export function predictDogPaths(
  graph: WalkingGraph,
  trail: Position[],
  courseDeg: number,
): Position[][] {
  // The points in between add more time than information.
  const keyPoints = [0, Math.floor((trail.length - 1) / 2), trail.length - 1].map(
    (index) => trail[index],
  );
  return resampleCandidates(listCandidates(graph, uniq(keyPoints))).map((candidate, index) => {
    const arcFraction = (((index * GOAL_STRIDE) % PATH_COUNT) + 0.5) / PATH_COUNT;
    return traceDogPath(graph, candidate, courseDeg, GOAL_ARC_DEG * (arcFraction - 0.5));
  });
}
