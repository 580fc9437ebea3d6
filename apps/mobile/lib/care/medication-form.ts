import {
  dailyTimesSchema,
  intervalCountSchema,
  medicationDetailsSchema,
  type MedicationDetails,
} from '@crosspaws/domain/care/medication';
import { createDecimalTextSchema } from '@crosspaws/domain/core/decimal-text';
import { calendarDateSchema, withErrorCode } from '@crosspaws/domain/core/fields';
import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';

export const scheduleTypeSchema = z.enum(['daily', 'weeks', 'months', 'none']);

const valuesSchema = medicationDetailsSchema
  .omit({ schedule: true })
  .extend({
    type: scheduleTypeSchema,
    /** An interval uses only the first. */
    times: dailyTimesSchema,
    intervalCount: createDecimalTextSchema().pipe(intervalCountSchema),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable(),
  })
  .refine(
    ({ startDate, endDate }) => endDate === null || startDate <= endDate,
    withErrorCode('end-before-start', 'endDate'),
  );

export type MedicationFormValues = z.input<typeof valuesSchema>;

/** A field keeps its value while another type of schedule hides it, and is then ignored. */
function resetHiddenFields(values: MedicationFormValues): MedicationFormValues {
  const isInterval = values.type === 'weeks' || values.type === 'months';
  return {
    ...values,
    intervalCount: isInterval ? values.intervalCount : '1',
    endDate: values.type === 'daily' ? values.endDate : null,
  };
}

function toSchedule({
  type,
  times,
  intervalCount,
  startDate,
  endDate,
}: z.output<typeof valuesSchema>): MedicationDetails['schedule'] {
  if (type === 'none') return null;
  if (type === 'daily') return { type, times: uniq(times).sort(), startDate, endDate };
  return { type, intervalCount, time: times[0], startDate };
}

export const medicationFormSchema = z
  .custom<MedicationFormValues>()
  .transform(resetHiddenFields)
  .pipe(valuesSchema)
  .transform((values) => ({ name: values.name, dose: values.dose, schedule: toSchedule(values) }));

export function toMedicationFormValues(
  medication: MedicationDetails | null,
  today: string,
): MedicationFormValues {
  const values: MedicationFormValues = {
    name: medication?.name ?? '',
    dose: medication?.dose ?? '',
    type: medication ? 'none' : 'daily',
    times: ['08:00'],
    intervalCount: '1',
    startDate: today,
    endDate: null,
  };
  const schedule = medication?.schedule;
  if (!schedule || schedule.type === 'daily') return { ...values, ...schedule };
  const { type, time, intervalCount, startDate } = schedule;
  return { ...values, type, startDate, times: [time], intervalCount: String(intervalCount) };
}
