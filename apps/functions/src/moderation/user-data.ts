import { blockCollection } from '@crosspaws/domain/moderation/block';
import { omit } from 'es-toolkit';
import { deleteMatches, getCollection, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { abuseReportCollection } from './abuse-report';
import { queryBlocks } from './block-queries';

export const moderationUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const [blocks, reports] = await Promise.all([
      getCollection(db, blockCollection).where('blockerId', '==', uid).get(),
      getCollection(db, abuseReportCollection).where('reporterId', '==', uid).get(),
    ]);
    return {
      [blockCollection.path]: listData(blocks),
      // These fields would tell the reporter whether a document exists and who made a sighting.
      [abuseReportCollection.path]: listData(reports).map((report) =>
        omit(report, ['evidence', 'referencedIds']),
      ),
    };
  },

  async deleteData({ db }, uid) {
    const reports = getCollection(db, abuseReportCollection);
    await deleteMatches(reports.where('referencedIds', 'array-contains', uid));
    await deleteMatches(queryBlocks(db, uid));
  },
};
