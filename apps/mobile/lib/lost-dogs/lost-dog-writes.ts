import { getChanges } from '@crosspaws/domain/core/changes';
import { toPoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import {
  createLostReportContract,
  deleteLostReportContract,
  lostReportCollection,
  markReunitedContract,
  NEW_REPORT_STATE,
  retryLostAlertContract,
  updateLostReportContract,
  type LostReport,
  type LostReportDetails,
} from '@crosspaws/domain/lost-dogs/lost-report';
import {
  buildSighting,
  dismissSightingContract,
  reportSightingContract,
  sightingCollection,
  sightingReporterCollection,
  updateSightingContract,
  type SightingDetails,
} from '@crosspaws/domain/lost-dogs/sighting';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  listPhotoUploads,
  type Write,
} from '../offline/write';

type ReportIdentity = Pick<LostReport, 'id' | 'ownerId' | 'dog' | 'createdAt'>;

function getWriteTitle(
  action: 'save' | 'reunite' | 'sighting' | 'sightingPhoto' | 'dismiss' | 'delete' | 'alert',
  { dog }: ReportIdentity,
): string {
  return i18n.t(`writes.${action}`, { ns: 'lost-dogs', name: dog.name });
}

export function buildReportCreation(report: ReportIdentity, details: LostReportDetails): Write {
  const { lastSeenPoint, ...fields } = details;
  const creation = describeCreation(lostReportCollection, {
    ...NEW_REPORT_STATE,
    ...report,
    ...fields,
    ...toLocated(snapLastSeenPoint(lastSeenPoint)),
    districtName: null,
  });
  return buildCallWrite(
    createLostReportContract,
    { ...details, id: report.id, dogId: report.dog.id },
    {
      title: getWriteTitle('save', report),
      text: details.description,
      optimisticUpdates: [creation],
    },
  );
}

export function buildReportUpdate(initialReport: LostReport, details: LostReportDetails): Write {
  const { id } = initialReport;
  const changes = getChanges({ ...initialReport, lastSeenPoint: toPoint(initialReport) }, details);
  const { lastSeenPoint, ...fields } = changes;
  const update = describeUpdate(lostReportCollection, id, {
    ...fields,
    ...(lastSeenPoint && {
      ...toLocated(snapLastSeenPoint(lastSeenPoint)),
      alertStatus: 'sending',
    }),
  });
  return buildCallWrite(
    updateLostReportContract,
    { id, changes },
    {
      title: getWriteTitle('save', initialReport),
      text: details.description,
      optimisticUpdates: [update],
    },
  );
}

export function buildReunion(report: LostReport, now: number): Write {
  return buildCallWrite(
    markReunitedContract,
    { reportId: report.id },
    {
      title: getWriteTitle('reunite', report),
      optimisticUpdates: [
        describeUpdate(lostReportCollection, report.id, { status: 'reunited', resolvedAt: now }),
      ],
    },
  );
}

export function buildAlertRetry(report: LostReport): Write {
  return buildCallWrite(
    retryLostAlertContract,
    { reportId: report.id },
    {
      title: getWriteTitle('alert', report),
      optimisticUpdates: [
        describeUpdate(lostReportCollection, report.id, { alertStatus: 'sending' }),
      ],
    },
  );
}

export function buildReportDeletion(report: LostReport): Write {
  return buildCallWrite(
    deleteLostReportContract,
    { reportId: report.id },
    {
      title: getWriteTitle('delete', report),
      optimisticUpdates: [describeDeletion(lostReportCollection, report.id)],
    },
  );
}

/** The owner is alerted at once, and the photo follows. */
export function buildSightingCreation(
  details: SightingDetails & { id: string },
  report: LostReport,
  reporterId: string,
): Write {
  const { sighting, reporter } = buildSighting(details, report, reporterId);
  const { id, photoUrl } = details;
  const photoWrite = {
    ...buildSightingUpdate(report, id, { photoUrl }),
    title: getWriteTitle('sightingPhoto', report),
  };
  return buildCallWrite(
    reportSightingContract,
    { ...details, reportId: report.id, photoUrl: null },
    {
      title: getWriteTitle('sighting', report),
      text: details.note,
      optimisticUpdates: [
        describeCreation(sightingCollection, sighting),
        describeCreation(sightingReporterCollection, reporter),
      ],
      followUp: photoUrl === null ? undefined : photoWrite,
    },
  );
}

export function buildSightingUpdate(
  report: LostReport,
  id: string,
  changes: Partial<SightingDetails>,
): Write {
  const { point, photoUrl, ...fields } = changes;
  return buildCallWrite(
    updateSightingContract,
    { id, changes },
    {
      title: getWriteTitle('sighting', report),
      text: changes.note ?? '',
      uploads: listPhotoUploads([photoUrl ?? null], 'private-photo'),
      optimisticUpdates: [
        describeUpdate(sightingCollection, id, {
          ...fields,
          ...(point && { ...toPoint(point), placeName: null }),
        }),
        describeUpdate(sightingReporterCollection, id, photoUrl === undefined ? {} : { photoUrl }),
      ],
    },
  );
}

export function buildSightingDismissal(report: LostReport, sightingId: string): Write {
  return buildCallWrite(
    dismissSightingContract,
    { sightingId },
    {
      title: getWriteTitle('dismiss', report),
      optimisticUpdates: [describeDeletion(sightingCollection, sightingId)],
    },
  );
}
