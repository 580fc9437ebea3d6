import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { calendarDateSchema, createRequiredTextSchema, withErrorCode } from '../core/fields';
import { dogRecordSchema } from '../dogs/dog-record';

const detailsShape = {
  vaccine: createRequiredTextSchema(60),
  givenAt: calendarDateSchema,
  dueAt: calendarDateSchema.nullable(),
};

export const vaccinationDetailsSchema = z
  .object(detailsShape)
  .refine(
    ({ givenAt, dueAt }) => dueAt === null || dueAt >= givenAt,
    withErrorCode('end-before-start', 'dueAt'),
  );

/** One dose of a vaccine. */
const vaccinationSchema = dogRecordSchema.extend(detailsShape);

export type Vaccination = z.infer<typeof vaccinationSchema>;
export type VaccinationDetails = z.infer<typeof vaccinationDetailsSchema>;

export const vaccinationCollection = defineCollection('vaccinations', vaccinationSchema);
