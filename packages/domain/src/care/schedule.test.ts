import type { Medication } from './medication';
import { getLocalInstant, listOpenDoses, listTodayDoses, listUpcomingDoses } from './schedule';
import { buildGivenDose, buildMedication } from './test-medications';

const TODAY = '2027-03-10';
const NOON = getLocalInstant(TODAY, '12:00');

function describeToday(medication: Medication, now = NOON): string[] {
  return listTodayDoses([medication], now).map(
    ({ date, time, givenDose }) => `${date} ${time} ${givenDose ? 'given' : 'open'}`,
  );
}

describe('a daily schedule', () => {
  function buildCourse(times: string[], startDate: string, endDate: string | null = null) {
    return buildMedication({ schedule: { type: 'daily', times, startDate, endDate } });
  }

  test("lists each of today's doses with its state", () => {
    const givenDoses = [buildGivenDose('2027-03-09', '20:00'), buildGivenDose(TODAY, '08:00')];

    expect(describeToday(buildMedication({ givenDoses }))).toEqual([
      '2027-03-10 08:00 given',
      '2027-03-10 20:00 open',
    ]);
  });

  test('includes its end date', () => {
    const doses = listOpenDoses(buildCourse(['08:00'], TODAY, '2027-03-11'), TODAY, 7);

    expect(doses.map(({ date }) => date)).toEqual([TODAY, '2027-03-11']);
  });

  test('keeps a late evening dose listed just after midnight', () => {
    const medication = buildCourse(['23:00'], '2027-03-01', '2027-03-09');

    expect(describeToday(medication, getLocalInstant(TODAY, '00:30'))).toEqual([
      '2027-03-09 23:00 open',
    ]);
  });

  test('still shows a given dose after its time was edited', () => {
    const givenDoses = [buildGivenDose(TODAY, '08:00')];

    expect(describeToday({ ...buildCourse(['09:00'], TODAY), givenDoses })).toContain(
      '2027-03-10 08:00 given',
    );
  });

  test('is upcoming before its start date', () => {
    const medications = [buildCourse(['08:00', '20:00'], '2027-04-01'), buildMedication()];

    expect(listUpcomingDoses(medications, NOON)).toMatchObject([{ date: '2027-04-01' }]);
  });
});

describe('an interval', () => {
  function buildInterval(type: 'weeks' | 'months', intervalCount: number, givenDates: string[]) {
    return buildMedication({
      schedule: { type, intervalCount, time: '09:00', startDate: '2027-01-27' },
      givenDoses: givenDates.map((date) => buildGivenDose(date, null)),
    });
  }

  test.each([
    ['months', 1, [], '2027-01-27'],
    ['months', 1, ['2027-01-25'], '2027-02-25'],
    ['months', 1, ['2027-01-31'], '2027-02-28'],
    ['months', 3, ['2027-01-27', '2027-05-02'], '2027-08-02'],
    ['weeks', 12, ['2027-01-27'], '2027-04-21'],
  ] as const)('of %s × %i with doses on %j is next due on %s', (type, count, dates, expected) => {
    const [dose] = listOpenDoses(buildInterval(type, count, [...dates]), TODAY, 1);

    expect(dose.date).toBe(expected);
  });

  test("stays among today's doses while it is overdue", () => {
    expect(describeToday(buildInterval('months', 1, []))).toEqual(['2027-01-27 null open']);
  });
});
