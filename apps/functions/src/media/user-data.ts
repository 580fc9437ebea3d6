import { deleteMatches, listData, queryByField } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { queryUserReports } from '../moderation/report-queries';
import { uploadCollection } from './upload-record';

export const mediaUserData: UserDataHandler = {
  // The download holds each file through the record that refers to it.
  exportData: async () => ({}),

  async deleteData({ db, mediaStorage }, uid) {
    // A later pass removes the evidence, once its report is gone.
    const reports = listData(await queryUserReports(db, uid).get());
    const evidenceUrls = reports.flatMap(({ evidence }) => evidence?.photoUrls ?? []);
    await mediaStorage.removeOwnerFiles(uid, evidenceUrls);
    await deleteMatches(queryByField(db, uploadCollection, 'ownerId', uid));
  },
};
