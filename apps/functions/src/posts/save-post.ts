import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { postCollection, type savePostContract } from '@crosspaws/domain/posts/post';
import { isEqual } from 'es-toolkit';
import { fetchDistrictLocation } from '../account/account-queries';
import { assertInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { assertOwnMedia } from '../media/media-ownership';

/** The `removePostFile` trigger, which is retried, removes the file of a replaced photo. */
export async function savePost(
  context: CallerContext,
  input: InputOf<typeof savePostContract>,
): Promise<void> {
  const { db, uid, now } = context;
  assertOwnMedia(context, [input.photoUrl]);
  const location = await fetchDistrictLocation(context);
  const postRef = getDocumentRef(db, postCollection, input.id);

  await db.runTransaction(async (transaction) => {
    const savedPost = (await transaction.get(postRef)).data();
    if (!savedPost) {
      await assertInAudience(context, transaction, input.circleId);
      transaction.create(postRef, {
        ...input,
        ...location,
        authorId: uid,
        commentCount: 0,
        isEdited: false,
        createdAt: now,
      });
      return;
    }

    if (savedPost.authorId !== uid) throw new CallableError('forbidden');
    if (savedPost.circleId !== input.circleId) throw new CallableError('invalid-input');
    if (isEqual({ ...savedPost, ...input }, savedPost)) return;
    await assertInAudience(context, transaction, input.circleId);
    transaction.update(postRef, { ...input, isEdited: true });
  });
}
