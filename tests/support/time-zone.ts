import { addTeardown } from './teardown';

/** Defined by the test environments. Without `timeZone` it restores the default. */
declare function setProcessTimeZone(timeZone?: string): void;

const MIDDAY_HOUR = 12;

/** Neither has daylight saving time. */
export const DISTANT_TIME_ZONES = [
  { timeZone: 'Pacific/Honolulu', utcOffsetMin: -600 },
  { timeZone: 'Pacific/Tongatapu', utcOffsetMin: 780 },
];

/** Changes the process's time zone until the test ends. Throws unless `instant` has the offset. */
export function setTimeZone(
  { timeZone, utcOffsetMin }: (typeof DISTANT_TIME_ZONES)[number],
  instant = Date.now(),
) {
  setProcessTimeZone(timeZone);
  addTeardown(() => setProcessTimeZone());
  if (new Date(instant).getTimezoneOffset() !== -utcOffsetMin) {
    throw new Error(`Date does not report utcOffsetMin ${utcOffsetMin} for timeZone ${timeZone}`);
  }
}

/** Selects a time zone whose local hour is 12, so that the calendar date outlasts the test. */
export function setMiddayTimeZone(): string {
  const utcOffsetHours = MIDDAY_HOUR - new Date().getUTCHours();
  // The sign in an `Etc/GMT` name is the opposite of the offset's.
  const timeZone = `Etc/GMT${utcOffsetHours > 0 ? '-' : '+'}${Math.abs(utcOffsetHours)}`;
  setTimeZone({ timeZone, utcOffsetMin: utcOffsetHours * 60 });
  return timeZone;
}
