import {
  commentCollection,
  createCommentContract,
  deleteCommentContract,
  updateCommentContract,
} from '@crosspaws/domain/posts/comment';
import { postCollection } from '@crosspaws/domain/posts/post';
import { readDocument } from '../../support/admin';
import { changeMembership, createCircle } from '../../support/fixtures/circles';
import { listNotifiedUids, waitForFanOuts } from '../../support/fixtures/notifications';
import { createComment, createPost } from '../../support/fixtures/posts';
import { createBlock, createOwner, type TestOwner } from '../../support/owners';

let author: TestOwner;
let reader: TestOwner;

beforeAll(async () => {
  [author, reader] = await Promise.all([createOwner(), createOwner()]);
});

describe('a comment', () => {
  let postId: string;
  let comment: Awaited<ReturnType<typeof createComment>>;

  beforeEach(async () => {
    postId = (await createPost(author)).id;
    comment = await createComment(reader, postId);
  });

  test("notifies the post's author", async () => {
    expect(await listNotifiedUids(postId, 'comment')).toEqual([author.uid]);
  });

  test('is counted once when retried', async () => {
    await reader.call(createCommentContract, comment);

    expect(await readDocument(postCollection, postId)).toMatchObject({ commentCount: 1 });
  });

  test('can be edited by its author', async () => {
    await reader.call(updateCommentContract, { id: comment.id, changes: { text: 'Noted.' } });

    expect(await readDocument(commentCollection, comment.id)).toMatchObject({
      text: 'Noted.',
      isEdited: true,
    });
  });

  test('cannot be replaced by another user', async () => {
    await expect(author.call(createCommentContract, comment)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('decrements commentCount once when its deletion is retried', async () => {
    await reader.call(deleteCommentContract, { commentId: comment.id });
    await reader.call(deleteCommentContract, { commentId: comment.id });

    expect(await readDocument(postCollection, postId)).toMatchObject({ commentCount: 0 });
  });

  test("leaves the inbox of the post's author when deleted", async () => {
    await waitForFanOuts(postId);

    await reader.call(deleteCommentContract, { commentId: comment.id });

    expect(await listNotifiedUids(postId, 'comment')).toEqual([]);
  });

  test('is rejected from a blocked user', async () => {
    const blockedOwner = await createOwner();
    await createBlock(author, blockedOwner);

    await expect(createComment(blockedOwner, postId)).rejects.toMatchObject({ code: 'blocked' });
  });

  test("is rejected from a non-member on a circle's post", async () => {
    const post = await createPost(author, { circleId: await createCircle(author) });

    await expect(createComment(reader, post.id)).rejects.toMatchObject({ code: 'not-a-member' });
  });

  test("does not notify a post's author who was removed from the circle", async () => {
    const circleId = await createCircle(reader, [author]);
    const post = await createPost(author, { circleId });
    await changeMembership(reader, circleId, author, 'none');

    await createComment(reader, post.id);

    expect(await listNotifiedUids(post.id, 'comment')).toEqual([]);
  });
});
