import { isNotNil, minBy, uniqBy } from 'es-toolkit';
import { getSegmentBox } from '../geometry/box';
import { isInPolygon, listPolygonSides } from '../geometry/polygon';
import type { Position } from '../geometry/projection';
import {
  findIntersectionFraction,
  isNearSegments,
  locateOnSegment,
  type Segment,
} from '../geometry/segment';
import {
  EDGE_LEVELS,
  getEdgePosition,
  getEdgeSegment,
  listEdgesInBox,
  type EdgeLocation,
  type WalkingGraph,
} from '../region/graph';
import type { RegionPark } from '../region/region';
import { snapToGraph, type Snap } from '../region/snap';

/** A street's centre line lies this near to a park that the street borders. */
const MAX_BORDER_DISTANCE_M = 20;
/** The way from a street to a gate is often unmapped. */
const MAX_GATE_DISTANCE_M = 50;

/** Finding a large park's entrances takes ten times as long as the search for a path to them. */
const entrancesByPark = new WeakMap<RegionPark, EdgeLocation[]>();

/** Where `edge` crosses `side`, or else where it runs beside the two ends of `side`. */
function listContactFractions(edge: Segment, side: Segment): number[] {
  const crossingFraction = findIntersectionFraction(edge, side);
  if (crossingFraction !== null) return [crossingFraction];
  const contacts = [
    locateOnSegment(edge, side.start),
    locateOnSegment(edge, side.end),
    { ...locateOnSegment(side, edge.start), fraction: 0 },
    { ...locateOnSegment(side, edge.end), fraction: 1 },
  ];
  return contacts
    .filter(({ distanceM }) => distanceM <= MAX_BORDER_DISTANCE_M)
    .map(({ fraction }) => fraction);
}

function listSideContacts(graph: WalkingGraph, side: Segment): EdgeLocation[] {
  return listEdgesInBox(graph, getSegmentBox(side, MAX_BORDER_DISTANCE_M))
    .filter((edge) => graph.edgeLevels[edge] === EDGE_LEVELS.ground)
    .flatMap((edge) => {
      const fractions = listContactFractions(getEdgeSegment(graph, edge), side);
      return fractions.map((fraction) => ({ edge, fraction }));
    });
}

function listOpenSides({ access, polygon }: RegionPark): Segment[] {
  // The gates of a park that is fenced all around may be unmapped, and then could be on any side.
  const hasKnownEntry = access && access.openSides.length + access.gates.length > 0;
  return hasKnownEntry ? access.openSides : listPolygonSides(polygon);
}

function snapPositions(graph: WalkingGraph, positions: Position[]): Snap[] {
  const isOnGround = (edge: number) => graph.edgeLevels[edge] === EDGE_LEVELS.ground;
  return positions.map((position) => snapToGraph(graph, position, isOnGround)).filter(isNotNil);
}

function findClosestApproach(graph: WalkingGraph, park: RegionPark): Snap | undefined {
  const positions = [
    ...(park.access?.gates ?? []),
    ...listOpenSides(park).map(({ start }) => start),
  ];
  const snaps = snapPositions(graph, positions.length > 0 ? positions : [park.center]);
  return minBy(snaps, ({ distanceM }) => distanceM);
}

function findEntrances(graph: WalkingGraph, park: RegionPark): EdgeLocation[] {
  const gateSnaps = snapPositions(graph, park.access?.gates ?? []);
  const contacts = [
    ...listOpenSides(park).flatMap((side) => listSideContacts(graph, side)),
    ...gateSnaps.filter(({ distanceM }) => distanceM <= MAX_GATE_DISTANCE_M),
  ];
  // An edge's end touches every short side of a curved outline that is near it.
  if (contacts.length > 0) return uniqBy(contacts, ({ edge, fraction }) => `${edge}/${fraction}`);
  const approach = findClosestApproach(graph, park);
  return approach ? [approach] : [];
}

/** Where `graph` meets a gate or an open side of the park or, failing that, comes closest to one. */
export function listParkEntrances(graph: WalkingGraph, park: RegionPark): EdgeLocation[] {
  const entrances = entrancesByPark.get(park) ?? findEntrances(graph, park);
  entrancesByPark.set(park, entrances);
  return entrances;
}

/** Whether `location` is inside the park or on a street along an open side of it. */
export function isAtPark(graph: WalkingGraph, location: EdgeLocation, park: RegionPark): boolean {
  if (graph.edgeLevels[location.edge] !== EDGE_LEVELS.ground) return false;
  const position = getEdgePosition(graph, location);
  const isOnBorder = isNearSegments(listOpenSides(park), position, MAX_BORDER_DISTANCE_M);
  return isOnBorder || isInPolygon(park.polygon, position);
}
