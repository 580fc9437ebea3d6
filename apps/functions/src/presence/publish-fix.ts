import { movePoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { FINEST_PRESENCE_ZOOM } from '@crosspaws/domain/presence/presence';
import { PRESENCE_LIFETIME_MS, type ReportedFix } from '@crosspaws/domain/presence/sharing';
import { appendTrailPoint, type TrailPoint } from '@crosspaws/domain/presence/trail';
import { roundBearingDeg } from '@crosspaws/domain/walking/compass';
import { isNearHome } from '../account/privacy-zone';
import { createPresenceId, replacePresence } from './sharing-period';
import type { SharingPeriod, SharingTransaction } from './sharing-record';

function getFixTimes(fix: ReportedFix, now: number) {
  // A timestamp in the future would make every later fix look stale.
  return { fixAt: Math.min(fix.timestamp, now), expiresAt: now + PRESENCE_LIFETIME_MS };
}

/** The fields of Presence that `fix` determines. Undefined near home. */
export function buildPositionFields(
  { offset, home }: Pick<SharingPeriod, 'offset' | 'home'>,
  previousTrail: TrailPoint[],
  fix: ReportedFix,
  now: number,
) {
  const sharedPoint = movePoint(fix, offset.distanceM, offset.bearingDeg);
  if (isNearHome(fix, home) || isNearHome(sharedPoint, home)) return undefined;
  return {
    ...toLocated(sharedPoint, FINEST_PRESENCE_ZOOM),
    // An exact course would identify the street, and with it the offset.
    heading: fix.headingDeg === null ? null : roundBearingDeg(fix.headingDeg),
    trail: appendTrailPoint(previousTrail, { ...sharedPoint, recordedAt: now }),
    updatedAt: now,
    ...getFixTimes(fix, now),
  };
}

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
  const times = getFixTimes(fix, now);
  const previousTrail = sharing.presence?.id === period.presenceId ? sharing.presence.trail : [];
  const positionFields = buildPositionFields(period, previousTrail, fix, now);
  if (!positionFields) {
    replacePresence(sharing, undefined);
    return { ...period, ...times, presenceId: null };
  }

  const presenceId = period.presenceId ?? createPresenceId();
  replacePresence(sharing, {
    id: presenceId,
    ownerId: sharing.record.id,
    dogs: period.dogs,
    isPublic: period.visibility === 'public',
    ...positionFields,
  });
  return { ...period, ...times, presenceId };
}
