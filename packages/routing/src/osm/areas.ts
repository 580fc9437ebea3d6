import { isNotNil, partition } from 'es-toolkit';
import type { OsmRelation, OsmWay } from './elements';
import { findPoint, type TablePoint } from './point-table';
import type { OsmExtract } from './read-extract';
import { isOneOf, type OsmTags, type TagFilter } from './tags';

const MIN_RING_NODE_COUNT = 3;

/** A closed way or a multipolygon. Each ring repeats its first node at its end. */
export interface OsmArea {
  id: string;
  tags: OsmTags;
  outerRings: TablePoint[][];
  innerRings: TablePoint[][];
  /** The extract omits a part of the outline. */
  isClipped: boolean;
}

function isClosed(nodeIds: number[]): boolean {
  return nodeIds[0] === nodeIds.at(-1);
}

/** Appends to `chain` the ways that continue it, and removes them from `unusedWays`. */
function extendChain(chain: number[], unusedWays: Set<OsmWay>): number[] {
  if (isClosed(chain)) return chain;
  const endId = chain.at(-1);
  for (const way of unusedWays) {
    const nodeIds = way.nodeIds.at(-1) === endId ? [...way.nodeIds].reverse() : way.nodeIds;
    if (nodeIds[0] !== endId) continue;
    unusedWays.delete(way);
    return extendChain([...chain, ...nodeIds.slice(1)], unusedWays);
  }
  return chain;
}

/** Joins ways of any order and direction. A ring that the extract clips is closed by a straight side. */
function assembleRings({ points, ways }: OsmExtract, wayIds: number[]): TablePoint[][] {
  const unusedWays = new Set(wayIds.map((id) => ways.get(id)).filter(isNotNil));
  const rings: TablePoint[][] = [];
  for (const way of unusedWays) {
    unusedWays.delete(way);
    const backwardChain = extendChain([...way.nodeIds].reverse(), unusedWays);
    const chain = extendChain(backwardChain.reverse(), unusedWays);
    const distinctIds = isClosed(chain) ? chain.slice(0, -1) : chain;
    const ring = distinctIds.map((id) => findPoint(points, id)).filter(isNotNil);
    if (ring.length >= MIN_RING_NODE_COUNT) rings.push([...ring, ring[0]]);
  }
  return rings;
}

function assembleOutline(extract: OsmExtract, outerWayIds: number[], innerWayIds: number[]) {
  const isWhole = (wayId: number) =>
    extract.ways.get(wayId)?.nodeIds.every((id) => findPoint(extract.points, id));
  return {
    outerRings: assembleRings(extract, outerWayIds),
    innerRings: assembleRings(extract, innerWayIds),
    isClipped: !outerWayIds.every(isWhole),
  };
}

function createWayArea(extract: OsmExtract, { id, tags }: OsmWay): OsmArea {
  return { id: `way-${id}`, tags, ...assembleOutline(extract, [id], []) };
}

function createRelationArea(extract: OsmExtract, { id, tags, members }: OsmRelation): OsmArea {
  const wayMembers = members.filter(({ type }) => type === 'way');
  const [innerMembers, outerMembers] = partition(wayMembers, ({ role }) => role === 'inner');
  const outerWayIds = outerMembers.map(({ ref }) => ref);
  const innerWayIds = innerMembers.map(({ ref }) => ref);
  return { id: `relation-${id}`, tags, ...assembleOutline(extract, outerWayIds, innerWayIds) };
}

function hasOuterRing({ outerRings }: OsmArea): boolean {
  return outerRings.length > 0;
}

export function listMultipolygons(extract: OsmExtract, isMatch: TagFilter): OsmArea[] {
  return extract.relations
    .filter(({ tags }) => isOneOf(tags.type, ['multipolygon', 'boundary']) && isMatch(tags))
    .map((relation) => createRelationArea(extract, relation))
    .filter(hasOuterRing);
}

export function listAreas(extract: OsmExtract, isMatch: TagFilter): OsmArea[] {
  const wayAreas = [...extract.ways.values()]
    .filter(({ nodeIds, tags }) => isClosed(nodeIds) && isMatch(tags))
    .map((way) => createWayArea(extract, way))
    .filter(hasOuterRing);
  return [...wayAreas, ...listMultipolygons(extract, isMatch)];
}
