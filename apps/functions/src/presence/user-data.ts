import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { fetchByIds, getDocumentRef } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { sharingPeriodCollection } from './sharing-record';

export const presenceUserData: UserDataHandler = {
  // The period stays on the server: its offset would turn the shared point into the true one.
  async exportData({ db }, uid) {
    return { presence: await fetchByIds(db, presenceCollection, [uid]) };
  },

  async deleteData({ db }, uid) {
    await db
      .batch()
      .delete(getDocumentRef(db, sharingPeriodCollection, uid))
      .delete(getDocumentRef(db, presenceCollection, uid))
      .commit();
  },
};
