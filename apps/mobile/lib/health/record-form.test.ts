import { getValidationMessage } from '../i18n/validation-message';
import { createRecordFormSchema } from './record-form';

const VALUES = { kind: 'weight', date: '2026-01-01', note: '', attachment: null };

test("ignores the weight field's text for a visit", () => {
  expect(
    createRecordFormSchema().parse({ ...VALUES, kind: 'visit', weightKg: '12' }).weightKg,
  ).toBeNull();
});

test.each([
  ['27 oz', /Enter a number/],
  ['284', /150/],
  ['0', /0\.1/],
])('reports the weight %j once, at its field', (weightKg, expectedMessage) => {
  const { error } = createRecordFormSchema().safeParse(
    { ...VALUES, weightKg },
    { error: getValidationMessage },
  );

  expect(error?.issues).toMatchObject([
    { path: ['weightKg'], message: expect.stringMatching(expectedMessage) },
  ]);
});
