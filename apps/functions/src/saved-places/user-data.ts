import { savedPlaceCollection } from '@crosspaws/domain/saved-places/saved-place';
import type { Firestore } from 'firebase-admin/firestore';
import { deleteMatches, getCollection, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';

function getOwnPlacesQuery(db: Firestore, uid: string) {
  return getCollection(db, savedPlaceCollection).where('ownerId', '==', uid);
}

export const savedPlacesUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return { [savedPlaceCollection.path]: listData(await getOwnPlacesQuery(db, uid).get()) };
  },

  async deleteData({ db }, uid) {
    await deleteMatches(getOwnPlacesQuery(db, uid));
  },
};
