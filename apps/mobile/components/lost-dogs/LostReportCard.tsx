import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { formatLength } from '../../lib/i18n/format';
import { formatReportSummary } from '../../lib/lost-dogs/report-text';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes, spacing } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StatusTitle } from './StatusTitle';

interface LostReportCardProps {
  report: Synced<LostReport>;
  distanceM: number;
  onPress: () => void;
}

export function LostReportCard({ report, distanceM, onPress }: LostReportCardProps) {
  const { t } = useTranslation('lost-dogs');
  const now = useNow();
  const isMissing = report.status === 'missing';
  const details = compact([
    t('list.distance', { distance: formatLength(distanceM) }),
    report.sightingCount > 0 && t('sightings.count', { count: report.sightingCount }),
  ]);

  return (
    <Card onPress={onPress}>
      <View style={styles.heading}>
        <DogPortrait dog={report.dog} size={sizes.avatarHuge} />
        <View style={styles.text}>
          <StatusTitle title={report.dog.name} status={report.status} />
          <AppText variant="caption">{formatReportSummary(report, now)}</AppText>
          {isMissing && <AppText variant="caption">{details.join(' · ')}</AppText>}
          <WriteStatusLabel status={report.writeStatus} />
        </View>
      </View>
      {isMissing && report.description !== '' && (
        <AppText variant="secondary" color="text" numberOfLines={2}>
          {report.description}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start' },
});
