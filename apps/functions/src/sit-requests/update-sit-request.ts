import { applyChanges } from '@crosspaws/domain/core/changes';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { isSitterOffer, sitOfferCollection } from '@crosspaws/domain/sit-requests/sit-offer';
import {
  getSitStatus,
  hasSameDates,
  sitDogIdsSchema,
  sitRequestCollection,
  type SitRequest,
  type updateSitRequestContract,
} from '@crosspaws/domain/sit-requests/sit-request';
import { xor } from 'es-toolkit/array';
import type { Transaction } from 'firebase-admin/firestore';
import { syncCareGrants } from '../care/care-grants';
import { isInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import {
  queueRepeatableSitNotification,
  queueSitNotification,
  reviseSitNotifications,
  withdrawObsoleteSitNotifications,
} from './sit-notification';
import {
  readSitOffers,
  requireOwnDogSummaries,
  requireOwnSitRequest,
  requireValidEndAt,
} from './sit-queries';

type UpdateInput = InputOf<typeof updateSitRequestContract>;

/** Validates the merged request, since another phone may have edited its other fields. */
async function applyEdit(
  context: CallerContext,
  transaction: Transaction,
  savedRequest: SitRequest,
  changes: UpdateInput['changes'],
): Promise<SitRequest> {
  if (getSitStatus(savedRequest, context.now) === 'closed')
    throw new CallableError('request-closed');
  const request = applyChanges(savedRequest, changes);
  if (request.toDate < request.fromDate) throw new CallableError('end-before-start');
  if (!sitDogIdsSchema.safeParse(request.dogIds).success)
    throw new CallableError('changed-meanwhile');
  return {
    ...request,
    dogs: await requireOwnDogSummaries(context, transaction, request.dogIds),
    endAt: changes.toDate ? await requireValidEndAt(context, changes.toDate) : request.endAt,
  };
}

/** A change of dates asks the sitter again, and reopens the request until they confirm. */
export async function updateSitRequest(
  context: CallerContext,
  { id, changes }: UpdateInput,
): Promise<void> {
  const { db, uid } = context;

  const editedRequest = await db.runTransaction(async (transaction) => {
    const savedRequest = await requireOwnSitRequest(context, transaction, id);
    const request = await applyEdit(context, transaction, savedRequest, changes);
    const offers = await readSitOffers(context, transaction, id);
    const hasNewDates = !hasSameDates(request, savedRequest);
    const hasNewDogs = xor(request.dogIds, savedRequest.dogIds).length > 0;
    const sitterOffer = offers.find(isSitterOffer);
    const askedOffer =
      hasNewDates && sitterOffer?.status === 'accepted'
        ? { ...sitterOffer, status: 'unconfirmed' as const }
        : undefined;
    // An owner who has left the circle keeps the sitting, but cannot ask its members again.
    const isReopened = askedOffer && (await isInAudience(context, request.circleId, transaction));
    const status = isReopened ? 'open' : request.status;

    await syncCareGrants(context, transaction, request, askedOffer ?? sitterOffer);
    transaction.set(getDocumentRef(db, sitRequestCollection, id), { ...request, status });
    if (askedOffer) {
      transaction.set(getDocumentRef(db, sitOfferCollection, askedOffer.id), askedOffer);
      queueSitNotification(context, transaction, {
        type: 'sit-dates-changed',
        request,
        actorId: uid,
        recipientIds: [askedOffer.helperId],
      });
    }
    if (!hasNewDates && !hasNewDogs) return request;
    const activeOffers = status === 'open' ? offers : offers.filter(isSitterOffer);
    await queueRepeatableSitNotification(context, transaction, {
      type: 'sit-request-edited',
      request,
      actorId: uid,
      recipientIds: activeOffers
        .filter((offer) => offer.id !== askedOffer?.id)
        .map(({ helperId }) => helperId),
    });
    return request;
  });
  if (changes.dogIds) await reviseSitNotifications(context, editedRequest);
  await withdrawObsoleteSitNotifications(context, id);
}
