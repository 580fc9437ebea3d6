import { sitOfferCollection } from '@crosspaws/domain/sit-requests/sit-offer';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { queryByField } from '../core/firestore';
import { exportMatches, type UserDataHandler } from '../core/user-data';
import { removeSitRecords } from './remove-sit-records';

export const sitRequestsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return {
      sitRequests: await exportMatches(queryByField(db, sitRequestCollection, 'ownerId', uid)),
      sitOffers: await exportMatches(queryByField(db, sitOfferCollection, 'helperId', uid)),
    };
  },

  deleteData: removeSitRecords,
};
