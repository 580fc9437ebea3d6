import { fetchDisplayNames } from '../account/display-names';
import { deleteMatches, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { queryFriendships } from './friend-queries';

export const friendsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const friendships = listData(await queryFriendships(db, uid).get());
    const friendIds = friendships.flatMap(({ memberIds }) => memberIds.filter((id) => id !== uid));
    const namesByUid = await fetchDisplayNames(db, friendIds);
    return {
      friendships: friendships.map((friendship, index) => ({
        ...friendship,
        friendName: namesByUid.get(friendIds[index]) ?? null,
      })),
    };
  },

  async deleteData(context, uid) {
    await deleteMatches(queryFriendships(context.db, uid));
  },
};
