import { parseCalendarDate } from '@crosspaws/domain/core/calendar-date';
import type { Dog } from '@crosspaws/domain/dogs/dog';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { compact } from 'es-toolkit/array/compact';
import { formatAgeMonths } from '../i18n/format';
import { i18n } from '../i18n/i18n';

/** In Spanish, the adjective agrees with `sex`. */
export function formatDogSize(size: Dog['size'], sex: Dog['sex'] | null): string {
  return i18n.t(`size.${size}`, { ns: 'dogs', context: sex ?? undefined });
}

/** For example "Golden Retriever · 3 years · Large · Female". */
export function formatDogTraits({ breed, birthDate, size, sex }: Dog, now: number): string {
  const t = i18n.getFixedT(null, 'dogs');
  const age = birthDate && formatAgeMonths(differenceInMonths(now, parseCalendarDate(birthDate)));
  return compact([breed, age, formatDogSize(size, sex), t(`sex.${sex}`)]).join(' · ');
}
