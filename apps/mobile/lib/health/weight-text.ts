import type { WeightRecord } from '@crosspaws/domain/health/health-record';
import { convertWeight } from '@crosspaws/domain/health/weight';
import { round } from 'es-toolkit/math/round';
import { formatCalendarDate, formatDecimal, formatQuantity } from '../i18n/format';
import { i18n } from '../i18n/i18n';
import { getWeightUnit } from '../i18n/region';

const FRACTION_DIGIT_COUNTS = { kg: 3, lb: 2 };

export function formatWeightValue(weightKg: number): string {
  const unit = getWeightUnit();
  return formatDecimal(convertWeight(weightKg, 'kg', unit), FRACTION_DIGIT_COUNTS[unit]);
}

export function formatWeight(weightKg: number): string {
  return formatQuantity(formatWeightValue(weightKg), getWeightUnit());
}

export function formatWeightChange(previous: WeightRecord, latest: WeightRecord): string {
  const t = i18n.getFixedT(null, 'health');
  const date = formatCalendarDate(previous.date);
  const changeKg = round(latest.weightKg - previous.weightKg, FRACTION_DIGIT_COUNTS.kg);
  if (changeKg === 0) return t('weight.noChange', { date });
  const sign = changeKg > 0 ? '+' : '−';
  return t('weight.change', { change: `${sign}${formatWeight(Math.abs(changeKg))}`, date });
}
