import { parseCalendarDate } from '@crosspaws/domain/core/calendar-date';
import type { SitDates, SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { formatCalendarDate, formatNameList } from '../i18n/format';
import { i18n } from '../i18n/i18n';

export function formatSitDogNames({ dogs }: SitRequest): string {
  return formatNameList(dogs.map(({ name }) => name));
}

export function formatSitDates({ fromDate, toDate }: SitDates, now: number): string {
  return uniq([fromDate, toDate])
    .map((date) => formatCalendarDate(date, now))
    .join(' – ');
}

export function formatSitFacts({ fromDate, toDate, districtName }: SitRequest): string {
  const dayCount =
    differenceInCalendarDays(parseCalendarDate(toDate), parseCalendarDate(fromDate)) + 1;
  return compact([i18n.t('format.days', { count: dayCount }), districtName]).join(' · ');
}
