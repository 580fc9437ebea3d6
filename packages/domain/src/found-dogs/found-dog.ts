import { z } from 'zod';
import { createUpdateSchema } from '../core/changes';
import { defineCollection } from '../core/collection';
import { BROADCAST_RATE_LIMIT, STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import {
  createOptionalTextSchema,
  idSchema,
  mediaUrlSchema,
  timestampSchema,
} from '../core/fields';
import { dogSizeSchema } from '../dogs/dog';
import { pointSchema } from '../geo/point';
import { locatedSchema } from '../geo/tiles';

export const custodySchema = z.enum(['with-finder', 'loose']);

/** `photoUrl` is a local file URI until its upload completes. */
export const foundDogDetailsSchema = z.object({
  photoUrl: z.string().nullable(),
  custody: custodySchema,
  size: dogSizeSchema,
  point: pointSchema,
  foundAt: timestampSchema,
  description: createOptionalTextSchema(300),
});

/** Located at the snapped point, because a finder often posts from home. */
const foundDogSchema = z.object({
  ...foundDogDetailsSchema.omit({ point: true }).shape,
  ...locatedSchema.shape,
  id: idSchema,
  finderId: idSchema,
  districtName: z.string().nullable(),
  status: z.enum(['open', 'returned']),
  createdAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
});

export type FoundDog = z.infer<typeof foundDogSchema>;
export type FoundDogDetails = z.infer<typeof foundDogDetailsSchema>;

export const foundDogCollection = defineCollection('foundDogs', foundDogSchema);

export const NEW_FOUND_DOG_STATE = { status: 'open', resolvedAt: null } as const;

const inputShape = { ...foundDogDetailsSchema.shape, photoUrl: mediaUrlSchema.nullable() };

export const createFoundDogContract = {
  name: 'createFoundDog',
  input: z.strictObject({ id: idSchema, ...inputShape }),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const updateFoundDogContract = {
  name: 'updateFoundDog',
  input: createUpdateSchema(inputShape),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const closeFoundDogContract = {
  name: 'closeFoundDog',
  input: z.strictObject({ foundDogId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const deleteFoundDogContract = {
  name: 'deleteFoundDog',
  input: z.strictObject({ foundDogId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
