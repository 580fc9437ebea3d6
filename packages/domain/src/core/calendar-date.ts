import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Local midnight of `calendarDate`. `new Date(calendarDate)` is a day early west of UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}
