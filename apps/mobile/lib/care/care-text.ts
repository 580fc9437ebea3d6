import type { Medication } from '@crosspaws/domain/care/medication';
import { isCourseFinished, type Dose } from '@crosspaws/domain/care/schedule';
import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { compact } from 'es-toolkit/array/compact';
import { formatCalendarDate, formatDayAndTime, formatTimeOfDay } from '../i18n/format';
import { i18n } from '../i18n/i18n';

function formatFrequency({ schedule }: Medication): string {
  const t = i18n.getFixedT(null, 'care');
  if (!schedule) return t('schedule.none');
  const count = schedule.type === 'daily' ? schedule.times.length : schedule.intervalCount;
  return t(`frequency.${schedule.type}`, { count });
}

function formatDueTime({ medication, date, time, dueAt }: Dose, now: number): string {
  const isToday = date === toCalendarDate(now);
  if (time !== null) return isToday ? formatTimeOfDay(dueAt) : formatDayAndTime(dueAt, now);
  if (isToday) return formatFrequency(medication);
  return i18n.t('dose.overdue', { ns: 'care', date: formatCalendarDate(date, now) });
}

/** For example "8:00 am · 3 drops". */
export function formatTodayDose(dose: Dose, now: number): string {
  return compact([formatDueTime(dose, now), dose.medication.dose]).join(' · ');
}

/** For example "Every month · next 27 Jan". */
export function formatUpcomingDose({ medication, date }: Dose, now: number): string {
  const nextText = i18n.t('dose.next', { ns: 'care', date: formatCalendarDate(date, now) });
  return `${formatFrequency(medication)} · ${nextText}`;
}

/** For a medication with no further scheduled dose. */
export function formatUnscheduledMedication(medication: Medication, now: number): string {
  const state = isCourseFinished(medication, now)
    ? i18n.t('dose.finished', { ns: 'care' })
    : formatFrequency(medication);
  return compact([state, medication.dose]).join(' · ');
}
