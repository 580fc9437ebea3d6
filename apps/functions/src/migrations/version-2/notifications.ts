import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { Migration } from '../migration';

export const notificationTtlMigration: Migration = {
  id: 'version-2-notification-ttl',
  collectionPath: 'notifications',
  async migrateDocument(_context, snapshot) {
    const expiresAt: unknown = snapshot.get('expiresAt');
    if (typeof expiresAt !== 'number') return;
    await snapshot.ref.update({
      deleteAt: Timestamp.fromMillis(expiresAt),
      expiresAt: FieldValue.delete(),
    });
  },
};

export const pushDeliveryShardMigration: Migration = {
  id: 'version-2-push-delivery-shard',
  collectionPath: 'pushDeliveries',
  async migrateDocument(_context, snapshot) {
    if (snapshot.get('shard') === undefined) await snapshot.ref.update({ shard: 0 });
  },
};
