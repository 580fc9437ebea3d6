import {
  createPostContract,
  deletePostContract,
  postCollection,
  updatePostContract,
} from '@crosspaws/domain/posts/post';
import { requireHome } from '@crosspaws/functions/account/account-queries';
import { updatePost } from '@crosspaws/functions/posts/save-post';
import { getAdminDb, readDocument } from '../../support/admin';
import { dumpCollections } from '../../support/collection-dump';
import { uploadTestPhoto } from '../../support/dev-server';
import { createCircle } from '../../support/fixtures/circles';
import { buildPostInput, createComment, createPost } from '../../support/fixtures/posts';
import { createOwner, type TestOwner } from '../../support/owners';
import { createStorageOutageContext } from '../../support/storage-outage';
import { waitUntil } from '../../support/wait-until';

let author: TestOwner;
let reader: TestOwner;

beforeAll(async () => {
  [author, reader] = await Promise.all([createOwner(), createOwner()]);
});

describe('a post', () => {
  test("is located at its author's district centre", async () => {
    const { district } = await requireHome(getAdminDb(), author.uid);

    const { id } = await createPost(author);

    expect(await readDocument(postCollection, id)).toMatchObject(district.center);
  });

  test('is rejected with 1001 characters', async () => {
    await expect(
      author.call(createPostContract, buildPostInput({ text: 'a'.repeat(1001) })),
    ).rejects.toMatchObject({ code: 'invalid-input' });
  });

  test("is rejected with another user's photo", async () => {
    const photoUrl = await uploadTestPhoto(reader);

    await expect(createPost(author, { photoUrl })).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('is rejected in a circle of which its author is not a member', async () => {
    const circleId = await createCircle(reader);

    await expect(createPost(author, { circleId })).rejects.toMatchObject({ code: 'not-a-member' });
  });

  test('is not marked as edited by a retry', async () => {
    const post = await createPost(author);

    await author.call(createPostContract, post);

    expect(await readDocument(postCollection, post.id)).toMatchObject({ isEdited: false });
  });

  test('keeps its commentCount when edited', async () => {
    const post = await createPost(author);
    await createComment(reader, post.id);

    await author.call(updatePostContract, { id: post.id, changes: { text: 'Open again.' } });

    expect(await readDocument(postCollection, post.id)).toMatchObject({
      text: 'Open again.',
      isEdited: true,
      commentCount: 1,
    });
  });

  test('cannot change its audience', async () => {
    const post = await createPost(author, { circleId: await createCircle(author) });

    const changes = { text: 'For everyone', circleId: null };

    await expect(author.call(updatePostContract, { id: post.id, changes })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('loses its file when the photo is removed during a storage outage', async () => {
    const photoUrl = await uploadTestPhoto(author);
    const post = await createPost(author, { photoUrl });

    await updatePost(createStorageOutageContext(author.uid), {
      id: post.id,
      changes: { photoUrl: null },
    });

    await waitUntil(async () => expect((await fetch(photoUrl)).status).toBe(404));
  });

  test('cannot be replaced by another user', async () => {
    const post = await createPost(author);

    await expect(reader.call(createPostContract, post)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('cannot be deleted by another user', async () => {
    const { id: postId } = await createPost(author);

    await expect(reader.call(deletePostContract, { postId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('is deleted with its comments', async () => {
    const { id: postId } = await createPost(author);
    await createComment(reader, postId);

    await author.call(deletePostContract, { postId });

    expect(await dumpCollections(['posts', 'comments'])).not.toContain(postId);
  });
});
