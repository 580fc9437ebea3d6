import type { Destination } from '@crosspaws/domain/walking/destination';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { useNextPlannedWalk } from '../../hooks/planned-walks/use-next-planned-walk';
import { formatDayAndTime } from '../../lib/i18n/format';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

interface PlannedDestinationProps {
  onSelect: (destination: Destination) => void;
}

export function PlannedDestination({ onSelect }: PlannedDestinationProps) {
  const { t } = useTranslation('walking');
  const plannedWalk = useNextPlannedWalk();
  const now = useNow();
  if (!plannedWalk) return null;

  const { destination, startAt, participantCount } = plannedWalk;
  const attendance = t('picker.going', { count: participantCount });
  return (
    <View style={styles.section}>
      <SectionLabel title={t('picker.plannedWalk')} />
      <ListGroup>
        <ListRow
          title={destination.name}
          subtitle={`${formatDayAndTime(startAt, now)} · ${attendance}`}
          leading={<IconTile icon="calendar-clock" tone="blue" />}
          onPress={() => onSelect(destination)}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingTop: spacing.sm } });
