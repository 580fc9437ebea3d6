import { DAY_MS } from '@crosspaws/domain/core/time';
import { toPoint } from '@crosspaws/domain/geo/point';
import { queueNotification } from '../notifications/queue-notification';
import { writeRecord, type SharingTransaction } from './sharing-record';

const MAX_DAILY_ANNOUNCEMENT_COUNT = 2;

/**
 * Notifies nearby subscribers once per period, when its Presence is visible, and at most twice in
 * 24 hours. It reads nothing, and writes only when it notifies.
 */
export function announceOuting(sharing: SharingTransaction, now: number): void {
  const { db, transaction, record, presence } = sharing;
  const { subscriberIds } = record.relations;
  if (!presence || !record.period || subscriberIds.length === 0) return;
  const { sharingId } = record.period;
  const announcements = record.announcements.filter(
    ({ announcedAt }) => now - announcedAt < DAY_MS,
  );
  const isAnnounced = announcements.some((announcement) => announcement.sharingId === sharingId);
  if (isAnnounced || announcements.length >= MAX_DAILY_ANNOUNCEMENT_COUNT) return;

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
