import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { notificationCollection } from '@crosspaws/domain/notifications/notification';
import type { ServerContext } from '@crosspaws/functions/core/context';
import { fanOutNotification } from '@crosspaws/functions/notifications/fan-out';
import { notificationJobCollection } from '@crosspaws/functions/notifications/notification-job';
import {
  reviseNotifications,
  withdrawNotifications,
} from '@crosspaws/functions/notifications/sync-notifications';
import { createTestPipeline, LOST_DOG_REQUEST } from './test-pipeline';

const { target } = LOST_DOG_REQUEST;

/** Runs `changeCause` while the job is queued, and resolves to the records of its fan-out. */
async function listRecordsAfter(changeCause: (context: ServerContext) => Promise<void>) {
  const pipeline = await createTestPipeline();
  const jobId = await pipeline.queueJob(LOST_DOG_REQUEST);
  await changeCause(pipeline.context);
  await fanOutNotification(pipeline.context, jobId);
  return pipeline.listDocuments(notificationCollection);
}

test('a withdrawn job notifies nobody', async () => {
  expect(await listRecordsAfter((context) => withdrawNotifications(context, { target }))).toEqual(
    [],
  );
});

test('a narrowed broadcast skips those outside its new audience', async () => {
  const filter = { target, exceptRecipientIds: ['carla'] };

  expect(await listRecordsAfter((context) => withdrawNotifications(context, filter))).toEqual([]);
});

test.each([{ causeId: 'other' }, { actorId: 'carla' }, { exceptRecipientIds: ['bruno'] }])(
  'a withdrawal for %o leaves the job running',
  async (filter) => {
    const records = await listRecordsAfter((context) =>
      withdrawNotifications(context, { target, ...filter }),
    );

    expect(records).toMatchObject([{ recipientId: 'bruno' }]);
  },
);

test('a revised job quotes the new text', async () => {
  const records = await listRecordsAfter((context) =>
    reviseNotifications(context, { target }, { dogName: 'Sol' }),
  );

  expect(records).toMatchObject([{ params: { dogName: 'Sol', areaName: 'Pocitos' } }]);
});

test.each([
  [{ isWithdrawn: true }, []],
  [{ 'audience.uids': ['carla'] }, []],
  [{ 'content.params.dogName': 'Sol' }, [{ params: { dogName: 'Sol' } }]],
])('a running fan-out applies the change %j to its records', async (jobUpdate, expectedRecords) => {
  const pipeline = await createTestPipeline();
  const { context } = pipeline;
  const jobId = await pipeline.queueJob(LOST_DOG_REQUEST);
  const pushSender: typeof context.pushSender = {
    async send(...parameters) {
      await context.db.collection(notificationJobCollection.path).doc(jobId).update(jobUpdate);
      return context.pushSender.send(...parameters);
    },
  };

  await fanOutNotification({ ...context, pushSender }, jobId);

  expect(pipeline.gateway.listTokens()).toEqual(['bruno-phone']);
  expect(await pipeline.listDocuments(notificationCollection)).toMatchObject(expectedRecords);
});

test('the failed push of a withdrawn notification is not retried', async () => {
  const pipeline = await createTestPipeline();
  pipeline.gateway.capacity = 0;
  await pipeline.sendNotification(LOST_DOG_REQUEST);
  pipeline.gateway.capacity = Infinity;

  await withdrawNotifications(pipeline.context, { target });
  await pipeline.retryPushesAfter(MINUTE_MS);

  expect(pipeline.gateway.listTokens()).toEqual([]);
});

test('the failed push of a revised notification is retried with the new text', async () => {
  const pipeline = await createTestPipeline();
  pipeline.gateway.capacity = 0;
  await pipeline.sendNotification(LOST_DOG_REQUEST);
  pipeline.gateway.capacity = Infinity;

  await reviseNotifications(pipeline.context, { target }, { dogName: 'Sol' });
  await pipeline.retryPushesAfter(MINUTE_MS);

  expect(pipeline.gateway.pushes).toMatchObject([{ title: expect.stringContaining('Sol') }]);
});
