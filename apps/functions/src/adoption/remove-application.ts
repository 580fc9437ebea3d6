import type { ServerContext } from '../core/context';
import { getApplicationRef, getListingRef } from './adoption-queries';

/** Reopens the listing when it was pending on this application. */
export async function removeApplication(
  { db }: ServerContext,
  applicationId: string,
): Promise<void> {
  const applicationRef = getApplicationRef(db, applicationId);

  await db.runTransaction(async (transaction) => {
    const application = (await transaction.get(applicationRef)).data();
    if (!application) return;
    const listing = await transaction.get(getListingRef(db, application.listingId));
    transaction.delete(applicationRef);
    if (application.status === 'accepted' && listing.data()?.status === 'pending') {
      transaction.update(listing.ref, { status: 'available' });
    }
  });
}
