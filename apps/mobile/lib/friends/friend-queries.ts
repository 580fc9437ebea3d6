import {
  friendshipCollection,
  MAX_FRIEND_COUNT,
  type Friendship,
} from '@crosspaws/domain/friends/friendship';
import type { ListQuery } from '../firebase/live-query';

/** One query per status, so that incoming requests can never push friends past the limit. */
export function getFriendshipsQuery(
  uid: string,
  status: Friendship['status'],
): ListQuery<Friendship> {
  return {
    collection: friendshipCollection,
    filters: [
      ['memberIds', 'array-contains', uid],
      ['status', '==', status],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: MAX_FRIEND_COUNT,
    cacheKey: `friendships/${status}`,
  };
}
