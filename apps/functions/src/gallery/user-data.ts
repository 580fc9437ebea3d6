import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { deleteMatches, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { queryOwnedDocuments } from '../dogs/owned-documents';

export const galleryUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return { photos: listData(await queryOwnedDocuments(db, photoCollection, uid).get()) };
  },

  async deleteData({ db }, uid) {
    await deleteMatches(queryOwnedDocuments(db, photoCollection, uid));
  },
};
