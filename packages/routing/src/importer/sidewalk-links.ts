import { groupBy, minBy, sortBy } from 'es-toolkit';
import FlatQueue from 'flatqueue';
import { getBoundingBox, getSegmentBox } from '../geometry/box';
import { createBoxSearch, type BoxSearch } from '../geometry/box-index';
import type { Position } from '../geometry/projection';
import {
  findIntersectionFraction,
  interpolateSegment,
  locateOnSegment,
  type Segment,
} from '../geometry/segment';
import { getHighway, getSidewalk, isFastRoad, isPublicRoad } from '../osm/road-tags';
import { isTagSet, type OsmTags } from '../osm/tags';
import { buildAdjacency } from './build-graph';
import type { Link, Network } from './links';
import { areSegmentsParallel } from './street-names';

/** From the centre line of a carriageway. */
const MAX_SIDEWALK_DISTANCE_M = 15;
/** A sidewalk that the mapped ways reach within this distance needs no further link. */
const MAX_MAPPED_DISTANCE_M = 300;

/** The point of `sidewalk` that is beside the node `junction`. */
interface Connection {
  junction: number;
  sidewalk: Link;
  fraction: number;
  position: Position;
  distanceM: number;
}

function getPosition({ nodeXs, nodeYs }: Network, node: number): Position {
  return [nodeXs[node], nodeYs[node]];
}

function getSegment(network: Network, { start, end }: Link): Segment {
  return { start: getPosition(network, start), end: getPosition(network, end) };
}

function isAtGroundLevel({ bridge, tunnel, embankment, cutting, layer = '0' }: OsmTags): boolean {
  return layer === '0' && ![bridge, tunnel, embankment, cutting].some(isTagSet);
}

function isOrdinaryStreet({ tags }: Link): boolean {
  const isHighSpeed = ['motorway', 'trunk'].includes(getHighway(tags)) || isFastRoad(tags);
  return isPublicRoad(tags) && !isHighSpeed && isAtGroundLevel(tags);
}

/** A path in a park can be behind a fence that is not mapped. */
function isPossibleSidewalk({ tags, isParkPath }: Link): boolean {
  return tags.highway === 'footway' && !isParkPath && isAtGroundLevel(tags);
}

/** Without a tag that says so, a parallel footway may lie across a ditch or on another terrace. */
function isSidewalkOf(network: Network, footway: Link, street: Link): boolean {
  const isTagged =
    footway.tags.footway === 'sidewalk' ||
    ['present', 'separate'].includes(getSidewalk(street.tags));
  return isTagged && areSegmentsParallel(getSegment(network, footway), getSegment(network, street));
}

function createLinkLookup({ nodeXs, links }: Network): (node: number) => Link[] {
  const { adjacencyOffsets, adjacentEdges } = buildAdjacency(nodeXs.length, {
    edgeStarts: Uint32Array.from(links, ({ start }) => start),
    edgeEnds: Uint32Array.from(links, ({ end }) => end),
  });
  return (node) =>
    Array.from(
      adjacentEdges.subarray(adjacencyOffsets[node], adjacencyOffsets[node + 1]),
      (index) => links[index],
    );
}

/** Dijkstra's search, up to `MAX_MAPPED_DISTANCE_M`. */
function isMapped(listLinks: (node: number) => Link[], connection: Connection): boolean {
  const { junction, sidewalk, fraction } = connection;
  const distancesM = new Map([[junction, 0]]);
  const getDistanceM = (node: number) => distancesM.get(node) ?? Infinity;
  const queue = new FlatQueue<number>();
  queue.push(junction, 0);
  for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
    for (const { start, end, lengthM } of listLinks(node)) {
      const neighbor = start === node ? end : start;
      const distanceM = getDistanceM(node) + lengthM;
      if (distanceM >= Math.min(getDistanceM(neighbor), MAX_MAPPED_DISTANCE_M)) continue;
      distancesM.set(neighbor, distanceM);
      queue.push(neighbor, distanceM);
    }
  }
  const viaStartM = getDistanceM(sidewalk.start) + fraction * sidewalk.lengthM;
  const viaEndM = getDistanceM(sidewalk.end) + (1 - fraction) * sidewalk.lengthM;
  return Math.min(viaStartM, viaEndM) < MAX_MAPPED_DISTANCE_M;
}

function listMissingConnections(network: Network, searchFences: BoxSearch<Segment>): Connection[] {
  const listLinks = createLinkLookup(network);
  const searchFootways = createBoxSearch(network.links.filter(isPossibleSidewalk), (link) =>
    getSegmentBox(getSegment(network, link)),
  );
  const isFenced = (segment: Segment) =>
    searchFences(getSegmentBox(segment)).some(
      (fence) => findIntersectionFraction(segment, fence) !== null,
    );

  return network.nodeXs.flatMap((_x, junction) => {
    const links = listLinks(junction);
    const streets = links.length > 2 ? links.filter(isOrdinaryStreet) : [];
    if (streets.length === 0) return [];
    const start = getPosition(network, junction);
    const candidates = searchFootways(getBoundingBox([start], MAX_SIDEWALK_DISTANCE_M))
      .filter((footway) => streets.some((street) => isSidewalkOf(network, footway, street)))
      .map((sidewalk) => {
        const segment = getSegment(network, sidewalk);
        const { fraction, distanceM } = locateOnSegment(segment, start);
        const position = interpolateSegment(segment, fraction);
        return { junction, sidewalk, fraction, position, distanceM };
      })
      .filter(({ distanceM }) => distanceM <= MAX_SIDEWALK_DISTANCE_M)
      .filter(({ position }) => !isFenced({ start, end: position }))
      .filter((connection) => !isMapped(listLinks, connection));
    return minBy(candidates, ({ distanceM }) => distanceM) ?? [];
  });
}

/** Splits the one sidewalk link of `connections` at each of them, and links it to their junctions. */
function addConnections(network: Network, connections: Connection[]): void {
  const [{ sidewalk }] = connections;
  const { lengthM } = sidewalk;
  let previousFraction = 0;
  for (const { junction, fraction, position, distanceM } of sortBy(connections, ['fraction'])) {
    const node = network.nodeXs.push(position[0]) - 1;
    network.nodeYs.push(position[1]);
    network.links.push(
      { ...sidewalk, end: node, lengthM: (fraction - previousFraction) * lengthM },
      { ...sidewalk, start: junction, end: node, lengthM: distanceM },
    );
    sidewalk.start = node;
    sidewalk.lengthM = (1 - fraction) * lengthM;
    previousFraction = fraction;
  }
}

/**
 * Links each street junction of `network` to a sidewalk that passes it. A sidewalk or a promenade
 * is often mapped without its crossings, so that a route could join it only at its ends.
 */
export function linkSidewalks(network: Network, searchFences: BoxSearch<Segment>): void {
  const innerConnections: Connection[] = [];
  for (const connection of listMissingConnections(network, searchFences)) {
    const { junction, sidewalk, fraction, distanceM } = connection;
    if (fraction > 0 && fraction < 1) {
      innerConnections.push(connection);
    } else {
      const end = fraction === 0 ? sidewalk.start : sidewalk.end;
      network.links.push({ ...sidewalk, start: junction, end, lengthM: distanceM });
    }
  }
  const groups = groupBy(innerConnections, ({ sidewalk }) => `${sidewalk.start}-${sidewalk.end}`);
  for (const connections of Object.values(groups)) addConnections(network, connections);
}
