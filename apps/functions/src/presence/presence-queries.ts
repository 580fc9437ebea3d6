import { getMixedZoomTileIds, type Area } from '@crosspaws/domain/geo/tiles';
import { FINEST_PRESENCE_ZOOM, presenceCollection } from '@crosspaws/domain/presence/presence';
import { chunk } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, listData } from '../core/firestore';

/** Firestore's limit on the values of one `in` filter. */
const MAX_QUERY_OWNER_COUNT = 30;

/** A superset of the Presence in `areas`. The viewer's own would add a billed read to each search. */
export function queryOthersPresence(db: Firestore, viewerId: string, areas: Area[]) {
  return getCollection(db, presenceCollection)
    .where('tileIds', 'array-contains-any', getMixedZoomTileIds(areas, FINEST_PRESENCE_ZOOM))
    .where('ownerId', '!=', viewerId);
}

export function listOwnerPresenceQueries(db: Firestore, ownerIds: string[]) {
  return chunk(ownerIds, MAX_QUERY_OWNER_COUNT).map((ids) =>
    getCollection(db, presenceCollection).where('ownerId', 'in', ids),
  );
}

export async function fetchOwnersPresence(db: Firestore, ownerIds: string[]) {
  const queries = listOwnerPresenceQueries(db, ownerIds);
  const results = await Promise.all(queries.map((query) => query.get()));
  return results.flatMap((result) => listData(result));
}
