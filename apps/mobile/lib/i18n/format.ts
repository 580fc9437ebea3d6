import { parseCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { minutesInHour, monthsInYear } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getCalendars } from 'expo-localization';
import { getCurrentLanguage, i18n } from './i18n';
import { convertLength, NO_BREAK_SPACE } from './lengths';
import { isMonthFirst } from './region';

const DATE_LOCALES = { en: enGB, es };
const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;
const MONDAY_INDEX = 1;
const KILOBYTE_BYTES = 1000;
const MEGABYTE_BYTES = 1_000_000;
const MAX_RELATIVE_TIME_MS = 7 * DAY_MS;

/** Spanish "y" becomes "e" before the vowel /i/ ("e Inés"), but not a diphthong ("y Hielo"). */
const I_SOUND_PATTERN = /^h?[ií](?![aeou])/i;

function formatPattern(instant: Date | number, pattern: string): string {
  return format(instant, pattern, { locale: DATE_LOCALES[getCurrentLanguage()] });
}

export function formatDecimal(value: number, maximumFractionDigits = 1): string {
  return value.toLocaleString(getCurrentLanguage(), { maximumFractionDigits });
}

/** A line never wraps between `value` and `unit`. */
export function formatQuantity(value: string | number, unit: string): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

export function getLengthParts(lengthM: number): { value: string; unit: string } {
  return convertLength(lengthM, getCurrentLanguage());
}

export function formatLength(lengthM: number): string {
  const { value, unit } = getLengthParts(lengthM);
  return formatQuantity(value, unit);
}

export function formatMinutes(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hours = Math.floor(roundedMin / minutesInHour);
  const minutes = roundedMin % minutesInHour;
  if (hours === 0) return formatQuantity(minutes, 'min');
  if (minutes === 0) return formatQuantity(hours, 'h');
  return `${formatQuantity(hours, 'h')} ${formatQuantity(minutes, 'min')}`;
}

export function formatTimeOfDay(timestamp: number): string {
  const [{ uses24hourClock }] = getCalendars();
  return formatPattern(timestamp, uses24hourClock ? 'H:mm' : `h:mm${NO_BREAK_SPACE}aaa`);
}

function getDatePattern(hasYear: boolean): string {
  if (isMonthFirst(getCurrentLanguage())) return hasYear ? 'MMM d, yyyy' : 'MMM d';
  return hasYear ? 'd MMM yyyy' : 'd MMM';
}

export function formatDay(timestamp: number, now: number): string {
  const dayOffset = differenceInCalendarDays(timestamp, now);
  if (dayOffset === 0) return i18n.t('format.today');
  if (dayOffset === 1) return i18n.t('format.tomorrow');
  if (dayOffset === -1) return i18n.t('format.yesterday');
  return formatPattern(timestamp, `EEE ${getDatePattern(!isSameYear(timestamp, now))}`);
}

export function formatWeekday(timestamp: number): string {
  return formatPattern(timestamp, 'EEEE');
}

export function formatWeekdayInitial(timestamp: number): string {
  return formatPattern(timestamp, 'EEEEE').toUpperCase();
}

/** The start of the week of `timestamp`, by the phone's first weekday. */
export function getWeekStart(timestamp: number): number {
  const [{ firstWeekday }] = getCalendars();
  // expo-localization numbers the weekdays from 1, and date-fns from 0.
  const weekStartsOn = WEEKDAY_INDEXES.find((index) => index + 1 === firstWeekday) ?? MONDAY_INDEX;
  return startOfWeek(timestamp, { weekStartsOn }).getTime();
}

export function formatDayAndTime(timestamp: number, now: number): string {
  return `${formatDay(timestamp, now)} ${formatTimeOfDay(timestamp)}`;
}

function formatDate(instant: Date | number, now?: number): string {
  const isCurrentYear = now !== undefined && isSameYear(instant, now);
  return formatPattern(instant, getDatePattern(!isCurrentYear));
}

/** Formats a `YYYY-MM-DD` date. The year is omitted when it is the year of `now`. */
export function formatCalendarDate(calendarDate: string, now?: number): string {
  return formatDate(parseCalendarDate(calendarDate), now);
}

/** A `timestamp` after `now`, which clock skew can produce, reads as "just now". */
export function formatTimeAgo(timestamp: number, now: number): string {
  const elapsedMs = now - timestamp;
  if (elapsedMs < MINUTE_MS) return i18n.t('format.justNow');
  if (elapsedMs >= MAX_RELATIVE_TIME_MS) return formatDate(timestamp, now);
  return i18n.t('format.ago', { duration: formatLargestUnit(elapsedMs) });
}

function formatLargestUnit(durationMs: number): string {
  if (durationMs < HOUR_MS) return formatQuantity(Math.floor(durationMs / MINUTE_MS), 'min');
  if (durationMs < DAY_MS) return formatQuantity(Math.floor(durationMs / HOUR_MS), 'h');
  return i18n.t('format.days', { count: Math.floor(durationMs / DAY_MS) });
}

export function formatAgeMonths(ageMonths: number): string {
  if (ageMonths < 1) return i18n.t('format.underOneMonth');
  if (ageMonths < monthsInYear) return i18n.t('format.months', { count: ageMonths });
  return i18n.t('format.years', { count: Math.floor(ageMonths / monthsInYear) });
}

/** Hermes has no `Intl.ListFormat`. */
export function formatNameList(names: readonly string[]): string {
  const lastName = names.at(-1) ?? '';
  if (names.length <= 1) return lastName;
  const key = I_SOUND_PATTERN.test(lastName) ? 'format.nameListBeforeISound' : 'format.nameList';
  return i18n.t(key, { leadingNames: names.slice(0, -1).join(', '), lastName });
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE_BYTES);
  if (kilobytes * KILOBYTE_BYTES < MEGABYTE_BYTES) return formatQuantity(kilobytes, 'KB');
  return formatQuantity(formatDecimal(sizeBytes / MEGABYTE_BYTES), 'MB');
}
