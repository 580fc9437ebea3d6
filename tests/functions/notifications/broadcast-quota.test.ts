import { notificationCollection } from '@crosspaws/domain/notifications/notification';
import {
  admitJob,
  DAILY_BROADCAST_COUNT,
  DAILY_REPEAT_COUNT,
} from '@crosspaws/functions/notifications/broadcast-quota';
import { fanOutNotification } from '@crosspaws/functions/notifications/fan-out';
import { notificationJobCollection } from '@crosspaws/functions/notifications/notification-job';
import type { NotificationRequest } from '@crosspaws/functions/notifications/queue-notification';
import { range } from 'es-toolkit';
import { createTestPipeline, LOST_DOG_REQUEST, MESSAGE_REQUEST } from './test-pipeline';

const EMPTY_AREA = { center: { lat: 10, lng: 10 }, radiusKm: 5 };

let pipeline: Awaited<ReturnType<typeof createTestPipeline>>;

async function exhaustBroadcasts(request: NotificationRequest): Promise<void> {
  for (const index of range(DAILY_BROADCAST_COUNT)) {
    await pipeline.sendNotification({ ...request, causeId: `${index}`, audience: EMPTY_AREA });
  }
}

async function exhaustRepeats(request: NotificationRequest): Promise<void> {
  for (let count = 0; count <= DAILY_REPEAT_COUNT; count += 1) {
    await pipeline.sendNotification({ ...request, audience: EMPTY_AREA });
  }
}

beforeEach(async () => {
  pipeline = await createTestPipeline();
});

test.each([
  ['broadcast', exhaustBroadcasts],
  ['repeat', exhaustRepeats],
])('a %s past its daily quota notifies nobody', async (_kind, exhaustQuota) => {
  await exhaustQuota(LOST_DOG_REQUEST);

  await pipeline.sendNotification(LOST_DOG_REQUEST);

  expect(await pipeline.listRecipientIds()).toEqual([]);
});

test('broadcasts of another type do not stop a lost-dog alert', async () => {
  await exhaustBroadcasts(MESSAGE_REQUEST);

  await pipeline.sendNotification(LOST_DOG_REQUEST);

  expect(await pipeline.listRecipientIds()).toEqual(['bruno']);
});

test("the moves of one lost report do not stop another report's alert", async () => {
  await exhaustRepeats({ ...LOST_DOG_REQUEST, causeId: 'other-report' });

  await pipeline.sendNotification(LOST_DOG_REQUEST);

  expect(await pipeline.listRecipientIds()).toEqual(['bruno']);
});

test('a notification to listed recipients has no quota', async () => {
  await exhaustBroadcasts(MESSAGE_REQUEST);

  await pipeline.sendNotification(MESSAGE_REQUEST);

  expect(await pipeline.listRecipientIds()).toEqual(['bruno']);
});

test('the retry of an admitted broadcast is not counted as a repeat', async () => {
  await exhaustRepeats({ ...LOST_DOG_REQUEST, causeId: 'other-report' });
  await pipeline.queueJob(LOST_DOG_REQUEST);
  const [job] = await pipeline.listDocuments(notificationJobCollection);
  await admitJob(pipeline.context, job);

  await fanOutNotification(pipeline.context, job.id);

  expect(await pipeline.listRecipientIds()).toEqual(['bruno']);
});

test('the host of a walk past the quota is told that it was not announced', async () => {
  const request = {
    ...LOST_DOG_REQUEST,
    type: 'walk-nearby',
    params: { placeName: 'Prado', startAt: pipeline.context.now },
    target: { type: 'planned-walk', id: 'walk-1' },
  } satisfies NotificationRequest;
  await exhaustBroadcasts(request);

  await pipeline.sendNotification(request);
  const [noticeJob] = await pipeline.listDocuments(notificationJobCollection);
  await fanOutNotification(pipeline.context, noticeJob.id);

  expect(await pipeline.listDocuments(notificationCollection)).toMatchObject([
    { type: 'walk-unannounced', recipientId: 'actor' },
  ]);
});

test('a found-dog post past its daily quota notifies nobody', async () => {
  const request = {
    ...MESSAGE_REQUEST,
    type: 'found-dog-nearby',
    params: {},
    target: { type: 'found-dog', id: 'found-1' },
  } satisfies NotificationRequest;
  for (const index of range(DAILY_BROADCAST_COUNT)) {
    await pipeline.sendNotification({
      ...request,
      causeId: `${index}`,
      audience: { uids: ['absent'] },
    });
  }

  await pipeline.sendNotification(request);

  expect(await pipeline.listRecipientIds()).toEqual([]);
});
