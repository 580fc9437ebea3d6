import type { InputOf, OutputOf } from '@crosspaws/domain/core/contract';
import { eventSummaryCollection } from '@crosspaws/domain/events/event';
import type {
  listFriendWalksContract,
  listNearbyGatheringsContract,
} from '@crosspaws/domain/gatherings/agenda';
import { hasEnded, type Gathering } from '@crosspaws/domain/gatherings/gathering';
import { getCoveringTileIds } from '@crosspaws/domain/geo/tiles';
import { invitationCollection } from '@crosspaws/domain/planned-walks/invitation';
import { walkSummaryCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { chunk, flatMapAsync, sortBy, uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import {
  fetchByIds,
  getCollection,
  iteratePages,
  listData,
  queryByField,
  MAX_IN_FILTER_LENGTH,
} from '../core/firestore';
import { fetchFriendIds } from '../friends/friend-queries';
import { fetchBlockedUids } from '../moderation/block-queries';
import { enforceAreaLimit } from '../presence/area-limit';

/** The first `limit` unfinished matches of `query` that pass `isVisible`. */
async function fetchUpcoming<T extends Gathering>(
  query: Query<T, T>,
  { now, limit }: { now: number; limit: number },
  isVisible: (gathering: T) => boolean,
): Promise<T[]> {
  const gatherings: T[] = [];
  for await (const page of iteratePages(query.where('endAt', '>', now).orderBy('endAt'), limit)) {
    gatherings.push(...page.map((snapshot) => snapshot.data()).filter(isVisible));
    if (gatherings.length >= limit) break;
  }
  return gatherings.slice(0, limit);
}

export async function listNearbyGatherings(
  context: CallerContext,
  { kind, limit, ...area }: InputOf<typeof listNearbyGatheringsContract>,
): Promise<OutputOf<typeof listNearbyGatheringsContract>> {
  const { db, uid, now } = context;
  await enforceAreaLimit(context, [area.center]);
  const blockedUids = await fetchBlockedUids(db, uid);

  async function listIds<T extends Gathering>(query: Query<T, T>) {
    const gatherings = await fetchUpcoming(
      query.where('tileIds', 'array-contains-any', getCoveringTileIds([area])),
      { now, limit },
      ({ hostId }) => !blockedUids.has(hostId),
    );
    return { ids: gatherings.map(({ id }) => id) };
  }

  return kind === 'walk'
    ? listIds(queryByField(db, walkSummaryCollection, 'visibility', 'public'))
    : listIds(getCollection(db, eventSummaryCollection));
}

async function fetchInvitedWalks({ db, uid, now }: CallerContext, limit: number) {
  const invitations = queryByField(db, invitationCollection, 'inviteeId', uid).limit(limit);
  const walkIds = listData(await invitations.get()).map(({ walkId }) => walkId);
  const walks = await fetchByIds(db, walkSummaryCollection, walkIds);
  return walks.filter((walk) => !hasEnded(walk, now));
}

async function fetchSharedWalks({ db, uid, now }: CallerContext, limit: number) {
  const friendIds = await fetchFriendIds(db, uid);
  return flatMapAsync(chunk(friendIds, MAX_IN_FILTER_LENGTH), (hostIds) =>
    fetchUpcoming(
      getCollection(db, walkSummaryCollection).where('hostId', 'in', hostIds),
      { now, limit },
      ({ visibility }) => visibility !== 'private',
    ),
  );
}

export async function listFriendWalks(
  context: CallerContext,
  { limit }: InputOf<typeof listFriendWalksContract>,
): Promise<OutputOf<typeof listFriendWalksContract>> {
  const walks = await Promise.all([
    fetchInvitedWalks(context, limit),
    fetchSharedWalks(context, limit),
  ]);
  const ids = sortBy(walks.flat(), ['endAt']).map(({ id }) => id);
  return { ids: uniq(ids).slice(0, limit) };
}
