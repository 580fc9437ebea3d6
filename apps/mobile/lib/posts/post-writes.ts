import {
  commentCollection,
  deleteCommentContract,
  saveCommentContract,
  type PostComment,
} from '@crosspaws/domain/posts/comment';
import {
  deletePostContract,
  postCollection,
  savePostContract,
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

function buildPostSave(
  id: string,
  { circleId, kind, text, photoUrl }: PostDetails,
  optimisticUpdate: Change,
): Write {
  return buildCallWrite(
    savePostContract,
    { id, circleId, kind, text, photoUrl },
    {
      title: i18n.t('post.title', { ns: 'posts' }),
      text,
      uploads: listPhotoUploads([photoUrl]),
      optimisticUpdates: [optimisticUpdate],
    },
  );
}

export function buildPostCreation(post: Post): Write {
  return buildPostSave(post.id, post, describeCreation(postCollection, post));
}

export function buildPostUpdate(postId: string, details: PostDetails): Write {
  return buildPostSave(postId, details, describeUpdate(postCollection, postId, details));
}

export function buildPostDeletion(postId: string): Write {
  const title = i18n.t('post.delete', { ns: 'posts' });
  const optimisticUpdates = [describeDeletion(postCollection, postId)];
  return buildCallWrite(deletePostContract, { postId }, { title, optimisticUpdates });
}

function buildCommentSave({ id, postId, text }: PostComment, optimisticUpdate: Change): Write {
  const title = i18n.t('comment.title', { ns: 'posts' });
  return buildCallWrite(
    saveCommentContract,
    { id, postId, text },
    { title, text, optimisticUpdates: [optimisticUpdate] },
  );
}

export function buildCommentCreation(comment: PostComment): Write {
  return buildCommentSave(comment, describeCreation(commentCollection, comment));
}

export function buildCommentUpdate(comment: PostComment, text: string): Write {
  return buildCommentSave(
    { ...comment, text },
    describeUpdate(commentCollection, comment.id, { text }),
  );
}

export function buildCommentDeletion(commentId: string): Write {
  const title = i18n.t('comment.delete', { ns: 'posts' });
  const optimisticUpdates = [describeDeletion(commentCollection, commentId)];
  return buildCallWrite(deleteCommentContract, { commentId }, { title, optimisticUpdates });
}
