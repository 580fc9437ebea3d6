import { circleCollection } from '@crosspaws/domain/circles/circle';
import { getMembershipRef } from '@crosspaws/functions/circles/circle-queries';
import { circlesUserData } from '@crosspaws/functions/circles/user-data';
import { getAdminDb, readDocument } from '../../support/admin';
import { dumpCollections } from '../../support/collection-dump';
import { changeMembership, createCircle, createCirclesData } from '../../support/fixtures/circles';
import { createPost } from '../../support/fixtures/posts';
import { createOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

async function createOwnerWithCircles() {
  const owner = await createOwner();
  await createCirclesData(owner, await createOwner());
  return owner;
}

test("exports the user's circle records", async () => {
  const owner = await createOwnerWithCircles();

  const data = await circlesUserData.exportData(createTestContext(), owner.uid);

  expect(data.circles).toHaveLength(2);
  expect(data.circleMemberships).toHaveLength(4);
});

test('leaves a deleted uid in no circle record', async () => {
  const owner = await createOwnerWithCircles();

  await circlesUserData.deleteData(createTestContext(), owner.uid);

  expect(await dumpCollections(['circles', 'circleMemberships'])).not.toContain(owner.uid);
});

test("transfers a deleted admin's circle to the member who was approved first", async () => {
  const [admin, earlyRequester, earlyMember] = await Promise.all([
    createOwner(),
    createOwner(),
    createOwner(),
  ]);
  const circleId = await createCircle(admin);
  await changeMembership(earlyRequester, circleId, earlyRequester, 'pending');
  await changeMembership(earlyMember, circleId, earlyMember, 'pending');
  await changeMembership(admin, circleId, earlyMember, 'member');
  await changeMembership(admin, circleId, earlyRequester, 'member');

  await circlesUserData.deleteData(createTestContext(), admin.uid);

  expect(await readDocument(circleCollection, circleId)).toMatchObject({
    adminId: earlyMember.uid,
    memberCount: 2,
  });
});

test('removes a circle that has only a requester left, with its content', async () => {
  const [admin, requester] = await Promise.all([createOwner(), createOwner()]);
  const circleId = await createCircle(admin);
  await changeMembership(requester, circleId, requester, 'pending');
  await createPost(admin, { circleId });

  await circlesUserData.deleteData(createTestContext(), admin.uid);

  expect(await dumpCollections(['circles', 'circleMemberships', 'posts'])).not.toContain(circleId);
});

test('resumes a removal that was interrupted after the memberships', async () => {
  const admin = await createOwner();
  const circleId = await createCircle(admin);
  await getMembershipRef(getAdminDb(), circleId, admin.uid).delete();

  await circlesUserData.deleteData(createTestContext(), admin.uid);

  expect(await readDocument(circleCollection, circleId)).toBeUndefined();
});
