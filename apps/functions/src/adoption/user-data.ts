import { applicationCollection } from '@crosspaws/domain/adoption/application';
import { listingCollection } from '@crosspaws/domain/adoption/listing';
import { forEachMatch, queryByField } from '../core/firestore';
import { exportMatches, type UserDataHandler } from '../core/user-data';
import { removeApplication } from './remove-application';
import { removeListing } from './remove-listing';

export const adoptionUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return {
      adoptionListings: await exportMatches(queryByField(db, listingCollection, 'listerId', uid)),
      applications: await exportMatches(
        queryByField(db, applicationCollection, 'applicantId', uid),
      ),
    };
  },

  async deleteData(context, uid) {
    const listings = queryByField(context.db, listingCollection, 'listerId', uid);
    const applications = queryByField(context.db, applicationCollection, 'applicantId', uid);
    await forEachMatch(listings, ({ id }) => removeListing(context, id));
    await forEachMatch(applications, ({ id }) => removeApplication(context, id));
  },
};
