import { presenceCollection } from '@crosspaws/domain/presence/presence';
import type { ReportedFix } from '@crosspaws/domain/presence/sharing';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef, hasGrpcStatus } from '../core/firestore';
import { isAnnouncementDue } from './announce-outing';
import { assertPresenceSession } from './presence-session';
import { buildPositionFields } from './publish-fix';
import { readRecord, type RecordSnapshot, type SharingPeriod } from './sharing-record';
import { decodeUpdateToken, encodeUpdateToken } from './update-token';

/** The document was changed or deleted after the precondition's time. */
const CONFLICT_STATUSES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

interface UpdateRequest {
  sharingId: string;
  fix: ReportedFix;
  updateToken?: string;
}

export interface CommittedUpdate {
  snapshot: RecordSnapshot;
  /** Undefined while the owner has no Presence. */
  updateToken: string | undefined;
}

/**
 * Moves Presence without reading it, on the precondition that it is still the version in the
 * request's token. That replaces the record's lock, because whatever ends or restricts a period
 * also rewrites or deletes its Presence. Undefined, with nothing written, for any update that does
 * more than move it.
 */
export async function tryOptimisticUpdate(
  context: CallerContext,
  { sharingId, fix, updateToken }: UpdateRequest,
): Promise<CommittedUpdate | undefined> {
  if (!updateToken) return undefined;
  const { db, uid, now } = context;
  const snapshot = await readRecord(db, uid);
  await assertPresenceSession(context, snapshot.record);
  const { period } = snapshot.record;
  if (period?.sharingId !== sharingId || !period.presenceId) return undefined;

  const previous = decodeUpdateToken(period.updateTokenKey, updateToken);
  if (!previous || previous.expiresAt <= now || fix.timestamp < previous.fixAt) return undefined;
  const fields = buildPositionFields(period, previous.trail, fix, now);
  if (!fields || isAnnouncementDue(snapshot.record, sharingId, now)) return undefined;

  try {
    const presenceRef = getDocumentRef(db, presenceCollection, period.presenceId);
    const { writeTime } = await presenceRef.update(fields, { lastUpdateTime: previous.updateTime });
    const version = { ...fields, updateTime: writeTime };
    return { snapshot, updateToken: encodeUpdateToken(period.updateTokenKey, version) };
  } catch (error) {
    if (CONFLICT_STATUSES.some((status) => hasGrpcStatus(error, status))) return undefined;
    throw error;
  }
}

/** Reads Presence back, because a transaction does not report the time of its writes. */
export async function fetchUpdateToken(
  db: Firestore,
  period: SharingPeriod | null,
): Promise<string | undefined> {
  if (!period?.presenceId) return undefined;
  const snapshot = await getDocumentRef(db, presenceCollection, period.presenceId).get();
  const presence = snapshot.data();
  const { updateTime } = snapshot;
  if (!presence || !updateTime) return undefined;
  return encodeUpdateToken(period.updateTokenKey, { ...presence, updateTime });
}
