import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { useTranslation } from 'react-i18next';
import { getLengthParts } from '../../lib/i18n/format';
import { MetricValue } from '../ui/MetricValue';
import { MetricGroup } from './MetricGroup';

interface TotalMetricsProps {
  durationMs: number;
  distanceM: number;
  dogCount: number;
}

export function TotalMetrics({ durationMs, distanceM, dogCount }: TotalMetricsProps) {
  const { t } = useTranslation('walking');

  return (
    <MetricGroup>
      <MetricValue
        value={Math.round(durationMs / MINUTE_MS)}
        unit={t('metrics.minutes')}
        label={t('metrics.time')}
      />
      <MetricValue {...getLengthParts(distanceM)} label={t('metrics.walked')} />
      <MetricValue value={dogCount} label={t('metrics.dogsPassed', { count: dogCount })} />
    </MetricGroup>
  );
}
