import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { commentCollection, type deleteCommentContract } from '@crosspaws/domain/posts/comment';
import { postCollection } from '@crosspaws/domain/posts/post';
import { isCircleAdmin } from '../circles/circle-queries';
import type { CallerContext, ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { keepWithdrawnText } from '../moderation/withdrawn-texts';
import { withdrawNotifications } from '../notifications/sync-notifications';

export async function removeComment(context: ServerContext, commentId: string): Promise<void> {
  const { db } = context;
  const commentRef = getDocumentRef(db, commentCollection, commentId);
  const comment = (await commentRef.get()).data();
  if (!comment) return;
  // A comment queues no further notification, so this goes first and a retry repeats it.
  const target = { type: 'post', id: comment.postId } as const;
  await withdrawNotifications(context, { target, actorId: comment.authorId, causeId: commentId });

  await db.runTransaction(async (transaction) => {
    if (!(await transaction.get(commentRef)).exists) return;
    const postRef = getDocumentRef(db, postCollection, comment.postId);
    const post = (await transaction.get(postRef)).data();
    transaction.delete(commentRef);
    if (post) transaction.update(postRef, { commentCount: post.commentCount - 1 });
  });
}

export async function deleteComment(
  context: CallerContext,
  { commentId }: InputOf<typeof deleteCommentContract>,
): Promise<void> {
  const comment = (await getDocumentRef(context.db, commentCollection, commentId).get()).data();
  if (!comment) return;
  const post = (await getDocumentRef(context.db, postCollection, comment.postId).get()).data();
  const canDelete =
    [comment.authorId, post?.authorId].includes(context.uid) ||
    (await isCircleAdmin(context, comment.circleId));
  if (!canDelete) throw new CallableError('forbidden');
  if (post && comment.authorId === context.uid) {
    await keepWithdrawnText(context, comment, [post.authorId]);
  }
  await removeComment(context, commentId);
}
