import { recordDetailsSchema, type HealthRecord } from '@crosspaws/domain/health/health-record';
import { createWeightTextSchema } from '@crosspaws/domain/health/weight';
import { z } from 'zod';
import { getWeightUnit } from '../i18n/region';
import { attachmentSchema } from './attachment';
import { formatWeightValue } from './weight-text';

function createValuesSchema() {
  return recordDetailsSchema.extend({
    weightKg: createWeightTextSchema(getWeightUnit()).nullable(),
    attachment: attachmentSchema.nullable(),
  });
}

export type RecordFormValues = z.input<ReturnType<typeof createValuesSchema>>;
export type RecordFormOutput = z.output<ReturnType<typeof createValuesSchema>>;

/** The weight field keeps its text while another kind hides it, and is then ignored. */
export function createRecordFormSchema() {
  return z
    .custom<RecordFormValues>()
    .transform((values) => (values.kind === 'weight' ? values : { ...values, weightKg: null }))
    .pipe(createValuesSchema());
}

export function toRecordFormValues(record: HealthRecord): RecordFormValues {
  const { kind, date, note, weightKg, attachmentUrl } = record;
  return {
    kind,
    date,
    note,
    weightKg: weightKg === null ? '' : formatWeightValue(weightKg),
    attachment: attachmentUrl === null ? null : { uri: attachmentUrl, newFile: null },
  };
}
