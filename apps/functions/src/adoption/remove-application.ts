import {
  applicationCollection,
  type Application,
  type withdrawApplicationContract,
} from '@crosspaws/domain/adoption/application';
import { listingCollection, type Listing } from '@crosspaws/domain/adoption/listing';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { joinIds } from '@crosspaws/domain/core/fields';
import type { CallerContext, ServerContext } from '../core/context';
import { assertExpectedStatus } from '../core/expected-status';
import { getDocumentRef } from '../core/firestore';
import { withdrawNotifications } from '../notifications/sync-notifications';
import { queueListingNotification } from './listing-notification';

/** Reopens the listing when it was pending on this application, and notifies its lister. */
export async function removeApplication(
  context: ServerContext,
  applicationId: string,
  assertRemovable?: (application: Application, listing: Listing | undefined) => void,
): Promise<void> {
  const { db } = context;
  const [listingId, applicantId] = applicationId.split('_');
  const applicationRef = getDocumentRef(db, applicationCollection, applicationId);
  const listingRef = getDocumentRef(db, listingCollection, listingId);

  await db.runTransaction(async (transaction) => {
    const application = (await transaction.get(applicationRef)).data();
    if (!application) return;
    const listing = (await transaction.get(listingRef)).data();
    assertRemovable?.(application, listing);
    transaction.delete(applicationRef);
    if (application.status !== 'accepted' || listing?.status !== 'pending') return;

    transaction.update(listingRef, { status: 'available' });
    // With no actor, it also arrives after a block or the deletion of the applicant's account.
    queueListingNotification(context, transaction, {
      type: 'application-withdrawn',
      listing,
      actorId: null,
      recipientIds: [listing.listerId],
    });
  });
  const target = { type: 'listing', id: listingId } as const;
  await withdrawNotifications(context, {
    target,
    types: ['application-received'],
    actorId: applicantId,
  });
  await withdrawNotifications(context, {
    target,
    types: ['application-accepted'],
    recipientId: applicantId,
  });
}

export function withdrawApplication(
  context: CallerContext,
  { listingId, expectedStatus }: InputOf<typeof withdrawApplicationContract>,
): Promise<void> {
  return removeApplication(context, joinIds(listingId, context.uid), (application, listing) => {
    if (listing?.status === 'adopted') throw new CallableError('listing-closed');
    assertExpectedStatus(application, expectedStatus);
  });
}
