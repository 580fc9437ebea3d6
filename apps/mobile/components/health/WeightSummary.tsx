import type { WeightRecord } from '@crosspaws/domain/health/health-record';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWeight, formatWeightChange } from '../../lib/health/weight-text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { WeightChart } from './WeightChart';

interface WeightSummaryProps {
  /** Newest first. */
  weights: WeightRecord[];
}

export function WeightSummary({ weights }: WeightSummaryProps) {
  const { t } = useTranslation('health');
  const latest = weights.at(0);
  const previous = weights.at(1);
  if (!latest) return null;

  return (
    <Card>
      <View>
        <AppText variant="metric">{formatWeight(latest.weightKg)}</AppText>
        <AppText variant="secondary">
          {previous ? formatWeightChange(previous, latest) : t('weight.chartHint')}
        </AppText>
      </View>
      {previous && <WeightChart weights={weights} />}
    </Card>
  );
}
