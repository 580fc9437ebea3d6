import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { isWarningTemperament } from '@crosspaws/domain/dogs/temperament';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { TemperamentTag } from '../dogs/TemperamentTag';
import { AppText } from '../ui/AppText';
import { PhotoViewer } from '../ui/PhotoViewer';
import { TagRow } from '../ui/TagRow';
import { Touchable } from '../ui/Touchable';
import { ReportHeading } from './ReportHeading';

interface ReportOverviewProps {
  report: Synced<LostReport>;
}

export function ReportOverview({ report }: ReportOverviewProps) {
  const { t } = useTranslation('lost-dogs');
  const [isViewingPhoto, setIsViewingPhoto] = useState(false);
  const { dog, description } = report;
  const warnings = dog.temperament.filter(isWarningTemperament);
  const portrait = <DogPortrait dog={dog} size={sizes.avatarLarge} />;
  const photoButton = (
    <Touchable
      aria-label={t('report.viewPhoto', { name: dog.name })}
      onPress={() => setIsViewingPhoto(true)}
    >
      {portrait}
    </Touchable>
  );

  return (
    <>
      <ReportHeading report={report} portrait={dog.photoUrl ? photoButton : portrait}>
        {dog.breed !== '' && <AppText variant="caption">{dog.breed}</AppText>}
      </ReportHeading>
      {warnings.length > 0 && (
        <TagRow>
          {warnings.map((temperament) => (
            <TemperamentTag key={temperament} temperament={temperament} />
          ))}
        </TagRow>
      )}
      {description !== '' && <AppText selectable>{description}</AppText>}
      {isViewingPhoto && dog.photoUrl && (
        <PhotoViewer
          urls={[dog.photoUrl]}
          initialIndex={0}
          onClose={() => setIsViewingPhoto(false)}
        />
      )}
    </>
  );
}
