import { MAX_FRIEND_COUNT } from '@crosspaws/domain/friends/friendship';
import { listFriendWalksContract, MAX_AGENDA_LIMIT } from '@crosspaws/domain/gatherings/agenda';
import type { Area } from '@crosspaws/domain/geo/tiles';
import { invitationCollection, type Invitation } from '@crosspaws/domain/planned-walks/invitation';
import {
  plannedWalkCollection,
  walkSummaryCollection,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { callFunction } from '../firebase/call-function';
import type { DocumentQuery, Filter, ListQuery } from '../firebase/live-query';
import {
  GATHERING_PAGE_SIZE,
  getMemberQuery,
  getNearbySummariesQuery,
  restrictToPeriod,
  type Period,
} from '../gatherings/gathering-queries';
import { listenToSummaries } from '../gatherings/summary-listener';

/** The map and the Events tab use different radii, so each persists its own result. */
export type WalkSurface = 'map' | 'agenda';

/** The map has no way to page. */
const MAP_WALK_LIMIT = 100;

export function getPublicWalksQuery(area: Area, surface: WalkSurface): ListQuery<PlannedWalk> {
  return {
    ...getNearbySummariesQuery(walkSummaryCollection, 'walk', area),
    filters: [['visibility', '==', 'public']],
    limit: surface === 'map' ? MAP_WALK_LIMIT : GATHERING_PAGE_SIZE,
    cacheKey: `planned-walks/${surface}`,
  };
}

export function getFriendWalksQuery(): ListQuery<PlannedWalk> {
  return {
    collection: walkSummaryCollection,
    filters: [],
    limit: GATHERING_PAGE_SIZE,
    maxLimit: MAX_AGENDA_LIMIT,
    cacheKey: 'planned-walks/viewer',
    startListener(context, limit, observer) {
      const request = {
        key: ['friends', limit],
        revisionIds: [context.uid],
        fetchIds: () => callFunction(context.services.firebase, listFriendWalksContract, { limit }),
      };
      return listenToSummaries(context, walkSummaryCollection, request, observer);
    },
  };
}

function getParticipantFilter(uid: string): Filter<PlannedWalk> {
  return ['participantIds', 'array-contains', uid];
}

export function getJoinedWalksQuery(
  uid: string,
  period: Period,
  now: number,
): ListQuery<PlannedWalk> {
  return restrictToPeriod(
    {
      collection: plannedWalkCollection,
      filters: [getParticipantFilter(uid)],
      cacheKey: `planned-walks/${period}`,
    },
    period,
    now,
  );
}

export function getJoinedWalkQuery(walkId: string, uid: string): ListQuery<PlannedWalk> {
  return getMemberQuery(plannedWalkCollection, getParticipantFilter(uid), walkId);
}

/** The rules deny it to anyone but a participant. */
export function getPlannedWalkQuery(walkId: string): DocumentQuery<PlannedWalk> {
  return { collection: plannedWalkCollection, id: walkId };
}

export function getWalkSummaryQuery(walkId: string): DocumentQuery<PlannedWalk> {
  return { collection: walkSummaryCollection, id: walkId };
}

export function getReceivedInvitationsQuery(uid: string): ListQuery<Invitation> {
  return {
    collection: invitationCollection,
    filters: [['inviteeId', '==', uid]],
    limit: MAX_AGENDA_LIMIT,
    cacheKey: 'walk-invitations/received',
  };
}

export function getSentInvitationsQuery({ id, hostId }: PlannedWalk): ListQuery<Invitation> {
  return {
    collection: invitationCollection,
    filters: [
      ['hostId', '==', hostId],
      ['walkId', '==', id],
    ],
    limit: MAX_FRIEND_COUNT,
    cacheKey: `walk-invitations/${id}`,
  };
}
