import { HOUR_MS } from '@crosspaws/domain/core/time';
import type { Point } from '@crosspaws/domain/geo/point';
import {
  LOST_DOG_RADIUS_KM,
  REUNITED_LISTING_DURATION_MS,
  lostReportCollection,
  type LostReport,
} from '@crosspaws/domain/lost-dogs/lost-report';
import {
  sightingCollection,
  sightingReporterCollection,
  type Sighting,
  type SightingReporter,
} from '@crosspaws/domain/lost-dogs/sighting';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';

const RADIUS_M = LOST_DOG_RADIUS_KM * 1000;
const REPORT_PAGE_SIZE = 50;
const SIGHTING_PAGE_SIZE = 50;

export function getMissingReportsQuery(center: Point): ListQuery<LostReport> {
  return {
    collection: lostReportCollection,
    filters: [['status', '==', 'missing']],
    areas: [{ center, radiusM: RADIUS_M }],
    orderBy: ['createdAt', 'desc'],
    limit: REPORT_PAGE_SIZE,
    cacheKey: 'lost-reports/missing',
  };
}

/** The bound is rounded down to the hour; readers apply the exact one with `isReportListed`. */
export function getReunitedReportsQuery(center: Point, now: number): ListQuery<LostReport> {
  const hourStart = now - (now % HOUR_MS);
  return {
    collection: lostReportCollection,
    filters: [['resolvedAt', '>=', hourStart - REUNITED_LISTING_DURATION_MS]],
    areas: [{ center, radiusM: RADIUS_M }],
    orderBy: ['resolvedAt', 'desc'],
    limit: REPORT_PAGE_SIZE,
    cacheKey: 'lost-reports/reunited',
  };
}

export function getOwnReportsQuery(uid: string): ListQuery<LostReport> {
  return {
    collection: lostReportCollection,
    filters: [['ownerId', '==', uid]],
    orderBy: ['createdAt', 'desc'],
    limit: REPORT_PAGE_SIZE,
    cacheKey: 'lost-reports/own',
  };
}

export function getLostReportQuery(reportId: string): DocumentQuery<LostReport> {
  return { collection: lostReportCollection, id: reportId };
}

export function getSightingsQuery(report: LostReport, uid: string): ListQuery<Sighting> {
  return {
    collection: sightingCollection,
    filters: [['reportId', '==', report.id]],
    orderBy: ['seenAt', 'desc'],
    limit: SIGHTING_PAGE_SIZE,
    cacheKey: report.ownerId === uid ? `sightings/${report.id}` : undefined,
  };
}

/** Every reporter for the dog's owner; for anyone else, only their own sightings. */
export function getSightingReportersQuery(
  report: LostReport,
  uid: string,
): ListQuery<SightingReporter> {
  return {
    collection: sightingReporterCollection,
    filters: [
      ['reportId', '==', report.id],
      [report.ownerId === uid ? 'ownerId' : 'reporterId', '==', uid],
    ],
    orderBy: ['seenAt', 'desc'],
    // Dismissed sightings keep their record here.
    limit: 2 * SIGHTING_PAGE_SIZE,
  };
}
