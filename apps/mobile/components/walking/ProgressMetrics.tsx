import { SECOND_MS } from '@crosspaws/domain/core/time';
import { getRecordedDistanceM } from '@crosspaws/domain/walk-history/recording';
import { getRouteGuidance } from '@crosspaws/domain/walking/progress';
import type { Route } from '@crosspaws/domain/walking/route';
import type { Walk } from '@crosspaws/domain/walking/walk';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/core/use-now';
import { toServerTime } from '../../lib/clock/server-clock';
import { getLengthParts } from '../../lib/i18n/format';
import { formatArrivalTime, toWalkingMinutes } from '../../lib/walking/guidance-text';
import { MetricValue } from '../ui/MetricValue';
import { MetricGroup } from './MetricGroup';
import { TotalMetrics } from './TotalMetrics';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

interface ProgressMetricsProps {
  walk: Walk;
  /** Null when there is no route left to follow: the totals so far are shown instead. */
  route: Route | null;
}

export function ProgressMetrics({ walk, route }: ProgressMetricsProps) {
  const { t } = useTranslation('walking');
  const now = useNow(CLOCK_INTERVAL_MS);

  if (!route) {
    return (
      <TotalMetrics
        durationMs={now - toServerTime(walk.startedAt)}
        distanceM={getRecordedDistanceM(walk.recording)}
        dogCount={walk.encounters.length}
      />
    );
  }
  const { remainingM, remainingS } = getRouteGuidance(route, walk.progressM);
  const [clockTime, dayPeriod] = formatArrivalTime(remainingS, now).split(/\s/);
  return (
    <MetricGroup>
      <MetricValue
        value={toWalkingMinutes(remainingS)}
        unit={t('metrics.minutes')}
        label={t('metrics.left')}
      />
      <MetricValue {...getLengthParts(remainingM)} label={t('metrics.toGo')} />
      <MetricValue value={clockTime} unit={dayPeriod} label={t('metrics.arrive')} />
    </MetricGroup>
  );
}
