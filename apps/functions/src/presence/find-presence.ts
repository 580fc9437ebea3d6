import type { InputOf, OutputOf } from '@crosspaws/domain/core/contract';
import { getDistanceM } from '@crosspaws/domain/geo/point';
import type { findPresenceContract } from '@crosspaws/domain/presence/find-presence';
import type { Presence, VisiblePresence } from '@crosspaws/domain/presence/presence';
import { isInScope, listScopeAreas } from '@crosspaws/domain/presence/scope';
import type { AccountSharing } from '@crosspaws/domain/presence/sharing';
import { listVisibleDogs } from '@crosspaws/domain/presence/visible-dogs';
import { countDogsInPark, getParkArea } from '@crosspaws/domain/walking/park-dogs';
import { MAX_ROUTE_DISTANCE_M } from '@crosspaws/domain/walking/route';
import { uniqBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getValidData } from '../core/firestore';
import { limitPresence } from './limit-presence';
import {
  getAreaQueryCount,
  listAreaPresenceQueries,
  listOwnerPresenceQueries,
} from './presence-queries';
import { assertPresenceSession } from './presence-session';
import { toSharingStatus } from './sharing-period';
import { readRecord, type RecordSnapshot, type SharingRecord } from './sharing-record';
import { enforceAreaLimit } from './area-limit';

/** The matches of `queries` that audiences and blocks let the viewer see. */
async function fetchVisiblePresence(
  { record, readTime }: RecordSnapshot,
  queries: Query<Presence, Presence>[],
  now: number,
): Promise<VisiblePresence[]> {
  const friendIds = new Set(record.relations.friendIds);
  const blockedUids = new Set(record.relations.blockedUids);
  const results = await Promise.all(queries.map((query) => query.get()));
  const presences = results
    .flatMap(({ docs }) => docs)
    // An id newer than the relations may be the result of a block that they do not hold yet.
    .filter(({ createTime }) => createTime <= readTime)
    .flatMap((snapshot) => getValidData(snapshot) ?? []);
  return uniqBy(presences, ({ id }) => id)
    .filter(({ ownerId, expiresAt }) => expiresAt > now && !blockedUids.has(ownerId))
    .map((presence) => ({ ...presence, isFriend: friendIds.has(presence.ownerId) }))
    .filter(({ isPublic, isFriend }) => isPublic || isFriend);
}

function toAccountSharing({ period, defaultVisibility }: SharingRecord): AccountSharing {
  return {
    period: period && { ...toSharingStatus(period), sharingId: period.sharingId },
    defaultVisibility,
  };
}

/**
 * Decides who sees whom: no other code gives a client a Presence id. `knownSnapshot` saves a read
 * when the caller has just read the user's record.
 */
export async function findPresence(
  context: CallerContext,
  { scope, parkIds }: InputOf<typeof findPresenceContract>,
  knownSnapshot?: RecordSnapshot,
): Promise<OutputOf<typeof findPresenceContract>> {
  const { db, uid, now, regions } = context;
  const snapshot = knownSnapshot ?? (await readRecord(db, uid));
  await assertPresenceSession(context, snapshot.record);

  const parks = parkIds
    .flatMap((parkId) => regions.findPark(parkId) ?? [])
    .filter((park) => getDistanceM(scope.center, park) <= MAX_ROUTE_DISTANCE_M);
  const areas = [...listScopeAreas(scope), ...parks.map(getParkArea)];
  const centers = areas.map(({ center }) => center);
  const viewer = await enforceAreaLimit(context, centers, snapshot);

  const friendIds = scope.includesFriends ? viewer.record.relations.friendIds : [];
  const queries = [
    ...listAreaPresenceQueries(db, uid, areas, getAreaQueryCount(scope, parks.length)),
    ...listOwnerPresenceQueries(db, friendIds),
  ];
  const presences = await fetchVisiblePresence(viewer, queries, now);
  const requestedPresences = presences.filter((presence) => isInScope(presence, scope));
  const dogs = listVisibleDogs(presences, now);
  return {
    nearby: limitPresence(requestedPresences, scope),
    dogCountByParkId: Object.fromEntries(
      parks.map((park) => [park.id, countDogsInPark(park, dogs)]),
    ),
    sharing: toAccountSharing(viewer.record),
  };
}
