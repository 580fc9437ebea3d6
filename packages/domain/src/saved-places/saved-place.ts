import { z } from 'zod';
import { defineCollection } from '../core/collection';
import {
  createNameSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from '../core/fields';
import { pointSchema } from '../geo/point';

const MAX_NAME_LENGTH = 60;

export const placeDetailsSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  point: pointSchema,
});

const savedPlaceSchema = pointSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  createdAt: timestampSchema,
});

export type PlaceDetails = z.infer<typeof placeDetailsSchema>;
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const savedPlaceCollection = defineCollection('savedPlaces', savedPlaceSchema);
