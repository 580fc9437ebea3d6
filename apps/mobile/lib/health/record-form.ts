import { recordDetailsSchema, type HealthRecord } from '@crosspaws/domain/health/health-record';
import { weightTextSchema } from '@crosspaws/domain/health/weight';
import { z } from 'zod';
import { attachmentSchema } from './attachment';
import { formatWeightValue } from './weight-text';

const valuesSchema = recordDetailsSchema.extend({
  weightKg: weightTextSchema.nullable(),
  attachment: attachmentSchema.nullable(),
});

export type RecordFormValues = z.input<typeof valuesSchema>;
export type RecordFormOutput = z.output<typeof valuesSchema>;

/** The weight field keeps its text while another kind hides it, and is then ignored. */
export const recordFormSchema = z
  .custom<RecordFormValues>()
  .transform((values) => (values.kind === 'weight' ? values : { ...values, weightKg: null }))
  .pipe(valuesSchema);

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
