import { dogDetailsSchema } from '@crosspaws/domain/dogs/dog';
import { lostReportDetailsSchema } from '@crosspaws/domain/lost-dogs/lost-report';
import { z } from 'zod';

const newDogSchema = dogDetailsSchema.pick({ name: true, photoUrl: true, size: true, sex: true });

/** Validates only the fields of the chosen alternative; the form keeps the values of both. */
export const reportFormSchema = z.discriminatedUnion('isNewDog', [
  lostReportDetailsSchema.extend({
    isNewDog: z.literal(false),
    dogId: z.string().min(1),
    newDog: newDogSchema.partial({ size: true, sex: true }).extend({ name: z.string() }),
  }),
  lostReportDetailsSchema.extend({
    isNewDog: z.literal(true),
    dogId: z.string(),
    newDog: newDogSchema,
  }),
]);

export type NewDogDetails = z.infer<typeof newDogSchema>;
export type ReportFormValues = z.infer<typeof reportFormSchema>;
