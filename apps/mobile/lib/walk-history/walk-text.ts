import type { WalkRecord } from '@crosspaws/domain/walk-history/walk-record';
import { minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDay, formatTimeOfDay } from '../i18n/format';
import { i18n } from '../i18n/i18n';

const t = i18n.getFixedT(null, 'walk-history');

export function formatWalkTitle({ destinationName, loop }: WalkRecord): string {
  return destinationName ?? t(loop ? 'walk.loop' : 'walk.noDestination');
}

export function formatLatestWalkTime({ startedAt }: WalkRecord, now: number): string {
  const dayCount = differenceInCalendarDays(now, startedAt);
  if (dayCount > 1) return t('today.lastWalkEarlier', { day: formatDay(startedAt, now) });
  const time = formatTimeOfDay(startedAt);
  return t(dayCount === 1 ? 'today.lastWalkYesterday' : 'today.lastWalk', { time });
}

/** Compact enough for a metric: "45 min" or "4:36 h". */
export function getDurationParts(durationMin: number): { value: string; unit: string } {
  if (durationMin < minutesInHour) return { value: String(durationMin), unit: 'min' };
  const minutes = String(durationMin % minutesInHour).padStart(2, '0');
  return { value: `${Math.floor(durationMin / minutesInHour)}:${minutes}`, unit: 'h' };
}
