import type { Migration } from './migration';
import { notificationTtlMigration, pushDeliveryShardMigration } from './version-2/notifications';

/** In the order in which they run. */
export const MIGRATIONS: Migration[] = [notificationTtlMigration, pushDeliveryShardMigration];
