import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import {
  calendarDateSchema,
  createNameSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from '../core/fields';
import { temperamentSchema } from './temperament';

/** The most dogs that an owner can share or bring on one walk. */
export const MAX_DOGS_PER_OWNER = 20;

export const dogSizeSchema = z.enum(['small', 'medium', 'large']);
export const dogSexSchema = z.enum(['m', 'f']);

const MAX_NAME_LENGTH = 30;

/** The fields that the owner edits. `photoUrl` is a local file URI until its upload completes. */
export const dogDetailsSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  photoUrl: z.string().nullable(),
  breed: createOptionalTextSchema(60),
  birthDate: calendarDateSchema.nullable(),
  size: dogSizeSchema,
  sex: dogSexSchema,
  temperament: z.array(temperamentSchema).max(temperamentSchema.options.length),
  bio: createOptionalTextSchema(300),
});

const dogSchema = dogDetailsSchema.extend({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  id: idSchema,
  ownerId: idSchema,
  createdAt: timestampSchema,
  /** Absent until the owner sets one. */
  dailyGoalMin: z.int().optional(),
});

/** The part of a dog that other documents embed, so that showing it costs no further read. */
export const dogSummarySchema = dogSchema.pick({
  id: true,
  name: true,
  photoUrl: true,
  temperament: true,
});

export type Dog = z.infer<typeof dogSchema>;
export type DogDetails = z.infer<typeof dogDetailsSchema>;
export type DogSummary = z.infer<typeof dogSummarySchema>;
export type DogSize = z.infer<typeof dogSizeSchema>;

export const dogCollection = defineCollection('dogs', dogSchema);

export function toDogSummary({ id, name, photoUrl, temperament }: DogSummary): DogSummary {
  return { id, name, photoUrl, temperament };
}

export const deleteDogContract = {
  name: 'deleteDog',
  input: z.strictObject({ dogId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
