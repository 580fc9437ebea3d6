import type { FileMigration, Migration } from './migration';
import { notificationTtlMigration, pushDeliveryShardMigration } from './version-2/notifications';
import { PRESENCE_MIGRATIONS } from './version-2/presence';
import { evidencePhotoMigration, mediaFileMigration } from './version-2/media';

/** In the order in which they run. */
export const MIGRATIONS: (Migration | FileMigration)[] = [
  ...PRESENCE_MIGRATIONS,
  notificationTtlMigration,
  pushDeliveryShardMigration,
  mediaFileMigration,
  evidencePhotoMigration,
];
