import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { isSameDay } from 'date-fns/isSameDay';
import { compact } from 'es-toolkit/array/compact';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { formatDogSize } from '../dogs/dog-text';
import { formatTimeAgo, formatTimeOfDay } from '../i18n/format';
import { i18n } from '../i18n/i18n';

function formatReportTime({ lastSeenAt, resolvedAt }: LostReport, now: number): string {
  const t = i18n.getFixedT(null, 'lost-dogs');
  if (resolvedAt !== null) return t('report.homeSince', { time: formatTimeAgo(resolvedAt, now) });
  if (isSameDay(lastSeenAt, now)) return t('report.since', { time: formatTimeOfDay(lastSeenAt) });
  return t('report.missingSince', { time: formatTimeAgo(lastSeenAt, now) });
}

/** For example "Pocitos · since 7:15 am". */
export function formatReportSummary(report: LostReport, now: number): string {
  return upperFirst(compact([report.districtName, formatReportTime(report, now)]).join(' · '));
}

/** For example "Beagle · Small · Female". */
export function formatLostDogTraits({ breed, size, sex }: LostReport['dog']): string {
  const t = i18n.getFixedT(null, 'dogs');
  return compact([breed, size && formatDogSize(size, sex), sex && t(`sex.${sex}`)]).join(' · ');
}

export function formatSightingCount(count: number): string {
  const t = i18n.getFixedT(null, 'lost-dogs');
  return count === 0 ? t('sightings.emptyTitle') : t('sightings.count', { count });
}
