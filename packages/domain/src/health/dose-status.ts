import { difference } from 'es-toolkit/array/difference';
import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { normalizeSearchText } from '../core/text-search';
import { DAY_MS } from '../core/time';
import type { Vaccination } from './vaccination';

const DUE_WINDOW_DAYS = 30;
export const REMINDER_LEAD_DAYS = 7;

export interface DueStatus {
  type: 'overdue' | 'due' | 'up-to-date';
  /** The calendar days between today and the due date; never negative. */
  dayCount: number;
}

/** Equal for names that differ only in case, accents, spacing or punctuation. */
export function getVaccineKey(vaccine: string): string {
  return normalizeSearchText(vaccine).replace(/[\s\p{P}]/gu, '');
}

/**
 * Splits one dog's `doses` into the latest dose of each vaccine, earliest due date first, and the
 * doses that those supersede, newest first.
 */
export function partitionDoses<T extends Vaccination>(doses: T[]) {
  const sortedDoses = orderBy(doses, ['givenAt', 'createdAt', 'id'], ['desc']);
  const latestDoses = uniqBy(sortedDoses, ({ vaccine }) => getVaccineKey(vaccine));
  return {
    currentDoses: sortBy(latestDoses, [({ dueAt }) => dueAt === null, 'dueAt']),
    supersededDoses: difference(sortedDoses, latestDoses),
  };
}

/** Both calendar dates parse as UTC midnight, so no time zone or DST change affects the count. */
export function getDueStatus(dueAt: string, today: string): DueStatus {
  const dayCount = (Date.parse(dueAt) - Date.parse(today)) / DAY_MS;
  if (dayCount < 0) return { type: 'overdue', dayCount: -dayCount };
  return { type: dayCount <= DUE_WINDOW_DAYS ? 'due' : 'up-to-date', dayCount };
}
