import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { movePoint } from '@crosspaws/domain/geo/point';
import type { PushSender } from '@crosspaws/functions/core/services';
import { fanOutNotification } from '@crosspaws/functions/notifications/fan-out';
import { PermanentPushError } from '@crosspaws/functions/notifications/permanent-push-error';
import { pushDeliveryCollection } from '@crosspaws/functions/notifications/push-delivery';
import { listPushTokens, registerPushToken } from '@crosspaws/functions/notifications/push-tokens';
import { range } from 'es-toolkit';
import { createCallerContext } from '../../support/server-context';
import { waitUntil } from '../../support/wait-until';
import { CENTER, createTestPipeline, LOST_DOG_REQUEST } from './test-pipeline';

/** Bruno's push has failed once, and the gateway is reachable again. */
async function createPipelineWithFailedPush() {
  const pipeline = await createTestPipeline();
  pipeline.gateway.capacity = 0;
  await pipeline.sendNotification(LOST_DOG_REQUEST);
  pipeline.gateway.capacity = Infinity;
  return pipeline;
}

/** The invocation that claimed Bruno's push never finishes sending it. */
async function createPipelineWithStalledPush() {
  const pipeline = await createTestPipeline();
  const pushSender: PushSender = { send: jest.fn(() => new Promise(() => {})) };
  const jobId = await pipeline.queueJob(LOST_DOG_REQUEST);
  void fanOutNotification({ ...pipeline.context, pushSender }, jobId);
  await waitUntil(() => expect(pushSender.send).toHaveBeenCalled());
  return pipeline;
}

describe('only the owners in range are notified, once each', () => {
  let pipeline: Awaited<ReturnType<typeof createTestPipeline>>;

  async function expectNearOwnersNotifiedOnce(): Promise<void> {
    expect(await pipeline.listRecipientIds()).toEqual(['east', 'north']);
    expect(pipeline.gateway.listTokens()).toEqual(['east-phone', 'north-phone']);
  }

  beforeEach(async () => {
    pipeline = await createTestPipeline([
      { uid: 'north', home: movePoint(CENTER, 4900, 0) },
      { uid: 'east', home: movePoint(CENTER, 4900, 90) },
      { uid: 'far', home: movePoint(CENTER, 7000, 0) },
    ]);
  });

  test('when the trigger runs twice concurrently', async () => {
    const jobId = await pipeline.queueJob(LOST_DOG_REQUEST);

    await Promise.all([
      fanOutNotification(pipeline.context, jobId),
      fanOutNotification(pipeline.context, jobId),
    ]);

    await expectNearOwnersNotifiedOnce();
  });

  test('when the trigger runs again later', async () => {
    const jobId = await pipeline.queueJob(LOST_DOG_REQUEST);
    await fanOutNotification(pipeline.context, jobId);

    await fanOutNotification(pipeline.context, jobId);

    await expectNearOwnersNotifiedOnce();
  });

  test('when the same cause is queued twice', async () => {
    await pipeline.sendNotification(LOST_DOG_REQUEST);

    await pipeline.sendNotification(LOST_DOG_REQUEST);

    await expectNearOwnersNotifiedOnce();
  });

  test('when the sender fails halfway', async () => {
    pipeline.gateway.capacity = 1;
    await pipeline.sendNotification(LOST_DOG_REQUEST);
    pipeline.gateway.capacity = Infinity;

    await pipeline.retryPushesAfter(MINUTE_MS);
    await pipeline.retryPushesAfter(HOUR_MS);

    await expectNearOwnersNotifiedOnce();
  });
});

describe('push', () => {
  test('each recipient reads it in their own language', async () => {
    const pipeline = await createTestPipeline([
      { uid: 'bruno', home: CENTER, settings: { language: 'es' } },
      { uid: 'carla', home: CENTER, settings: { language: 'en' } },
    ]);

    await pipeline.sendNotification(LOST_DOG_REQUEST);

    expect(new Set(pipeline.gateway.pushes)).toEqual(
      new Set([
        { token: 'bruno-phone', title: 'Luna se perdió cerca de ti' },
        { token: 'carla-phone', title: 'Luna is missing near you' },
      ]),
    );
  });

  test('a rejected token is removed', async () => {
    const pipeline = await createTestPipeline();
    pipeline.gateway.rejectedTokens.add('bruno-phone');

    await pipeline.sendNotification(LOST_DOG_REQUEST);

    expect(await listPushTokens(pipeline.db, ['bruno'])).toEqual([]);
  });
});

