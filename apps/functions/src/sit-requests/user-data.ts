import { omit } from 'es-toolkit';
import { listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { removeSitRecords } from './remove-sit-records';
import { querySitOffers, querySitRequests } from './sit-queries';

export const sitRequestsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const requests = listData(await querySitRequests(db, 'ownerId', uid).get());
    return {
      sitRequests: requests.map((request) => omit(request, ['tileIds'])),
      sitOffers: listData(await querySitOffers(db, 'helperId', uid).get()),
    };
  },

  deleteData: removeSitRecords,
};
