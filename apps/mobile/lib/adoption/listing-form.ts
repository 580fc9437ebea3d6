import {
  MAX_AGE_YEARS,
  listingDetailsSchema,
  UNKNOWN_ATTRIBUTES,
  type ListingDetails,
} from '@crosspaws/domain/adoption/listing';
import { createDecimalTextSchema } from '@crosspaws/domain/core/decimal-text';
import { monthsInYear } from 'date-fns/constants';
import { z } from 'zod';

const MONTHS_PER_UNIT = { months: 1, years: monthsInYear };

export const ageUnitSchema = z.enum(['months', 'years']);

const ageSchema = createDecimalTextSchema().pipe(z.number().min(0));

export const listingFormSchema = listingDetailsSchema
  .omit({ ageMonths: true })
  .extend({ age: ageSchema, ageUnit: ageUnitSchema })
  .superRefine(({ age, ageUnit }, context) => {
    const maximum = (MAX_AGE_YEARS * monthsInYear) / MONTHS_PER_UNIT[ageUnit];
    if (age > maximum) {
      context.addIssue({
        code: 'too_big',
        origin: 'number',
        inclusive: true,
        maximum,
        path: ['age'],
      });
    }
  })
  .transform(({ age, ageUnit, ...details }): ListingDetails => ({
    ...details,
    ageMonths: Math.round(age * MONTHS_PER_UNIT[ageUnit]),
  }));

type ListingFormValues = z.input<typeof listingFormSchema>;

/** Size and sex have no default, which would be published unnoticed. */
export const NEW_LISTING_VALUES: Partial<ListingFormValues> = {
  size: undefined,
  sex: undefined,
  ...UNKNOWN_ATTRIBUTES,
  name: '',
  photoUrls: [],
  age: '',
  ageUnit: 'years',
  description: '',
};

export function toListingFormValues({ ageMonths, ...details }: ListingDetails): ListingFormValues {
  const ageUnit = ageMonths % monthsInYear === 0 ? 'years' : 'months';
  return { ...details, ageUnit, age: String(ageMonths / MONTHS_PER_UNIT[ageUnit]) };
}
