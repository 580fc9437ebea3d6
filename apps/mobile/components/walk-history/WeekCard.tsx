import type { DayTotals } from '@crosspaws/domain/walk-history/daily-totals';
import { isSameDay } from 'date-fns/isSameDay';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../hooks/core/use-theme';
import {
  formatMinutes,
  formatQuantity,
  formatWeekday,
  formatWeekdayInitial,
  getLengthParts,
} from '../../lib/i18n/format';
import { getDurationParts } from '../../lib/walk-history/walk-text';
import { opacities, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { MetricValue } from '../ui/MetricValue';
import { MetricGroup } from '../walking/MetricGroup';

const PLOT_HEIGHT = 100;
const MIN_BAR_HEIGHT = 4;
const GOAL_DASHES = [3, 3];

interface WeekCardProps {
  week: DayTotals[];
  /** Null for the walks of several dogs. */
  goalMin: number | null;
  now: number;
}

function GoalLine({ goalMin, top }: { goalMin: number; top: number }) {
  const { t } = useTranslation('walking');
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.goal, { top }]}>
      <Svg width="100%" height={sizes.border}>
        <Line
          x2="100%"
          stroke={colors.secondaryText}
          strokeWidth={sizes.ring}
          strokeDasharray={GOAL_DASHES}
        />
      </Svg>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.3}
        style={[styles.goalLabel, { backgroundColor: colors.card }]}
      >
        {formatQuantity(goalMin, t('metrics.minutes'))}
      </AppText>
    </View>
  );
}

function WeekChart({ week, goalMin, now }: WeekCardProps) {
  const { colors } = useTheme();
  const maxMin = Math.max(goalMin ?? 1, ...week.map(({ durationMin }) => durationMin));
  const getHeight = (durationMin: number) => (PLOT_HEIGHT * durationMin) / maxMin;

  return (
    <View style={styles.chart}>
      {week.map(({ timestamp, durationMin }) => (
        <View
          key={timestamp}
          accessible
          role="img"
          aria-label={`${formatWeekday(timestamp)}, ${formatMinutes(durationMin)}`}
          style={styles.day}
        >
          <View style={styles.plot}>
            <View
              style={[
                styles.bar,
                durationMin > 0 && durationMin < (goalMin ?? 0) && styles.belowGoal,
                {
                  height: Math.max(MIN_BAR_HEIGHT, getHeight(durationMin)),
                  backgroundColor: durationMin > 0 ? colors.progress : colors.fill,
                },
              ]}
            />
          </View>
          <AppText
            variant="caption"
            color={isSameDay(timestamp, now) ? 'text' : 'secondaryText'}
            isStrong={isSameDay(timestamp, now)}
          >
            {formatWeekdayInitial(timestamp)}
          </AppText>
        </View>
      ))}
      {goalMin !== null && <GoalLine goalMin={goalMin} top={PLOT_HEIGHT - getHeight(goalMin)} />}
    </View>
  );
}

export function WeekCard({ week, goalMin, now }: WeekCardProps) {
  const { t } = useTranslation(['walk-history', 'walking']);
  const durationMin = sumBy(week, (day) => day.durationMin);
  const distanceM = sumBy(week, (day) => day.distanceM);
  const count = sumBy(week, (day) => day.walkCount);

  return (
    <Card>
      <MetricGroup>
        <MetricValue {...getDurationParts(durationMin)} label={t('week.duration')} />
        <MetricValue {...getLengthParts(distanceM)} label={t('walking:metrics.walked')} />
        <MetricValue value={count} label={t('week.walkCount', { count })} />
      </MetricGroup>
      <WeekChart week={week} goalMin={goalMin} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginTop: spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { width: sizes.icon, borderRadius: radii.sm },
  belowGoal: { opacity: opacities.disabled },
  goal: { position: 'absolute', left: 0, right: 0, gap: spacing.xxs, pointerEvents: 'none' },
  goalLabel: { alignSelf: 'flex-end', paddingHorizontal: spacing.xxs, borderRadius: radii.sm },
});
