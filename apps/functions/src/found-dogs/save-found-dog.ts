import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  foundDogCollection,
  NEW_FOUND_DOG_STATE,
  type createFoundDogContract,
  type updateFoundDogContract,
} from '@crosspaws/domain/found-dogs/found-dog';
import type { Point } from '@crosspaws/domain/geo/point';
import { isInArea } from '@crosspaws/domain/geo/tiles';
import { LOST_DOG_RADIUS_M } from '@crosspaws/domain/lost-dogs/lost-report';
import { isEqual, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { createOnce } from '../core/write-receipts';
import { invalidateArea } from '../gatherings/agenda-revisions';
import { fetchMissingReports } from '../lost-dogs/nearby-reports';
import { requirePastTime } from '../lost-dogs/past-time';
import { getPublishedArea } from '../lost-dogs/published-area';
import { commitMediaEdit } from '../media/document-media';
import { assertOwnMedia } from '../media/media-ownership';
import { assertHasProfile } from '../moderation/contact-rules';
import { queueNotification } from '../notifications/queue-notification';

/** The owners of the open reports within `LOST_DOG_RADIUS_M` of `center`. */
async function fetchSearchingUids(context: CallerContext, center: Point): Promise<string[]> {
  const area = { center, radiusM: LOST_DOG_RADIUS_M };
  const reports = (await fetchMissingReports(context, [area])).filter((report) =>
    isInArea(report, area),
  );
  return uniq(reports.map(({ ownerId }) => ownerId));
}

/** `causeId` is the post's id, so a second call reaches only owners who were not yet notified. */
function queueFoundNotification(
  context: CallerContext,
  transaction: Transaction,
  foundDogId: string,
  uids: string[],
): void {
  queueNotification(context, transaction, {
    type: 'found-dog-nearby',
    params: {},
    causeId: foundDogId,
    actorId: context.uid,
    target: { type: 'found-dog', id: foundDogId },
    audience: { uids },
  });
}

export async function createFoundDog(
  context: CallerContext,
  { id, point, ...details }: InputOf<typeof createFoundDogContract>,
): Promise<void> {
  const { db, uid, now } = context;
  assertOwnMedia(context, [details.photoUrl]);
  const area = getPublishedArea(context, point);
  const searchingUids = await fetchSearchingUids(context, area);
  const target = { collection: foundDogCollection, id, ownerField: 'finderId' } as const;

  await createOnce(context, target, async (transaction) => {
    await assertHasProfile(context, transaction);
    transaction.create(getDocumentRef(db, foundDogCollection, id), {
      ...NEW_FOUND_DOG_STATE,
      ...details,
      ...area,
      foundAt: requirePastTime(details.foundAt, now),
      id,
      finderId: uid,
      createdAt: now,
    });
    invalidateArea(db, transaction, 'found', area);
    queueFoundNotification(context, transaction, id, searchingUids);
  });
}

export async function updateFoundDog(
  context: CallerContext,
  { id, changes }: InputOf<typeof updateFoundDogContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const { point, foundAt, ...details } = changes;
  assertOwnMedia(context, [details.photoUrl ?? null]);
  const area = point && getPublishedArea(context, point);
  const searchingUids = area ? await fetchSearchingUids(context, area) : [];
  const foundDogRef = getDocumentRef(db, foundDogCollection, id);

  await commitMediaEdit(context, async (transaction) => {
    const savedDog = requireData(await transaction.get(foundDogRef));
    if (savedDog.finderId !== uid) throw new CallableError('forbidden');
    const foundDog = {
      ...savedDog,
      ...details,
      ...area,
      ...(foundAt !== undefined && { foundAt: requirePastTime(foundAt, now) }),
    };
    if (isEqual(foundDog, savedDog)) return null;
    if (savedDog.status === 'returned') throw new CallableError('already-reunited');
    transaction.set(foundDogRef, foundDog);
    if (area) invalidateArea(db, transaction, 'found', area);
    queueFoundNotification(context, transaction, id, searchingUids);
    return foundDog.photoUrl === savedDog.photoUrl ? null : savedDog.photoUrl;
  });
}
