import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { createRequiredTextSchema, idSchema, timestampSchema } from '../core/fields';
import { pointSchema } from '../geo/point';

export const placeDetailsSchema = z.object({
  name: createRequiredTextSchema(60),
  point: pointSchema,
});

const savedPlaceSchema = pointSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  name: placeDetailsSchema.shape.name,
  createdAt: timestampSchema,
});

export type PlaceDetails = z.infer<typeof placeDetailsSchema>;
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const savedPlaceCollection = defineCollection('savedPlaces', savedPlaceSchema);
