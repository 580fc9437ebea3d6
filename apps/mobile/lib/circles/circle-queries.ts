import { circleCollection, type Circle } from '@crosspaws/domain/circles/circle';
import { membershipCollection, type Membership } from '@crosspaws/domain/circles/membership';
import type { Area } from '@crosspaws/domain/geo/tiles';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';

const PAGE_SIZE = 30;
const MAX_OWN_MEMBERSHIP_COUNT = 200;

export function getNearbyCirclesQuery(areas: Area[]): ListQuery<Circle> {
  return {
    collection: circleCollection,
    filters: [],
    areas,
    orderBy: ['memberCount', 'desc'],
    limit: PAGE_SIZE,
    cacheKey: 'circles/nearby',
  };
}

export function getCircleQuery(circleId: string): DocumentQuery<Circle> {
  return { collection: circleCollection, id: circleId, cacheKey: `circle/${circleId}` };
}

export function getOwnMembershipsQuery(uid: string): ListQuery<Membership> {
  return {
    collection: membershipCollection,
    filters: [['userId', '==', uid]],
    orderBy: ['statusChangedAt', 'asc'],
    limit: MAX_OWN_MEMBERSHIP_COUNT,
    cacheKey: 'circle-memberships/own',
  };
}

export function getCircleMembershipsQuery(
  circleId: string,
  status: Membership['status'],
): ListQuery<Membership> {
  return {
    collection: membershipCollection,
    filters: [
      ['circleId', '==', circleId],
      ['status', '==', status],
    ],
    orderBy: ['statusChangedAt', 'asc'],
    limit: PAGE_SIZE,
  };
}

/** A list, because the rules deny a document read of another user's absent membership. */
export function getCircleMemberQuery(circleId: string, userId: string): ListQuery<Membership> {
  const { collection, filters } = getCircleMembershipsQuery(circleId, 'member');
  return { collection, filters: [...filters, ['userId', '==', userId]], limit: 1 };
}
