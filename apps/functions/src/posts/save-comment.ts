import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  commentCollection,
  type createCommentContract,
  type updateCommentContract,
} from '@crosspaws/domain/posts/comment';
import { postCollection } from '@crosspaws/domain/posts/post';
import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { assertInAudience, isInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { createOnce } from '../core/write-receipts';
import { assertCanContact } from '../moderation/contact-rules';
import { queueNotification } from '../notifications/queue-notification';

async function requireCommentablePost(
  context: CallerContext,
  transaction: Transaction,
  postId: string,
) {
  const post = requireData(
    await transaction.get(getDocumentRef(context.db, postCollection, postId)),
  );
  await assertInAudience(context, transaction, post.circleId);
  await assertCanContact(context, transaction, post.authorId);
  return post;
}

export async function createComment(
  context: CallerContext,
  { id, postId, text }: InputOf<typeof createCommentContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const commentRef = getDocumentRef(db, commentCollection, id);
  const postRef = getDocumentRef(db, postCollection, postId);
  const target = { collection: commentCollection, id, ownerField: 'authorId' } as const;

  await createOnce(context, target, async (transaction) => {
    const post = await requireCommentablePost(context, transaction, postId);

    // The notification quotes the comment, so an author who has left the circle must not get it.
    const canPostAuthorRead = await isInAudience(
      { db, uid: post.authorId },
      post.circleId,
      transaction,
    );
    transaction.create(commentRef, {
      id,
      postId,
      text,
      circleId: post.circleId,
      authorId: uid,
      isEdited: false,
      createdAt: now,
    });
    transaction.update(postRef, { commentCount: post.commentCount + 1 });
    queueNotification(context, transaction, {
      type: 'comment',
      params: { text },
      causeId: id,
      actorId: uid,
      target: { type: 'post', id: postId },
      audience: { uids: canPostAuthorRead ? [post.authorId] : [] },
    });
  });
}

export async function updateComment(
  context: CallerContext,
  { id, changes }: InputOf<typeof updateCommentContract>,
): Promise<void> {
  const commentRef = getDocumentRef(context.db, commentCollection, id);

  await context.db.runTransaction(async (transaction) => {
    const savedComment = requireData(await transaction.get(commentRef));
    if (savedComment.authorId !== context.uid) throw new CallableError('forbidden');
    if (isEqual({ ...savedComment, ...changes }, savedComment)) return;
    await requireCommentablePost(context, transaction, savedComment.postId);
    transaction.update(commentRef, { ...changes, isEdited: true });
  });
}
