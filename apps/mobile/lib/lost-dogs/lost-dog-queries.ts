import { HOME_AREA_ERROR_M } from '@crosspaws/domain/account/home-area';
import { HOUR_MS } from '@crosspaws/domain/core/time';
import type { Point } from '@crosspaws/domain/geo/point';
import type { Area } from '@crosspaws/domain/geo/tiles';
import {
  LOST_DOG_RADIUS_M,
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

const REPORT_PAGE_SIZE = 50;
const SIGHTING_PAGE_SIZE = 50;
/** Open reports are counted and pinned, so they are not paged. The limit applies to whole tiles. */
const MAX_OPEN_REPORT_COUNT = 500;

/** Every point from which an alert reaches the user. */
export function getAlertAreas(position: Point, homeArea: Point): Area[] {
  return [
    { center: position, radiusM: LOST_DOG_RADIUS_M },
    { center: homeArea, radiusM: LOST_DOG_RADIUS_M + HOME_AREA_ERROR_M },
  ];
}

export function getMissingReportsQuery(areas: Area[]): ListQuery<LostReport> {
  return {
    collection: lostReportCollection,
    filters: [['status', '==', 'missing']],
    areas,
    orderBy: ['createdAt', 'desc'],
    limit: MAX_OPEN_REPORT_COUNT,
    cacheKey: 'lost-reports/missing',
  };
}

/** The bound is rounded down to the hour; readers apply the exact one with `isReportListed`. */
export function getReunitedReportsQuery(areas: Area[], now: number): ListQuery<LostReport> {
  const hourStart = now - (now % HOUR_MS);
  return {
    collection: lostReportCollection,
    filters: [['resolvedAt', '>=', hourStart - REUNITED_LISTING_DURATION_MS]],
    areas,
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
