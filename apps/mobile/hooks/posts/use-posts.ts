import type { Post } from '@crosspaws/domain/posts/post';
import {
  getCommentsQuery,
  getFeedQuery,
  getNeighbourhoodFeedQuery,
  getPostQuery,
} from '../../lib/posts/post-queries';
import { useIsInAudience } from '../circles/use-circles';
import { useCommunityAreas } from '../circles/use-community-location';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';

export function useNeighbourhoodFeed() {
  return useLiveList(getNeighbourhoodFeedQuery(useCommunityAreas()));
}

export function useCircleFeed(circleId: string) {
  return useLiveList(getFeedQuery(circleId));
}

export function useComments(post: Post) {
  return useLiveList(getCommentsQuery(post));
}

/** A post of the neighbourhood feed comes from that persisted list, so that it opens offline. */
export function usePost(postId: string | undefined): LiveDocument<Post> {
  const feed = useNeighbourhoodFeed();
  const feedPost = feed.items.find(({ id }) => id === postId);
  const otherPost = useLiveDocument(postId && !feedPost ? getPostQuery(postId) : null);
  const isVisible = useIsInAudience(otherPost.document?.circleId);

  if (feedPost) return { ...feed, document: feedPost };
  return isVisible ? otherPost : { ...otherPost, document: null };
}
