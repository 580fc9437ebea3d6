import { z } from 'zod';
import { createUpdateSchema } from '../core/changes';
import { defineCollection } from '../core/collection';
import { BROADCAST_RATE_LIMIT, STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import {
  createNameSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from '../core/fields';
import { districtLocationSchema } from '../geo/district-location';

export const MAX_CIRCLE_MEMBER_COUNT = 200;

const MAX_NAME_LENGTH = 60;

export const circleDetailsSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  description: createOptionalTextSchema(300),
});

const circleSchema = circleDetailsSchema.extend({
  ...districtLocationSchema.shape,
  id: idSchema,
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  adminId: idSchema,
  /** Includes the admin. 0 marks a circle whose removal has started. */
  memberCount: z.number().int(),
  createdAt: timestampSchema,
});

export type Circle = z.infer<typeof circleSchema>;
export type CircleDetails = z.infer<typeof circleDetailsSchema>;

export const circleCollection = defineCollection('circles', circleSchema);

export const createCircleContract = {
  name: 'createCircle',
  input: z.strictObject({ id: idSchema, ...circleDetailsSchema.shape }),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const updateCircleContract = {
  name: 'updateCircle',
  input: createUpdateSchema(circleDetailsSchema.shape),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const transferCircleContract = {
  name: 'transferCircle',
  input: z.strictObject({ circleId: idSchema, adminId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
