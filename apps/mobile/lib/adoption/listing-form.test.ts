import { getValidationMessage } from '../i18n/validation-message';
import { NEW_LISTING_VALUES, listingFormSchema, toListingFormValues } from './listing-form';

const VALUES = {
  ...NEW_LISTING_VALUES,
  name: 'Nube',
  size: 'small',
  sex: 'f',
  photoUrls: ['file:///nube.jpg'],
  description: 'Gentle',
  age: '2',
};

test.each([
  { age: '1,5', ageUnit: 'years', ageMonths: 18 },
  { age: ' 1.5 ', ageUnit: 'years', ageMonths: 18 },
  { age: '18', ageUnit: 'months', ageMonths: 18 },
])('reads "$age" $ageUnit as $ageMonths months', ({ ageMonths, ...fields }) => {
  expect(listingFormSchema.parse({ ...VALUES, ...fields }).ageMonths).toBe(ageMonths);
});

test.each(['', 'two', '-1', '26'])('rejects the age "%s" beside its field', (age) => {
  expect(listingFormSchema.safeParse({ ...VALUES, age }).error?.issues).toMatchObject([
    { path: ['age'] },
  ]);
});

test('names the maximum age in the chosen unit', () => {
  const { error } = listingFormSchema.safeParse(
    { ...VALUES, age: '26' },
    { error: getValidationMessage },
  );

  expect(error?.issues[0].message).toContain('25');
});

test.each([0, 5, 24, 26])('keeps an age of %d months through an edit', (ageMonths) => {
  const details = { ...listingFormSchema.parse(VALUES), ageMonths };

  expect(listingFormSchema.parse(toListingFormValues(details))).toEqual(details);
});
