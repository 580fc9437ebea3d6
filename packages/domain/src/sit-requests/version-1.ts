import { z } from 'zod';
import { dogSummarySchema } from '../dogs/dog';
import { sitRequestCollection } from './sit-request';

const version1RequestSchema = z
  .looseObject({ dog: dogSummarySchema })
  .transform(({ dog, ...fields }) => ({ ...fields, dogs: [dog], dogIds: [dog.id] }));

/** Parses a current request, or one of format version 1, which named a single `dog`. */
export const migratedSitRequestSchema = z.preprocess(
  (document) => version1RequestSchema.safeParse(document).data ?? document,
  sitRequestCollection.schema,
);
