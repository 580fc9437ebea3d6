import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { commentCollection, type saveCommentContract } from '@crosspaws/domain/posts/comment';
import { postCollection } from '@crosspaws/domain/posts/post';
import { assertInAudience, isInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { assertCanContact } from '../moderation/contact-rules';
import { queueNotification } from '../notifications/queue-notification';

export async function saveComment(
  context: CallerContext,
  { id, postId, text }: InputOf<typeof saveCommentContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const commentRef = getDocumentRef(db, commentCollection, id);
  const postRef = getDocumentRef(db, postCollection, postId);

  await db.runTransaction(async (transaction) => {
    const savedComment = (await transaction.get(commentRef)).data();
    if (savedComment) {
      if (savedComment.authorId !== uid) throw new CallableError('forbidden');
      if (savedComment.postId !== postId) throw new CallableError('invalid-input');
      if (savedComment.text === text) return;
    }
    const post = requireData(await transaction.get(postRef));
    await assertInAudience(context, transaction, post.circleId);
    await assertCanContact(context, transaction, post.authorId);
    if (savedComment) {
      transaction.update(commentRef, { text, isEdited: true });
      return;
    }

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
