import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { fanOutNotification } from '@crosspaws/functions/notifications/fan-out';
import {
  cancelQueuedNotification,
  withdrawTargetNotifications,
} from '@crosspaws/functions/notifications/withdraw-notifications';
import { createTestPipeline, LOST_DOG_REQUEST } from './test-pipeline';

test('a fan-out that is withdrawn while it runs deletes its records', async () => {
  const pipeline = await createTestPipeline();
  const { context } = pipeline;
  const pushSender: typeof context.pushSender = {
    async send(...parameters) {
      await cancelQueuedNotification(context, LOST_DOG_REQUEST.type, LOST_DOG_REQUEST.causeId);
      return context.pushSender.send(...parameters);
    },
  };

  await fanOutNotification({ ...context, pushSender }, await pipeline.queueJob(LOST_DOG_REQUEST));

  expect(pipeline.gateway.listTokens()).toEqual(['bruno-phone']);
  expect(await pipeline.listRecipientIds()).toEqual([]);
});

test('the failed push of a withdrawn notification is not retried', async () => {
  const pipeline = await createTestPipeline();
  pipeline.gateway.capacity = 0;
  await pipeline.sendNotification(LOST_DOG_REQUEST);
  pipeline.gateway.capacity = Infinity;

  await withdrawTargetNotifications(pipeline.context, LOST_DOG_REQUEST.target);
  await pipeline.retryPushesAfter(MINUTE_MS);

  expect(pipeline.gateway.listTokens()).toEqual([]);
});
