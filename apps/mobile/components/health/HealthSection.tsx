import { isWeightRecord } from '@crosspaws/domain/health/health-record';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import type { LoadState } from '../../hooks/core/use-listener';
import { useNow } from '../../hooks/core/use-now';
import { useHealthRecords, useNextDose } from '../../hooks/health/use-health-data';
import { formatWeight } from '../../lib/health/weight-text';
import { formatCalendarDate } from '../../lib/i18n/format';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { Tag } from '../ui/Tag';
import { RecordKindTile } from './RecordKindTile';
import { WeightLine } from './WeightLine';

const SPARKLINE_FRAME = { width: 104, height: 28, inset: 2 };

interface HealthSectionProps {
  dogId: string;
}

export function HealthSection({ dogId }: HealthSectionProps) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const now = useNow();
  const { dose, badge, status: doseStatus } = useNextDose(dogId);
  const records = useHealthRecords(dogId);
  const weights = records.items.filter(isWeightRecord);
  const latestWeight = weights.at(0);

  function getEmptyText(status: LoadState['status']) {
    return status === 'ready' ? t('nothingRecorded') : null;
  }

  function getRecordsSubtitle() {
    const record = records.items.find(({ kind }) => kind === 'visit') ?? records.items.at(0);
    if (!record) return getEmptyText(records.status);
    const date = formatCalendarDate(record.date, now);
    return t(record.kind === 'visit' ? 'records.lastVisit' : 'records.lastRecord', { date });
  }

  return (
    <>
      <SectionLabel title={t('title')} />
      <ListGroup>
        <ListRow
          title={t('card.title')}
          subtitle={dose?.vaccine ?? getEmptyText(doseStatus)}
          leading={<IconTile icon="needle" tone="blue" />}
          trailing={badge && <Tag label={badge.label} tone={badge.tone} />}
          onPress={() => navigation.navigate('VaccinationCard', { dogId })}
        />
        <ListRow
          title={t('kind.weight')}
          subtitle={
            latestWeight ? formatWeight(latestWeight.weightKg) : getEmptyText(records.status)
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
