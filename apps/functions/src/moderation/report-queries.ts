import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, listData } from '../core/firestore';
import { abuseReportCollection } from './abuse-report';

/** The reports by `uid` and about `uid`. */
export function queryUserReports(db: Firestore, uid: string) {
  return getCollection(db, abuseReportCollection).where('referencedIds', 'array-contains', uid);
}

export async function isOpenReportEvidence(
  db: Firestore,
  url: string,
  ignoredReportId?: string,
): Promise<boolean> {
  const reports = getCollection(db, abuseReportCollection);
  const snapshot = await reports.where('evidence.photoUrls', 'array-contains', url).get();
  return listData(snapshot).some(({ id, status }) => status === 'open' && id !== ignoredReportId);
}
