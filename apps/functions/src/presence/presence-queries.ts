import { getMixedZoomTileIds, MAX_QUERY_TILE_COUNT, type Area } from '@crosspaws/domain/geo/tiles';
import { FINEST_PRESENCE_ZOOM, presenceCollection } from '@crosspaws/domain/presence/presence';
import type { PresenceScope } from '@crosspaws/domain/presence/scope';
import { chunk, range } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, listData, MAX_IN_FILTER_LENGTH } from '../core/firestore';

const PARKS_PER_QUERY = 4;

/**
 * One query's tiles fit a circle closely, but not a route or scattered parks. Each query costs at
 * least one read.
 */
export function getAreaQueryCount({ routes }: PresenceScope, parkCount: number): number {
  return (routes.length > 0 ? 2 : 1) + Math.floor(parkCount / PARKS_PER_QUERY);
}

/** Round-robin, because a query of only the smallest tiles would be billed for matching nothing. */
function partitionTileIds(tileIds: string[]): string[][] {
  const queryCount = Math.ceil(tileIds.length / MAX_QUERY_TILE_COUNT);
  return range(queryCount).map((queryIndex) =>
    tileIds.filter((_, index) => index % queryCount === queryIndex),
  );
}

/** A superset of the Presence in `areas`. The viewer's own would add a billed read to each search. */
export function listAreaPresenceQueries(
  db: Firestore,
  viewerId: string,
  areas: Area[],
  queryCount: number,
) {
  const tileIds = getMixedZoomTileIds(areas, FINEST_PRESENCE_ZOOM, queryCount);
  return partitionTileIds(tileIds).map((ids) =>
    getCollection(db, presenceCollection)
      .where('tileIds', 'array-contains-any', ids)
      .where('ownerId', '!=', viewerId),
  );
}

export function listOwnerPresenceQueries(db: Firestore, ownerIds: string[]) {
  return chunk(ownerIds, MAX_IN_FILTER_LENGTH).map((ids) =>
    getCollection(db, presenceCollection).where('ownerId', 'in', ids),
  );
}

export async function fetchOwnersPresence(db: Firestore, ownerIds: string[]) {
  const queries = listOwnerPresenceQueries(db, ownerIds);
  const results = await Promise.all(queries.map((query) => query.get()));
  return results.flatMap((result) => listData(result));
}
