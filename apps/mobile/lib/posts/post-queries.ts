import type { Area } from '@crosspaws/domain/geo/tiles';
import { commentCollection, type PostComment } from '@crosspaws/domain/posts/comment';
import { postCollection, type Post } from '@crosspaws/domain/posts/post';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';

const PAGE_SIZE = 20;

export function getFeedQuery(circleId: string | null): ListQuery<Post> {
  return {
    collection: postCollection,
    filters: [['circleId', '==', circleId]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

/** The only persisted feed, so that a removed member keeps no copy of a circle's posts. */
export function getNeighbourhoodFeedQuery(areas: Area[]): ListQuery<Post> {
  return { ...getFeedQuery(null), areas, cacheKey: 'posts/nearby' };
}

export function getPostQuery(postId: string): DocumentQuery<Post> {
  return { collection: postCollection, id: postId };
}

/** The rules accept a list of comments only when it fixes `circleId`. */
export function getCommentsQuery({ id, circleId }: Post): ListQuery<PostComment> {
  return {
    collection: commentCollection,
    filters: [
      ['postId', '==', id],
      ['circleId', '==', circleId],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

/** Includes what `uid` wrote in circles that they have left. */
export function getOwnContentQuery(
  kind: 'post' | 'comment',
  uid: string,
): ListQuery<Post | PostComment> {
  return {
    collection: kind === 'post' ? postCollection : commentCollection,
    filters: [['authorId', '==', uid]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}
