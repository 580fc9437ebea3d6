import { AGE_GROUPS, DEFAULT_LISTING_FILTERS, matchesListingFilters } from './listing-filters';

test.each([
  [11, 'puppy'],
  [12, 'young'],
  [35, 'young'],
  [36, 'adult'],
  [95, 'adult'],
  [96, 'senior'],
])('puts an age of %d months in the group %s', (ageMonths, expectedGroup) => {
  const matchingGroups = AGE_GROUPS.filter((ageGroup) =>
    matchesListingFilters({ size: 'small', ageMonths }, { ...DEFAULT_LISTING_FILTERS, ageGroup }),
  );

  expect(matchingGroups).toEqual(['any', expectedGroup]);
});
