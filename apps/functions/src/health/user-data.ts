import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import { deleteMatches, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { queryOwnedDocuments } from '../dogs/owned-documents';
import { vaccinationReminderCollection } from './vaccination-reminders';

export const healthUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return {
      healthRecords: listData(await queryOwnedDocuments(db, healthRecordCollection, uid).get()),
      vaccinations: listData(await queryOwnedDocuments(db, vaccinationCollection, uid).get()),
    };
  },

  async deleteData({ db }, uid) {
    await deleteMatches(queryOwnedDocuments(db, healthRecordCollection, uid));
    await deleteMatches(queryOwnedDocuments(db, vaccinationCollection, uid));
    await deleteMatches(queryOwnedDocuments(db, vaccinationReminderCollection, uid));
  },
};
