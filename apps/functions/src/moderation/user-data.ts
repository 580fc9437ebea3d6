import { reportReceiptCollection } from '@crosspaws/domain/moderation/abuse-report';
import { blockCollection } from '@crosspaws/domain/moderation/block';
import { omit } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import {
  deleteMatches,
  forEachMatch,
  getDocumentRef,
  listData,
  queryByField,
} from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { abuseReportCollection } from './abuse-report';
import { queryBlocks } from './block-queries';
import { queryUserReports } from './report-queries';
import { deleteWithdrawnTexts } from './withdrawn-texts';

/** Deletes the reports by and about `uid`. A kept report still loses its receipt. */
export function deleteUserReports(
  db: Firestore,
  uid: string,
  { keepsOpen }: { keepsOpen: boolean },
): Promise<void> {
  return forEachMatch(queryUserReports(db, uid), async ({ id, status }) => {
    await getDocumentRef(db, reportReceiptCollection, id).delete();
    if (keepsOpen && status === 'open') return;
    await getDocumentRef(db, abuseReportCollection, id).delete();
  });
}

export const moderationUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const [blocks, reports] = await Promise.all([
      queryByField(db, blockCollection, 'blockerId', uid).get(),
      queryByField(db, abuseReportCollection, 'reporterId', uid).get(),
    ]);
    return {
      blocks: listData(blocks),
      // The first two would tell the reporter whether a document exists and who made a sighting.
      abuseReports: listData(reports).map((report) =>
        omit(report, ['evidence', 'referencedIds', 'isMailPending']),
      ),
    };
  },

  async deleteData({ db }, uid) {
    await deleteUserReports(db, uid, { keepsOpen: true });
    await deleteWithdrawnTexts(db, uid);
    await deleteMatches(queryBlocks(db, uid));
  },
};
