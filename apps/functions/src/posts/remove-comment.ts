import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { deleteCommentContract } from '@crosspaws/domain/posts/comment';
import type { CallerContext, ServerContext } from '../core/context';
import { withdrawNotification } from '../notifications/inbox';
import { getCommentRef, getPostRef } from './post-queries';

export async function removeComment(context: ServerContext, commentId: string): Promise<void> {
  const { db } = context;
  const commentRef = getCommentRef(db, commentId);

  await db.runTransaction(async (transaction) => {
    const comment = (await transaction.get(commentRef)).data();
    if (!comment) return;
    const postRef = getPostRef(db, comment.postId);
    const post = (await transaction.get(postRef)).data();
    transaction.delete(commentRef);
    if (!post) return;
    transaction.update(postRef, { commentCount: post.commentCount - 1 });
    withdrawNotification(context, transaction, {
      type: 'comment',
      causeId: commentId,
      recipientId: post.authorId,
    });
  });
}

export async function deleteComment(
  context: CallerContext,
  { commentId }: InputOf<typeof deleteCommentContract>,
): Promise<void> {
  const comment = (await getCommentRef(context.db, commentId).get()).data();
  if (!comment) return;
  if (comment.authorId !== context.uid) throw new CallableError('forbidden');
  await removeComment(context, commentId);
}
