import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { reviseNotifications } from '../../notifications/sync-notifications';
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

const TARGET_COLLECTION_PATHS: Partial<Record<string, string>> = {
  'planned-walk': 'plannedWalks',
  event: 'events',
  'lost-report': 'lostReports',
  circle: 'circles',
  post: 'posts',
  'sit-request': 'sitRequests',
  listing: 'adoptionListings',
  'vaccination-card': 'dogs',
};

/** Version 1 kept the notifications about a deleted record. */
export const orphanedNotificationMigration: Migration = {
  id: 'version-2-orphaned-notifications',
  collectionPath: 'notifications',
  async migrateDocument({ db }, snapshot) {
    const collectionPath = TARGET_COLLECTION_PATHS[snapshot.get('target.type')];
    if (!collectionPath) return;
    const target = await db.collection(collectionPath).doc(snapshot.get('target.id')).get();
    if (!target.exists) await snapshot.ref.delete();
  },
};

/** Version 1 kept a comment's first text in its notification. */
export const editedCommentMigration: Migration = {
  id: 'version-2-edited-comments',
  collectionPath: 'comments',
  async migrateDocument(context, snapshot) {
    const { postId, text, isEdited } = snapshot.data();
    if (!isEdited) return;
    const target = { type: 'post', id: postId } as const;
    await reviseNotifications(context, { target, causeId: snapshot.id }, { text });
  },
};
