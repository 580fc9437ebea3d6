import { applicationCollection } from '@crosspaws/domain/adoption/application';
import { listingCollection } from '@crosspaws/domain/adoption/listing';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';

/** Reopens the listing when it was pending on this application. */
export async function removeApplication(
  { db }: ServerContext,
  applicationId: string,
): Promise<void> {
  const applicationRef = getDocumentRef(db, applicationCollection, applicationId);

  await db.runTransaction(async (transaction) => {
    const application = (await transaction.get(applicationRef)).data();
    if (!application) return;
    const listing = await transaction.get(
      getDocumentRef(db, listingCollection, application.listingId),
    );
    transaction.delete(applicationRef);
    if (application.status === 'accepted' && listing.data()?.status === 'pending') {
      transaction.update(listing.ref, { status: 'available' });
    }
  });
}
