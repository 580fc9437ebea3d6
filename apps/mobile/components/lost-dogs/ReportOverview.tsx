import { isWarningTemperament } from '@crosspaws/domain/dogs/temperament';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { formatLostDogTraits, formatReportSummary } from '../../lib/lost-dogs/report-text';
import type { Synced } from '../../lib/offline/pending-changes';
import { TemperamentTags } from '../dogs/TemperamentTags';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { StatusTitle } from './StatusTitle';

interface ReportOverviewProps {
  report: Synced<LostReport>;
}

export function ReportOverview({ report }: ReportOverviewProps) {
  const now = useNow();
  const { dog } = report;

  return (
    <>
      <View>
        <StatusTitle isHeading title={dog.name} status={report.status} />
        <AppText variant="secondary">{formatReportSummary(report, now)}</AppText>
        <AppText variant="secondary">{formatLostDogTraits(dog)}</AppText>
        <WriteStatusLabel status={report.writeStatus} />
      </View>
      <TemperamentTags temperaments={dog.temperament.filter(isWarningTemperament)} />
    </>
  );
}
