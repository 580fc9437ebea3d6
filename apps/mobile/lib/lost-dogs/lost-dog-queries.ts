import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { getCoveringTileIds, type Area } from '@crosspaws/domain/geo/tiles';
import {
  LOST_DOG_RADIUS_M,
  lostReportCollection,
  type LostReport,
} from '@crosspaws/domain/lost-dogs/lost-report';
import {
  HOME_ALERT_RADIUS_M,
  listNearbyReportsContract,
  MAX_REPORT_LIMIT,
  type ReportKind,
} from '@crosspaws/domain/lost-dogs/nearby-reports';
import {
  sightingCollection,
  sightingReporterCollection,
  type Sighting,
  type SightingReporter,
} from '@crosspaws/domain/lost-dogs/sighting';
import { callFunction } from '../firebase/call-function';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';
import { listAreaRevisionIds, listenToSummaries } from '../gatherings/summary-listener';

const REPORT_PAGE_SIZE = 50;
const SIGHTING_PAGE_SIZE = 50;
/** Nearby reports are counted and pinned, and the map has no way to page. */
const NEARBY_PAGE_SIZE = 200;

/** Every point from which an alert reaches the user. */
export function getAlertAreas(position: Point, homeArea: Point): Area[] {
  return [
    { center: toPoint(position), radiusM: LOST_DOG_RADIUS_M },
    { center: homeArea, radiusM: HOME_ALERT_RADIUS_M },
  ];
}

/** The rules allow no list of others' reports, so a callable supplies the ids, nearest first. */
export function getNearbyReportsQuery<T extends StoredDocument>(
  collection: Collection<T>,
  kind: ReportKind,
  areas: Area[],
): Omit<ListQuery<T>, 'filters'> {
  return {
    collection,
    areas,
    limit: NEARBY_PAGE_SIZE,
    maxLimit: MAX_REPORT_LIMIT,
    startListener(context, limit, observer) {
      const tileIds = getCoveringTileIds(areas);
      const request = {
        key: [kind, tileIds, limit],
        revisionIds: listAreaRevisionIds(context.uid, kind, tileIds),
        fetchIds: () =>
          callFunction(context.services.firebase, listNearbyReportsContract, {
            kind,
            areas,
            limit,
          }),
      };
      return listenToSummaries(context, collection, request, observer);
    },
  };
}

export function getMissingReportsQuery(areas: Area[]): ListQuery<LostReport> {
  return {
    ...getNearbyReportsQuery(lostReportCollection, 'missing', areas),
    filters: [['status', '==', 'missing']],
    orderBy: ['createdAt', 'desc'],
    cacheKey: 'lost-reports/missing',
  };
}

export function getReunitedReportsQuery(areas: Area[]): ListQuery<LostReport> {
  return {
    ...getNearbyReportsQuery(lostReportCollection, 'reunited', areas),
    filters: [['status', '==', 'reunited']],
    orderBy: ['resolvedAt', 'desc'],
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
