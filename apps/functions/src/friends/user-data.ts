import { friendshipCollection } from '@crosspaws/domain/friends/friendship';
import { deleteMatches, getCollection, iteratePages, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { refreshPresenceViewers } from '../presence/refresh-presence';
import { sharingPeriodCollection } from '../presence/sharing-record';
import { queryFriendships } from './friend-queries';

export const friendUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return { [friendshipCollection.path]: listData(await queryFriendships(db, uid).get()) };
  },

  async deleteData(context, uid) {
    await deleteMatches(queryFriendships(context.db, uid));
    // The periods themselves name the former friends, so a resumed deletion still finds them.
    const periods = getCollection(context.db, sharingPeriodCollection);
    const viewedPeriods = periods.where('period.viewerIds', 'array-contains', uid);
    for await (const page of iteratePages(viewedPeriods)) {
      await Promise.all(page.map(({ id }) => refreshPresenceViewers(context, id)));
    }
  },
};
