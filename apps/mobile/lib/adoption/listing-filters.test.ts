import { UNKNOWN_ATTRIBUTES } from '@crosspaws/domain/adoption/listing';
import { AGE_GROUPS, DEFAULT_LISTING_FILTERS, matchesListingFilters } from './listing-filters';

const LISTING = { ...UNKNOWN_ATTRIBUTES, size: 'small', sex: 'f', ageMonths: 24 } as const;

test.each([
  [11, 'puppy'],
  [12, 'young'],
  [35, 'young'],
  [36, 'adult'],
  [95, 'adult'],
  [96, 'senior'],
])('puts an age of %d months in the group %s', (ageMonths, expectedGroup) => {
  const matchingGroups = AGE_GROUPS.filter((ageGroup) =>
    matchesListingFilters({ ...LISTING, ageMonths }, { ...DEFAULT_LISTING_FILTERS, ageGroup }),
  );

  expect(matchingGroups).toEqual(['any', expectedGroup]);
});

test.each([
  ['yes', true],
  ['no', false],
  ['unknown', false],
] as const)('"good with cats" for the answer %s is %s', (goodWithCats, isExpectedMatch) => {
  const isMatch = matchesListingFilters(
    { ...LISTING, goodWithCats },
    { ...DEFAULT_LISTING_FILTERS, goodWith: ['goodWithCats'] },
  );

  expect(isMatch).toBe(isExpectedMatch);
});
