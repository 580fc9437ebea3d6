import { DAY_MS } from '../core/time';
import { getCurrentAgeMonths, updateListingContract } from './listing';

test.each([
  { dayCount: -1, expectedMonths: 5 },
  { dayCount: 30, expectedMonths: 5 },
  { dayCount: 31, expectedMonths: 6 },
  { dayCount: 366, expectedMonths: 17 },
])(
  'a dog listed at 5 months is $expectedMonths after $dayCount days',
  ({ dayCount, expectedMonths }) => {
    const listing = { ageMonths: 5, ageEditedAt: null, createdAt: 0 };

    expect(getCurrentAgeMonths(listing, dayCount * DAY_MS)).toBe(expectedMonths);
  },
);

test('an edit resets no attribute that it omits', () => {
  const input = { id: 'nube', changes: { name: 'Sol' } };

  expect(updateListingContract.input.parse(input)).toEqual(input);
});
