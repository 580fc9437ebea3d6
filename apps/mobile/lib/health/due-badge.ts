import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { getDueStatus } from '@crosspaws/domain/health/dose-status';
import type { Tone } from '../../theme/tokens';
import { i18n } from '../i18n/i18n';

export interface DueBadge {
  label: string;
  tone: Tone;
  needsAttention: boolean;
}

/** The badge of a current dose on the device's calendar. Null without a `dueAt`. */
export function getDueBadge(dueAt: string | null, now: number): DueBadge | null {
  if (dueAt === null) return null;
  const t = i18n.getFixedT(null, 'health');
  const { type, dayCount } = getDueStatus(dueAt, toCalendarDate(now));
  if (type === 'up-to-date') {
    return { label: t('status.upToDate'), tone: 'green', needsAttention: false };
  }
  if (type === 'overdue') return { label: t('status.overdue'), tone: 'red', needsAttention: true };
  const label = dayCount === 0 ? t('status.today') : t('status.due', { count: dayCount });
  return { label, tone: 'amber', needsAttention: true };
}
