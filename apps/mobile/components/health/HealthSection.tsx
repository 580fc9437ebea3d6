import { isWeightRecord } from '@crosspaws/domain/health/health-record';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import type { LoadState } from '../../hooks/core/use-listener';
import { useNow } from '../../hooks/core/use-now';
import { useCurrentDoses, useHealthRecords } from '../../hooks/health/use-health-data';
import { formatWeight } from '../../lib/health/weight-text';
import { formatCalendarDate } from '../../lib/i18n/format';
import { NextDoseRow } from '../care/NextDoseRow';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { Tag } from '../ui/Tag';
import { DueDoseTags } from './DueDoseTags';
import { RecordKindTile } from './RecordKindTile';
import { WeightLine } from './WeightLine';

const SPARKLINE_FRAME = { width: 104, height: 28, inset: 2 };

interface HealthSectionProps {
  dogId: string;
}

function VaccinationRow({ dogId }: HealthSectionProps) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { nextDose, dueDoses, status } = useCurrentDoses(dogId);
  const rowProps = {
    title: t('card.title'),
    leading: <IconTile icon="needle" tone="blue" />,
    onPress: () => navigation.navigate('VaccinationCard', { dogId }),
  };

  if (dueDoses.length > 1) {
    return (
      <ListRow {...rowProps}>
        <DueDoseTags dogId={dogId} />
      </ListRow>
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={nextDose?.vaccine ?? (status === 'ready' ? t('nothingRecorded') : null)}
      trailing={nextDose?.badge && <Tag label={nextDose.badge.label} tone={nextDose.badge.tone} />}
    />
  );
}

export function HealthSection({ dogId }: HealthSectionProps) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const now = useNow();
  const records = useHealthRecords(dogId);
  const lastVisit = useHealthRecords(dogId, 'visit').items.at(0);
  const weightRecords = useHealthRecords(dogId, 'weight');
  const weights = weightRecords.items.filter(isWeightRecord);
  const latestWeight = weights.at(0);

  // A list from a cache can be partial, so only the server can say that nothing is recorded.
  function getEmptyText({ status, isStale }: LoadState) {
    return status === 'ready' && !isStale ? t('nothingRecorded') : null;
  }

  function getRecordsSubtitle() {
    const record = lastVisit ?? records.items.at(0);
    if (!record) return getEmptyText(records);
    const date = formatCalendarDate(record.date, now);
    return t(record.kind === 'visit' ? 'records.lastVisit' : 'records.lastRecord', { date });
  }

  return (
    <>
      <SectionLabel title={t('title')} />
      <ListGroup>
        <NextDoseRow dogId={dogId} />
        <VaccinationRow dogId={dogId} />
        <ListRow
          title={t('kind.weight')}
          subtitle={
            latestWeight ? formatWeight(latestWeight.weightKg) : getEmptyText(weightRecords)
          }
          leading={<RecordKindTile kind="weight" />}
          trailing={weights.length > 1 && <WeightLine weights={weights} frame={SPARKLINE_FRAME} />}
          onPress={() => navigation.navigate('WeightHistory', { dogId })}
        />
        <ListRow
          title={t('records.title')}
          subtitle={getRecordsSubtitle()}
          leading={<RecordKindTile kind="visit" />}
          onPress={() => navigation.navigate('HealthRecords', { dogId })}
        />
      </ListGroup>
    </>
  );
}
