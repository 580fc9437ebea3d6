import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { isPlannedWalk, type AgendaRow } from '../../lib/events/agenda';
import { formatDay } from '../../lib/i18n/format';
import { spacing } from '../../theme/tokens';
import { PlannedWalkCard } from '../planned-walks/PlannedWalkCard';
import { SectionLabel } from '../ui/SectionLabel';
import { EventCard } from './EventCard';

interface AgendaEntryProps {
  row: AgendaRow;
}

export function AgendaEntry({ row: { item, isFirstOfDay } }: AgendaEntryProps) {
  const now = useNow();

  return (
    <View style={styles.entry}>
      {isFirstOfDay && <SectionLabel title={formatDay(item.startAt, now)} />}
      {isPlannedWalk(item) ? <PlannedWalkCard walk={item} /> : <EventCard event={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.md },
});
