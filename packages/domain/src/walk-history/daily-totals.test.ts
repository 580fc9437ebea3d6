import { buildWalkRecord } from '../../../../tests/support/walking/walk-records';
import { getDayTotals, listWeekTotals } from './daily-totals';

function getLocalTime(day: number, hour: number, minute = 0): number {
  return new Date(2027, 2, day, hour, minute).getTime();
}

test("a day's minutes are the sum of its walks' rounded minutes", () => {
  const records = [7, 18].map((hour) =>
    buildWalkRecord({ startedAt: getLocalTime(22, hour), durationS: 630 }),
  );

  expect(getDayTotals(records, getLocalTime(22, 20))).toMatchObject({
    durationMin: 22,
    walkCount: 2,
  });
});

test('a walk across midnight counts on the day of its start', () => {
  const record = buildWalkRecord({ startedAt: getLocalTime(23, 23, 50), durationS: 1800 });

  const week = listWeekTotals([record], getLocalTime(22, 0));

  expect(week.map(({ durationMin }) => durationMin)).toEqual([0, 30, 0, 0, 0, 0, 0]);
});
