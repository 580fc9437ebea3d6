import { getChanges } from '@crosspaws/domain/core/changes';
import {
  commentCollection,
  createCommentContract,
  deleteCommentContract,
  updateCommentContract,
  type PostComment,
} from '@crosspaws/domain/posts/comment';
import {
  createPostContract,
  deletePostContract,
  postCollection,
  updatePostContract,
  type Post,
  type PostDetails,
} from '@crosspaws/domain/posts/post';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  listPhotoUploads,
  type Change,
  type Write,
} from '../offline/write';

function getPostOptions(
  { text, circleId }: Pick<Post, 'text' | 'circleId'>,
  photoUrl: string | null,
  optimisticUpdate: Change,
) {
  return {
    title: i18n.t('post.title', { ns: 'posts' }),
    text,
    uploads: listPhotoUploads([photoUrl], circleId === null ? 'photo' : 'private-photo'),
    optimisticUpdates: [optimisticUpdate],
  };
}

export function buildPostCreation(post: Post): Write {
  const { id, circleId, kind, text, photoUrl } = post;
  return buildCallWrite(
    createPostContract,
    { id, circleId, kind, text, photoUrl },
    getPostOptions(post, photoUrl, describeCreation(postCollection, post)),
  );
}

export function buildPostUpdate(initialPost: Post, { kind, text, photoUrl }: PostDetails): Write {
  const { id, circleId } = initialPost;
  const changes = getChanges(initialPost, { kind, text, photoUrl });
  return buildCallWrite(
    updatePostContract,
    { id, changes },
    getPostOptions(
      { text, circleId },
      changes.photoUrl ?? null,
      describeUpdate(postCollection, id, changes),
    ),
  );
}

export function buildPostDeletion(postId: string): Write {
  const title = i18n.t('post.delete', { ns: 'posts' });
  const optimisticUpdates = [describeDeletion(postCollection, postId)];
  return buildCallWrite(deletePostContract, { postId }, { title, optimisticUpdates });
}

export function buildCommentCreation(comment: PostComment): Write {
  const { id, postId, text } = comment;
  const title = i18n.t('comment.title', { ns: 'posts' });
  const optimisticUpdates = [describeCreation(commentCollection, comment)];
  return buildCallWrite(
    createCommentContract,
    { id, postId, text },
    { title, text, optimisticUpdates },
  );
}

export function buildCommentUpdate(initialComment: PostComment, text: string): Write {
  const { id } = initialComment;
  const changes = getChanges(initialComment, { text });
  const title = i18n.t('comment.title', { ns: 'posts' });
  const optimisticUpdates = [describeUpdate(commentCollection, id, changes)];
  return buildCallWrite(updateCommentContract, { id, changes }, { title, text, optimisticUpdates });
}

export function buildCommentDeletion(commentId: string): Write {
  const title = i18n.t('comment.delete', { ns: 'posts' });
  const optimisticUpdates = [describeDeletion(commentCollection, commentId)];
  return buildCallWrite(deleteCommentContract, { commentId }, { title, optimisticUpdates });
}
