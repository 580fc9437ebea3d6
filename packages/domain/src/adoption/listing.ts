import { monthsInYear, secondsInMonth } from 'date-fns/constants';
import { z } from 'zod';
import { createListChangeSchema, createUpdateSchema } from '../core/changes';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import {
  createRequiredTextSchema,
  idSchema,
  mediaUrlSchema,
  timestampSchema,
} from '../core/fields';
import { SECOND_MS } from '../core/time';
import { dogDetailsSchema, dogSummarySchema } from '../dogs/dog';
import { districtLocationSchema } from '../geo/district-location';

export const MAX_LISTING_PHOTO_COUNT = 6;
export const MAX_AGE_YEARS = 25;

const MONTH_MS = secondsInMonth * SECOND_MS;

export const COMPATIBILITY_FIELDS = ['goodWithChildren', 'goodWithCats', 'goodWithDogs'] as const;
export const ATTRIBUTE_FIELDS = ['neutered', ...COMPATIBILITY_FIELDS] as const;

export const attributeValueSchema = z.enum(['yes', 'no', 'unknown']);

export const UNKNOWN_ATTRIBUTES = {
  breed: '',
  neutered: 'unknown',
  goodWithChildren: 'unknown',
  goodWithCats: 'unknown',
  goodWithDogs: 'unknown',
} as const;

/** Each of `photoUrls` is a local file URI until its upload completes. */
export const listingDetailsSchema = dogDetailsSchema
  .pick({ name: true, breed: true, size: true, sex: true })
  .extend({
    photoUrls: z.array(z.string()).min(1).max(MAX_LISTING_PHOTO_COUNT),
    ageMonths: z
      .number()
      .int()
      .min(0)
      .max(MAX_AGE_YEARS * monthsInYear),
    description: createRequiredTextSchema(1000),
    neutered: attributeValueSchema,
    goodWithChildren: attributeValueSchema,
    goodWithCats: attributeValueSchema,
    goodWithDogs: attributeValueSchema,
  });

/** Public, so it never names an applicant. */
const listingSchema = listingDetailsSchema.extend({
  ...districtLocationSchema.shape,
  id: idSchema,
  name: dogSummarySchema.shape.name,
  breed: listingDetailsSchema.shape.breed.default(''),
  neutered: attributeValueSchema.default('unknown'),
  goodWithChildren: attributeValueSchema.default('unknown'),
  goodWithCats: attributeValueSchema.default('unknown'),
  goodWithDogs: attributeValueSchema.default('unknown'),
  /** When `ageMonths` was last edited. Null when it is the age at `createdAt`. */
  ageEditedAt: timestampSchema.nullable().default(null),
  listerId: idSchema,
  status: z.enum(['available', 'pending', 'adopted']),
  createdAt: timestampSchema,
});

export type Listing = z.infer<typeof listingSchema>;
export type ListingDetails = z.infer<typeof listingDetailsSchema>;

export const listingCollection = defineCollection('adoptionListings', listingSchema);

export function getCurrentAgeMonths(
  { ageMonths, ageEditedAt, createdAt }: Pick<Listing, 'ageMonths' | 'ageEditedAt' | 'createdAt'>,
  now: number,
): number {
  const elapsedMonths = Math.max(0, Math.floor((now - (ageEditedAt ?? createdAt)) / MONTH_MS));
  return Math.min(ageMonths + elapsedMonths, MAX_AGE_YEARS * monthsInYear);
}

export const createListingContract = {
  name: 'createListing',
  input: z.strictObject({
    ...listingDetailsSchema.shape,
    id: idSchema,
    photoUrls: listingDetailsSchema.shape.photoUrls.pipe(z.array(mediaUrlSchema)),
  }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const updateListingContract = {
  name: 'updateListing',
  input: createUpdateSchema({
    ...listingDetailsSchema.shape,
    photoUrls: createListChangeSchema(mediaUrlSchema, MAX_LISTING_PHOTO_COUNT),
  }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

/** Resolves a pending listing. Only accepting an application sets `pending`. */
export const setListingStatusContract = {
  name: 'setListingStatus',
  input: z.strictObject({
    listingId: idSchema,
    status: z.enum(['available', 'adopted']),
    /** The applicant whom the caller knows as the accepted one. */
    expectedApplicantId: idSchema.optional(),
  }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const deleteListingContract = {
  name: 'deleteListing',
  input: z.strictObject({ listingId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
