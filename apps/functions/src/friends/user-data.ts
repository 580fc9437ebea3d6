import { deleteMatches, forEachMatch, getCollection } from '../core/firestore';
import { exportMatches, type UserDataHandler } from '../core/user-data';
import { refreshPresenceViewers } from '../presence/refresh-presence';
import { sharingPeriodCollection } from '../presence/sharing-record';
import { queryFriendships } from './friend-queries';

export const friendsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return {
      friendships: await exportMatches(queryFriendships(db, uid)),
    };
  },

  async deleteData(context, uid) {
    await deleteMatches(queryFriendships(context.db, uid));
    // The periods themselves name the former friends, so a resumed deletion still finds them.
    const periods = getCollection(context.db, sharingPeriodCollection);
    const viewedPeriods = periods.where('period.viewerIds', 'array-contains', uid);
    await forEachMatch(viewedPeriods, ({ id }) => refreshPresenceViewers(context, id));
  },
};
