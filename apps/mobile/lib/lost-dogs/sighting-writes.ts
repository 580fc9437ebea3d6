import { toPoint } from '@crosspaws/domain/geo/point';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  buildSighting,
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
  describeUpdate,
  listPhotoUploads,
  type Write,
} from '../offline/write';

const t = i18n.getFixedT(null, 'lost-dogs');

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
    title: t('writes.sightingPhoto', { name: report.dog.name }),
  };
  return buildCallWrite(
    reportSightingContract,
    { ...details, reportId: report.id, photoUrl: null },
    {
      title: t('writes.sighting', { name: report.dog.name }),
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
      title: t('writes.sighting', { name: report.dog.name }),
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
