import { isSitterOffer } from '@crosspaws/domain/sit-requests/sit-offer';
import { getSitStatus } from '@crosspaws/domain/sit-requests/sit-request';
import { migratedSitRequestSchema } from '@crosspaws/domain/sit-requests/version-1';
import { syncCareGrants } from '../../care/care-grants';
import { readSitOffers } from '../../sit-requests/sit-queries';
import type { Migration } from '../migration';

/** Replaces `dog` by `dogs` and `dogIds`, and gives a sitter who is already accepted their grant. */
export const sitRequestDogsMigration: Migration = {
  id: '2-sit-request-dogs',
  collectionPath: 'sitRequests',
  async migrateDocument(context, { id, ref }) {
    await context.db.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(ref);
      if (!snapshot.exists) return;
      const request = migratedSitRequestSchema.parse(snapshot.data());
      if (getSitStatus(request, context.now) === 'matched') {
        const offers = await readSitOffers(context, transaction, id);
        await syncCareGrants(context, transaction, request, offers.find(isSitterOffer));
      }
      transaction.set(ref, request);
    });
  },
};
