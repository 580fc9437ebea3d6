import type { Firestore } from 'firebase-admin/firestore';

/** A server-only document that exists while the dog has an open report, which keeps that unique. */
export function getOpenReportLockRef(db: Firestore, dogId: string) {
  return db.collection('openReportLocks').doc(dogId);
}
