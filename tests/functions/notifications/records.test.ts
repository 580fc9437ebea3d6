import { DAY_MS } from '@crosspaws/domain/core/time';
import { notificationCollection } from '@crosspaws/domain/notifications/notification';
import { markNotificationsRead } from '@crosspaws/functions/notifications/inbox';
import { notificationJobCollection } from '@crosspaws/functions/notifications/notification-job';
import { queueNotification } from '@crosspaws/functions/notifications/queue-notification';
import { Timestamp } from 'firebase-admin/firestore';
import { createCallerContext } from '../../support/server-context';
import { createTestPipeline, LOST_DOG_REQUEST, MESSAGE_REQUEST } from './test-pipeline';

test('a failed transaction queues nothing', async () => {
  const pipeline = await createTestPipeline();

  const result = pipeline.db.runTransaction(async (transaction) => {
    queueNotification(pipeline.context, transaction, LOST_DOG_REQUEST);
    throw new Error('The cause was rejected');
  });

  await expect(result).rejects.toThrow('The cause was rejected');
  expect(await pipeline.listDocuments(notificationJobCollection)).toEqual([]);
});

test('a finished job is deleted', async () => {
  const pipeline = await createTestPipeline();

  await pipeline.sendNotification(LOST_DOG_REQUEST);

  expect(await pipeline.listDocuments(notificationJobCollection)).toEqual([]);
});

test("a new record parses as an unread inbox entry with the actor's name", async () => {
  const pipeline = await createTestPipeline();

  await pipeline.sendNotification(LOST_DOG_REQUEST);

  const [record] = await pipeline.listDocuments(notificationCollection);
  expect(notificationCollection.schema.parse(record)).toMatchObject({
    type: 'lost-dog-nearby',
    actorName: 'Ana',
    target: LOST_DOG_REQUEST.target,
    isInInbox: true,
    isRead: false,
  });
});

test('an undeclared param does not reach the recipient', async () => {
  const pipeline = await createTestPipeline();
  const params = { ...LOST_DOG_REQUEST.params, lat: -34.9031 };

  await pipeline.sendNotification({ ...LOST_DOG_REQUEST, params });

  const [record] = await pipeline.listDocuments(notificationCollection);
  expect(record.params).toEqual(LOST_DOG_REQUEST.params);
});

test('a chat message is pushed without entering the inbox', async () => {
  const pipeline = await createTestPipeline();

  await pipeline.sendNotification(MESSAGE_REQUEST);

  expect(pipeline.gateway.listTokens()).toEqual(['bruno-phone']);
  expect(await pipeline.listDocuments(notificationCollection)).toMatchObject([
    { isInInbox: false },
  ]);
});

test("a user cannot mark another user's record as read", async () => {
  const pipeline = await createTestPipeline();
  await pipeline.sendNotification(LOST_DOG_REQUEST);
  const [record] = await pipeline.listDocuments(notificationCollection);
  const actor = createCallerContext('actor', pipeline.context);

  await markNotificationsRead(actor, { notificationIds: [record.id] });

  expect(await pipeline.listDocuments(notificationCollection)).toMatchObject([{ isRead: false }]);
});

test.each([
  { offsetMs: 0, isRead: true },
  { offsetMs: -1, isRead: false },
])(
  'a maxCreatedAt $offsetMs ms from an unlisted record leaves its isRead $isRead',
  async ({ offsetMs, isRead }) => {
    const pipeline = await createTestPipeline();
    await pipeline.sendNotification(LOST_DOG_REQUEST);

    await markNotificationsRead(createCallerContext('bruno', pipeline.context), {
      notificationIds: ['other-record'],
      maxCreatedAt: pipeline.context.now + offsetMs,
    });

    expect(await pipeline.listDocuments(notificationCollection)).toMatchObject([{ isRead }]);
  },
);

test('an inbox record is due for TTL deletion after 30 days', async () => {
  const pipeline = await createTestPipeline();

  await pipeline.sendNotification(LOST_DOG_REQUEST);

  const [record] = (await pipeline.db.collection(notificationCollection.path).get()).docs;
  expect(record.get('deleteAt')).toEqual(Timestamp.fromMillis(pipeline.context.now + 30 * DAY_MS));
});
