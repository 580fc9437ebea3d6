import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/core/use-now';
import { useDistanceText } from '../../hooks/gatherings/use-distance-text';
import { formatPlaceName } from '../../lib/gatherings/gathering-place';
import { formatDayAndTime, formatMinutes, formatTimeOfDay } from '../../lib/i18n/format';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface GatheringFactsProps {
  gathering: Gathering;
}

export function GatheringFacts({ gathering }: GatheringFactsProps) {
  const { t } = useTranslation('events');
  const now = useNow();
  const distance = useDistanceText(gathering);
  const duration = formatMinutes(gathering.durationMin);

  return (
    <ListGroup>
      <ListRow
        title={formatDayAndTime(gathering.startAt, now)}
        subtitle={t('schedule.until', { duration, time: formatTimeOfDay(gathering.endAt) })}
        leading={<IconTile icon="calendar-clock" tone="blue" />}
      />
      <ListRow
        title={formatPlaceName(gathering)}
        subtitle={t('place.distance', { distance })}
        leading={<IconTile icon={gathering.parkId ? 'tree' : 'map-marker'} tone="green" />}
      />
    </ListGroup>
  );
}
