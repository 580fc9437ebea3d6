import { deleteMatches, queryByField } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { uploadCollection } from './upload-record';

export const mediaUserData: UserDataHandler = {
  // The download holds each file through the record that refers to it.
  exportData: async () => ({}),

  async deleteData({ db, mediaStorage }, uid) {
    await mediaStorage.removeOwnerFiles(uid);
    await deleteMatches(queryByField(db, uploadCollection, 'ownerId', uid));
  },
};
