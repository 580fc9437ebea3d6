import { careCardCollection } from '@crosspaws/domain/care/care-card';
import { careGrantCollection } from '@crosspaws/domain/care/care-grant';
import { medicationCollection } from '@crosspaws/domain/care/medication';
import { deleteMatches, queryByField } from '../core/firestore';
import { exportMatches, type UserDataHandler } from '../core/user-data';

export const careUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return {
      medications: await exportMatches(queryByField(db, medicationCollection, 'ownerId', uid)),
      careCards: await exportMatches(queryByField(db, careCardCollection, 'ownerId', uid)),
      careGrants: await exportMatches(queryByField(db, careGrantCollection, 'sitterId', uid)),
    };
  },

  // Grants are deleted with their sitting requests and offers.
  async deleteData({ db }, uid) {
    await deleteMatches(queryByField(db, medicationCollection, 'ownerId', uid));
    await deleteMatches(queryByField(db, careCardCollection, 'ownerId', uid));
  },
};
