import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  sightingCollection,
  sightingReporterCollection,
} from '@crosspaws/domain/lost-dogs/sighting';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, getDocumentRef, queryByField } from '../core/firestore';

export function getLostReportRef(db: Firestore, reportId: string) {
  return getDocumentRef(db, lostReportCollection, reportId);
}

/** A server-only document that exists while the dog has an open report, which keeps that unique. */
export function getOpenReportLockRef(db: Firestore, dogId: string) {
  return db.collection('openReportLocks').doc(dogId);
}

export function getSightingRef(db: Firestore, sightingId: string) {
  return getDocumentRef(db, sightingCollection, sightingId);
}

export function getSightingReporterRef(db: Firestore, sightingId: string) {
  return getDocumentRef(db, sightingReporterCollection, sightingId);
}

export function queryOwnerReports(db: Firestore, ownerId: string) {
  return queryByField(db, lostReportCollection, 'ownerId', ownerId);
}

export function querySightingReporters(
  db: Firestore,
  field: 'reportId' | 'reporterId',
  id: string,
) {
  return getCollection(db, sightingReporterCollection).where(field, '==', id);
}
