import { settingsCollection } from '@crosspaws/domain/account/settings';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { movePoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { presenceCollection } from '@crosspaws/domain/presence/presence';
import {
  PRESENCE_LIFETIME_MS,
  type ReportedFix,
  type setPresenceContract,
  type SharingChoice,
  type SharingStatus,
} from '@crosspaws/domain/presence/sharing';
import { appendTrailPoint } from '@crosspaws/domain/presence/trail';
import { roundBearingDeg } from '@crosspaws/domain/walking/compass';
import { homeCollection, isNearHome, type Home } from '../account/privacy-zone';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { sampleOffset } from './offset';
import {
  amendPeriod,
  appendEndedId,
  endPeriod,
  readAudience,
  readOwnDogs,
  runSharingTransaction,
  writeRecord,
  type SharingPeriod,
  type SharingTransaction,
} from './sharing-record';

type PresenceRequest = InputOf<typeof setPresenceContract>;
type RequestFor<Action> = Extract<PresenceRequest, { action: Action }>;
type RequestContext = SharingTransaction & Pick<CallerContext, 'now' | 'random'>;
type PeriodSettings = Omit<SharingPeriod, 'lastFixAt' | 'expiresAt'>;

function toStatus({ dogs, visibility }: PeriodSettings, isHiddenNearHome: boolean): SharingStatus {
  return { dogIds: dogs.map(({ id }) => id), visibility, isHiddenNearHome };
}

function requirePeriod(
  { record: { period }, now }: RequestContext,
  sharingId: string,
): SharingPeriod {
  if (period?.sharingId !== sharingId || period.expiresAt <= now) {
    throw new CallableError('sharing-ended');
  }
  return period;
}

async function readHome({ db, transaction, record }: RequestContext): Promise<Home> {
  const snapshot = await transaction.get(getDocumentRef(db, homeCollection, record.id));
  const home = snapshot.data();
  if (!home) throw new CallableError('onboarding-required');
  return home;
}

async function resolveChoice(context: RequestContext, choice: SharingChoice) {
  const dogIds = [...new Set(choice.dogIds)];
  const [dogs, audience] = await Promise.all([
    readOwnDogs(context, dogIds),
    readAudience(context, choice.visibility),
  ]);
  if (dogs.length < dogIds.length) throw new CallableError('dog-not-found');
  return { dogs, ...audience };
}

async function publishFix(
  context: RequestContext,
  settings: PeriodSettings,
  home: Home,
  fix: ReportedFix,
): Promise<SharingStatus> {
  const { db, transaction, record, now } = context;
  const presenceRef = getDocumentRef(db, presenceCollection, record.id);
  const isNewPeriod = record.period?.sharingId !== settings.sharingId;
  const previous = isNewPeriod ? undefined : (await transaction.get(presenceRef)).data();
  const { dogs, visibility, viewerIds, offset } = settings;
  const expiresAt = now + PRESENCE_LIFETIME_MS;
  writeRecord(context, { period: { ...settings, lastFixAt: fix.timestamp, expiresAt } });

  const sharedPoint = movePoint(fix, offset.distanceM, offset.bearingDeg);
  if (isNearHome(fix, home) || isNearHome(sharedPoint, home)) {
    transaction.delete(presenceRef);
    return toStatus(settings, true);
  }
  transaction.set(presenceRef, {
    id: record.id,
    ...toLocated(sharedPoint),
    trail: appendTrailPoint(previous?.trail ?? [], { ...sharedPoint, recordedAt: now }),
    // An exact course would identify the street, and with it the offset.
    heading: fix.headingDeg === null ? null : roundBearingDeg(fix.headingDeg),
    dogs,
    visibility,
    viewerIds,
    updatedAt: now,
    expiresAt,
  });
  return toStatus(settings, false);
}

async function handleUpdate(context: RequestContext, sharingId: string, fix: ReportedFix) {
  const period = requirePeriod(context, sharingId);
  if (fix.timestamp < period.lastFixAt) throw new CallableError('stale-fix');
  return publishFix(context, period, await readHome(context), fix);
}

async function handleStart(context: RequestContext, request: RequestFor<'start'>) {
  const { db, transaction, record, random } = context;
  const { sharingId, fix } = request;
  if (record.endedSharingIds.includes(sharingId)) throw new CallableError('sharing-ended');
  // A repeated start must neither draw a second offset nor undo a later change of audience.
  if (record.period?.sharingId === sharingId) return handleUpdate(context, sharingId, fix);

  const [home, choice] = await Promise.all([readHome(context), resolveChoice(context, request)]);
  const settings = { sharingId, ...choice, offset: sampleOffset(home.offsetBearingDeg, random) };
  const endedSharingIds = record.period
    ? appendEndedId(record, record.period.sharingId)
    : record.endedSharingIds;
  transaction.update(getDocumentRef(db, settingsCollection, record.id), { shareLocation: true });
  return publishFix({ ...context, record: { ...record, endedSharingIds } }, settings, home, fix);
}

async function handleChange(context: RequestContext, request: RequestFor<'change'>) {
  const period = requirePeriod(context, request.sharingId);
  const choice = await resolveChoice(context, request);
  const { isPublished } = await amendPeriod(context, period, choice);
  return toStatus({ ...period, ...choice }, !isPublished);
}

/** A stop for another period leaves the current one running, and makes its own late start fail. */
async function handleStop(context: RequestContext, sharingId: string): Promise<undefined> {
  if (context.record.period?.sharingId === sharingId) await endPeriod(context);
  else writeRecord(context, { endedSharingIds: appendEndedId(context.record, sharingId) });
}

/** The fix in `request` is the user's true position: it must never be stored or logged. */
export function setPresence(
  { db, uid, now, random }: CallerContext,
  request: PresenceRequest,
): Promise<SharingStatus | undefined> {
  return runSharingTransaction<SharingStatus | undefined>(db, uid, (sharing) => {
    const context = { ...sharing, now, random };
    switch (request.action) {
      case 'start':
        return handleStart(context, request);
      case 'update':
        return handleUpdate(context, request.sharingId, request.fix);
      case 'change':
        return handleChange(context, request);
      case 'stop':
        return handleStop(context, request.sharingId);
    }
  });
}
