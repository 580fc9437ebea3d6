import { settingsCollection } from '@crosspaws/domain/account/settings';
import type { InputOf, OutputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { NearbyPresence } from '@crosspaws/domain/presence/presence';
import type { PresenceScope } from '@crosspaws/domain/presence/scope';
import type { setPresenceContract, SharingChoice } from '@crosspaws/domain/presence/sharing';
import { homeCollection } from '../account/privacy-zone';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { announceOuting } from './announce-outing';
import { findPresence } from './find-presence';
import { sampleOffset } from './offset';
import { fetchUpdateToken, tryOptimisticUpdate, type CommittedUpdate } from './optimistic-update';
import { assertPresenceSession } from './presence-session';
import { publishFix } from './publish-fix';
import { readRelations } from './relations';
import {
  amendPeriod,
  appendEndedId,
  endPeriod,
  getSweepSlot,
  readOwnDogs,
  revokePresenceId,
  toSharingStatus,
} from './sharing-period';
import {
  runSharingTransaction,
  writeRecord,
  type RecordSnapshot,
  type SharingPeriod,
  type SharingTransaction,
} from './sharing-record';
import { createUpdateTokenKey } from './update-token';

type PresenceRequest = InputOf<typeof setPresenceContract>;
type RequestFor<Action> = Extract<PresenceRequest, { action: Action }>;
type RequestContext = SharingTransaction & Pick<CallerContext, 'now' | 'random' | 'signedInAt'>;

function requirePeriod(
  { record: { period }, now }: RequestContext,
  sharingId: string,
): SharingPeriod {
  if (period?.sharingId !== sharingId || period.expiresAt <= now) {
    throw new CallableError('sharing-ended');
  }
  return period;
}

async function readHome({ db, transaction, record }: RequestContext) {
  const snapshot = await transaction.get(getDocumentRef(db, homeCollection, record.id));
  const home = snapshot.data();
  if (!home) throw new CallableError('onboarding-required');
  return home;
}

async function resolveChoice(context: RequestContext, { dogIds, visibility }: SharingChoice) {
  const uniqueDogIds = [...new Set(dogIds)];
  const dogs = await readOwnDogs(context, uniqueDogIds);
  if (dogs.length < uniqueDogIds.length) throw new CallableError('dog-not-found');
  return { dogs, visibility };
}

function handleUpdate(context: RequestContext, { sharingId, fix }: RequestFor<'start' | 'update'>) {
  const previousPeriod = requirePeriod(context, sharingId);
  if (fix.timestamp < previousPeriod.fixAt) throw new CallableError('stale-fix');
  const period = publishFix(context, previousPeriod, fix, context.now);
  const hasSamePresence = period.presenceId && period.presenceId === previousPeriod.presenceId;
  if (!hasSamePresence) writeRecord(context, { period });
}

async function handleStart(context: RequestContext, request: RequestFor<'start'>): Promise<void> {
  const { db, transaction, record, random, now, signedInAt } = context;
  const { sharingId, fix, visibility } = request;
  if (record.endedSharingIds.includes(sharingId)) throw new CallableError('sharing-ended');
  // A repeated start must neither sample a second offset nor undo a later change of audience.
  if (record.period?.sharingId === sharingId) return handleUpdate(context, request);

  const [{ privacyZoneCenter, homeArea, offsetBearingDeg }, choice, relations] = await Promise.all([
    readHome(context),
    resolveChoice(context, request),
    readRelations(db, transaction, record.id),
  ]);
  const newPeriod = {
    sharingId,
    signedInAt,
    presenceId: null,
    ...choice,
    offset: sampleOffset(offsetBearingDeg, random),
    home: { privacyZoneCenter, homeArea },
    sweepSlot: getSweepSlot(now),
    updateTokenKey: createUpdateTokenKey(),
  };
  transaction.update(getDocumentRef(db, settingsCollection, record.id), { shareLocation: true });
  writeRecord(context, {
    period: publishFix(context, newPeriod, fix, now),
    endedSharingIds: record.period
      ? appendEndedId(record, record.period.sharingId)
      : record.endedSharingIds,
    defaultVisibility: visibility,
    relations,
  });
}

async function handleChange(context: RequestContext, request: RequestFor<'change'>): Promise<void> {
  const period = requirePeriod(context, request.sharingId);
  const choice = await resolveChoice(context, request);
  writeRecord(context, { defaultVisibility: choice.visibility });
  const isNarrowed = period.visibility === 'public' && choice.visibility === 'friends';
  if (isNarrowed) revokePresenceId(context, choice);
  else amendPeriod(context, choice);
}

/** A stop for another period leaves the current one running, and makes its own late start fail. */
async function handleStop(context: RequestContext, sharingId: string): Promise<void> {
  if (context.record.period?.sharingId === sharingId) await endPeriod(context);
  else writeRecord(context, { endedSharingIds: appendEndedId(context.record, sharingId) });
}

async function handleRequest(context: RequestContext, request: PresenceRequest): Promise<void> {
  switch (request.action) {
    case 'start':
      return handleStart(context, request);
    case 'update':
      return handleUpdate(context, request);
    case 'change':
      return handleChange(context, request);
    case 'stop':
      return handleStop(context, request.sharingId);
  }
}

/** Undefined past the daily area limit: the update has committed, so its reply must not fail. */
async function findNearbyPresence(
  context: CallerContext,
  scope: PresenceScope,
  snapshot: RecordSnapshot,
): Promise<NearbyPresence | undefined> {
  try {
    return (await findPresence(context, { scope, parkIds: [] }, snapshot)).nearby;
  } catch (error) {
    if (error instanceof CallableError && error.code === 'area-limit') return undefined;
    throw error;
  }
}

function commitRequest(context: CallerContext, request: PresenceRequest): Promise<RecordSnapshot> {
  const { db, uid, now, random, signedInAt } = context;
  return runSharingTransaction<RecordSnapshot>(db, uid, async (sharing) => {
    await assertPresenceSession(context, sharing.record, sharing.transaction);
    const requestContext = { ...sharing, now, random, signedInAt };
    await handleRequest(requestContext, request);
    if ('fix' in request) announceOuting(requestContext, now);
    return requestContext;
  });
}

async function commitUpdate(
  context: CallerContext,
  request: RequestFor<'update'>,
): Promise<CommittedUpdate> {
  const optimisticUpdate = await tryOptimisticUpdate(context, request);
  if (optimisticUpdate) return optimisticUpdate;
  const snapshot = await commitRequest(context, request);
  return { snapshot, updateToken: await fetchUpdateToken(context.db, snapshot.record.period) };
}

/** The fix in `request` is the user's true position: it must never be stored or logged. */
export async function setPresence(
  context: CallerContext,
  request: PresenceRequest,
): Promise<OutputOf<typeof setPresenceContract>> {
  if (request.action !== 'update') {
    const { period } = (await commitRequest(context, request)).record;
    return request.action === 'stop' || !period ? undefined : toSharingStatus(period);
  }

  const { snapshot, updateToken } = await commitUpdate(context, request);
  const { period } = snapshot.record;
  if (!period) return undefined;
  const nearby = request.scope && (await findNearbyPresence(context, request.scope, snapshot));
  return {
    ...toSharingStatus(period),
    ...(updateToken && { updateToken }),
    ...(nearby && { nearby }),
  };
}
