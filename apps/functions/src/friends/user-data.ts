import { deleteMatches } from '../core/firestore';
import { exportMatches, type UserDataHandler } from '../core/user-data';
import { queryFriendships } from './friend-queries';

export const friendsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return {
      friendships: await exportMatches(queryFriendships(db, uid)),
    };
  },

  async deleteData(context, uid) {
    await deleteMatches(queryFriendships(context.db, uid));
  },
};
