import { countAttendees, isEventClosed, type EventRecord } from '@crosspaws/domain/events/event';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { isPlannedWalk, type AgendaRow } from '../../lib/events/agenda';
import { formatAttendance } from '../../lib/gatherings/attendance-text';
import { formatDay } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { spacing } from '../../theme/tokens';
import { GatheringCard } from '../gatherings/GatheringCard';
import { GatheringIcon } from '../gatherings/GatheringIcon';
import { PlannedWalkCard } from '../planned-walks/PlannedWalkCard';
import { SectionLabel } from '../ui/SectionLabel';
import { APPEARANCE_BY_EVENT_TYPE } from './event-appearance';
import { EventTags } from './EventTags';

interface EventCardProps {
  event: Synced<EventRecord>;
}

function EventCard({ event }: EventCardProps) {
  const navigation = useAppNavigation();
  const isClosed = isEventClosed(event, useNow());
  const { capacity } = event;

  return (
    <GatheringCard
      gathering={event}
      title={event.title}
      picture={<GatheringIcon {...APPEARANCE_BY_EVENT_TYPE[event.type]} />}
      attendanceText={formatAttendance({ count: countAttendees(event), capacity, isClosed })}
      tags={<EventTags event={event} />}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}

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
