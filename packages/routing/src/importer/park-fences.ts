import { countBy } from 'es-toolkit';
import { getBoundingBox, getSegmentBox } from '../geometry/box';
import { createBoxSearch, type BoxSearch } from '../geometry/box-index';
import { getInteriorShare, listPolygonSides, type Polygon } from '../geometry/polygon';
import { projectPoint, type Position, type Projection } from '../geometry/projection';
import {
  findIntersectionFraction,
  getPlanarDistanceM,
  interpolateSegment,
  isNearSegments,
  listLineSegments,
  splitSegment,
  type Segment,
} from '../geometry/segment';
import { findPoint } from '../osm/point-table';
import type { OsmExtract } from '../osm/read-extract';
import { isBarrierOrEntrance, isClosedBarrier, isFence } from '../osm/walking-access';
import {
  EDGE_LEVELS,
  getEdgeNode,
  getEdgeSegment,
  listEdgesInBox,
  listNodeEdges,
  type WalkingGraph,
} from '../region/graph';
import type { ParkAccess } from '../region/region';
import type { MapFeature } from './features';

/** A fence that is mapped as a way of its own runs this near to the outline of its park. */
const MAX_FENCE_OFFSET_M = 8;
/** An outline is tested for a fence in pieces of this length. */
const PIECE_LENGTH_M = 10;
/** A wider gap between two fences leaves a piece of the outline open. */
const MAX_GAP_M = 2 * MAX_FENCE_OFFSET_M + PIECE_LENGTH_M;
/** An edge that meets a fence this near to its end shares a node with the fence. */
const NODE_TOLERANCE_M = 0.2;

export interface Barriers {
  searchFences: BoxSearch<Segment>;
  /** Open gates and entrances, and the gaps between fences. */
  searchOpenings: BoxSearch<Position>;
}

function createPositionSearch(positions: Position[]): BoxSearch<Position> {
  return createBoxSearch(positions, (position) => getBoundingBox([position]));
}

function listGaps(fenceEnds: Position[]): Position[] {
  const searchEnds = createPositionSearch(fenceEnds);
  return fenceEnds.flatMap((start) =>
    searchEnds(getBoundingBox([start], MAX_GAP_M))
      .filter((end) => end !== start && getPlanarDistanceM(start, end) <= MAX_GAP_M)
      .map((end) => interpolateSegment({ start, end }, 0.5)),
  );
}

export function indexBarriers(extract: OsmExtract, projection: Projection): Barriers {
  const listPositions = (nodeIds: number[]) =>
    nodeIds
      .flatMap((id) => findPoint(extract.points, id) ?? [])
      .map((point) => projectPoint(projection, point));
  const fences = [...extract.ways.values()]
    .filter(({ tags }) => isFence(tags) || isClosedBarrier(tags))
    .map(({ nodeIds }) => nodeIds);
  const useCounts = countBy(fences.flat(), (id) => id);
  const freeEndIds = fences
    .flatMap((nodeIds) => [nodeIds[0], nodeIds[nodeIds.length - 1]])
    .filter((id) => useCounts[id] === 1);
  const gates = extract.nodes
    .filter(({ tags }) => isBarrierOrEntrance(tags) && !isClosedBarrier(tags))
    .map((node) => projectPoint(projection, node));
  return {
    searchFences: createBoxSearch(fences.map(listPositions).flatMap(listLineSegments), (fence) =>
      getSegmentBox(fence),
    ),
    searchOpenings: createPositionSearch([...gates, ...listGaps(listPositions(freeEndIds))]),
  };
}

/** Where a way passes through `fence`, whose gate there is often unmapped. */
function listPassages(graph: WalkingGraph, polygon: Polygon, fence: Segment): Position[] {
  return listEdgesInBox(graph, getSegmentBox(fence))
    .filter((edge) => graph.edgeLevels[edge] === EDGE_LEVELS.ground)
    .flatMap((edge) => {
      const segment = getEdgeSegment(graph, edge);
      const sharedFractions = [0, 1].filter((fraction) =>
        isNearSegments([fence], interpolateSegment(segment, fraction), NODE_TOLERANCE_M),
      );
      if (sharedFractions.length === 0) {
        const fraction = findIntersectionFraction(segment, fence);
        return fraction === null ? [] : [interpolateSegment(segment, fraction)];
      }
      // A way that only touches the fence does not pass it, nor does one that ends at a closed gate.
      if (getInteriorShare(polygon, segment) === 0) return [];
      return sharedFractions
        .filter((fraction) => listNodeEdges(graph, getEdgeNode(graph, edge, fraction)).length > 1)
        .map((fraction) => interpolateSegment(segment, fraction));
    });
}

/** Where `park` can be entered; null when no fence or wall runs along it. */
export function findParkAccess(
  graph: WalkingGraph,
  { searchFences, searchOpenings }: Barriers,
  { tags, polygon }: MapFeature,
): ParkAccess | null {
  const sides = listPolygonSides(polygon);
  const box = getBoundingBox(polygon.outerRings.flat(), MAX_FENCE_OFFSET_M);
  const fences = [...searchFences(box), ...(hasFenceTag(tags) ? sides : [])];
  const pieces = sides.flatMap((side) => splitSegment(side, PIECE_LENGTH_M));
  const openSides = pieces.filter(
    (piece) => !isNearSegments(fences, interpolateSegment(piece, 0.5), MAX_FENCE_OFFSET_M),
  );
  if (openSides.length === pieces.length) return null;

  const gates = [
    ...searchOpenings(box).filter((opening) => isNearSegments(fences, opening, MAX_GAP_M / 2)),
    ...fences.flatMap((fence) => listPassages(graph, polygon, fence)),
  ].filter((gate) => isNearSegments(sides, gate, MAX_FENCE_OFFSET_M));
  return { openSides, gates };
}

function hasFenceTag(tags: MapFeature['tags']): boolean {
  return isFence(tags) || tags.fenced === 'yes';
}

/** Whether a fence runs all around `park`, apart from its gates. */
export function isParkFenced({ tags }: MapFeature, access: ParkAccess | null): boolean {
  return hasFenceTag(tags) || (tags.fenced !== 'no' && access?.openSides.length === 0);
}
