import { omit } from 'es-toolkit';
import { iteratePages, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { queryApplications, queryListerListings } from './adoption-queries';
import { removeApplication } from './remove-application';
import { removeListing } from './remove-listing';

export const adoptionUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const listings = listData(await queryListerListings(db, uid).get());
    return {
      adoptionListings: listings.map((listing) => omit(listing, ['tileIds'])),
      applications: listData(await queryApplications(db, 'applicantId', uid).get()),
    };
  },

  async deleteData(context, uid) {
    for await (const page of iteratePages(queryListerListings(context.db, uid))) {
      for (const { id } of page) await removeListing(context, id);
    }
    for await (const page of iteratePages(queryApplications(context.db, 'applicantId', uid))) {
      for (const { id } of page) await removeApplication(context, id);
    }
  },
};
