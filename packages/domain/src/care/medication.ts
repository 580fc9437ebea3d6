import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import {
  calendarDateSchema,
  createNameSchema,
  createOptionalTextSchema,
  idSchema,
  timestampSchema,
} from '../core/fields';
import { dogRecordSchema } from '../dogs/dog-record';

// firestore.rules repeats these limits.
export const MAX_DAILY_TIME_COUNT = 6;
export const intervalCountSchema = z.int().min(1).max(52);

/** `HH:mm` on the local clock of whoever looks after the dog. */
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const dailyTimesSchema = z.array(timeOfDaySchema).min(1).max(MAX_DAILY_TIME_COUNT);

const dailyScheduleSchema = z.object({
  type: z.literal('daily'),
  times: dailyTimesSchema,
  startDate: calendarDateSchema,
  /** Inclusive. */
  endDate: calendarDateSchema.nullable(),
});

const intervalScheduleSchema = z.object({
  type: z.enum(['weeks', 'months']),
  intervalCount: intervalCountSchema,
  time: timeOfDaySchema,
  startDate: calendarDateSchema,
});

const givenDoseSchema = z.object({
  /** Also the id of the dose's health record. */
  id: idSchema,
  /** The scheduled date of a daily dose; otherwise the date on which it was given. */
  date: calendarDateSchema,
  /** Null unless it is a dose of a daily schedule. */
  time: timeOfDaySchema.nullable(),
  givenAt: timestampSchema,
  isBySitter: z.boolean(),
});

export const medicationDetailsSchema = z.object({
  name: createNameSchema(60),
  dose: createOptionalTextSchema(60),
  schedule: z.discriminatedUnion('type', [dailyScheduleSchema, intervalScheduleSchema]).nullable(),
});

const medicationSchema = dogRecordSchema.extend({
  ...medicationDetailsSchema.shape,
  /** The latest doses, oldest first, for a sitter cannot read health records. Server-written. */
  givenDoses: z.array(givenDoseSchema),
});

export type DailySchedule = z.infer<typeof dailyScheduleSchema>;
export type IntervalSchedule = z.infer<typeof intervalScheduleSchema>;
export type GivenDose = z.infer<typeof givenDoseSchema>;
export type MedicationDetails = z.infer<typeof medicationDetailsSchema>;
export type Medication = z.infer<typeof medicationSchema>;

export const medicationCollection = defineCollection('medications', medicationSchema);

export const markDoseGivenContract = {
  name: 'markDoseGiven',
  input: givenDoseSchema.omit({ isBySitter: true }).extend({ medicationId: idSchema }).strict(),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const deleteGivenDoseContract = {
  name: 'deleteGivenDose',
  input: z.strictObject({ id: idSchema, medicationId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
