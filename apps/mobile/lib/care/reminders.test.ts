import type { Medication } from '@crosspaws/domain/care/medication';
import { getLocalInstant } from '@crosspaws/domain/care/schedule';
import { buildGivenDose, buildMedication } from '@crosspaws/domain/care/test-medications';
import { lightFormat } from 'date-fns/lightFormat';
import { setTimeZone } from '../../../../tests/support/time-zone';
import type { CaredDog } from './cared-dog';
import { listReminders } from './reminders';

const NOW = getLocalInstant('2027-03-10', '07:00');
const OWN_DOG: CaredDog = {
  id: 'dog',
  ownerId: 'owner',
  name: 'Biscuit',
  photoUrl: null,
  temperament: [],
};

function listPendingReminders(medications: Medication[], dog = OWN_DOG) {
  return listReminders([{ dog, medications }], NOW).filter(({ fireAt }) => fireAt > NOW);
}

function listPendingTimes(medication: Medication, dog?: CaredDog): string[] {
  return listPendingReminders([medication], dog).map(({ fireAt }) =>
    lightFormat(fireAt, 'MM-dd HH:mm'),
  );
}

test('omits a dose that was marked given before its time', () => {
  const medication = buildMedication({ givenDoses: [buildGivenDose('2027-03-10', '08:00')] });

  expect(listPendingTimes(medication).slice(0, 2)).toEqual(['03-10 20:00', '03-11 08:00']);
});

test('keeps the time of day across a clock change', () => {
  setTimeZone({ timeZone: 'Europe/Madrid', utcOffsetMin: 60 }, Date.parse('2027-03-27'));
  const now = Date.parse('2027-03-27T12:00Z');

  const reminders = listReminders([{ dog: OWN_DOG, medications: [buildMedication()] }], now);

  expect(reminders.filter(({ fireAt }) => fireAt > now).slice(0, 2)).toMatchObject([
    { fireAt: Date.parse('2027-03-27T20:00+01:00') },
    { fireAt: Date.parse('2027-03-28T08:00+02:00') },
  ]);
});

test('names the medications of one time in one reminder', () => {
  const tablet = buildMedication({ id: 'tablet', name: 'Apoquel', dose: '' });

  expect(listPendingReminders([buildMedication(), tablet])[0]).toMatchObject({
    title: "Time for Biscuit's medication",
    body: 'Ear drops · 3 drops\nApoquel',
  });
});

describe('a course with no end', () => {
  const medication = buildMedication({
    schedule: { type: 'daily', times: ['06:00'], startDate: '2027-03-01', endDate: null },
  });

  test('has the 64 pending reminders that iOS keeps', () => {
    expect(listPendingReminders([medication])).toHaveLength(64);
  });

  test('asks to open the app in its last reminder', () => {
    expect(listPendingReminders([medication]).at(-1)?.body).toContain('Open Crosspaws');
  });
});

test('reminds again of an overdue interval dose', () => {
  const medication = buildMedication({
    schedule: { type: 'months', intervalCount: 1, time: '09:00', startDate: '2027-02-01' },
  });

  expect(listPendingTimes(medication)).toEqual(['03-10 09:00', '03-11 09:00']);
});

test('reminds a sitter only on the days of the sitting, however distant', () => {
  const sitting = { requestId: 'request', fromDate: '2027-08-01', toDate: '2027-08-01', endAt: 0 };
  const ids = { id: 'grant', ownerId: 'owner', sitterId: 'sitter' };
  const grant = { ...ids, dog: OWN_DOG, sittings: [sitting], endAt: 0, createdAt: 0 };

  expect(listPendingTimes(buildMedication(), { ...OWN_DOG, grant })).toEqual([
    '08-01 08:00',
    '08-01 20:00',
  ]);
});
