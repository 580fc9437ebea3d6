import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { isWarningTemperament } from '@crosspaws/domain/dogs/temperament';
import { useTranslation } from 'react-i18next';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { TemperamentTags } from '../dogs/TemperamentTags';
import { AppText } from '../ui/AppText';
import { PhotoButton } from '../ui/PhotoButton';
import { ReportHeading } from './ReportHeading';

interface ReportOverviewProps {
  report: Synced<LostReport>;
}

export function ReportOverview({ report }: ReportOverviewProps) {
  const { t } = useTranslation('lost-dogs');
  const { dog, description } = report;
  const warnings = dog.temperament.filter(isWarningTemperament);
  const portrait = <DogPortrait dog={dog} size={sizes.avatarLarge} />;
  const photoButton = dog.photoUrl !== null && (
    <PhotoButton url={dog.photoUrl} label={t('report.viewPhoto', { name: dog.name })}>
      {portrait}
    </PhotoButton>
  );

  return (
    <>
      <ReportHeading report={report} portrait={photoButton || portrait}>
        {dog.breed !== '' && <AppText variant="caption">{dog.breed}</AppText>}
      </ReportHeading>
      <TemperamentTags temperaments={warnings} />
      {description !== '' && <AppText selectable>{description}</AppText>}
    </>
  );
}
