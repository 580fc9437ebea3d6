import {
  circleCollection,
  MAX_CIRCLE_MEMBER_COUNT,
  updateCircleContract,
  transferCircleContract,
} from '@crosspaws/domain/circles/circle';
import {
  membershipCollection,
  setCircleMembershipContract,
} from '@crosspaws/domain/circles/membership';
import { joinIds } from '@crosspaws/domain/core/fields';
import { commentCollection } from '@crosspaws/domain/posts/comment';
import { postCollection } from '@crosspaws/domain/posts/post';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { collection, limit, onSnapshot, query, where } from 'firebase/firestore';
import { getAdminDb, readDocument } from '../../support/admin';
import { changeMembership, createCircle } from '../../support/fixtures/circles';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { createComment, createPost } from '../../support/fixtures/posts';
import { requestSitter } from '../../support/fixtures/sit-requests';
import { createBlock, createOwner, type TestOwner } from '../../support/owners';
import { reconnectOnCorruptStream } from '../../support/stream-recovery';
import { addTeardown } from '../../support/teardown';
import { waitUntil } from '../../support/wait-until';

let admin: TestOwner;
let member: TestOwner;
let outsider: TestOwner;
let circleId: string;

beforeAll(async () => {
  [admin, member, outsider] = await Promise.all([createOwner(), createOwner(), createOwner()]);
});

beforeEach(async () => {
  circleId = await createCircle(admin, [member]);
});

function readMembership(user: TestOwner) {
  return readDocument(membershipCollection, joinIds(circleId, user.uid));
}

