import { wrapDegrees } from '@crosspaws/domain/geo/point';
import type { Turn } from '@crosspaws/domain/walking/route';
import { getPlanarBearingDeg, type Segment } from '../geometry/segment';
import {
  getEdgeNode,
  getNodePosition,
  getOppositeNode,
  getStreetName,
  type WalkingGraph,
} from '../region/graph';
import { getPositionAtOffset, type Leg } from './legs';

const MIN_SLIGHT_TURN_DEG = 25;
const MIN_FULL_TURN_DEG = 55;
const MIN_U_TURN_DEG = 160;
/** A branch that bends at most this much more than the route could be mistaken for it. */
const BRANCH_TOLERANCE_DEG = 30;
/** A walker takes a staggered junction or a dual carriageway of this width as one manoeuvre. */
const MAX_MANOEUVRE_LENGTH_M = 25;
/** Bearings span this distance, so that a kink at a kerb does not decide the direction. */
const BEARING_SPAN_M = 15;
/** A turn this near to either end of the route is within GPS error of it. */
const END_MARGIN_M = 10;

/** The legs that begin at the first and the last decision point of one junction. */
interface Manoeuvre {
  firstLeg: Leg;
  lastLeg: Leg;
}

/** Positive to the right. */
function getTurnAngleDeg(incoming: Segment, outgoing: Segment): number {
  return wrapDegrees(getPlanarBearingDeg(outgoing) - getPlanarBearingDeg(incoming));
}

function classifyTurn(angleDeg: number): Turn['direction'] {
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg < MIN_SLIGHT_TURN_DEG) return 'straight';
  if (magnitudeDeg >= MIN_U_TURN_DEG) return 'u-turn';
  const side = angleDeg < 0 ? 'left' : 'right';
  return magnitudeDeg < MIN_FULL_TURN_DEG ? `slight-${side}` : side;
}

/** The other edges that leave the node between `incoming` and `outgoing`. */
function listBranches(graph: WalkingGraph, incoming: Leg, outgoing: Leg): Segment[] {
  const { adjacentEdges, adjacencyOffsets } = graph;
  const node = getEdgeNode(graph, incoming.step.edge, incoming.step.toFraction);
  return [...adjacentEdges.subarray(adjacencyOffsets[node], adjacencyOffsets[node + 1])]
    .filter((edge) => edge !== incoming.step.edge && edge !== outgoing.step.edge)
    .map((edge) => ({
      start: incoming.end,
      end: getNodePosition(graph, getOppositeNode(graph, edge, node)),
    }));
}

/** True where the street's name changes, or where the route bends and a branch is as plausible. */
function isDecisionPoint(graph: WalkingGraph, incoming: Leg, outgoing: Leg): boolean {
  const { edgeNameIndexes } = graph;
  if (edgeNameIndexes[incoming.step.edge] !== edgeNameIndexes[outgoing.step.edge]) return true;
  const bendDeg = Math.abs(getTurnAngleDeg(incoming, outgoing));
  if (bendDeg < MIN_SLIGHT_TURN_DEG) return false;
  return listBranches(graph, incoming, outgoing).some(
    (branch) => Math.abs(getTurnAngleDeg(incoming, branch)) <= bendDeg + BRANCH_TOLERANCE_DEG,
  );
}

function listManoeuvres(graph: WalkingGraph, legs: Leg[]): Manoeuvre[] {
  const maxOffsetM = legs[legs.length - 1].endOffsetM - END_MARGIN_M;
  const decisionLegs = legs.filter(
    (leg, index) =>
      leg.startOffsetM >= END_MARGIN_M &&
      leg.startOffsetM <= maxOffsetM &&
      isDecisionPoint(graph, legs[index - 1], leg),
  );
  const manoeuvres: Manoeuvre[] = [];
  for (const leg of decisionLegs) {
    const previous = manoeuvres.at(-1);
    if (previous && leg.startOffsetM - previous.firstLeg.startOffsetM <= MAX_MANOEUVRE_LENGTH_M) {
      previous.lastLeg = leg;
    } else {
      manoeuvres.push({ firstLeg: leg, lastLeg: leg });
    }
  }
  return manoeuvres;
}

function getManoeuvreAngleDeg(legs: Leg[], { firstLeg, lastLeg }: Manoeuvre): number {
  const approachStart = getPositionAtOffset(legs, firstLeg.startOffsetM - BEARING_SPAN_M);
  const exitEnd = getPositionAtOffset(legs, lastLeg.startOffsetM + BEARING_SPAN_M);
  return getTurnAngleDeg(
    { start: approachStart, end: firstLeg.start },
    { start: lastLeg.start, end: exitEnd },
  );
}

/** The instructions that a walker needs. Going straight counts only onto a newly named street. */
export function listTurns(graph: WalkingGraph, legs: Leg[]): Turn[] {
  const turns: Turn[] = [];
  const startLeg = legs.find(({ endOffsetM }) => endOffsetM >= END_MARGIN_M) ?? legs[0];
  let currentStreetName = getStreetName(graph, startLeg.step.edge);
  for (const manoeuvre of listManoeuvres(graph, legs)) {
    const direction = classifyTurn(getManoeuvreAngleDeg(legs, manoeuvre));
    const streetName = getStreetName(graph, manoeuvre.lastLeg.step.edge);
    const isNewStreet = streetName !== null && streetName !== currentStreetName;
    if (direction === 'straight' && !isNewStreet) continue;
    turns.push({ direction, streetName, offsetM: manoeuvre.firstLeg.startOffsetM });
    currentStreetName = streetName;
  }
  return turns;
}
