import { DISTANT_TIME_ZONES, setTimeZone } from '../../../../tests/support/time-zone';
import { getDueBadge } from './due-badge';

describe.each(DISTANT_TIME_ZONES)('in $timeZone', (zone) => {
  test.each([
    ['2027-02-12T23:59', 'Up to date'],
    ['2027-02-13T00:00', 'Due in 30 days'],
    ['2027-03-08T00:00', 'Due in 7 days'],
    ['2027-03-08T23:59', 'Due in 7 days'],
    ['2027-03-14T23:59', 'Due tomorrow'],
    ['2027-03-15T23:59', 'Due today'],
    ['2027-03-16T00:00', 'Overdue'],
  ])('at local time %s, labels a dose due on 2027-03-15 "%s"', (localTime, expectedLabel) => {
    setTimeZone(zone);

    expect(getDueBadge('2027-03-15', Date.parse(localTime))?.label).toBe(expectedLabel);
  });
});
