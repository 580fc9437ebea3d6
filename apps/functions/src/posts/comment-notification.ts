import { commentCollection, type PostComment } from '@crosspaws/domain/posts/comment';
import type { Post } from '@crosspaws/domain/posts/post';
import { filterAsync, uniq } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { isInAudience } from '../circles/circle-queries';
import { listData, queryByField } from '../core/firestore';
import type { NotificationRequest } from '../notifications/queue-notification';

const RECENT_COMMENT_COUNT = 50;
/** A commenter hears of this many replies after their own latest comment. */
export const MAX_NOTIFIED_REPLY_COUNT = 3;

async function listReplyRecipientIds(db: Firestore, post: Post): Promise<string[]> {
  const recentComments = queryByField(db, commentCollection, 'circleId', post.circleId)
    .where('postId', '==', post.id)
    .orderBy('createdAt', 'desc')
    .limit(RECENT_COMMENT_COUNT);
  const commenterIds: string[] = [];
  let replyCount = 0;
  for (const { authorId } of listData(await recentComments.get())) {
    if (authorId === post.authorId) replyCount += 1;
    else if (replyCount < MAX_NOTIFIED_REPLY_COUNT) commenterIds.push(authorId);
  }
  return uniq(commenterIds);
}

/** A comment notifies the post's author, and the author's own comment notifies the commenters. */
export async function buildCommentNotification(
  db: Firestore,
  transaction: Transaction,
  post: Post,
  { id, authorId, text }: PostComment,
): Promise<NotificationRequest> {
  const isReply = authorId === post.authorId;
  const candidateIds = isReply ? await listReplyRecipientIds(db, post) : [post.authorId];
  // The notification quotes the comment, so someone who has left the circle must not get it.
  const uids = await filterAsync(candidateIds, (uid) =>
    isInAudience({ db, uid }, post.circleId, transaction),
  );
  return {
    type: isReply ? 'comment-reply' : 'comment',
    params: { text },
    causeId: id,
    actorId: authorId,
    target: { type: 'post', id: post.id },
    audience: { uids },
  };
}
