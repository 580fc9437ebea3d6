import {
  getChildren,
  pointToTile,
  quadkeyToTile,
  tileToBBOX,
  tileToQuadkey,
  type Tile,
} from '@mapbox/tilebelt';
import { maxBy } from 'es-toolkit/array/maxBy';
import { rangeRight } from 'es-toolkit/math/rangeRight';
import { z } from 'zod';
import { getDistanceM, pointSchema, wrapDegrees, type Point } from './point';

const DEFAULT_FINEST_ZOOM = 16;
const COARSEST_ZOOM = 9;
/** Firestore's limit on the values of one `array-contains-any` filter. */
export const MAX_QUERY_TILE_COUNT = 30;
const MAX_MERCATOR_LATITUDE = 85.05;

export interface Area {
  center: Point;
  radiusM: number;
}

/** The fields of every document that an area query can find. */
export const locatedSchema = pointSchema.extend({ tileIds: z.array(z.string()) });

export type Located = z.infer<typeof locatedSchema>;

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function getTile({ lat, lng }: Point, zoom: number): Tile {
  return pointToTile(lng, clampNumber(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE), zoom);
}

/** Finest first. */
function listZooms(finestZoom: number): number[] {
  return rangeRight(COARSEST_ZOOM, finestZoom + 1);
}

export function toLocated({ lat, lng }: Point, finestZoom = DEFAULT_FINEST_ZOOM): Located {
  const tileIds = listZooms(finestZoom).map((zoom) => tileToQuadkey(getTile({ lat, lng }, zoom)));
  return { lat, lng, tileIds };
}

function isTileInArea(tile: Tile, { center, radiusM }: Area): boolean {
  const [west, south, east, north] = tileToBBOX(tile);
  const unwrappedLng = west + wrapDegrees(center.lng - west);
  const nearestPoint = {
    lat: clampNumber(center.lat, south, north),
    lng: clampNumber(unwrappedLng, west, east),
  };
  return getDistanceM(center, nearestPoint) <= radiusM;
}

function listAdjacentTiles([x, y, zoom]: Tile): Tile[] {
  const sideLength = 2 ** zoom;
  return [
    [(x + 1) % sideLength, y, zoom],
    [(x + sideLength - 1) % sideLength, y, zoom],
    [x, Math.min(y + 1, sideLength - 1), zoom],
    [x, Math.max(y - 1, 0), zoom],
  ];
}

/** Flood-fills from the centre; stops early once the result is too large for a query. */
function listAreaTileIds(area: Area, zoom: number): string[] {
  const queue = [getTile(area.center, zoom)];
  const tileIds = new Set(queue.map(tileToQuadkey));
  for (const tile of queue) {
    if (tileIds.size > MAX_QUERY_TILE_COUNT) break;
    for (const adjacentTile of listAdjacentTiles(tile)) {
      const tileId = tileToQuadkey(adjacentTile);
      if (tileIds.has(tileId) || !isTileInArea(adjacentTile, area)) continue;
      tileIds.add(tileId);
      queue.push(adjacentTile);
    }
  }
  return [...tileIds];
}

/** The sorted ids of the tiles that touch `areas`, at the finest zoom that fits one query. */
export function getCoveringTileIds(areas: Area[]): string[] {
  for (const zoom of listZooms(DEFAULT_FINEST_ZOOM)) {
    const tileIds = new Set(areas.flatMap((area) => listAreaTileIds(area, zoom)));
    if (tileIds.size <= MAX_QUERY_TILE_COUNT) return [...tileIds].sort();
  }
  throw new RangeError(`areas touch more than ${MAX_QUERY_TILE_COUNT} tiles at every zoom`);
}

function listTouchedChildren(tile: Tile, areas: Area[]): Tile[] {
  return getChildren(tile).filter((child) => areas.some((area) => isTileInArea(child, area)));
}

function createCell(tile: Tile, parentAreas: Area[]) {
  const zoom = tile[2];
  const areas = parentAreas.filter((area) => isTileInArea(tile, area));
  const children = listTouchedChildren(tile, areas);
  // Two levels, because a split that keeps all four children excludes nothing by itself.
  const grandchildren = children.flatMap((child) => listTouchedChildren(child, areas));
  const excessSize = 4 ** -zoom - grandchildren.length * 4 ** -(zoom + 2);
  return { tile, zoom, areas, children, excessSize };
}

/**
 * Like `getCoveringTileIds`, but mixes zooms to match fewer documents: it keeps replacing a tile
 * that extends far beyond `areas` with those of its children that touch them, while `queryCount`
 * queries can hold the result.
 */
export function getMixedZoomTileIds(areas: Area[], finestZoom: number, queryCount = 1): string[] {
  const coarseTileIds = new Set(areas.flatMap((area) => listAreaTileIds(area, COARSEST_ZOOM)));
  const cells = [...coarseTileIds].map((tileId) => createCell(quadkeyToTile(tileId), areas));

  function findCellToSplit() {
    const maxChildCount = queryCount * MAX_QUERY_TILE_COUNT - cells.length + 1;
    const candidates = cells.filter(
      ({ zoom, children }) =>
        zoom < finestZoom && children.length > 0 && children.length <= maxChildCount,
    );
    return maxBy(candidates, ({ excessSize, children }) => excessSize / children.length);
  }

  for (let cell = findCellToSplit(); cell; cell = findCellToSplit()) {
    const childCells = cell.children.map((child) => createCell(child, cell.areas));
    cells.splice(cells.indexOf(cell), 1, ...childCells);
  }
  return cells.map(({ tile }) => tileToQuadkey(tile));
}

export function isInArea(point: Point, { center, radiusM }: Area): boolean {
  return getDistanceM(center, point) <= radiusM;
}
