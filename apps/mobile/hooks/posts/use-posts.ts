import type { Post } from '@crosspaws/domain/posts/post';
import {
  getCommentsQuery,
  getFeedQuery,
  getNeighbourhoodFeedQuery,
  getPostQuery,
} from '../../lib/posts/post-queries';
import { useIsContentVisible } from '../circles/use-circles';
import { useCommunityAreas } from '../circles/use-community-location';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useUnblockedList } from '../moderation/use-unblocked-list';

export function useNeighbourhoodFeed() {
  return useUnblockedList(useLiveList(getNeighbourhoodFeedQuery(useCommunityAreas())), 'authorId');
}

export function useCircleFeed(circleId: string) {
  return useUnblockedList(useLiveList(getFeedQuery(circleId)), 'authorId');
}

export function useComments(post: Post) {
  return useUnblockedList(useLiveList(getCommentsQuery(post)), 'authorId');
}

/** A post of the neighbourhood feed comes from that persisted list, so that it opens offline. */
export function usePost(postId: string | undefined): LiveDocument<Post> {
  const feed = useNeighbourhoodFeed();
  const feedPost = feed.items.find(({ id }) => id === postId);
  const otherPost = useLiveDocument(postId && !feedPost ? getPostQuery(postId) : null);
  const isVisible = useIsContentVisible(otherPost.document?.authorId, otherPost.document?.circleId);

  if (feedPost) return { ...feed, document: feedPost };
  return isVisible ? otherPost : { ...otherPost, document: null };
}
