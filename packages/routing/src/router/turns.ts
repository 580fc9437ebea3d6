import type { Turn } from '@crosspaws/domain/walking/route';
import { maxBy, minBy, sortBy } from 'es-toolkit';
import simplify from 'simplify-js';
import type { Position } from '../geometry/projection';
import { getTurnAngleDeg, type Segment } from '../geometry/segment';
import {
  getEdgeNode,
  getNodePosition,
  getOppositeNode,
  getStreetName,
  listNodeEdges,
  type WalkingGraph,
} from '../region/graph';
import { getPositionAtOffset, type Leg } from './legs';

const MIN_SLIGHT_TURN_DEG = 25;
const MIN_FULL_TURN_DEG = 55;
const MIN_U_TURN_DEG = 160;
/** A branch that bends at most this much more than the route could be mistaken for it. */
const BRANCH_TOLERANCE_DEG = 30;
/** A sidestep of this width, as to a crossing that is set back, is not a change of direction. */
const MAX_JOG_WIDTH_M = 10;
/** A walker takes a staggered junction or a dual carriageway of this width as one manoeuvre. */
const MAX_MANOEUVRE_LENGTH_M = 25;
/** A corner this near to a junction is a turn at that junction. */
const MAX_JUNCTION_DISTANCE_M = 15;
/** Bearings span this distance, so that a kink at a kerb does not decide the direction. */
const BEARING_SPAN_M = 30;
/** A turn is named after the street that follows it at once, or else after a short unnamed link. */
const NAME_SPANS_M = [60, 120];
/** Going straight onto a shorter street needs no instruction. */
const MIN_STREET_LENGTH_M = 40;
/** A turn this near to either end of the route is within GPS error of it. */
const END_MARGIN_M = 10;

/** A part of the route, between two distances from its start. */
interface Span {
  fromM: number;
  toM: number;
}

interface Street extends Span {
  name: string;
}

interface Corner {
  position: Position;
  offsetM: number;
}

/** The first and the last corner at one junction, with the corners before and after them. */
type Manoeuvre = Record<'previous' | 'first' | 'last' | 'next', Corner> & { offsetM: number };

function classifyTurn(angleDeg: number): Turn['direction'] {
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg < MIN_SLIGHT_TURN_DEG) return 'straight';
  if (magnitudeDeg >= MIN_U_TURN_DEG) return 'u-turn';
  const side = angleDeg < 0 ? 'left' : 'right';
  return magnitudeDeg < MIN_FULL_TURN_DEG ? `slight-${side}` : side;
}

/** The other edges that leave the node between `incoming` and `outgoing`. */
function listBranches(graph: WalkingGraph, incoming: Leg, outgoing: Leg): Segment[] {
  const node = getEdgeNode(graph, incoming.step.edge, incoming.step.toFraction);
  return listNodeEdges(graph, node)
    .filter((edge) => edge !== incoming.step.edge && edge !== outgoing.step.edge)
    .map((edge) => ({
      start: incoming.end,
      end: getNodePosition(graph, getOppositeNode(graph, edge, node)),
    }));
}

/** True where the route turns back, changes its street, or bends while a branch is as plausible. */
function isDecisionPoint(graph: WalkingGraph, incoming: Leg, outgoing: Leg): boolean {
  const { edgeNameIndexes } = graph;
  if (incoming.step.edge === outgoing.step.edge) return true;
  if (edgeNameIndexes[incoming.step.edge] !== edgeNameIndexes[outgoing.step.edge]) return true;
  const bendDeg = Math.abs(getTurnAngleDeg(incoming, outgoing));
  if (bendDeg < MIN_SLIGHT_TURN_DEG) return false;
  return listBranches(graph, incoming, outgoing).some(
    (branch) => Math.abs(getTurnAngleDeg(incoming, branch)) <= bendDeg + BRANCH_TOLERANCE_DEG,
  );
}

/** The two ends of the route, and the vertices that remain when its jogs are straightened. */
function listCorners(legs: Leg[]): Corner[] {
  const vertices = [{ end: legs[0].start, endOffsetM: 0 }, ...legs].map(({ end, endOffsetM }) => ({
    x: end[0],
    y: end[1],
    position: end,
    offsetM: endOffsetM,
  }));
  const cornerVertices = new Set(simplify(vertices, MAX_JOG_WIDTH_M, true));
  return vertices.filter((vertex) => cornerVertices.has(vertex));
}