test('a permanent error leaves no delivery to retry', async () => {
  const pipeline = await createTestPipeline();
  jest.spyOn(pipeline.gateway, 'send').mockRejectedValue(new PermanentPushError('PayloadTooLarge'));

  await pipeline.sendNotification(LOST_DOG_REQUEST);

  expect(await pipeline.listDocuments(pushDeliveryCollection)).toEqual([]);
});

describe('an audience of two pages', () => {
  const PAGE_SIZE = 300;
  const FIRST_PAGE_DEVICE_COUNT = 25;
  const uids = range(PAGE_SIZE + 1).map((index) => `owner-${index}`);
  const request = { ...LOST_DOG_REQUEST, audience: { uids } };
  const seeds = uids.map((uid, index) => ({
    uid,
    home: CENTER,
    hasDevice: index < FIRST_PAGE_DEVICE_COUNT || index === PAGE_SIZE,
  }));

  test('gets its first push before the second page is stored', async () => {
    const pipeline = await createTestPipeline(seeds);
    let storedCount = 0;
    jest.spyOn(pipeline.gateway, 'send').mockImplementationOnce(async () => {
      storedCount = (await pipeline.listRecipientIds()).length;
      return 'sent';
    });

    await pipeline.sendNotification(request);

    expect(storedCount).toBe(PAGE_SIZE);
  });

  test('has its second page postponed after every push of the first failed', async () => {
    const pipeline = await createTestPipeline(seeds);
    const send = jest.spyOn(pipeline.gateway, 'send').mockRejectedValue(new Error('Timeout'));

    await pipeline.sendNotification(request);

    expect(send).toHaveBeenCalledTimes(FIRST_PAGE_DEVICE_COUNT);
    expect(await pipeline.listDocuments(pushDeliveryCollection)).toContainEqual(
      expect.objectContaining({
        recipientId: uids[PAGE_SIZE],
        nextAttemptAt: pipeline.context.now + MINUTE_MS,
      }),
    );
  });
});

describe('retryPushDeliveries', () => {
  test('only the device that missed the push is retried', async () => {
    const pipeline = await createTestPipeline();
    const bruno = createCallerContext('bruno', pipeline.context);
    await registerPushToken(bruno, { value: 'bruno-tablet', platform: 'android' });
    pipeline.gateway.capacity = 1;
    await pipeline.sendNotification(LOST_DOG_REQUEST);
    pipeline.gateway.capacity = Infinity;

    await pipeline.retryPushesAfter(MINUTE_MS);

    expect(pipeline.gateway.listTokens()).toEqual(['bruno-phone', 'bruno-tablet']);
  });

  test('overlapping runs send a push once', async () => {
    const pipeline = await createPipelineWithFailedPush();

    await Promise.all([pipeline.retryPushesAfter(MINUTE_MS), pipeline.retryPushesAfter(MINUTE_MS)]);

    expect(pipeline.gateway.listTokens()).toEqual(['bruno-phone']);
  });

  test('the delay doubles after a second failure', async () => {
    const pipeline = await createPipelineWithFailedPush();
    pipeline.gateway.capacity = 0;

    await pipeline.retryPushesAfter(MINUTE_MS);

    const [delivery] = await pipeline.listDocuments(pushDeliveryCollection);
    expect(delivery.nextAttemptAt).toBe(pipeline.context.now + MINUTE_MS + 2 * MINUTE_MS);
  });

  test('a push that is a day old is dropped', async () => {
    const pipeline = await createPipelineWithFailedPush();

    await pipeline.retryPushesAfter(DAY_MS);

    expect(pipeline.gateway.pushes).toEqual([]);
    expect(await pipeline.listDocuments(pushDeliveryCollection)).toEqual([]);
  });

  test('a device that moved to another account does not get the push', async () => {
    const pipeline = await createPipelineWithFailedPush();
    const carla = createCallerContext('carla', pipeline.context);
    await registerPushToken(carla, { value: 'bruno-phone', platform: 'ios' });

    await pipeline.retryPushesAfter(MINUTE_MS);

    expect(pipeline.gateway.pushes).toEqual([]);
  });

  test('a push that another invocation is still sending is left alone', async () => {
    const pipeline = await createPipelineWithStalledPush();

    await pipeline.retryPushesAfter(9 * MINUTE_MS);

    expect(pipeline.gateway.pushes).toEqual([]);
  });

  test('a push whose invocation timed out is sent', async () => {
    const pipeline = await createPipelineWithStalledPush();

    await pipeline.retryPushesAfter(10 * MINUTE_MS);

    expect(pipeline.gateway.listTokens()).toEqual(['bruno-phone']);
  });
});
