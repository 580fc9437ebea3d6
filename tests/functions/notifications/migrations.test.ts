import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { notificationCollection } from '@crosspaws/domain/notifications/notification';
import { runMigrations } from '@crosspaws/functions/migrations/run-migrations';
import {
  editedCommentMigration,
  notificationTtlMigration,
  orphanedNotificationMigration,
  pushDeliveryShardMigration,
} from '@crosspaws/functions/migrations/version-2/notifications';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { createTestPipeline, LOST_DOG_REQUEST } from './test-pipeline';

test("a version 1 record's expiry becomes its TTL field", async () => {
  const { db, context } = await createTestPipeline();
  const recordRef = db.doc('notifications/record');
  await recordRef.set({ id: 'record', expiresAt: 5000 });

  await runMigrations(context, [notificationTtlMigration]);

  const record = await recordRef.get();
  expect(record.data()).toEqual({ id: 'record', deleteAt: Timestamp.fromMillis(5000) });
});

test('a pending version 1 push is retried', async () => {
  const pipeline = await createTestPipeline();
  pipeline.gateway.capacity = 0;
  await pipeline.sendNotification(LOST_DOG_REQUEST);
  pipeline.gateway.capacity = Infinity;
  const [delivery] = (await pipeline.db.collection('pushDeliveries').get()).docs;
  await delivery.ref.update({ shard: FieldValue.delete() });

  await runMigrations(pipeline.context, [pushDeliveryShardMigration]);

  await pipeline.retryPushesAfter(MINUTE_MS);
  expect(pipeline.gateway.listTokens()).toEqual(['bruno-phone']);
});

test('a version 1 record about a deleted report is deleted', async () => {
  const pipeline = await createTestPipeline();
  await pipeline.sendNotification(LOST_DOG_REQUEST);

  await runMigrations(pipeline.context, [orphanedNotificationMigration]);

  expect(await pipeline.listRecipientIds()).toEqual([]);
});

test("a version 1 record takes its comment's edited text", async () => {
  const pipeline = await createTestPipeline();
  await pipeline.sendNotification({
    type: 'comment',
    params: { text: 'First text' },
    causeId: 'comment-1',
    actorId: 'actor',
    target: { type: 'post', id: 'post-1' },
    audience: { uids: ['bruno'] },
  });
  await pipeline.db
    .doc('comments/comment-1')
    .set({ postId: 'post-1', text: 'Sorry', isEdited: true });

  await runMigrations(pipeline.context, [editedCommentMigration]);

  expect(await pipeline.listDocuments(notificationCollection)).toMatchObject([
    { params: { text: 'Sorry' } },
  ]);
});
