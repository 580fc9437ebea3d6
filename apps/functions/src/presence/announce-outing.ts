import { DAY_MS } from '@crosspaws/domain/core/time';
import { toPoint } from '@crosspaws/domain/geo/point';
import { queueNotification } from '../notifications/queue-notification';
import { writeRecord, type SharingRecord, type SharingTransaction } from './sharing-record';

const MAX_DAILY_ANNOUNCEMENT_COUNT = 2;

function listRecentAnnouncements({ announcements }: SharingRecord, now: number) {
  return announcements.filter(({ announcedAt }) => now - announcedAt < DAY_MS);
}

export function isAnnouncementDue(record: SharingRecord, sharingId: string, now: number): boolean {
  const announcements = listRecentAnnouncements(record, now);
  return (
    record.relations.subscriberIds.length > 0 &&
    announcements.length < MAX_DAILY_ANNOUNCEMENT_COUNT &&
    announcements.every((announcement) => announcement.sharingId !== sharingId)
  );
}

/**
 * Notifies nearby subscribers once per period, when its Presence is visible, and at most twice in
 * 24 hours. It reads nothing, and writes only when it notifies.
 */
export function announceOuting(sharing: SharingTransaction, now: number): void {
  const { db, transaction, record, presence } = sharing;
  if (!presence || !record.period) return;
  const { sharingId } = record.period;
  if (!isAnnouncementDue(record, sharingId, now)) return;

  const { subscriberIds } = record.relations;
  const announcements = listRecentAnnouncements(record, now);
  writeRecord(sharing, { announcements: [...announcements, { sharingId, announcedAt: now }] });
  queueNotification({ db, now }, transaction, {
    type: 'friend-out',
    params: { dogName: presence.dogs[0].name },
    causeId: `${record.id}/${now}`,
    actorId: record.id,
    target: { type: 'map', id: record.id },
    audience: { center: toPoint(presence), radiusKm: 'recipient', uids: subscriberIds },
  });
}
