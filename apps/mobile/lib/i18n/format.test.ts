import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import {
  formatAgeMonths,
  formatCalendarDate,
  formatDay,
  formatDayAndTime,
  formatFileSize,
  formatLength,
  formatMinutes,
  formatNameList,
  formatTimeAgo,
  formatTimeOfDay,
} from './format';
import { i18n } from './i18n';

const mockCalendar = { uses24hourClock: false };

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [mockCalendar],
}));

const NOW = new Date(2022, 10, 9, 17, 30).getTime();

beforeEach(async () => {
  mockCalendar.uses24hourClock = false;
  await i18n.changeLanguage('en');
});

test.each([
  [0, '0\u00a0m'],
  [847, '850\u00a0m'],
  [996, '1\u00a0km'],
  [1420, '1.4\u00a0km'],
])('formats %d metres as %s', (lengthM, expected) => {
  expect(formatLength(lengthM)).toBe(expected);
});

test.each([
  [11, '11\u00a0min'],
  [59.7, '1\u00a0h'],
  [65, '1\u00a0h 5\u00a0min'],
])('formats %d minutes as %s', (durationMin, expected) => {
  expect(formatMinutes(durationMin)).toBe(expected);
});

test.each([
  ['Today', new Date(2022, 10, 9, 23, 59)],
  ['Tomorrow', new Date(2022, 10, 10, 0, 1)],
  ['Yesterday', new Date(2022, 10, 8, 23, 59)],
  ['Sat 12 Nov', new Date(2022, 10, 12)],
  ['Sun 1 Jan 2023', new Date(2023, 0, 1)],
])('formats a calendar day as %s', (expected, date) => {
  expect(formatDay(date.getTime(), NOW)).toBe(expected);
});

test('follows a 12-hour device clock', () => {
  expect(formatDayAndTime(NOW, NOW)).toBe('Today 5:30\u00a0pm');
});

test('follows a 24-hour device clock', () => {
  mockCalendar.uses24hourClock = true;
  expect(formatTimeOfDay(NOW)).toBe('17:30');
});

test.each([
  ['2022-01-01', '1 Jan'],
  ['2021-12-31', '31 Dec 2021'],
])('formats the calendar date %s as %s', (calendarDate, expected) => {
  expect(formatCalendarDate(calendarDate, NOW)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [25 * MINUTE_MS, '25\u00a0min ago'],
  [2.9 * HOUR_MS, '2\u00a0h ago'],
  [DAY_MS, '1 day ago'],
  [7 * DAY_MS, '2 Nov'],
])('formats %d elapsed milliseconds as %s', (elapsedMs, expected) => {
  expect(formatTimeAgo(NOW - elapsedMs, NOW)).toBe(expected);
});

test.each([
  [0, 'Under 1 month'],
  [11, '11 months'],
  [12, '1 year'],
  [47, '3 years'],
])('formats an age of %d months as %s', (ageMonths, expected) => {
  expect(formatAgeMonths(ageMonths)).toBe(expected);
});

test.each([
  [[], ''],
  [['Rex'], 'Rex'],
  [['Rex', 'Luna', 'Iris'], 'Rex, Luna and Iris'],
])('joins the names %j', (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});

test.each([
  [200, '1\u00a0KB'],
  [999_900, '1\u00a0MB'],
  [11_300_000, '11.3\u00a0MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

describe('in Spanish', () => {
  beforeEach(() => i18n.changeLanguage('es'));

  test('uses a decimal comma', () => {
    expect(formatLength(1420)).toBe('1,4\u00a0km');
  });

  test('translates a date', () => {
    expect(formatDay(NOW + 3 * DAY_MS, NOW)).toBe('sáb 12 nov');
  });

  test.each([
    ['Luna', 'Rex y Luna'],
    ['Inés', 'Rex e Inés'],
    ['Hielo', 'Rex y Hielo'],
  ])('chooses the conjunction before %s', (lastName, expected) => {
    expect(formatNameList(['Rex', lastName])).toBe(expected);
  });
});
