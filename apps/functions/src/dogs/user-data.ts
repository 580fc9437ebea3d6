import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { deleteMatches, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { queryOwnedDocuments } from './owned-documents';

export const dogsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return { dogs: listData(await queryOwnedDocuments(db, dogCollection, uid).get()) };
  },

  async deleteData({ db }, uid) {
    await deleteMatches(queryOwnedDocuments(db, dogCollection, uid));
  },
};
