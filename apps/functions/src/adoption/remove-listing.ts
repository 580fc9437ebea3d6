import { applicationCollection } from '@crosspaws/domain/adoption/application';
import { listingCollection, type deleteListingContract } from '@crosspaws/domain/adoption/listing';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { CallerContext, ServerContext } from '../core/context';
import { getDocumentRef, listData, queryByField } from '../core/firestore';
import { queueNotification } from '../notifications/queue-notification';
import { withdrawNotifications } from '../notifications/sync-notifications';

/**
 * Deletes the listing with its applications. The `removeListingFiles` trigger removes its photos.
 * `isNameQuoted` is for the lister's own deletion, whose notice may name the dog.
 */
export async function removeListing(
  context: ServerContext,
  listingId: string,
  { isNameQuoted = false } = {},
): Promise<void> {
  const { db } = context;
  const listingRef = getDocumentRef(db, listingCollection, listingId);

  await db.runTransaction(async (transaction) => {
    const listing = (await transaction.get(listingRef)).data();
    if (!listing) return;
    const applications = await transaction.get(
      queryByField(db, applicationCollection, 'listingId', listingId),
    );
    for (const { ref } of applications.docs) transaction.delete(ref);
    transaction.delete(listingRef);
    if (listing.status === 'adopted') return;

    const openApplications = listData(applications).filter(({ status }) => status !== 'declined');
    queueNotification(context, transaction, {
      type: 'listing-deleted',
      params: { name: isNameQuoted ? listing.name : null },
      causeId: listingId,
      actorId: null,
      target: { type: 'listing-list', id: listingId },
      audience: { uids: openApplications.map(({ applicantId }) => applicantId) },
    });
  });
  await withdrawNotifications(context, { target: { type: 'listing', id: listingId } });
}

export async function deleteListing(
  context: CallerContext,
  { listingId }: InputOf<typeof deleteListingContract>,
): Promise<void> {
  const listing = (await getDocumentRef(context.db, listingCollection, listingId).get()).data();
  if (listing && listing.listerId !== context.uid) throw new CallableError('forbidden');
  await removeListing(context, listingId, { isNameQuoted: true });
}
