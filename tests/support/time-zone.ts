import { addTeardown } from './teardown';

/** Defined by the test environments. Without `timeZone` it restores the default. */
declare function setProcessTimeZone(timeZone?: string): void;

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
