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
import { dismissSightingContract, sightingCollection } from '@crosspaws/domain/lost-dogs/sighting';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Write,
} from '../offline/write';

type ReportIdentity = Pick<LostReport, 'id' | 'ownerId' | 'dog' | 'createdAt'>;

const t = i18n.getFixedT(null, 'lost-dogs');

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
      title: t('writes.save', { name: report.dog.name }),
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
      title: t('writes.save', { name: initialReport.dog.name }),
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
      title: t('writes.reunite', { name: report.dog.name }),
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
      title: t('writes.alert', { name: report.dog.name }),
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
      title: t('writes.delete', { name: report.dog.name }),
      optimisticUpdates: [describeDeletion(lostReportCollection, report.id)],
    },
  );
}

export function buildSightingDismissal(report: LostReport, sightingId: string): Write {
  return buildCallWrite(
    dismissSightingContract,
    { sightingId },
    {
      title: t('writes.dismiss', { name: report.dog.name }),
      optimisticUpdates: [describeDeletion(sightingCollection, sightingId)],
    },
  );
}
