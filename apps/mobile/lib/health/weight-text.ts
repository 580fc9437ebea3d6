import type { WeightRecord } from '@crosspaws/domain/health/health-record';
import { round } from 'es-toolkit/math';
import { formatCalendarDate, formatDecimal, formatQuantity } from '../i18n/format';
import { i18n } from '../i18n/i18n';

const FRACTION_DIGIT_COUNT = 3;

export function formatWeightValue(weightKg: number): string {
  return formatDecimal(weightKg, FRACTION_DIGIT_COUNT);
}

export function formatWeight(weightKg: number): string {
  return formatQuantity(formatWeightValue(weightKg), 'kg');
}

export function formatWeightChange(previous: WeightRecord, latest: WeightRecord): string {
  const t = i18n.getFixedT(null, 'health');
  const date = formatCalendarDate(previous.date);
  const changeKg = round(latest.weightKg - previous.weightKg, FRACTION_DIGIT_COUNT);
  if (changeKg === 0) return t('weight.noChange', { date });
  const sign = changeKg > 0 ? '+' : '−';
  return t('weight.change', { change: `${sign}${formatWeight(Math.abs(changeKg))}`, date });
}
