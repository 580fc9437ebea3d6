import { addDays } from 'date-fns/addDays';
import { daysInWeek, secondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Dog } from '../dogs/dog';
import type { WalkRecord } from './walk-record';

const DEFAULT_DAILY_GOAL_MIN = 30;
// firestore.rules repeats these bounds.
export const MIN_DAILY_GOAL_MIN = 5;
export const MAX_DAILY_GOAL_MIN = 300;

export interface DayTotals {
  /** An instant of that day. */
  timestamp: number;
  durationMin: number;
  distanceM: number;
  walkCount: number;
}

export function getDailyGoalMin({ dailyGoalMin }: Dog): number {
  return dailyGoalMin ?? DEFAULT_DAILY_GOAL_MIN;
}

export function getDurationMin({ durationS }: WalkRecord): number {
  return Math.round(durationS / secondsInMinute);
}

/** A walk counts on the local day of its start, in whole minutes, so that the listed walks add up. */
export function getDayTotals(records: WalkRecord[], timestamp: number): DayTotals {
  const dayRecords = records.filter(({ startedAt }) => isSameDay(startedAt, timestamp));
  return {
    timestamp,
    durationMin: sumBy(dayRecords, getDurationMin),
    distanceM: sumBy(dayRecords, ({ distanceM }) => distanceM),
    walkCount: dayRecords.length,
  };
}

export function listWeekTotals(records: WalkRecord[], weekStartAt: number): DayTotals[] {
  return range(daysInWeek).map((dayIndex) =>
    getDayTotals(records, addDays(weekStartAt, dayIndex).getTime()),
  );
}
