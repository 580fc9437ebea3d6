import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import { deleteMatches, queryByField } from '../core/firestore';
import { exportMatches, type UserDataHandler } from '../core/user-data';
import { vaccinationReminderCollection } from './vaccination-reminders';

export const healthUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return {
      healthRecords: await exportMatches(queryByField(db, healthRecordCollection, 'ownerId', uid)),
      vaccinations: await exportMatches(queryByField(db, vaccinationCollection, 'ownerId', uid)),
    };
  },

  async deleteData({ db }, uid) {
    await deleteMatches(queryByField(db, healthRecordCollection, 'ownerId', uid));
    await deleteMatches(queryByField(db, vaccinationCollection, 'ownerId', uid));
    await deleteMatches(queryByField(db, vaccinationReminderCollection, 'ownerId', uid));
  },
};
