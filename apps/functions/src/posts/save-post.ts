import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  postCollection,
  type createPostContract,
  type updatePostContract,
} from '@crosspaws/domain/posts/post';
import { isEqual } from 'es-toolkit';
import { fetchDistrictLocation } from '../account/account-queries';
import { assertInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { createOnce } from '../core/write-receipts';
import { assertOwnMedia } from '../media/media-ownership';

export async function createPost(
  context: CallerContext,
  input: InputOf<typeof createPostContract>,
): Promise<void> {
  const { db, uid, now } = context;
  assertOwnMedia(context, [input.photoUrl]);
  const location = await fetchDistrictLocation(context);
  const target = { collection: postCollection, id: input.id, ownerField: 'authorId' } as const;

  await createOnce(context, target, async (transaction) => {
    await assertInAudience(context, transaction, input.circleId);
    transaction.create(getDocumentRef(db, postCollection, input.id), {
      ...input,
      ...location,
      authorId: uid,
      commentCount: 0,
      isEdited: false,
      createdAt: now,
    });
  });
}

/** The `removePostFile` trigger, which is retried, removes the file of a replaced photo. */
export async function updatePost(
  context: CallerContext,
  { id, changes }: InputOf<typeof updatePostContract>,
): Promise<void> {
  const { db, uid } = context;
  assertOwnMedia(context, [changes.photoUrl ?? null]);
  const postRef = getDocumentRef(db, postCollection, id);

  await db.runTransaction(async (transaction) => {
    const savedPost = requireData(await transaction.get(postRef));
    if (savedPost.authorId !== uid) throw new CallableError('forbidden');
    if (isEqual({ ...savedPost, ...changes }, savedPost)) return;
    await assertInAudience(context, transaction, savedPost.circleId);
    transaction.update(postRef, { ...changes, isEdited: true });
  });
}
