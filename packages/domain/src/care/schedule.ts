import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';
import { parseCalendarDate, toCalendarDate } from '../core/calendar-date';
import { HOUR_MS } from '../core/time';
import type { DailySchedule, GivenDose, IntervalSchedule, Medication } from './medication';

/** How long a dose of the late evening stays listed, so that it can be marked after midnight. */
const LATE_DOSE_WINDOW_MS = 4 * HOUR_MS;

export interface Dose extends Pick<GivenDose, 'date' | 'time'> {
  medication: Medication;
  dueAt: number;
  givenDose?: GivenDose;
}

/** In the device's time zone, with the offset that applies on `date`. */
export function getLocalInstant(date: string, time: string): number {
  return parseISO(`${date}T${time}`).getTime();
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

function getLatestDate(dates: string[]): string {
  return dates.reduce((latestDate, date) => (date > latestDate ? date : latestDate));
}

/** Counts from the last dose, so that a late dose does not shorten the next interval. */
function getIntervalDueDate(schedule: IntervalSchedule, givenDoses: GivenDose[]): string {
  const followingDates = givenDoses.map(({ date }) =>
    schedule.type === 'weeks'
      ? addCalendarDays(date, schedule.intervalCount * daysInWeek)
      : toCalendarDate(addMonths(parseCalendarDate(date), schedule.intervalCount)),
  );
  return getLatestDate([schedule.startDate, ...followingDates]);
}

function listDailySlots(schedule: DailySchedule, fromDate: string, dayCount: number) {
  const firstDate = getLatestDate([schedule.startDate, fromDate]);
  if (schedule.endDate !== null && schedule.endDate < firstDate) return [];
  return range(dayCount)
    .map((dayIndex) => addCalendarDays(firstDate, dayIndex))
    .filter((date) => schedule.endDate === null || date <= schedule.endDate)
    .flatMap((date) => schedule.times.map((time) => ({ date, time })));
}

/**
 * The doses that are not given yet. For a daily schedule, those of its first `dayCount` days from
 * `fromDate`; for an interval, the next one, which may be overdue.
 */
export function listOpenDoses(medication: Medication, fromDate: string, dayCount: number): Dose[] {
  const { schedule, givenDoses } = medication;
  if (!schedule) return [];
  if (schedule.type !== 'daily') {
    const date = getIntervalDueDate(schedule, givenDoses);
    return [{ medication, date, time: null, dueAt: getLocalInstant(date, schedule.time) }];
  }
  return listDailySlots(schedule, fromDate, dayCount)
    .filter(
      (slot) => !givenDoses.some(({ date, time }) => date === slot.date && time === slot.time),
    )
    .map((slot) => ({ ...slot, medication, dueAt: getLocalInstant(slot.date, slot.time) }));
}

function listGivenDoses(medication: Medication): Dose[] {
  return medication.givenDoses.map((givenDose) => {
    const { date, time, givenAt } = givenDose;
    const dueAt = time === null ? givenAt : getLocalInstant(date, time);
    return { medication, date, time, dueAt, givenDose };
  });
}

/** Today's doses, given or not, and overdue interval doses, earliest first. */
export function listTodayDoses(medications: Medication[], now: number): Dose[] {
  const today = toCalendarDate(now);

  function isListed({ date, time, dueAt, givenDose }: Dose): boolean {
    if (date >= today) return date === today;
    return time === null ? !givenDose : now - dueAt < LATE_DOSE_WINDOW_MS;
  }

  const doses = medications.flatMap((medication) => [
    ...listGivenDoses(medication),
    ...listOpenDoses(medication, addCalendarDays(today, -1), 2),
  ]);
  return sortBy(doses.filter(isListed), ['dueAt']);
}

/** The next dose of each interval, and the first of each daily course that starts after today. */
export function listUpcomingDoses(medications: Medication[], now: number): Dose[] {
  const today = toCalendarDate(now);
  const doses = medications.flatMap((medication) =>
    listOpenDoses(medication, today, 1).slice(0, 1),
  );
  return sortBy(
    doses.filter(({ date }) => date > today),
    ['dueAt'],
  );
}

export function isCourseFinished({ schedule }: Medication, now: number): boolean {
  if (schedule?.type !== 'daily' || schedule.endDate === null) return false;
  return schedule.endDate < toCalendarDate(now);
}
