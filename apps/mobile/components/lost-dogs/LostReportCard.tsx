import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { formatLength } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ReportHeading } from './ReportHeading';

interface LostReportCardProps {
  report: Synced<LostReport>;
  distanceM: number;
  onPress: () => void;
}

export function LostReportCard({ report, distanceM, onPress }: LostReportCardProps) {
  const { t } = useTranslation('lost-dogs');
  const isMissing = report.status === 'missing';
  const details = compact([
    t('list.distance', { distance: formatLength(distanceM) }),
    report.sightingCount > 0 && t('sightings.count', { count: report.sightingCount }),
  ]);

  return (
    <Card onPress={onPress}>
      <ReportHeading
        report={report}
        portrait={<DogPortrait dog={report.dog} size={sizes.avatarLarge} />}
      >
        {isMissing && <AppText variant="caption">{details.join(' · ')}</AppText>}
      </ReportHeading>
      {isMissing && report.description !== '' && (
        <AppText variant="secondary" color="text" numberOfLines={2}>
          {report.description}
        </AppText>
      )}
    </Card>
  );
}
