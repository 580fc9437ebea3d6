import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { commentCollection } from '@crosspaws/domain/posts/comment';
import { postCollection, type deletePostContract } from '@crosspaws/domain/posts/post';
import { isCircleAdmin } from '../circles/circle-queries';
import type { CallerContext, ServerContext } from '../core/context';
import { deleteMatches, getDocumentRef, queryByField } from '../core/firestore';
import { withdrawNotifications } from '../notifications/sync-notifications';

/**
 * Deletes the post's document last, so that a rerun completes an interrupted removal. The
 * `removePostFile` trigger removes its photo.
 */
export async function removePost(context: ServerContext, postId: string): Promise<void> {
  const { db } = context;
  const postRef = getDocumentRef(db, postCollection, postId);
  const commentsQuery = queryByField(db, commentCollection, 'postId', postId);
  await deleteMatches(commentsQuery);

  await db.runTransaction(async (transaction) => {
    const concurrentComments = await transaction.get(commentsQuery);
    for (const { ref } of concurrentComments.docs) transaction.delete(ref);
    transaction.delete(postRef);
  });
  await withdrawNotifications(context, { target: { type: 'post', id: postId } });
}

export async function deletePost(
  context: CallerContext,
  { postId }: InputOf<typeof deletePostContract>,
): Promise<void> {
  const post = (await getDocumentRef(context.db, postCollection, postId).get()).data();
  const canDelete =
    !post || post.authorId === context.uid || (await isCircleAdmin(context, post.circleId));
  if (!canDelete) throw new CallableError('forbidden');
  await removePost(context, postId);
}
