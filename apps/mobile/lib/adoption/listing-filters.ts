import type { Listing } from '@crosspaws/domain/adoption/listing';
import type { DogSize } from '@crosspaws/domain/dogs/dog';
import { monthsInYear } from 'date-fns/constants';
import { MAX_LISTING_RADIUS_M } from './adoption-queries';

export const LISTING_RADIUS_OPTIONS_M = [2000, 5000, 10_000, MAX_LISTING_RADIUS_M];
export const AGE_GROUPS = ['any', 'puppy', 'young', 'adult', 'senior'] as const;

export interface ListingFilters {
  radiusM: number;
  size: DogSize | 'any';
  ageGroup: (typeof AGE_GROUPS)[number];
}

export const DEFAULT_LISTING_FILTERS: ListingFilters = {
  radiusM: MAX_LISTING_RADIUS_M,
  size: 'any',
  ageGroup: 'any',
};

function getAgeGroup(ageMonths: number): ListingFilters['ageGroup'] {
  const ageYears = ageMonths / monthsInYear;
  if (ageYears < 1) return 'puppy';
  if (ageYears < 3) return 'young';
  return ageYears < 8 ? 'adult' : 'senior';
}

/** The query applies `radiusM`. */
export function matchesListingFilters(
  listing: Pick<Listing, 'size' | 'ageMonths'>,
  { size, ageGroup }: ListingFilters,
): boolean {
  const matchesSize = size === 'any' || size === listing.size;
  const matchesAge = ageGroup === 'any' || ageGroup === getAgeGroup(listing.ageMonths);
  return matchesSize && matchesAge;
}
