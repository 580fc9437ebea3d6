import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { runMigrations } from '@crosspaws/functions/migrations/run-migrations';
import {
  notificationTtlMigration,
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
