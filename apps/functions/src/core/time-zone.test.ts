import { fromLocalTime, toLocalTime } from './time-zone';

describe.each([
  ['Europe/Amsterdam', '2027-03-27T23:00Z', '2027-03-28T00:00Z'],
  ['Europe/Amsterdam', '2027-03-28T22:00Z', '2027-03-29T00:00Z'],
  ['Pacific/Auckland', '2027-04-03T11:00Z', '2027-04-04T00:00Z'],
  ['Pacific/Honolulu', '2027-03-11T10:00Z', '2027-03-11T00:00Z'],
  ['-03:30', '2027-03-11T03:30Z', '2027-03-11T00:00Z'],
  ['Mars/Olympus', '2027-03-11T00:00Z', '2027-03-11T00:00Z'],
])('in %s at %s', (timeZone, instant, localTime) => {
  test('converts to the local time', () => {
    expect(toLocalTime(Date.parse(instant), timeZone)).toBe(Date.parse(localTime));
  });

  test('converts from the local time', () => {
    expect(fromLocalTime(Date.parse(localTime), timeZone)).toBe(Date.parse(instant));
  });
});
