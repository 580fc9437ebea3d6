import { commentCollection } from '@crosspaws/domain/posts/comment';
import { postCollection } from '@crosspaws/domain/posts/post';
import { getMembershipRef } from '@crosspaws/functions/circles/circle-queries';
import { deleteComment } from '@crosspaws/functions/posts/remove-comment';
import { deletePost } from '@crosspaws/functions/posts/remove-post';
import { getAdminDb, readDocument } from '../../support/admin';
import { createCircle } from '../../support/fixtures/circles';
import { createComment, createPost } from '../../support/fixtures/posts';
import { createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';

let owners: Record<'admin' | 'author' | 'commenter' | 'member', TestOwner>;
let circleId: string;
let postId: string;
let commentId: string;

beforeAll(async () => {
  const [admin, author, commenter, member] = await Promise.all([
    createOwner(),
    createOwner(),
    createOwner(),
    createOwner(),
  ]);
  owners = { admin, author, commenter, member };
});

beforeEach(async () => {
  const { admin, author, commenter, member } = owners;
  circleId = await createCircle(admin, [author, commenter, member]);
  postId = (await createPost(author, { circleId })).id;
  commentId = (await createComment(commenter, postId)).id;
});

test("the admin removes a member's post", async () => {
  await deletePost(createCallerContext(owners.admin.uid), { postId });

  expect(await readDocument(postCollection, postId)).toBeUndefined();
});

test.each(['admin', 'author'] as const)('the %s removes a comment', async (role) => {
  await deleteComment(createCallerContext(owners[role].uid), { commentId });

  expect(await readDocument(commentCollection, commentId)).toBeUndefined();
});

test('a former member deletes their own post', async () => {
  await getMembershipRef(getAdminDb(), circleId, owners.author.uid).delete();

  await deletePost(createCallerContext(owners.author.uid), { postId });

  expect(await readDocument(postCollection, postId)).toBeUndefined();
});

test('another member cannot remove a post', async () => {
  await expect(
    deletePost(createCallerContext(owners.member.uid), { postId }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('another member cannot remove a comment', async () => {
  await expect(
    deleteComment(createCallerContext(owners.member.uid), { commentId }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test("the admin cannot remove a member's post outside the circle", async () => {
  const { id } = await createPost(owners.author);

  await expect(
    deletePost(createCallerContext(owners.admin.uid), { postId: id }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});
