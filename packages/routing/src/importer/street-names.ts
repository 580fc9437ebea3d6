import { minBy } from 'es-toolkit';
import { getBoundingBox } from '../geometry/box';
import {
  getTurnAngleDeg,
  interpolateSegment,
  locateOnSegment,
  type Segment,
} from '../geometry/segment';
import { getFeatureName, isOneOf, type OsmTags } from '../osm/tags';
import { isPath } from '../osm/walking-access';
import { EDGE_LEVELS, getEdgeSegment, listEdgesInBox, type WalkingGraph } from '../region/graph';
import type { Link } from './links';

/** From a street's centre line to a path beside it. A sidewalk or cycle track may lie beyond a verge. */
const MAX_STREET_DISTANCES_M = { path: 25, sidewalk: 40 };
const MAX_PARALLEL_ANGLE_DEG = 30;

function getWayName(tags: OsmTags): string | null {
  return getFeatureName({ name: tags.name ?? tags['street:name'] ?? tags['is_sidepath:of:name'] });
}

export function buildNameTable(links: Link[]) {
  const indexByName = new Map<string | null, number>();
  const edgeNameIndexes = Uint32Array.from(links, ({ tags }) => {
    const name = getWayName(tags);
    const nameIndex = indexByName.get(name) ?? indexByName.size;
    indexByName.set(name, nameIndex);
    return nameIndex;
  });
  return { edgeNameIndexes, streetNames: [...indexByName.keys()] };
}

function isNamedStreet({ tags }: Link): boolean {
  return (!isPath(tags) || tags.highway === 'pedestrian') && getWayName(tags) !== null;
}

export function areSegmentsParallel(first: Segment, second: Segment): boolean {
  const angleDeg = Math.abs(getTurnAngleDeg(first, second));
  return Math.min(angleDeg, 180 - angleDeg) <= MAX_PARALLEL_ANGLE_DEG;
}

/** The nearest edge of a named street that runs beside `edge`. */
function findParallelStreet(graph: WalkingGraph, links: Link[], edge: number): number | undefined {
  const { highway, footway, is_sidepath: sidepath } = links[edge].tags;
  const isSidewalk =
    isOneOf(footway, ['sidewalk', 'crossing']) || sidepath === 'yes' || highway === 'cycleway';
  const maxDistanceM = MAX_STREET_DISTANCES_M[isSidewalk ? 'sidewalk' : 'path'];
  const segment = getEdgeSegment(graph, edge);
  const midpoint = interpolateSegment(segment, 0.5);
  const candidates = listEdgesInBox(graph, getBoundingBox([midpoint], maxDistanceM))
    .filter((street) => graph.edgeLevels[street] !== EDGE_LEVELS.tunnel)
    .filter((street) => isNamedStreet(links[street]))
    .flatMap((street) => {
      const streetSegment = getEdgeSegment(graph, street);
      const { distanceM } = locateOnSegment(streetSegment, midpoint);
      const isParallel = areSegmentsParallel(segment, streetSegment);
      return isParallel && distanceM <= maxDistanceM ? { street, distanceM } : [];
    });
  return minBy(candidates, ({ distanceM }) => distanceM)?.street;
}

/**
 * The `edgeNameIndexes` in which each unnamed sidewalk, cycle track or slip road has the name of
 * the street beside it. `links` are the edges of `graph`.
 */
export function nameSidewalks(graph: WalkingGraph, links: Link[]): Uint32Array {
  return graph.edgeNameIndexes.map((nameIndex, edge) => {
    const { tags } = links[edge];
    // An alley, a driveway or a parking aisle is not part of the street beside it.
    if (getWayName(tags) !== null || tags.service !== undefined) return nameIndex;
    return graph.edgeNameIndexes[findParallelStreet(graph, links, edge) ?? edge];
  });
}
