import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  sightingCollection,
  sightingReporterCollection,
} from '@crosspaws/domain/lost-dogs/sighting';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../core/firestore';

export function getLostReportRef(db: Firestore, reportId: string) {
  return getCollection(db, lostReportCollection).doc(reportId);
}

/** A server-only document that exists while the dog has an open report, which keeps that unique. */
export function getOpenReportLockRef(db: Firestore, dogId: string) {
  return db.collection('openReportLocks').doc(dogId);
}

export function getSightingRef(db: Firestore, sightingId: string) {
  return getCollection(db, sightingCollection).doc(sightingId);
}

export function getSightingReporterRef(db: Firestore, sightingId: string) {
  return getCollection(db, sightingReporterCollection).doc(sightingId);
}

export function queryOwnerReports(db: Firestore, ownerId: string) {
  return getCollection(db, lostReportCollection).where('ownerId', '==', ownerId);
}

export function querySightingReporters(
  db: Firestore,
  field: 'reportId' | 'reporterId',
  id: string,
) {
  return getCollection(db, sightingReporterCollection).where(field, '==', id);
}
