import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import {
  compositeIdSchema,
  createOptionalTextSchema,
  idSchema,
  joinIds,
  withErrorCode,
} from '../core/fields';

/** The characters to dial, or null when `text` is not one phone number. */
export function parsePhoneNumber(text: string): string | null {
  const number = text.normalize('NFKC').replace(/[\s\p{Cf}\p{Pd}().]/gu, '');
  return /^\+?\d{3,15}$/.test(number) ? number : null;
}

const phoneSchema = createOptionalTextSchema(30).refine(
  (text) => text === '' || parsePhoneNumber(text) !== null,
  withErrorCode('invalid-phone'),
);

export const careCardDetailsSchema = z.object({
  food: createOptionalTextSchema(500),
  vetName: createOptionalTextSchema(100),
  vetPhone: phoneSchema,
  emergencyName: createOptionalTextSchema(100),
  emergencyPhone: phoneSchema,
  microchip: createOptionalTextSchema(30),
  notes: createOptionalTextSchema(1000),
});

/** `id` is `joinIds(ownerId, dogId)`, from which the rules decide who reads it. */
const careCardSchema = careCardDetailsSchema.extend({
  id: compositeIdSchema,
  ownerId: idSchema,
  dogId: idSchema,
});

export type CareCard = z.infer<typeof careCardSchema>;
export type CareCardDetails = z.infer<typeof careCardDetailsSchema>;

export const careCardCollection = defineCollection('careCards', careCardSchema);

/** A dog without a stored card has a blank one, so the first edits of two phones merge too. */
export const updateCareCardContract = {
  name: 'updateCareCard',
  input: z.strictObject({ dogId: idSchema, changes: careCardDetailsSchema.partial().strict() }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export function buildBlankCareCard(ownerId: string, dogId: string): CareCard {
  return {
    id: joinIds(ownerId, dogId),
    ownerId,
    dogId,
    food: '',
    vetName: '',
    vetPhone: '',
    emergencyName: '',
    emergencyPhone: '',
    microchip: '',
    notes: '',
  };
}
