import { profileCollection } from '@crosspaws/domain/account/profile';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import { fetchByIds, getCollection } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { homeCollection } from './privacy-zone';

export const accountUserData: UserDataHandler = {
  // The privacy zone and the offset bearing never leave the server.
  async exportData({ db }, uid) {
    return {
      [profileCollection.path]: await fetchByIds(db, profileCollection, [uid]),
      [settingsCollection.path]: await fetchByIds(db, settingsCollection, [uid]),
    };
  },

  async deleteData({ db }, uid) {
    const batch = db.batch();
    batch.delete(getCollection(db, profileCollection).doc(uid));
    batch.delete(getCollection(db, settingsCollection).doc(uid));
    batch.delete(getCollection(db, homeCollection).doc(uid));
    await batch.commit();
  },
};
