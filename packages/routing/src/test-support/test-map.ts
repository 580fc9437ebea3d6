import { METRES_PER_DEGREE, type Point } from '@crosspaws/domain/geo/point';
import type { AvoidedPoint, Route } from '@crosspaws/domain/walking/route';
import { range } from 'es-toolkit';
import type { Position } from '../geometry/projection';
import { buildRegion } from '../importer/build-region';
import { createPointTable, setPoint } from '../osm/point-table';
import type { OsmNode, OsmRelation, OsmWay } from '../osm/elements';
import type { OsmTags } from '../osm/tags';
import type { Region } from '../region/region';
import { planRoute, type RouteRequest } from '../router/plan-route';

// Tests write a position as "x,y" in metres from 0° N 0° E, and a line as "x,y x,y …".

export function parsePosition(text: string): Position {
  const [x, y] = text.split(',').map(Number);
  return [x, y];
}

export function parsePoint(text: string): Point {
  const [x, y] = parsePosition(text);
  return { lat: y / METRES_PER_DEGREE, lng: x / METRES_PER_DEGREE };
}

export function formatPoint({ lat, lng }: Point): string {
  return `${Math.round(lng * METRES_PER_DEGREE)},${Math.round(lat * METRES_PER_DEGREE)}`;
}

export function formatPolyline({ polyline }: Route): string {
  return polyline.map(formatPoint).join(' ');
}

/** Builds a synthetic extract. Ways share a node wherever they list the same position. */
export class TestMap {
  private readonly ways = new Map<number, OsmWay>();
  private readonly relations: OsmRelation[] = [];
  private readonly removedNodeIds = new Set<number>();
  private readonly nodesByPosition = new Map<string, OsmNode>();

  addNode(position: string, tags: OsmTags = {}): number {
    const newNode = { id: this.nodesByPosition.size + 1, ...parsePoint(position), tags: {} };
    const node = this.nodesByPosition.get(position) ?? newNode;
    Object.assign(node.tags, tags);
    this.nodesByPosition.set(position, node);
    return node.id;
  }

  /** The ways that list `position` keep their references to it. */
  removeNode(position: string): void {
    this.removedNodeIds.add(this.addNode(position));
  }

  addWay(line: string, tags: OsmTags = {}): number {
    const id = this.ways.size + 1;
    const nodeIds = line.split(' ').map((position) => this.addNode(position));
    this.ways.set(id, { id, nodeIds, tags });
    return id;
  }

  addStreet(line: string, tags: OsmTags = {}): void {
    this.addWay(line, { highway: 'residential', ...tags });
  }

  /** Closes `corners` into a ring and returns the park's id. */
  addPark(corners: string, tags: OsmTags = {}): string {
    const ring = `${corners} ${corners.split(' ')[0]}`;
    return `way-${this.addWay(ring, { leisure: 'park', name: 'Park', ...tags })}`;
  }

  addMultipolygon(linesByRole: Record<string, string[]>, tags: OsmTags): string {
    const id = this.relations.length + 1;
    const members = Object.entries(linesByRole).flatMap(([role, lines]) =>
      lines.map((line) => ({ type: 'way' as const, ref: this.addWay(line), role })),
    );
    this.relations.push({ id, members, tags: { type: 'multipolygon', ...tags } });
    return `relation-${id}`;
  }

  buildRegion(id = 'test'): Region {
    const nodes = [...this.nodesByPosition.values()].filter(
      (node) => !this.removedNodeIds.has(node.id),
    );
    const points = createPointTable([...this.ways.values()].map(({ nodeIds }) => nodeIds));
    for (const node of nodes) setPoint(points, node.id, node);
    const region = buildRegion(id, { nodes, ways: this.ways, relations: this.relations, points });
    if (!region) throw new Error('the test map has no walkable way');
    return region;
  }

  planRoute(origin: string, destination: string, options: Partial<RouteRequest> = {}): Route {
    return planRoute(this.buildRegion(), {
      origin: parsePoint(origin),
      destination: parsePoint(destination),
      parkId: null,
      avoidedPoints: [],
      ...options,
    });
  }

  planLoop(
    origin: string,
    lengthM: number,
    { variant = 0, avoidedPoints = [] }: { variant?: number; avoidedPoints?: AvoidedPoint[] } = {},
  ): Route {
    return this.planRoute(origin, origin, { loop: { lengthM, variant }, avoidedPoints });
  }
}

/** Streets every 100 m, from 0 to `sizeM` on both axes. */
export function createGridMap(sizeM: number): TestMap {
  const map = new TestMap();
  const coordinates = range(0, sizeM + 1, 100);
  for (const fixed of coordinates) {
    map.addStreet(coordinates.map((x) => `${x},${fixed}`).join(' '));
    map.addStreet(coordinates.map((y) => `${fixed},${y}`).join(' '));
  }
  return map;
}

export function createStreetMap(...lines: string[]): TestMap {
  const map = new TestMap();
  for (const line of lines) map.addStreet(line);
  return map;
}
