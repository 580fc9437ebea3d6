import { commentCollection } from '@crosspaws/domain/posts/comment';
import { postCollection, type Post } from '@crosspaws/domain/posts/post';
import { compact } from 'es-toolkit/array/compact';
import {
  getCommentsQuery,
  getFeedQuery,
  getNeighbourhoodFeedQuery,
  getPostQuery,
} from '../../lib/posts/post-queries';
import { useIsCircleAdmin, useIsInAudience } from '../circles/use-circles';
import { useCommunityAreas } from '../circles/use-community-location';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useModeratedItems } from './use-moderated-items';

export function useNeighbourhoodFeed() {
  return useLiveList(getNeighbourhoodFeedQuery(useCommunityAreas()));
}

export function useCircleFeed(circleId: string) {
  const isAdmin = useIsCircleAdmin(circleId);
  const posts = useLiveList({ ...getFeedQuery(circleId), includesHidden: true });
  return { ...posts, items: useModeratedItems(postCollection, posts.items, isAdmin) };
}

export function useComments(post: Post) {
  const { uid } = useSession();
  const canModerate = useIsCircleAdmin(post.circleId) || post.authorId === uid;
  const comments = useLiveList({ ...getCommentsQuery(post), includesHidden: true });
  const items = useModeratedItems(commentCollection, comments.items, canModerate);
  return { ...comments, items, canModerate };
}

/** A post of the neighbourhood feed comes from that persisted list, so that it opens offline. */
export function usePost(postId: string | undefined): LiveDocument<Post> {
  const feed = useNeighbourhoodFeed();
  const feedPost = feed.items.find(({ id }) => id === postId);
  const { document, ...loadState } = useLiveDocument(
    postId && !feedPost ? { ...getPostQuery(postId), includesHidden: true } : null,
  );
  const isInAudience = useIsInAudience(document?.circleId);
  const isAdmin = useIsCircleAdmin(document?.circleId);
  const otherPost = useModeratedItems(postCollection, compact([document]), isAdmin).at(0);

  if (feedPost) return { ...feed, document: feedPost };
  return { ...loadState, document: otherPost && isInAudience ? otherPost : null };
}
