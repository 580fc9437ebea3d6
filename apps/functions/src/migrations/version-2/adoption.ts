import { listingCollection, UNKNOWN_ATTRIBUTES } from '@crosspaws/domain/adoption/listing';
import { getDistrictLocation } from '../../account/account-queries';
import { homeCollection } from '../../account/privacy-zone';
import { getDocumentRef, getValidData } from '../../core/firestore';
import type { Migration } from '../migration';

/** Version 1 had no attributes, and left a listing in the district that its lister moved from. */
export const listingMigration: Migration = {
  id: 'version-2-listings',
  collectionPath: listingCollection.path,
  async migrateDocument({ db }, { ref }) {
    await db.runTransaction(async (transaction) => {
      const listing = (await transaction.get(ref)).data();
      if (!listing) return;
      const homeRef = getDocumentRef(db, homeCollection, listing.listerId);
      const home = getValidData(await transaction.get(homeRef));
      transaction.set(ref, {
        ...UNKNOWN_ATTRIBUTES,
        ageEditedAt: null,
        ...listing,
        ...(home && getDistrictLocation(home)),
      });
    });
  },
};
