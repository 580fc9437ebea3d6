import { z } from 'zod';
import { defineCollection } from '../core/collection';
import {
  calendarDateSchema,
  createNameSchema,
  createRequiredTextSchema,
  withErrorCode,
} from '../core/fields';
import { dogRecordSchema } from '../dogs/dog-record';

const MAX_VACCINE_LENGTH = 60;

const detailsShape = {
  vaccine: createNameSchema(MAX_VACCINE_LENGTH),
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
const vaccinationSchema = dogRecordSchema.extend({
  ...detailsShape,
  vaccine: createRequiredTextSchema(MAX_VACCINE_LENGTH),
});

export type Vaccination = z.infer<typeof vaccinationSchema>;
export type VaccinationDetails = z.infer<typeof vaccinationDetailsSchema>;

export const vaccinationCollection = defineCollection('vaccinations', vaccinationSchema);
