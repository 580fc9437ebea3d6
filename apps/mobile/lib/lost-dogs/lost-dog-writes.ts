import { toLocated } from '@crosspaws/domain/geo/tiles';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import {
  NEW_REPORT_STATE,
  lostReportCollection,
  markReunitedContract,
  saveLostReportContract,
  type LostReport,
  type LostReportDetails,
} from '@crosspaws/domain/lost-dogs/lost-report';
import {
  buildSighting,
  dismissSightingContract,
  reportSightingContract,
  sightingCollection,
  sightingReporterCollection,
  type SightingDetails,
} from '@crosspaws/domain/lost-dogs/sighting';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  listPhotoUploads,
  type Change,
  type Write,
} from '../offline/write';

type ReportIdentity = Pick<LostReport, 'id' | 'ownerId' | 'dog' | 'createdAt'>;

function getWriteTitle(
  action: 'save' | 'reunite' | 'sighting' | 'dismiss',
  { dog }: ReportIdentity,
): string {
  return i18n.t(`writes.${action}`, { ns: 'lost-dogs', name: dog.name });
}

function toOptimisticFields({ lastSeenPoint, ...details }: LostReportDetails) {
  return { ...details, ...toLocated(snapLastSeenPoint(lastSeenPoint)) };
}

function buildReportSave(
  report: ReportIdentity,
  details: LostReportDetails,
  optimisticUpdate: Change,
): Write {
  return buildCallWrite(
    saveLostReportContract,
    { ...details, id: report.id, dogId: report.dog.id },
    {
      title: getWriteTitle('save', report),
      text: details.description,
      optimisticUpdates: [optimisticUpdate],
    },
  );
}

export function buildReportCreation(report: ReportIdentity, details: LostReportDetails): Write {
  const document = {
    ...NEW_REPORT_STATE,
    ...report,
    ...toOptimisticFields(details),
    districtName: null,
  };
  return buildReportSave(report, details, describeCreation(lostReportCollection, document));
}

export function buildReportUpdate(report: LostReport, details: LostReportDetails): Write {
  const optimisticUpdate = describeUpdate(
    lostReportCollection,
    report.id,
    toOptimisticFields(details),
  );
  return buildReportSave(report, details, optimisticUpdate);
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

export function buildSightingCreation(
  details: SightingDetails & { id: string },
  report: LostReport,
  reporterId: string,
): Write {
  const { sighting, reporter } = buildSighting(details, report, reporterId);
  return buildCallWrite(
    reportSightingContract,
    { ...details, reportId: report.id },
    {
      title: getWriteTitle('sighting', report),
      text: details.note,
      uploads: listPhotoUploads([details.photoUrl]),
      optimisticUpdates: [
        describeCreation(sightingCollection, sighting),
        describeCreation(sightingReporterCollection, reporter),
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
