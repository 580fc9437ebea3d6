import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { fetchByIds, getCollection } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { sharingPeriodCollection } from './sharing-record';

export const presenceUserData: UserDataHandler = {
  // The period stays on the server: its offset would turn the shared point into the true one.
  async exportData({ db }, uid) {
    return { [presenceCollection.path]: await fetchByIds(db, presenceCollection, [uid]) };
  },

  async deleteData({ db }, uid) {
    await db
      .batch()
      .delete(getCollection(db, sharingPeriodCollection).doc(uid))
      .delete(getCollection(db, presenceCollection).doc(uid))
      .commit();
  },
};
