import { getDistanceM } from '@crosspaws/domain/geo/point';
import { getBoundingBox, getSegmentBox } from '../geometry/box';
import { createBoxSearch } from '../geometry/box-index';
import { getInteriorShare } from '../geometry/polygon';
import { projectPoint, type Projection } from '../geometry/projection';
import type { Segment } from '../geometry/segment';
import { listMultipolygons } from '../osm/areas';
import { isOpenPark } from '../osm/park-tags';
import { findPoint, type TablePoint } from '../osm/point-table';
import type { OsmExtract } from '../osm/read-extract';
import { isTagSet, type OsmTags, type TagFilter } from '../osm/tags';
import {
  hasRightOfWay,
  isClosedArea,
  isClosedBarrier,
  isPath,
  isWalkableWay,
} from '../osm/walking-access';
import { listAreaFeatures } from './features';

const NO_NODE = -1;
const MIN_PARK_SHARE = 0.5;

/** A walkable straight line between two nodes of its network. */
export interface Link {
  start: number;
  end: number;
  lengthM: number;
  tags: OsmTags;
  isParkPath: boolean;
}

export interface Network {
  nodeXs: number[];
  nodeYs: number[];
  links: Link[];
}

/**
 * A pedestrian area is walked along its rings: a straight line across it could meet a fountain or
 * a change of level that the data omits. A point is undefined where the extract omits its node.
 */
export function* iterateWalkableLines(
  extract: OsmExtract,
): Generator<{ points: (TablePoint | undefined)[]; tags: OsmTags }> {
  for (const { nodeIds, tags } of extract.ways.values()) {
    if (isWalkableWay(tags)) {
      yield { points: nodeIds.map((id) => findPoint(extract.points, id)), tags };
    }
  }
  for (const { outerRings, innerRings, tags } of listMultipolygons(extract, isWalkableWay)) {
    for (const points of [...outerRings, ...innerRings]) yield { points, tags };
  }
}

/** Returns a function that lists the matching areas that a segment runs through. */
function createAreaSearch(extract: OsmExtract, projection: Projection, isMatch: TagFilter) {
  const searchAreas = createBoxSearch(
    listAreaFeatures(extract, projection, isMatch),
    ({ polygon }) => getBoundingBox(polygon.outerRings.flat()),
  );
  return (segment: Segment, minShare = 0) =>
    searchAreas(getSegmentBox(segment)).filter(
      ({ polygon }) => getInteriorShare(polygon, segment) > minShare,
    );
}

/** Returns a function that gives the node of `network` for a point, adding it on first use. */
function createNodeAllocator(extract: OsmExtract, projection: Projection, network: Network) {
  const closedBarriers = extract.nodes.filter(({ tags }) => isClosedBarrier(tags));
  const closedIndexes = new Set(
    closedBarriers.map(({ id }) => findPoint(extract.points, id)?.index),
  );
  const nodesByPoint = new Int32Array(extract.points.ids.length).fill(NO_NODE);
  return (point: TablePoint) => {
    // Each link gets its own copy of a closed barrier, so a route can reach it but not pass it.
    if (nodesByPoint[point.index] === NO_NODE || closedIndexes.has(point.index)) {
      const [x, y] = projectPoint(projection, point);
      nodesByPoint[point.index] = network.nodeXs.length;
      network.nodeXs.push(x);
      network.nodeYs.push(y);
    }
    return nodesByPoint[point.index];
  };
}

export function buildNetwork(extract: OsmExtract, projection: Projection): Network {
  const network: Network = { nodeXs: [], nodeYs: [], links: [] };
  const allocateNode = createNodeAllocator(extract, projection, network);
  const listClosedAreas = createAreaSearch(extract, projection, isClosedArea);
  const listParks = createAreaSearch(extract, projection, isOpenPark);

  for (const { points, tags } of iterateWalkableLines(extract)) {
    const isOnGround = !isTagSet(tags.bridge) && !isTagSet(tags.tunnel);
    points.slice(1).forEach((end, index) => {
      const start = points[index];
      // The way's course at a missing node is unknown, so it has a gap there.
      if (!start || !end || start.index === end.index) return;
      const segment = {
        start: projectPoint(projection, start),
        end: projectPoint(projection, end),
      };
      const closedAreas = isOnGround ? listClosedAreas(segment) : [];
      if (closedAreas.some((area) => !hasRightOfWay(tags, area.tags))) return;
      network.links.push({
        start: allocateNode(start),
        end: allocateNode(end),
        lengthM: getDistanceM(start, end),
        tags,
        isParkPath: isPath(tags) && listParks(segment, MIN_PARK_SHARE).length > 0,
      });
    });
  }
  return network;
}
