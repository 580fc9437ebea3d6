import { profileCollection } from '@crosspaws/domain/account/profile';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import { writeReceiptCollection } from '@crosspaws/domain/core/write-receipt';
import { deleteMatches, fetchByIds, getDocumentRef, queryByField } from '../core/firestore';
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
    batch.delete(getDocumentRef(db, profileCollection, uid));
    batch.delete(getDocumentRef(db, settingsCollection, uid));
    batch.delete(getDocumentRef(db, homeCollection, uid));
    await batch.commit();
    await deleteMatches(queryByField(db, writeReceiptCollection, 'ownerId', uid));
  },
};
