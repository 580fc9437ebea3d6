import { movePoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { FINEST_PRESENCE_ZOOM } from '@crosspaws/domain/presence/presence';
import { PRESENCE_LIFETIME_MS, type ReportedFix } from '@crosspaws/domain/presence/sharing';
import { appendTrailPoint } from '@crosspaws/domain/presence/trail';
import { roundBearingDeg } from '@crosspaws/domain/walking/compass';
import { isNearHome } from '../account/privacy-zone';
import { createPresenceId, replacePresence } from './sharing-period';
import type { SharingPeriod, SharingTransaction } from './sharing-record';

/**
 * Writes the Presence for `fix`, or deletes it near home, and returns the resulting period. An
 * owner who reappears gets a new id and an empty trail.
 */
export function publishFix(
  sharing: SharingTransaction,
  period: Omit<SharingPeriod, 'fixAt' | 'expiresAt'>,
  fix: ReportedFix,
  now: number,
): SharingPeriod {
  const { offset, home } = period;
  // A timestamp in the future would make every later fix look stale.
  const times = { fixAt: Math.min(fix.timestamp, now), expiresAt: now + PRESENCE_LIFETIME_MS };
  const sharedPoint = movePoint(fix, offset.distanceM, offset.bearingDeg);
  if (isNearHome(fix, home) || isNearHome(sharedPoint, home)) {
    replacePresence(sharing, undefined);
    return { ...period, ...times, presenceId: null };
  }

  const presenceId = period.presenceId ?? createPresenceId();
  const previousTrail = sharing.presence?.id === presenceId ? sharing.presence.trail : [];
  replacePresence(sharing, {
    id: presenceId,
    ownerId: sharing.record.id,
    ...toLocated(sharedPoint, FINEST_PRESENCE_ZOOM),
    // An exact course would identify the street, and with it the offset.
    heading: fix.headingDeg === null ? null : roundBearingDeg(fix.headingDeg),
    trail: appendTrailPoint(previousTrail, { ...sharedPoint, recordedAt: now }),
    dogs: period.dogs,
    isPublic: period.visibility === 'public',
    updatedAt: now,
    ...times,
  });
  return { ...period, ...times, presenceId };
}
