import {
  commentCollection,
  deleteCommentContract,
  saveCommentContract,
} from '@crosspaws/domain/posts/comment';
import { deletePostContract, postCollection, savePostContract } from '@crosspaws/domain/posts/post';
import { requireHome } from '@crosspaws/functions/account/account-queries';
import { readEvidence } from '@crosspaws/functions/moderation/read-evidence';
import { postsUserData } from '@crosspaws/functions/posts/user-data';
import { getAdminDb, readDocument } from '../../support/admin';
import { dumpCollections } from '../../support/collection-dump';
import { uploadTestPhoto } from '../../support/dev-server';
import { changeMembership, createCircle } from '../../support/fixtures/circles';
import { listNotifiedUids, waitForFanOuts } from '../../support/fixtures/notifications';
import {
  buildPostInput,
  createComment,
  createPost,
  createPostsData,
} from '../../support/fixtures/posts';
import { createBlock, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';

let author: TestOwner;
let reader: TestOwner;

beforeAll(async () => {
  [author, reader] = await Promise.all([createOwner(), createOwner()]);
});

describe('a post', () => {
  it("is located at its author's district centre", async () => {
    const { district } = await requireHome(getAdminDb(), author.uid);

    const { id } = await createPost(author);

    expect(await readDocument(postCollection, id)).toMatchObject(district.center);
  });

  it('is rejected with 1001 characters', async () => {
    await expect(
      author.call(savePostContract, buildPostInput({ text: 'a'.repeat(1001) })),
    ).rejects.toMatchObject({ code: 'invalid-input' });
  });

  it("is rejected with another user's photo", async () => {
    const photoUrl = await uploadTestPhoto(reader);

    await expect(createPost(author, { photoUrl })).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('is rejected in a circle of which its author is not a member', async () => {
    const circleId = await createCircle(reader);

    await expect(createPost(author, { circleId })).rejects.toMatchObject({ code: 'not-a-member' });
  });

  it('is not marked as edited by a retry', async () => {
    const post = await createPost(author);

    await author.call(savePostContract, post);

    expect(await readDocument(postCollection, post.id)).toMatchObject({ isEdited: false });
  });

  it('keeps its commentCount when edited', async () => {
    const post = await createPost(author);
    await createComment(reader, post.id);

    await author.call(savePostContract, { ...post, text: 'Open again.' });

    expect(await readDocument(postCollection, post.id)).toMatchObject({
      text: 'Open again.',
      isEdited: true,
      commentCount: 1,
    });
  });

  it('cannot change its audience', async () => {
    const post = await createPost(author, { circleId: await createCircle(author) });

    await expect(author.call(savePostContract, { ...post, circleId: null })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  it('loses its file when the photo is removed', async () => {
    const photoUrl = await uploadTestPhoto(author);
    const post = await createPost(author, { photoUrl });

    await author.call(savePostContract, { ...post, photoUrl: null });

    expect((await fetch(photoUrl)).status).toBe(404);
  });

  it('cannot be edited by another user', async () => {
    const post = await createPost(author);

    await expect(reader.call(savePostContract, post)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('cannot be deleted by another user', async () => {
    const { id: postId } = await createPost(author);

    await expect(reader.call(deletePostContract, { postId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('is deleted with its comments', async () => {
    const { id: postId } = await createPost(author);
    await createComment(reader, postId);

    await author.call(deletePostContract, { postId });

    expect(await dumpCollections(['posts', 'comments'])).not.toContain(postId);
  });

  it("is not copied into a non-member's abuse report", async () => {
    const { id } = await createPost(author, { circleId: await createCircle(author) });

    const evidence = await readEvidence(createCallerContext(reader.uid), {
      ownerId: author.uid,
      collectionPath: 'posts',
      documentId: id,
    });

    expect(evidence).toBeNull();
  });
});

describe('a comment', () => {
  let postId: string;
  let comment: Awaited<ReturnType<typeof createComment>>;

  beforeEach(async () => {
    postId = (await createPost(author)).id;
    comment = await createComment(reader, postId);
  });

  it("notifies the post's author", async () => {
    expect(await listNotifiedUids(postId, 'comment')).toEqual([author.uid]);
  });

  it('is counted once when retried', async () => {
    await reader.call(saveCommentContract, comment);

    expect(await readDocument(postCollection, postId)).toMatchObject({ commentCount: 1 });
  });

  it('can be edited by its author', async () => {
    await reader.call(saveCommentContract, { ...comment, text: 'Noted.' });

    expect(await readDocument(commentCollection, comment.id)).toMatchObject({
      text: 'Noted.',
      isEdited: true,
    });
  });

  it('cannot be edited by another user', async () => {
    await expect(author.call(saveCommentContract, comment)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('cannot be deleted by another user', async () => {
    await expect(
      author.call(deleteCommentContract, { commentId: comment.id }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('decrements commentCount once when its deletion is retried', async () => {
    await reader.call(deleteCommentContract, { commentId: comment.id });
    await reader.call(deleteCommentContract, { commentId: comment.id });

    expect(await readDocument(postCollection, postId)).toMatchObject({ commentCount: 0 });
  });

  it("leaves the inbox of the post's author when deleted", async () => {
    await waitForFanOuts(postId);

    await reader.call(deleteCommentContract, { commentId: comment.id });

    expect(await listNotifiedUids(postId, 'comment')).toEqual([]);
  });

  it('is rejected from a blocked user', async () => {
    const blockedOwner = await createOwner();
    await createBlock(author, blockedOwner);

    await expect(createComment(blockedOwner, postId)).rejects.toMatchObject({ code: 'blocked' });
  });

  it("is rejected from a non-member on a circle's post", async () => {
    const post = await createPost(author, { circleId: await createCircle(author) });

    await expect(createComment(reader, post.id)).rejects.toMatchObject({ code: 'not-a-member' });
  });

  it("does not notify a post's author who was removed from the circle", async () => {
    const circleId = await createCircle(reader, [author]);
    const post = await createPost(author, { circleId });
    await changeMembership(reader, circleId, author, 'none');

    await createComment(reader, post.id);

    expect(await listNotifiedUids(post.id, 'comment')).toEqual([]);
  });
});

describe('postsUserData', () => {
  let owner: TestOwner;
  let records: Awaited<ReturnType<typeof createPostsData>>;

  beforeEach(async () => {
    owner = await createOwner();
    records = await createPostsData(owner, reader);
  });

  it('exports what the user wrote', async () => {
    expect(await postsUserData.exportData(createTestContext(), owner.uid)).toMatchObject({
      posts: [records.ownPost],
      comments: [records.ownComment],
    });
  });

  it('leaves a deleted uid in no document', async () => {
    await postsUserData.deleteData(createTestContext(), owner.uid);

    expect(await dumpCollections(['posts', 'comments'])).not.toContain(owner.uid);
  });

  it("corrects commentCount on other users' posts", async () => {
    await postsUserData.deleteData(createTestContext(), owner.uid);

    expect(await readDocument(postCollection, records.otherPost.id)).toMatchObject({
      commentCount: 0,
    });
  });
});
