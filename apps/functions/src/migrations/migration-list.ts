import type { FileMigration, Migration } from './migration';
import { listingMigration } from './version-2/adoption';
import { lastMessageIdMigration } from './version-2/chat';
import { eventSummaryMigration, walkAudienceMigration } from './version-2/gatherings';
import { LOST_DOG_MIGRATIONS } from './version-2/lost-dogs';
import {
  notificationTtlMigration,
  pushDeliveryShardMigration,
  editedCommentMigration,
  orphanedNotificationMigration,
} from './version-2/notifications';
import { PRESENCE_MIGRATIONS } from './version-2/presence';
import { evidencePhotoMigration, mediaFileMigration } from './version-2/media';
import { timeZoneMigration } from './version-2/settings';
import { sitRequestDogsMigration } from './version-2/sit-requests';

/** In the order in which they run. */
export const MIGRATIONS: (Migration | FileMigration)[] = [
  timeZoneMigration,
  walkAudienceMigration,
  eventSummaryMigration,
  ...PRESENCE_MIGRATIONS,
  notificationTtlMigration,
  pushDeliveryShardMigration,
  mediaFileMigration,
  evidencePhotoMigration,
  ...LOST_DOG_MIGRATIONS,
  listingMigration,
  orphanedNotificationMigration,
  editedCommentMigration,
  lastMessageIdMigration,
  sitRequestDogsMigration,
];