describe('joining', () => {
  test('stores a request as pending', async () => {
    await outsider.call(setCircleMembershipContract, {
      circleId,
      userId: outsider.uid,
      status: 'pending',
    });

    expect(await readMembership(outsider)).toMatchObject({ status: 'pending' });
  });

  test('keeps a member whose request is retried after approval', async () => {
    await changeMembership(member, circleId, member, 'pending');

    expect(await readMembership(member)).toMatchObject({ status: 'member' });
  });

  test('counts a member once when the approval is retried', async () => {
    await changeMembership(admin, circleId, member, 'member');

    expect(await readDocument(circleCollection, circleId)).toMatchObject({ memberCount: 2 });
  });

  test('notifies an approved member', async () => {
    expect(await listNotifiedUids(circleId, 'circle-approved')).toEqual([member.uid]);
  });

  test('notifies the admin of a request', async () => {
    expect(await listNotifiedUids(circleId, 'circle-request')).toEqual([admin.uid]);
  });

  test('notifies a declined requester', async () => {
    await changeMembership(outsider, circleId, outsider, 'pending');

    await changeMembership(admin, circleId, outsider, 'none');

    expect(await listNotifiedUids(circleId, 'circle-declined')).toEqual([outsider.uid]);
  });

  test.each(['admin', 'requester'])(
    'keeps an approved member when the %s ends the request',
    async (role) => {
      const input = {
        circleId,
        userId: member.uid,
        status: 'none',
        expectedStatus: 'pending',
      } as const;

      const result = (role === 'admin' ? admin : member).call(setCircleMembershipContract, input);

      await expect(result).rejects.toMatchObject({ code: 'changed-meanwhile' });
    },
  );

  test('rejects a self-approval', async () => {
    await changeMembership(outsider, circleId, outsider, 'pending');

    await expect(changeMembership(outsider, circleId, outsider, 'member')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('rejects the approval of a withdrawn request', async () => {
    await changeMembership(outsider, circleId, outsider, 'pending');
    await changeMembership(outsider, circleId, outsider, 'none');

    await expect(changeMembership(admin, circleId, outsider, 'member')).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('rejects a request on behalf of another user', async () => {
    await expect(changeMembership(admin, circleId, outsider, 'pending')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('rejects a request by a user whom the admin blocked', async () => {
    const blockedOwner = await createOwner();
    await createBlock(admin, blockedOwner);

    await expect(
      changeMembership(blockedOwner, circleId, blockedOwner, 'pending'),
    ).rejects.toMatchObject({ code: 'blocked' });
  });

  test('rejects an approval when the circle is full', async () => {
    await changeMembership(outsider, circleId, outsider, 'pending');
    await getDocumentRef(getAdminDb(), circleCollection, circleId).update({
      memberCount: MAX_CIRCLE_MEMBER_COUNT,
    });

    await expect(changeMembership(admin, circleId, outsider, 'member')).rejects.toMatchObject({
      code: 'circle-full',
    });
  });
});

describe('leaving', () => {
  test('decrements memberCount once when leaving is retried', async () => {
    await changeMembership(member, circleId, member, 'none');
    await changeMembership(member, circleId, member, 'none');

    expect(await readDocument(circleCollection, circleId)).toMatchObject({ memberCount: 1 });
  });

  test('rejects a removal by a member', async () => {
    await expect(changeMembership(member, circleId, admin, 'none')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test("ends a removed member's open listener before it delivers another post", async () => {
    const firstPost = await createPost(admin, { circleId });
    const deliveredIds = new Set<string>();
    const onError = jest.fn();
    reconnectOnCorruptStream({ firebase: member.firebase, errorReporter: { report: onError } });
    const feed = query(
      collection(member.firebase.db, 'posts'),
      where('circleId', '==', circleId),
      limit(20),
    );
    addTeardown(
      onSnapshot(feed, (snapshot) => snapshot.forEach(({ id }) => deliveredIds.add(id)), onError),
    );
    await waitUntil(async () => deliveredIds.has(firstPost.id));

    await changeMembership(admin, circleId, member, 'none');
    await createPost(admin, { circleId });

    await waitUntil(async () =>
      expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'permission-denied' })),
    );
    expect([...deliveredIds]).toEqual([firstPost.id]);
  });

  test("removes only a removed member's sitting requests in that circle", async () => {
    const circleRequest = await requestSitter(member, { circleId });
    const publicRequest = await requestSitter(member);

    await changeMembership(admin, circleId, member, 'none');

    expect(await readDocument(sitRequestCollection, circleRequest.id)).toBeUndefined();
    expect(await readDocument(sitRequestCollection, publicRequest.id)).toBeDefined();
  });

  test('deletes the circle with its content when the last member leaves', async () => {
    const post = await createPost(member, { circleId });
    const comment = await createComment(admin, post.id);
    await changeMembership(member, circleId, member, 'none');

    await changeMembership(admin, circleId, admin, 'none');

    expect(await readDocument(circleCollection, circleId)).toBeUndefined();
    expect(await readMembership(admin)).toBeUndefined();
    expect(await readDocument(postCollection, post.id)).toBeUndefined();
    expect(await readDocument(commentCollection, comment.id)).toBeUndefined();
  });
});

describe('the admin role', () => {
  test('prevents leaving while other members remain', async () => {
    await expect(changeMembership(admin, circleId, admin, 'none')).rejects.toMatchObject({
      code: 'admin-cannot-leave',
    });
  });

  test('allows leaving after a transfer', async () => {
    await admin.call(transferCircleContract, { circleId, adminId: member.uid });

    await changeMembership(admin, circleId, admin, 'none');

    expect(await readDocument(circleCollection, circleId)).toMatchObject({
      adminId: member.uid,
      memberCount: 1,
    });
  });

  test('cannot be claimed by a member', async () => {
    await expect(
      member.call(transferCircleContract, { circleId, adminId: member.uid }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot be claimed by saving a circle with the same id', async () => {
    await expect(
      member.call(updateCircleContract, { id: circleId, changes: { name: 'Mine' } }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot be transferred to a non-member', async () => {
    await expect(
      admin.call(transferCircleContract, { circleId, adminId: outsider.uid }),
    ).rejects.toMatchObject({ code: 'not-a-member' });
  });
});
