import { notificationJobCollection } from '@crosspaws/functions/notifications/notification-job';
import { notificationsUserData } from '@crosspaws/functions/notifications/user-data';
import { createTestPipeline, LOST_DOG_REQUEST, MESSAGE_REQUEST } from './test-pipeline';

const COLLECTION_PATHS = ['notifications', 'notificationJobs', 'pushDeliveries', 'pushTokens'];

test("the download holds the user's records", async () => {
  const pipeline = await createTestPipeline();
  await pipeline.sendNotification({ ...LOST_DOG_REQUEST, actorId: null });

  const data = await notificationsUserData.exportData(pipeline.context, 'bruno');

  expect(data.notifications).toMatchObject([{ recipientId: 'bruno', type: 'lost-dog-nearby' }]);
});

test('the download lists devices without their tokens', async () => {
  const pipeline = await createTestPipeline();

  const data = await notificationsUserData.exportData(pipeline.context, 'bruno');

  expect(data.pushTokens).toEqual([
    { id: expect.any(String), platform: 'ios', registeredAt: 0, signedInAt: 0 },
  ]);
});

test.each(['actor', 'bruno'])('deletion leaves the uid %j in no document', async (uid) => {
  const pipeline = await createTestPipeline();
  pipeline.gateway.capacity = 0;
  await pipeline.sendNotification(MESSAGE_REQUEST);
  await pipeline.queueJob({ ...MESSAGE_REQUEST, causeId: 'message-2' });

  await notificationsUserData.deleteData(pipeline.context, uid);

  for (const path of COLLECTION_PATHS) {
    const { docs } = await pipeline.db.collection(path).get();
    expect(JSON.stringify(docs.map((document) => document.data()))).not.toMatch(
      new RegExp(`["_]${uid}["_]`),
    );
  }
});

test('deletion keeps a pending job for its other recipients', async () => {
  const pipeline = await createTestPipeline();
  await pipeline.queueJob({ ...LOST_DOG_REQUEST, audience: { uids: ['bruno', 'carla'] } });

  await notificationsUserData.deleteData(pipeline.context, 'bruno');

  const [job] = await pipeline.listDocuments(notificationJobCollection);
  expect(job.audience).toEqual({ uids: ['carla'] });
});
