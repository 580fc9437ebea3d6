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
import { assertInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { createOnce } from '../core/write-receipts';
import { assertCanContact } from '../moderation/contact-rules';
import { keepWithdrawnText } from '../moderation/withdrawn-texts';
import { queueNotification } from '../notifications/queue-notification';
import { reviseNotifications } from '../notifications/sync-notifications';
import { buildCommentNotification } from './comment-notification';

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
    const comment = {
      id,
      postId,
      text,
      circleId: post.circleId,
      authorId: uid,
      isEdited: false,
      createdAt: now,
    };
    const notification = await buildCommentNotification(db, transaction, post, comment);

    transaction.create(commentRef, comment);
    transaction.update(postRef, { commentCount: post.commentCount + 1 });
    queueNotification(context, transaction, notification);
  });
}

export async function updateComment(
  context: CallerContext,
  { id, changes }: InputOf<typeof updateCommentContract>,
): Promise<void> {
  const commentRef = getDocumentRef(context.db, commentCollection, id);

  const { postId, text } = await context.db.runTransaction(async (transaction) => {
    const savedComment = requireData(await transaction.get(commentRef));
    if (savedComment.authorId !== context.uid) throw new CallableError('forbidden');
    const comment = { ...savedComment, ...changes };
    if (isEqual(comment, savedComment)) return comment;
    const post = await requireCommentablePost(context, transaction, savedComment.postId);
    // Before the commit, because a retry after it would no longer know the replaced text.
    await keepWithdrawnText(context, savedComment, [post.authorId]);
    transaction.update(commentRef, { ...changes, isEdited: true });
    return comment;
  });
  const target = { type: 'post', id: postId } as const;
  await reviseNotifications(context, { target, actorId: context.uid, causeId: id }, { text });
}
