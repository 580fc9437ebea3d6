import { isNotNil, minBy, round, uniq } from 'es-toolkit';
import { getBoundingBox } from '../geometry/box';
import { listPolygonSides } from '../geometry/polygon';
import { findIntersectionFraction, locateOnSegment, type Segment } from '../geometry/segment';
import {
  EDGE_LEVELS,
  getEdgeSegment,
  listEdgesInBox,
  type EdgeLocation,
  type WalkingGraph,
} from '../region/graph';
import type { RegionPark } from '../region/region';
import { snapToGraph, type Snap } from '../region/snap';

/** A street's centre line lies this near to a park that the street borders. */
const MAX_BORDER_DISTANCE_M = 20;
const FRACTION_DECIMAL_COUNT = 4;

type ParkShape = Pick<RegionPark, 'center' | 'polygon'>;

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

function listBorderLocations(graph: WalkingGraph, sides: Segment[]): EdgeLocation[] {
  const nearbyEdges = sides.flatMap(({ start, end }) =>
    listEdgesInBox(graph, getBoundingBox([start, end], MAX_BORDER_DISTANCE_M)),
  );
  return uniq(nearbyEdges)
    .filter((edge) => graph.edgeLevels[edge] === EDGE_LEVELS.ground)
    .flatMap((edge) => {
      const segment = getEdgeSegment(graph, edge);
      const fractions = sides
        .flatMap((side) => listContactFractions(segment, side))
        .map((fraction) => round(fraction, FRACTION_DECIMAL_COUNT));
      if (fractions.length === 0) return [];
      // A walker along the edge reaches one of its outermost contacts first.
      const outermostFractions = uniq([Math.min(...fractions), Math.max(...fractions)]);
      return outermostFractions.map((fraction) => ({ edge, fraction }));
    });
}

function findClosestApproach(graph: WalkingGraph, park: ParkShape): Snap | undefined {
  const positions = [park.center, ...park.polygon.outerRings.flat()];
  const snaps = positions.map((position) => snapToGraph(graph, position)).filter(isNotNil);
  return minBy(snaps, ({ distanceM }) => distanceM);
}

/** Where the graph enters or borders the park or, failing that, comes closest to it. */
export function listParkEntrances(graph: WalkingGraph, park: ParkShape): EdgeLocation[] {
  const borderLocations = listBorderLocations(graph, listPolygonSides(park.polygon));
  if (borderLocations.length > 0) return borderLocations;
  const approach = findClosestApproach(graph, park);
  return approach ? [{ edge: approach.edge, fraction: approach.fraction }] : [];
}
