import type { WeightRecord } from '@crosspaws/domain/health/health-record';
import { uniq } from 'es-toolkit/array/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { formatWeight } from '../../lib/health/weight-text';
import { formatCalendarDate } from '../../lib/i18n/format';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Separator } from '../ui/Separator';
import { WeightLine } from './WeightLine';

const PLOT_HEIGHT = 150;
const PLOT_INSET = spacing.sm;
/** More dots than this would merge into a band. */
const MAX_DOT_COUNT = 24;

interface WeightChartProps {
  /** Newest first; at least two. */
  weights: WeightRecord[];
}

export function WeightChart({ weights }: WeightChartProps) {
  const { t } = useTranslation('health');
  const [width, setWidth] = useState(0);
  const newest = weights[0];
  const oldest = weights[weights.length - 1];
  const weightsKg = weights.map(({ weightKg }) => weightKg);
  const ticksKg = uniq([Math.max(...weightsKg), Math.min(...weightsKg)]);
  const tickStyle: ViewStyle = {
    height: PLOT_HEIGHT,
    justifyContent: ticksKg.length > 1 ? 'space-between' : 'center',
  };
  const extent = {
    firstWeight: formatWeight(oldest.weightKg),
    firstDate: formatCalendarDate(oldest.date),
    lastWeight: formatWeight(newest.weightKg),
    lastDate: formatCalendarDate(newest.date),
  };

  return (
    <View accessible role="img" aria-label={t('weight.chart', extent)} style={styles.chart}>
      <View style={tickStyle}>
        {ticksKg.map((tickKg) => (
          <AppText key={tickKg} variant="caption">
            {formatWeight(tickKg)}
          </AppText>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={[tickStyle, styles.grid]}>
          {ticksKg.map((tickKg) => (
            <Separator key={tickKg} />
          ))}
        </View>
        <View style={StyleSheet.absoluteFill}>
          <WeightLine
            weights={weights}
            frame={{ width, height: PLOT_HEIGHT, inset: PLOT_INSET }}
            hasDots={weights.length <= MAX_DOT_COUNT}
          />
        </View>
        <View style={styles.dates}>
          <AppText variant="caption">{extent.firstDate}</AppText>
          <AppText variant="caption" style={styles.lastDate}>
            {extent.lastDate}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  plot: { flex: 1, gap: spacing.xs },
  grid: { paddingVertical: PLOT_INSET },
  dates: { flexDirection: 'row', flexWrap: 'wrap' },
  lastDate: { marginStart: 'auto' },
});
