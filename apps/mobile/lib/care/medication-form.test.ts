import type { MedicationDetails } from '@crosspaws/domain/care/medication';
import {
  medicationFormSchema,
  toMedicationFormValues,
  type MedicationFormValues,
} from './medication-form';

const TODAY = '2027-03-10';

function parseForm(values: Partial<MedicationFormValues>) {
  const blankValues = toMedicationFormValues(null, TODAY);
  return medicationFormSchema.safeParse({ ...blankValues, name: 'Ear drops', ...values });
}

test.each<MedicationDetails['schedule']>([
  null,
  { type: 'daily', times: ['08:00', '20:00'], startDate: '2027-01-01', endDate: '2027-01-08' },
  { type: 'weeks', intervalCount: 12, time: '19:00', startDate: '2027-01-01' },
])('an unedited form returns the schedule %j', (schedule) => {
  const details = { name: 'Ear drops', dose: '3 drops', schedule };

  expect(medicationFormSchema.parse(toMedicationFormValues(details, TODAY))).toEqual(details);
});

test('stores each time once, earliest first', () => {
  const { data } = parseForm({ times: ['20:00', '08:00', '20:00'] });

  expect(data?.schedule).toMatchObject({ times: ['08:00', '20:00'] });
});

test.each<[string, Partial<MedicationFormValues>]>([
  ['endDate', { endDate: '2027-03-09' }],
  ['intervalCount', { type: 'months', intervalCount: '1,5' }],
])('rejects an invalid %s', (field, values) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path: [field] }]);
});

test('ignores invalid values in hidden fields', () => {
  expect(parseForm({ type: 'none', intervalCount: '', endDate: '2027-03-09' }).success).toBe(true);
});
