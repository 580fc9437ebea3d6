import type { COMPATIBILITY_FIELDS, Listing } from '@crosspaws/domain/adoption/listing';
import type { DogSize } from '@crosspaws/domain/dogs/dog';
import { monthsInYear } from 'date-fns/constants';
import { MAX_LISTING_RADIUS_M } from './adoption-queries';

export const LISTING_RADIUS_OPTIONS_M = [2000, 5000, 10_000, MAX_LISTING_RADIUS_M];
export const AGE_GROUPS = ['any', 'puppy', 'young', 'adult', 'senior'] as const;

type CompatibilityField = (typeof COMPATIBILITY_FIELDS)[number];

export interface ListingFilters {
  radiusM: number;
  size: DogSize | 'any';
  ageGroup: (typeof AGE_GROUPS)[number];
  sex: Listing['sex'] | 'any';
  /** The attributes that must be `yes`. */
  goodWith: CompatibilityField[];
}

export const DEFAULT_LISTING_FILTERS: ListingFilters = {
  radiusM: MAX_LISTING_RADIUS_M,
  size: 'any',
  ageGroup: 'any',
  sex: 'any',
  goodWith: [],
};

function getAgeGroup(ageMonths: number): ListingFilters['ageGroup'] {
  const ageYears = ageMonths / monthsInYear;
  if (ageYears < 1) return 'puppy';
  if (ageYears < 3) return 'young';
  return ageYears < 8 ? 'adult' : 'senior';
}

/** The query applies `radiusM`. */
export function matchesListingFilters(
  listing: Pick<Listing, 'size' | 'sex' | 'ageMonths' | CompatibilityField>,
  { size, ageGroup, sex, goodWith }: ListingFilters,
): boolean {
  return (
    (size === 'any' || size === listing.size) &&
    (sex === 'any' || sex === listing.sex) &&
    (ageGroup === 'any' || ageGroup === getAgeGroup(listing.ageMonths)) &&
    goodWith.every((field) => listing[field] === 'yes')
  );
}

export function countActiveFilters({
  radiusM,
  size,
  ageGroup,
  sex,
  goodWith,
}: ListingFilters): number {
  const choiceCount = [size, ageGroup, sex].filter((value) => value !== 'any').length;
  return choiceCount + goodWith.length + (radiusM === MAX_LISTING_RADIUS_M ? 0 : 1);
}
