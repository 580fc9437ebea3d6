import { reportReceiptCollection } from '@crosspaws/domain/moderation/abuse-report';
import { blockCollection } from '@crosspaws/domain/moderation/block';
import { omit } from 'es-toolkit';
import {
  deleteMatches,
  forEachMatch,
  getCollection,
  getDocumentRef,
  listData,
  queryByField,
} from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { abuseReportCollection } from './abuse-report';
import { queryBlocks } from './block-queries';

export const moderationUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const [blocks, reports] = await Promise.all([
      queryByField(db, blockCollection, 'blockerId', uid).get(),
      queryByField(db, abuseReportCollection, 'reporterId', uid).get(),
    ]);
    return {
      blocks: listData(blocks),
      // These fields would tell the reporter whether a document exists and who made a sighting.
      abuseReports: listData(reports).map((report) => omit(report, ['evidence', 'referencedIds'])),
    };
  },

  async deleteData({ db }, uid) {
    const reports = getCollection(db, abuseReportCollection);
    await forEachMatch(reports.where('referencedIds', 'array-contains', uid), async ({ id }) => {
      await getDocumentRef(db, reportReceiptCollection, id).delete();
      await reports.doc(id).delete();
    });
    await deleteMatches(queryBlocks(db, uid));
  },
};
