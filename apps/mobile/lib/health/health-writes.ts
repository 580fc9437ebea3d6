import { getChanges } from '@crosspaws/domain/core/changes';
import { healthRecordCollection, type HealthRecord } from '@crosspaws/domain/health/health-record';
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
import { createRecordFormSchema, toRecordFormValues, type RecordFormOutput } from './record-form';

function listAttachmentUploads(attachment: Attachment | null): Upload[] {
  if (!attachment?.newFile) return [];
  return [{ uri: attachment.uri, kind: 'attachment' }];
}

function getRecordChanges(initialRecord: HealthRecord, values: RecordFormOutput) {
  const initialValues = createRecordFormSchema().parse(toRecordFormValues(initialRecord));
  const { attachment, ...changes } = getChanges(initialValues, values);
  // `weightKg` is valid only with its `kind`, so they change together.
  const hasKindChange = 'kind' in changes || 'weightKg' in changes;
  return {
    ...changes,
    ...(hasKindChange && { kind: values.kind, weightKg: values.weightKg }),
    ...(attachment !== undefined && { attachmentUrl: attachment?.uri ?? null }),
  };
}

/** Creates a record when `initialRecord` is null. */
export function buildRecordSave(
  dog: DogKey,
  initialRecord: HealthRecord | null,
  values: RecordFormOutput,
): Write {
  const { attachment, ...details } = values;
  const change = initialRecord
    ? describeUpdate(
        healthRecordCollection,
        initialRecord.id,
        getRecordChanges(initialRecord, values),
      )
    : describeCreation(healthRecordCollection, {
        ...createDogRecord(dog),
        ...details,
        attachmentUrl: attachment?.uri ?? null,
      });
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

/** Creates a vaccination when `initialDose` is null. */
export function buildVaccinationSave(
  dog: DogKey,
  initialDose: Vaccination | null,
  details: VaccinationDetails,
): Write {
  const change = initialDose
    ? describeUpdate(vaccinationCollection, initialDose.id, getChanges(initialDose, details))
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
