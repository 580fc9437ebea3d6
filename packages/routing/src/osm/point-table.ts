import type { Point } from '@crosspaws/domain/geo/point';

/** The coordinates of nodes by id, in a fraction of the memory of a `Map` of objects. */
export interface PointTable {
  /** Ascending. */
  ids: Float64Array;
  /** NaN until the node has been read. */
  lats: Float64Array;
  lngs: Float64Array;
}

export interface TablePoint extends Point {
  index: number;
}

export function createPointTable(idLists: number[][]): PointTable {
  const allIds = new Float64Array(idLists.reduce((count, { length }) => count + length, 0));
  let offset = 0;
  for (const idList of idLists) {
    allIds.set(idList, offset);
    offset += idList.length;
  }
  const ids = allIds.sort().filter((id, index) => id !== allIds[index - 1]);
  return { ids, lats: new Float64Array(ids.length).fill(NaN), lngs: new Float64Array(ids.length) };
}

/** Returns -1 when the table has no row for `id`. */
function findRowIndex({ ids }: PointTable, id: number): number {
  let low = 0;
  let high = ids.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (ids[middle] < id) low = middle + 1;
    else high = middle;
  }
  return ids[low] === id ? low : -1;
}

/** Ignores an `id` that the table was not created for. */
export function setPoint(table: PointTable, id: number, { lat, lng }: Point): void {
  const index = findRowIndex(table, id);
  if (index === -1) return;
  table.lats[index] = lat;
  table.lngs[index] = lng;
}

export function findPoint(table: PointTable, id: number): TablePoint | undefined {
  const index = findRowIndex(table, id);
  if (index === -1 || Number.isNaN(table.lats[index])) return undefined;
  return { index, lat: table.lats[index], lng: table.lngs[index] };
}
