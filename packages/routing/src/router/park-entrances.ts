import { isNotNil, minBy, uniqBy } from 'es-toolkit';
import { getBoundingBox } from '../geometry/box';
import { isInPolygon, listPolygonSides } from '../geometry/polygon';
import { findIntersectionFraction, locateOnSegment, type Segment } from '../geometry/segment';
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
  return listEdgesInBox(graph, getBoundingBox([side.start, side.end], MAX_BORDER_DISTANCE_M))
    .filter((edge) => graph.edgeLevels[edge] === EDGE_LEVELS.ground)
    .flatMap((edge) => {
      const fractions = listContactFractions(getEdgeSegment(graph, edge), side);
      return fractions.map((fraction) => ({ edge, fraction }));
    });
}

function findClosestApproach(graph: WalkingGraph, park: RegionPark): Snap | undefined {
  const positions = [park.center, ...park.polygon.outerRings.flat()];
  const snaps = positions.map((position) => snapToGraph(graph, position)).filter(isNotNil);
  return minBy(snaps, ({ distanceM }) => distanceM);
}

function findEntrances(graph: WalkingGraph, park: RegionPark): EdgeLocation[] {
  const contacts = listPolygonSides(park.polygon).flatMap((side) => listSideContacts(graph, side));
  // An edge's end touches every short side of a curved outline that is near it.
  if (contacts.length > 0) return uniqBy(contacts, ({ edge, fraction }) => `${edge}/${fraction}`);
  const approach = findClosestApproach(graph, park);
  return approach ? [approach] : [];
}

/** Where its region's `graph` enters or borders the park or, failing that, comes closest to it. */
export function listParkEntrances(graph: WalkingGraph, park: RegionPark): EdgeLocation[] {
  const entrances = entrancesByPark.get(park) ?? findEntrances(graph, park);
  entrancesByPark.set(park, entrances);
  return entrances;
}

/** Whether `location` is inside the park or on a street that borders it. */
export function isAtPark(graph: WalkingGraph, location: EdgeLocation, park: RegionPark): boolean {
  if (graph.edgeLevels[location.edge] !== EDGE_LEVELS.ground) return false;
  const position = getEdgePosition(graph, location);
  const isOnBorder = listPolygonSides(park.polygon).some(
    (side) => locateOnSegment(side, position).distanceM <= MAX_BORDER_DISTANCE_M,
  );
  return isOnBorder || isInPolygon(park.polygon, position);
}
