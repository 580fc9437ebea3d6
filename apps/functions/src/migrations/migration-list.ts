import type { Migration } from './migration';
import { notificationTtlMigration, pushDeliveryShardMigration } from './version-2/notifications';
import { PRESENCE_MIGRATIONS } from './version-2/presence';

/** In the order in which they run. */
export const MIGRATIONS: Migration[] = [
  ...PRESENCE_MIGRATIONS,
  notificationTtlMigration,
  pushDeliveryShardMigration,
];