function findJunctionOffsetM(graph: WalkingGraph, legs: Leg[], corner: Corner): number | undefined {
  const getGapM = ({ startOffsetM }: Leg) => Math.abs(startOffsetM - corner.offsetM);
  const decisionLegs = legs.filter(
    (leg, index) =>
      getGapM(leg) <= MAX_JUNCTION_DISTANCE_M &&
      leg.startOffsetM >= END_MARGIN_M &&
      leg.startOffsetM <= legs[legs.length - 1].endOffsetM - END_MARGIN_M &&
      isDecisionPoint(graph, legs[index - 1], leg),
  );
  return minBy(decisionLegs, getGapM)?.startOffsetM;
}

function listManoeuvres(graph: WalkingGraph, legs: Leg[]): Manoeuvre[] {
  const corners = listCorners(legs);
  const manoeuvres: Manoeuvre[] = [];
  for (let index = 1; index < corners.length - 1; index++) {
    const [previous, corner, next] = corners.slice(index - 1, index + 2);
    const manoeuvre = manoeuvres.at(-1);
    if (manoeuvre && corner.offsetM - manoeuvre.first.offsetM <= MAX_MANOEUVRE_LENGTH_M) {
      manoeuvre.last = corner;
      manoeuvre.next = next;
      continue;
    }
    const offsetM = findJunctionOffsetM(graph, legs, corner);
    if (offsetM !== undefined) {
      manoeuvres.push({ previous, first: corner, last: corner, next, offsetM });
    }
  }
  return manoeuvres;
}

/** The direction at the junction, provided that the straightened route turns there too. */
function getDirection(legs: Leg[], { previous, first, last, next }: Manoeuvre): Turn['direction'] {
  const classifyBetween = (start: Position, end: Position) =>
    classifyTurn(getTurnAngleDeg({ start, end: first.position }, { start: last.position, end }));
  if (classifyBetween(previous.position, next.position) === 'straight') return 'straight';
  return classifyBetween(
    getPositionAtOffset(legs, Math.max(previous.offsetM, first.offsetM - BEARING_SPAN_M)),
    getPositionAtOffset(legs, Math.min(next.offsetM, last.offsetM + BEARING_SPAN_M)),
  );
}

/** The named streets in walking order. A street continues across a short unnamed way. */
function listStreets(graph: WalkingGraph, legs: Leg[]): Street[] {
  const streets: Street[] = [];
  for (const { step, startOffsetM, endOffsetM } of legs) {
    const name = getStreetName(graph, step.edge);
    const street = streets.at(-1);
    if (street?.name === name && startOffsetM - street.toM <= MAX_MANOEUVRE_LENGTH_M) {
      street.toM = endOffsetM;
    } else if (name !== null) {
      streets.push({ name, fromM: startOffsetM, toM: endOffsetM });
    }
  }
  return streets;
}

/** The street that covers most of the start of `span`, if one covers a third of that. */
function findMainStreet(streets: Street[], span: Span): Street | undefined {
  for (const maxLengthM of NAME_SPANS_M) {
    const endM = Math.min(span.toM, span.fromM + maxLengthM);
    const getOverlapM = ({ fromM, toM }: Street) =>
      Math.min(toM, endM) - Math.max(fromM, span.fromM);
    const street = maxBy(streets, getOverlapM);
    if (street && getOverlapM(street) >= (endM - span.fromM) / 3) return street;
  }
  return undefined;
}

/** The instructions that a walker needs. Going straight counts only onto a newly named street. */
export function listTurns(graph: WalkingGraph, legs: Leg[]): Turn[] {
  const lengthM = legs[legs.length - 1].endOffsetM;
  const streets = listStreets(graph, legs);
  const turns = listManoeuvres(graph, legs)
    .map((manoeuvre) => ({ manoeuvre, direction: getDirection(legs, manoeuvre) }))
    .filter(({ direction }) => direction !== 'straight')
    .map(({ manoeuvre: { offsetM, last }, direction }, index, all): Turn => {
      const nextOffsetM = all.at(index + 1)?.manoeuvre.first.offsetM ?? lengthM;
      const span = { fromM: last.offsetM, toM: nextOffsetM };
      return { direction, streetName: findMainStreet(streets, span)?.name ?? null, offsetM };
    });
  const continuations = streets
    .filter(({ fromM, toM }) => toM - fromM >= MIN_STREET_LENGTH_M)
    .filter(({ fromM }) =>
      turns.every(({ offsetM }) => Math.abs(offsetM - fromM) > MAX_MANOEUVRE_LENGTH_M),
    )
    .map(({ name, fromM }): Turn => ({ direction: 'straight', streetName: name, offsetM: fromM }));

  return sortBy([...turns, ...continuations], ['offsetM']).filter(
    ({ direction, streetName, offsetM }, index, all) =>
      direction !== 'straight' ||
      (offsetM >= END_MARGIN_M && streetName !== all[index - 1]?.streetName),
  );
}
