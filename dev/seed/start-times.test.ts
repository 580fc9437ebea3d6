import { HOUR_MS } from '@crosspaws/domain/core/time';
import { range } from 'es-toolkit';
import { DISTANT_TIME_ZONES, setTimeZone } from '../../tests/support/time-zone';
import { SEED_EVENTS } from './features/events';
import { getStartAt } from './features/gatherings/gathering-input';
import { SEED_PLANNED_WALKS } from './features/planned-walks';
import { getStartedAt } from './features/walk-history';
import { SEED_WALKS } from './features/walk-history/seed-walks';

const EARLIEST_HOUR = 6;
const LATEST_HOUR = 20;
/** Every hour of the two days around the end of daylight saving time in Madrid. */
const SEED_TIMES = range(48).map((hour) => Date.UTC(2027, 9, 30) + hour * HOUR_MS);
const TIME_ZONES = [...DISTANT_TIME_ZONES, { timeZone: 'Europe/Madrid', utcOffsetMin: 120 }];

function listStartTimes(now: number): number[] {
  return [
    ...[...SEED_EVENTS, ...SEED_PLANNED_WALKS].map((gathering) => getStartAt(now, gathering)),
    ...SEED_WALKS.map((walk) => getStartedAt(now, walk)),
  ];
}

test.each(TIME_ZONES)('no seeded walk or event starts at night in $timeZone', (zone) => {
  setTimeZone(zone, SEED_TIMES[0]);

  const hours = SEED_TIMES.flatMap(listStartTimes).map((time) => new Date(time).getHours());

  expect(Math.min(...hours)).toBeGreaterThanOrEqual(EARLIEST_HOUR);
  expect(Math.max(...hours)).toBeLessThanOrEqual(LATEST_HOUR);
});
