import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import {
  vaccinationCollection,
  type Vaccination,
  type VaccinationDetails,
} from '@crosspaws/domain/health/vaccination';
import { createDogRecord, type DogKey } from '../dogs/dog-records';
import { i18n } from '../i18n/i18n';
import {
  buildDocumentWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Upload,
  type Write,
} from '../offline/write';
import type { Attachment } from './attachment';
import type { RecordFormOutput } from './record-form';

function listAttachmentUploads(attachment: Attachment | null): Upload[] {
  if (!attachment?.newFile) return [];
  return [{ uri: attachment.uri, contentType: attachment.newFile.contentType, kind: 'attachment' }];
}

/** Creates a record when `recordId` is undefined. */
export function buildRecordSave(
  dog: DogKey,
  recordId: string | undefined,
  { attachment, ...details }: RecordFormOutput,
): Write {
  const fields = { ...details, attachmentUrl: attachment?.uri ?? null };
  // A kept attachment's URI can be the local file of an earlier write, which sets the URL itself.
  const isAttachmentKept = attachment?.newFile === null;
  const change = recordId
    ? describeUpdate(healthRecordCollection, recordId, isAttachmentKept ? details : fields)
    : describeCreation(healthRecordCollection, { ...createDogRecord(dog), ...fields });
  return buildDocumentWrite(change, {
    title: i18n.t('writes.saveRecord', { ns: 'health' }),
    text: details.note,
    uploads: listAttachmentUploads(attachment),
  });
}

export function buildRecordDeletion(recordId: string): Write {
  return buildDocumentWrite(describeDeletion(healthRecordCollection, recordId), {
    title: i18n.t('writes.deleteRecord', { ns: 'health' }),
  });
}

/** Creates a vaccination when `vaccinationId` is undefined. */
export function buildVaccinationSave(
  dog: DogKey,
  vaccinationId: string | undefined,
  details: VaccinationDetails,
): Write {
  const change = vaccinationId
    ? describeUpdate(vaccinationCollection, vaccinationId, details)
    : describeCreation(vaccinationCollection, { ...createDogRecord(dog), ...details });
  return buildDocumentWrite(change, {
    title: i18n.t('writes.saveVaccination', { ns: 'health', vaccine: details.vaccine }),
  });
}

export function buildVaccinationDeletion({ id, vaccine }: Vaccination): Write {
  return buildDocumentWrite(describeDeletion(vaccinationCollection, id), {
    title: i18n.t('writes.deleteVaccination', { ns: 'health', vaccine }),
  });
}
